import { type ReactNode, useRef } from 'react';

import type { Frame, Point, Polyline } from '@/services/geometry/types';
import { panned, toPlane, type ViewLimits, zoomed } from '@/services/geometry/viewport';

import type { GestureHandlers } from '../ui/plotGesture';
import { type Axes, XY_AXES } from './axes';
import { NumberedAxes } from './NumberedAxes';
import { PlotCanvas } from './PlotCanvas';
import type { PlotView } from './usePlotView';

/** Something on the plot that a finger has taken hold of. */
export interface Grab {
  /** Gets the finger's place in the plane. */
  move(to: Point): void;
  release(): void;
}

interface Props {
  view: PlotView;
  /** What is drawn, for screen readers. The window is added to it. */
  description: string;
  axes?: Axes;
  /** The lines that the axes' numbers should keep off. */
  ink?: Polyline[];
  limits?: ViewLimits;
  /** Gets a place in the plane, as does `onGrab`. */
  onTap?(at: Point, frame: Frame): void;
  /** If it returns a grab, the drag moves that and the view holds still. */
  onGrab?(at: Point, frame: Frame): Grab | null;
  /** SVG marks, drawn over the grid and under its numbers. */
  children?: ReactNode;
  /** SVG marks drawn over everything. */
  labels?: ReactNode;
}

const NO_INK: Polyline[] = [];

/** The one 2D plot: a grid with numbered axes that can be panned and pinched. */
export function Plot2D(props: Props): ReactNode {
  const { view, description, axes = XY_AXES, limits, onTap, onGrab } = props;
  const { frame, viewport } = view;
  const grab = useRef<Grab | null | undefined>(null);

  const handlers: GestureHandlers = {
    onTouch(at) {
      grab.current = frame && onGrab?.(toPlane(frame, at), frame);
    },
    onDrag(by, at) {
      if (!frame) return;
      if (grab.current) grab.current.move(toPlane(frame, at));
      else viewport.change((current) => panned(current, frame.size, by, limits));
    },
    onZoom(factor, about) {
      if (!frame || grab.current) return;
      viewport.change((current) => zoomed(current, frame.size, factor, about, limits));
    },
    onRelease() {
      grab.current?.release();
      grab.current = null;
      viewport.commit();
    },
    onTap: (at) => frame && onTap?.(toPlane(frame, at), frame),
  };

  return (
    <PlotCanvas
      frame={frame}
      description={description}
      axes={axes}
      handlers={handlers}
      onLayout={view.onLayout}
    >
      {frame && (
        <NumberedAxes frame={frame} axes={axes} ink={props.ink ?? NO_INK}>
          {props.children}
        </NumberedAxes>
      )}
      {props.labels}
    </PlotCanvas>
  );
}
