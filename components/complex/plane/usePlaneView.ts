import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Point, Viewport } from '@/services/geometry/types';
import {
  boundsAbout,
  boundsAround,
  centreOf,
  contains,
  spansOf,
  type ViewLimits,
} from '@/services/geometry/viewport';
import { clamp } from '@/services/numbers/clamp';

import { type PlotView, usePlotView } from '../../plot2d/usePlotView';
import { useGlide } from '../../ui/useGlide';

export interface PlaneView extends PlotView {
  limits: ViewLimits;
  /** It shows the window that fits its points. */
  isFitted: boolean;
  /** Keeps the window still while a point is dragged. */
  hold(): void;
  letGo(): void;
  reset(): void;
}

type State =
  | { is: 'fitted'; glidesFrom: Viewport | null }
  | { is: 'held' | 'justLetGo'; viewport: Viewport }
  /** Kept until the points call for another fit. */
  | { is: 'kept'; viewport: Viewport; fitted: Viewport };

const ROOM = 1.45;
const EMPTY_SPAN = 4;
const FARTHEST = 1e300;
/** How far a user can zoom and pan, in spans of the fitted window. */
const FREEDOM = 1000;

function fitTo(points: Point[]): Viewport {
  const reachable = points.map(({ x, y }) => ({
    x: clamp(x, -FARTHEST, FARTHEST),
    y: clamp(y, -FARTHEST, FARTHEST),
  }));
  const bounds = boundsAround(reachable);
  const spans = spansOf(bounds);
  const least = Math.max(0.7 * Math.max(spans.x, spans.y) || EMPTY_SPAN, 1 / FARTHEST);
  const roomy = { x: ROOM * Math.max(spans.x, least), y: ROOM * Math.max(spans.y, least) };
  return { ...boundsAbout(centreOf(bounds), roomy), equalScales: true };
}

/** An equal-scale view that fits the points, of which there must be at least one. */
export function usePlaneView(points: Point[]): PlaneView {
  const [state, setState] = useState<State>({ is: 'fitted', glidesFrom: null });
  const fitted = fitTo(points);
  const gliding = useGlide(state.is === 'fitted' ? state.glidesFrom : null, fitted);
  const viewport = state.is === 'fitted' ? gliding : state.viewport;
  const keep = (kept: Viewport): void => setState({ is: 'kept', viewport: kept, fitted });
  const reset = (): void => setState({ is: 'fitted', glidesFrom: viewport });
  const view = usePlotView(viewport, keep);

  if (state.is === 'kept' && !shallow(state.fitted, fitted))
    setState({ is: 'fitted', glidesFrom: null });
  if (state.is === 'justLetGo') {
    if (points.every((point) => contains(view.frame?.bounds ?? viewport, point))) keep(viewport);
    else reset();
  }

  const span = spansOf(fitted).x;
  const { x, y } = centreOf(fitted);
  return {
    ...view,
    limits: {
      minSpan: span / FREEDOM,
      maxSpan: span * FREEDOM,
      reach: Math.hypot(x, y) + span * FREEDOM,
    },
    isFitted: state.is === 'fitted',
    hold: () => setState({ is: 'held', viewport }),
    letGo: () => setState({ is: 'justLetGo', viewport }),
    reset,
  };
}
