import { clamp } from '../numbers/clamp';
import { MAX_PLOTTED_VALUE, MAX_SPAN, MIN_SPAN } from './limits';
import type { Bounds, Frame, Point, Size, Viewport } from './types';

/** How far a 2D view can zoom and pan. */
export interface ViewLimits {
  minSpan: number;
  maxSpan: number;
  /** The farthest that an edge can be from the origin. */
  reach: number;
}

const GRAPH_LIMITS: ViewLimits = {
  minSpan: MIN_SPAN,
  maxSpan: MAX_SPAN,
  reach: MAX_PLOTTED_VALUE,
};

type View = Pick<Frame, 'bounds' | 'size'>;

export function spansOf({ xMin, xMax, yMin, yMax }: Bounds): Point {
  return { x: xMax - xMin, y: yMax - yMin };
}

export function centreOf({ xMin, xMax, yMin, yMax }: Bounds): Point {
  return { x: (xMin + xMax) / 2, y: (yMin + yMax) / 2 };
}

export function boundsAbout({ x, y }: Point, spans: Point): Bounds {
  return {
    xMin: x - spans.x / 2,
    xMax: x + spans.x / 2,
    yMin: y - spans.y / 2,
    yMax: y + spans.y / 2,
  };
}

/** The smallest rectangle that holds the points, of which there must be at least one. */
export function boundsAround(points: Point[]): Bounds {
  const bounds = { xMin: Infinity, xMax: -Infinity, yMin: Infinity, yMax: -Infinity };
  for (const { x, y } of points) {
    bounds.xMin = Math.min(bounds.xMin, x);
    bounds.xMax = Math.max(bounds.xMax, x);
    bounds.yMin = Math.min(bounds.yMin, y);
    bounds.yMax = Math.max(bounds.yMax, y);
  }
  return bounds;
}

export function contains({ xMin, xMax, yMin, yMax }: Bounds, { x, y }: Point): boolean {
  return x >= xMin && x <= xMax && y >= yMin && y <= yMax;
}

/** The nearest rectangle that the limits allow. */
export function withinLimits(bounds: Bounds, { minSpan, maxSpan, reach } = GRAPH_LIMITS): Bounds {
  const centre = centreOf(bounds);
  const spans = spansOf(bounds);
  const width = clamp(spans.x, minSpan, maxSpan);
  const height = clamp(spans.y, minSpan, maxSpan);
  const x = clamp(centre.x, width / 2 - reach, reach - width / 2);
  const y = clamp(centre.y, height / 2 - reach, reach - height / 2);
  return boundsAbout({ x, y }, { x: width, y: height });
}

/** The length of one pixel along each axis. */
export function pixelOf({ bounds, size }: View): Point {
  const spans = spansOf(bounds);
  return { x: spans.x / size.width, y: spans.y / size.height };
}

/** The window that a box of this size shows. */
export function windowOf({ equalScales, ...bounds }: Viewport, size: Size): Bounds {
  if (!equalScales) return bounds;
  const pixel = pixelOf({ bounds, size });
  const unit = Math.max(pixel.x, pixel.y);
  return boundsAbout(centreOf(bounds), { x: unit * size.width, y: unit * size.height });
}

export function toPixels(view: View, { x, y }: Point): Point {
  const pixel = pixelOf(view);
  return { x: (x - view.bounds.xMin) / pixel.x, y: (view.bounds.yMax - y) / pixel.y };
}

export function toPlane(view: View, { x, y }: Point): Point {
  const pixel = pixelOf(view);
  return { x: view.bounds.xMin + x * pixel.x, y: view.bounds.yMax - y * pixel.y };
}

/** With equal scales only the central square is kept, so that turning the device keeps the zoom. */
function showing(centre: Point, spans: Point, equalScales: boolean, limits: ViewLimits): Viewport {
  const side = Math.min(spans.x, spans.y);
  const bounds = boundsAbout(centre, equalScales ? { x: side, y: side } : spans);
  return { ...withinLimits(bounds, limits), equalScales };
}

/** The viewport after its picture is dragged by some pixels. */
export function panned(viewport: Viewport, size: Size, by: Point, limits = GRAPH_LIMITS): Viewport {
  const bounds = windowOf(viewport, size);
  const centre = toPlane({ bounds, size }, { x: size.width / 2 - by.x, y: size.height / 2 - by.y });
  return showing(centre, spansOf(bounds), viewport.equalScales, limits);
}

/** The viewport after its picture is magnified about a pixel. */
export function zoomed(
  viewport: Viewport,
  size: Size,
  factor: number,
  about: Point,
  limits = GRAPH_LIMITS,
): Viewport {
  const bounds = windowOf(viewport, size);
  const spans = spansOf(bounds);
  const least = Math.min(Math.max(spans.x, spans.y) / limits.maxSpan, 1);
  const most = Math.max(Math.min(spans.x, spans.y) / limits.minSpan, 1);
  const allowed = clamp(factor, least, most);
  const fixed = toPlane({ bounds, size }, about);
  const { x, y } = centreOf(bounds);
  const centre = { x: fixed.x + (x - fixed.x) / allowed, y: fixed.y + (y - fixed.y) / allowed };
  return showing(
    centre,
    { x: spans.x / allowed, y: spans.y / allowed },
    viewport.equalScales,
    limits,
  );
}
