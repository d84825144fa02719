import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Patch } from '@/services/geometry/labels';
import type { Size } from '@/services/geometry/types';

import { IconButton } from '../ui/IconButton';
import { colors, radius, space, TOUCH_TARGET, withOpacity } from '../ui/theme';

interface Props {
  isDimmed?: boolean;
  onPress(): void;
}

/** The area that the button covers, which labels must avoid. */
export function getResetButtonArea(plotSize: Size): Patch {
  const x = plotSize.width - space.sm - TOUCH_TARGET / 2;
  const y = space.xs + TOUCH_TARGET / 2;
  return { x, y, width: TOUCH_TARGET, height: TOUCH_TARGET };
}

/** Overlays the top right corner of a plot that has no ActionBar. */
export const ResetViewButton = memo(function ResetViewButton({
  isDimmed,
  onPress,
}: Props): ReactNode {
  const color = isDimmed ? colors.muted : colors.text;
  return (
    <View style={styles.button}>
      <IconButton icon="restore" label="Reset view" size={20} color={color} onPress={onPress} />
    </View>
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: space.xs,
    right: space.sm,
    borderRadius: radius.pill,
    backgroundColor: withOpacity(colors.panel, 0.8),
  },
});
