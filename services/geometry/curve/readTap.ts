import { least } from 'd3-array';

import type { CompiledFormula } from '../../formula/evaluation/compile';
import { distanceBetween, nearestOnPolylines } from '../polylines';
import type { Frame, Point, Polyline } from '../types';
import { boundsAbout, pixelOf, toPixels } from '../viewport';
import type { CurveGeometry } from './kinds';
import type { Reading } from './reading';

/** What a tap can land on. */
export interface Picture {
  geometry: CurveGeometry;
  curves: { formula: CompiledFormula; polylines: Polyline[] }[];
  /** Points that are drawn as such. */
  marks: Reading[];
  frame: Frame;
}

/** How near a tap must be to each, in pixels. */
const REACH = { mark: 22, landmark: 16, curve: 28 };

/** The landmarks in a small square about a point, which are found however many are in view. */
function landmarksNear(at: Point, { geometry, curves, frame }: Picture): Reading[] {
  const side = 2 * REACH.landmark;
  const pixel = pixelOf(frame);
  const bounds = boundsAbout(at, { x: side * pixel.x, y: side * pixel.y });
  const square = { ...frame, bounds, size: { width: side, height: side } };
  return curves.flatMap(({ formula }) => geometry.landmarks?.(formula, square).readings ?? []);
}

/** The notable point near a tap, or else the nearest point of a curve, or else nothing. */
export function readTap(at: Point, picture: Picture): Reading | null {
  const { geometry, curves, marks, frame } = picture;
  const pixelsTo = ({ point }: Reading): number =>
    Math.round(distanceBetween(toPixels(frame, point), toPixels(frame, at)));
  const notable = [
    ...marks.filter((mark) => pixelsTo(mark) <= REACH.mark),
    ...landmarksNear(at, picture).filter((landmark) => pixelsTo(landmark) <= REACH.landmark),
  ];
  const snapped = least(notable, pixelsTo);
  if (snapped) return snapped;

  const nearest = least(
    curves.map(({ formula, polylines }) => ({
      formula,
      ...nearestOnPolylines(polylines, at, frame),
    })),
    ({ pixels }) => pixels,
  );
  if (!nearest || nearest.pixels > REACH.curve) return null;
  return geometry.read(nearest.formula, nearest.point, frame);
}
