import { least } from 'd3-array';
import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { distanceBetween, polylineOf } from '@/services/geometry/polylines';
import { tickLabel } from '@/services/geometry/ticks';
import type { Frame, Point } from '@/services/geometry/types';
import { contains, pixelOf, toPixels } from '@/services/geometry/viewport';

import type { Axes } from '../../plot2d/axes';
import { type Grab, Plot2D } from '../../plot2d/Plot2D';
import { ResetViewButton } from '../../plot2d/ResetViewButton';
import { useLayout } from '../../ui/useLayout';
import type { PlaneView } from './usePlaneView';

/** A point that can be dragged. */
export interface Handle {
  id: string;
  point: Point;
  color: string;
  /** `pixel` is the length of one pixel in the plane. */
  onMove(to: Point, pixel: number): void;
}

interface Props {
  view: PlaneView;
  description: string;
  /** The main lines, which the axes' numbers keep off. */
  lines: Point[][];
  handles?: Handle[];
  onTap?(at: Point, frame: Frame): void;
  marks(frame: Frame): ReactNode;
  labels(frame: Frame): ReactNode;
}

export const ORIGIN = { x: 0, y: 0 };
export const HANDLE_RADIUS = 17;
const GRAB_PIXELS = 30;

const AXES: Axes = {
  across: 'x',
  up: 'y',
  titles: ['Re', 'Im'],
  labelUp: (value) => `${tickLabel(value).replace(/^(−?)1$/, '$1')}i`,
};

export function ComplexPlane({
  view,
  description,
  lines,
  handles = [],
  onTap,
  marks,
  labels,
}: Props): ReactNode {
  const { frame } = view;
  const { inkScale } = useLayout();

  function grab(at: Point, grabFrame: Frame): Grab | null {
    const pixel = pixelOf(grabFrame).x;
    // Of two in one place, the one drawn on top.
    const handle = least([...handles].reverse(), ({ point }) => distanceBetween(point, at));
    if (!handle || distanceBetween(handle.point, at) > GRAB_PIXELS * pixel) return null;
    let hasMoved = false;
    return {
      move({ x, y }) {
        if (!hasMoved) view.hold();
        hasMoved = true;
        handle.onMove({ x: handle.point.x + x - at.x, y: handle.point.y + y - at.y }, pixel);
      },
      release() {
        if (hasMoved) view.letGo();
      },
    };
  }

  function drawHandle({ id, point, color }: Handle): ReactNode {
    if (!frame || !contains(frame.bounds, point)) return null;
    const { x, y } = toPixels(frame, point);
    return (
      <Circle
        key={id}
        testID={`handle-${id}`}
        cx={x}
        cy={y}
        r={HANDLE_RADIUS * inkScale}
        fill={color}
        fillOpacity={0.13}
        stroke={color}
        strokeOpacity={0.5}
      />
    );
  }

  return (
    <>
      <Plot2D
        view={view}
        description={description}
        axes={AXES}
        ink={lines.map(polylineOf)}
        limits={view.limits}
        onGrab={grab}
        onTap={onTap}
        labels={frame && labels(frame)}
      >
        {handles.map(drawHandle)}
        {frame && marks(frame)}
      </Plot2D>
      <ResetViewButton isDimmed={view.isFitted} onPress={view.reset} />
    </>
  );
}
