import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import type { Point } from '@/services/geometry/types';
import { toPlane } from '@/services/geometry/viewport';
import { clamp } from '@/services/numbers/clamp';

import { PlotCanvas } from '../../plot2d/PlotCanvas';
import type { GestureHandlers } from '../../ui/plotGesture';
import { ChartAxes } from './ChartAxes';
import type { ChartView } from './useChartView';

/** Each gets the finger's place along the axis. */
export interface ChartHandlers {
  onTouch?(x: number): void;
  onTap?(x: number): void;
  onDrag?(x: number): void;
  onRelease?(): void;
}

interface Props extends ViewProps, ChartHandlers {
  view: ChartView;
  description: string;
  /** The variable along the foot. */
  variable?: string;
  isDiscrete?: boolean;
}

/** The axes of a distribution, under its SVG marks. */
export function Chart({
  view,
  description,
  variable = 'x',
  isDiscrete,
  onTouch,
  onTap,
  onDrag,
  onRelease,
  children,
  ...rest
}: Props): ReactNode {
  const { frame } = view;
  const axes = { across: variable, up: 'y' };
  const alongAxis = (at: Point, handler?: (x: number) => void): void => {
    if (frame) handler?.(clamp(toPlane(frame, at).x, frame.area.xMin, frame.area.xMax));
  };
  const handlers: GestureHandlers = {
    onTouch: (at) => alongAxis(at, onTouch),
    onTap: (at) => alongAxis(at, onTap),
    onDrag: (_by, at) => alongAxis(at, onDrag),
    onRelease: () => onRelease?.(),
    onZoom() {},
  };

  return (
    <PlotCanvas {...rest} {...view} description={description} axes={axes} handlers={handlers}>
      {frame && <ChartAxes frame={frame} isDiscrete={isDiscrete} />}
      {children}
    </PlotCanvas>
  );
}
