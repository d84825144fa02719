import { ticksBetween, tidyStep } from '../ticks';
import { toBox, toBoxCoordinate } from '../space/box';
import type { Box, BoxAxis, SpaceLine, Triple } from '../space/types';
import { clipPolylines, pointsOf } from '../polylines';
import type { Bounds, Point, Polyline, Range, Viewport } from '../types';
import { boundsAbout, centreOf, spansOf } from '../viewport';

export const PLANE_TYPES = ['x', 'y', 'z'] as const;

export type PlaneType = (typeof PLANE_TYPES)[number];

/** The plane on which the variable `type` is `c`. */
export interface CuttingPlane {
  type: PlaneType;
  c: number;
}

const SLIDER_NOTCHES = 100;
/** How much larger than the box the 2D window is. */
const WINDOW_ROOM = { x: 1.08, y: 1.24 };
/** Keeps what lies exactly on a face of the box. */
const HAIR = 1e-6;

/** The axis that a plane cuts across. */
export function axisAcross({ axes }: Box, type: PlaneType): BoxAxis {
  return axes[PLANE_TYPES.indexOf(type)];
}

/** The two axes that lie in a plane: across and up its 2D plot. */
export function axesWithin({ axes }: Box, type: PlaneType): BoxAxis[] {
  return axes.filter(({ name }) => name !== type);
}

/** The part of a plane that is inside the box, in the plane's own coordinates. */
export function faceOf(box: Box, type: PlaneType): Bounds {
  const [across, up] = axesWithin(box, type);
  return { xMin: across.min, xMax: across.max, yMin: up.min, yMax: up.max };
}

function enlarged(bounds: Bounds, by: Point): Bounds {
  const { x, y } = spansOf(bounds);
  return boundsAbout(centreOf(bounds), { x: x * by.x, y: y * by.y });
}

/** A window that holds the section for every c. */
export function sectionViewport(box: Box, type: PlaneType): Viewport {
  const equalScales = type === 'z';
  const room = equalScales ? { x: WINDOW_ROOM.x, y: WINDOW_ROOM.x } : WINDOW_ROOM;
  return { ...enlarged(faceOf(box, type), room), equalScales };
}

/** The tidy values that a slider along an axis lands on. */
export function notchesOf({ min, max }: Range): Range & { step: number; middle: number } {
  const step = tidyStep((max - min) / SLIDER_NOTCHES);
  const notches = ticksBetween(min, max, step);
  const last = notches.length - 1;
  return { min: notches[0], max: notches[last], step, middle: notches[Math.round(last / 2)] };
}

export function isInBox(box: Box, { type, c }: CuttingPlane): boolean {
  return Math.abs(toBoxCoordinate(axisAcross(box, type), c)) <= 1 + HAIR;
}

function toSpace(box: Box, { type, c }: CuttingPlane, { x, y }: Point): Triple {
  if (type === 'z') return toBox(box, [x, y, c]);
  return toBox(box, type === 'x' ? [c, x, y] : [x, c, y]);
}

/** The corners of the part of a plane that is inside the box, in order. */
export function cornersOf(box: Box, plane: CuttingPlane): Triple[] {
  const { xMin, xMax, yMin, yMax } = faceOf(box, plane.type);
  const corners = pointsOf([xMin, yMin, xMax, yMin, xMax, yMax, xMin, yMax]);
  return corners.map((corner) => toSpace(box, plane, corner));
}

/** Lines drawn on a plane, as far as they are inside the box. */
export function linesOn(box: Box, plane: CuttingPlane, polylines: Polyline[]): SpaceLine[] {
  const face = enlarged(faceOf(box, plane.type), { x: 1 + HAIR, y: 1 + HAIR });
  return clipPolylines(polylines, face).map((line) =>
    pointsOf(line).map((point) => toSpace(box, plane, point)),
  );
}
