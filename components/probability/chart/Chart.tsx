import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Svg } from 'react-native-svg';

import type { Point } from '@/services/geometry/types';
import { toPlane } from '@/services/geometry/viewport';
import { clamp } from '@/services/numbers/clamp';

import { GestureSurface } from '../../ui/GestureSurface';
import { ChartAxes } from './ChartAxes';
import type { ChartView } from './useChartView';

interface Props extends ViewProps {
  view: ChartView;
  /** What is drawn, for screen readers. The window is added to it. */
  description: string;
  /** The variable along the foot. */
  variable?: string;
  isDiscrete?: boolean;
  /** Gets the place along the axis of a finger that taps or drags. */
  onPoint?(x: number): void;
}

/** The axes of a distribution, under its SVG marks. */
export function Chart(props: Props): ReactNode {
  const { view, description, variable = 'x', isDiscrete, onPoint, children, ...rest } = props;
  const { frame } = view;

  function point(at: Point): void {
    if (frame) onPoint?.(clamp(toPlane(frame, at).x, frame.area.xMin, frame.area.xMax));
  }

  return (
    <GestureSurface
      {...rest}
      testID="plot-2d"
      aria-label={`${description}, ${variable}`}
      handlers={{ onTap: point, onDrag: (_by, at) => point(at), onZoom() {}, onRelease() {} }}
      onLayout={view.onLayout}
    >
      {frame && (
        <View aria-hidden style={styles.drawing}>
          <Svg {...frame.size}>
            <ChartAxes frame={frame} isDiscrete={isDiscrete} />
            {children}
          </Svg>
        </View>
      )}
    </GestureSurface>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none', userSelect: 'none' },
});
