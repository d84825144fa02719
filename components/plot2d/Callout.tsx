import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Frame, Point } from '@/services/geometry/types';
import { contains, toPixels } from '@/services/geometry/viewport';
import { clamp } from '@/services/numbers/clamp';

import { Text } from '../ui/Text';
import { colors, radius, space } from '../ui/theme';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useLayout } from '../ui/useLayout';
import { useSize } from '../ui/useSize';

interface Props {
  frame: Frame;
  /** In the plane. */
  point: Point;
  /** What kind of point it is. */
  name?: string;
  text: string;
}

const OFFSET = 14;

/** Words above a point of a plot. It goes after the Plot2D, in the same parent. */
export function Callout({ frame, point, name, text }: Props): ReactNode {
  const [size, onLayout] = useSize();
  const { isLarge } = useLayout();
  useAnnouncement(name ? `${name} ${text}` : text);
  if (!contains(frame.bounds, point)) return null;

  const { x, y } = toPixels(frame, point);
  const { width = 0, height = 0 } = size ?? {};
  const left = clamp(x - width / 2, space.xs, frame.size.width - width - space.xs);
  const top = y > height + OFFSET ? y - height - OFFSET : y + OFFSET;
  const place = { opacity: size ? 1 : 0, transform: [{ translateX: left }, { translateY: top }] };
  return (
    <View testID="callout" role="status" onLayout={onLayout} style={[styles.callout, place]}>
      {name !== undefined && (
        <Text variant={isLarge ? 'label' : 'tiny'} color={colors.lime}>
          {name}
        </Text>
      )}
      <Text variant={isLarge ? 'title' : 'label'}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
});
