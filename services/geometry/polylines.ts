import { clamp } from '../numbers/clamp';
import type { Bounds, Frame, Point, Polyline } from './types';
import { toPixels, toPlane } from './viewport';

const ARC_STEP = Math.PI / 60;

/** Adds a segment, extending the last polyline if that is where it starts. */
export function addSegment(
  polylines: Polyline[],
  x0: number,
  y0: number,
  x1: number,
  y1: number,
): void {
  const last = polylines[polylines.length - 1];
  if (last && last[last.length - 2] === x0 && last[last.length - 1] === y0) last.push(x1, y1);
  else polylines.push([x0, y0, x1, y1]);
}

export function pointsOf(polyline: Polyline): Point[] {
  const points: Point[] = [];
  for (let i = 0; i < polyline.length; i += 2) points.push({ x: polyline[i], y: polyline[i + 1] });
  return points;
}

export function polylineOf(points: Point[]): Polyline {
  return points.flatMap(({ x, y }) => [x, y]);
}

/** Points of a circle, anticlockwise from its right through `angle`. */
export function arcPoints(centre: Point, radius: number, angle = 2 * Math.PI): Point[] {
  const steps = Math.ceil(Math.abs(angle) / ARC_STEP) || 1;
  return Array.from({ length: steps + 1 }, (_, step) => ({
    x: centre.x + radius * Math.cos((angle * step) / steps),
    y: centre.y + radius * Math.sin((angle * step) / steps),
  }));
}

/** The shares of a move at which it enters and leaves the band from `min` to `max`. */
function sharesInside(start: number, move: number, min: number, max: number): [number, number] {
  if (move === 0) return start >= min && start <= max ? [0, 1] : [1, 0];
  const atMin = (min - start) / move;
  const atMax = (max - start) / move;
  return move > 0 ? [atMin, atMax] : [atMax, atMin];
}

function addPartInside(parts: Polyline[], from: Point, to: Point, bounds: Bounds): void {
  const [entersX, leavesX] = sharesInside(from.x, to.x - from.x, bounds.xMin, bounds.xMax);
  const [entersY, leavesY] = sharesInside(from.y, to.y - from.y, bounds.yMin, bounds.yMax);
  const enters = Math.max(entersX, entersY, 0);
  const leaves = Math.min(leavesX, leavesY, 1);
  if (enters > leaves) return;
  const at = (share: number, axis: keyof Point): number =>
    from[axis] * (1 - share) + to[axis] * share;
  addSegment(parts, at(enters, 'x'), at(enters, 'y'), at(leaves, 'x'), at(leaves, 'y'));
}

/** A bit for each side of the rectangle that a point lies beyond. */
function sidesBeyond({ xMin, xMax, yMin, yMax }: Bounds, x: number, y: number): number {
  return (x < xMin ? 1 : 0) | (x > xMax ? 2 : 0) | (y < yMin ? 4 : 0) | (y > yMax ? 8 : 0);
}

export function clipPolylines(polylines: Polyline[], bounds: Bounds): Polyline[] {
  const parts: Polyline[] = [];
  for (const line of polylines) {
    let before = sidesBeyond(bounds, line[0], line[1]);
    if (line.length === 2 && before === 0) parts.push([line[0], line[1]]);
    for (let i = 2; i < line.length; i += 2) {
      const after = sidesBeyond(bounds, line[i], line[i + 1]);
      if ((before | after) === 0) {
        addSegment(parts, line[i - 2], line[i - 1], line[i], line[i + 1]);
      } else if ((before & after) === 0) {
        addPartInside(
          parts,
          { x: line[i - 2], y: line[i - 1] },
          { x: line[i], y: line[i + 1] },
          bounds,
        );
      }
      before = after;
    }
  }
  return parts;
}

export function distanceBetween(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function midpointOf(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

function nearestOnSegment(from: Point, to: Point, target: Point): Point {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along = ((target.x - from.x) * dx + (target.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = clamp(along, 0, 1);
  return { x: from.x + share * dx, y: from.y + share * dy };
}

/** The point of the polylines that looks nearest to `target`, and how many pixels away it is. */
export function nearestOnPolylines(
  polylines: Polyline[],
  target: Point,
  frame: Frame,
): { point: Point; pixels: number } {
  const aim = toPixels(frame, target);
  let nearest = { point: target, pixels: Infinity };
  for (const line of polylines) {
    const points = pointsOf(line).map((point) => toPixels(frame, point));
    points.forEach((from, index) => {
      const candidate = nearestOnSegment(from, points[index + 1] ?? from, aim);
      const pixels = distanceBetween(candidate, aim);
      if (pixels < nearest.pixels) nearest = { point: toPlane(frame, candidate), pixels };
    });
  }
  return nearest;
}
