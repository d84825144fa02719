import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { Frame } from '@/services/geometry/types';

import { GestureSurface } from '../ui/GestureSurface';
import { type Axes, describeWindow } from './axes';

interface Props extends ComponentProps<typeof GestureSurface> {
  frame: Frame | null;
  /** What is drawn, for screen readers. The window is added to it. */
  description: string;
  axes: Axes;
}

/** The touchable, labelled SVG of a 2D view. */
export function PlotCanvas({ frame, description, axes, children, ...surface }: Props): ReactNode {
  return (
    <GestureSurface
      {...surface}
      testID="plot-2d"
      aria-label={frame ? `${description}, ${describeWindow(frame, axes)}` : description}
    >
      {frame && (
        <View aria-hidden style={styles.drawing}>
          <Svg {...frame.size}>{children}</Svg>
        </View>
      )}
    </GestureSurface>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none', userSelect: 'none' },
});
