import { clamp } from '../../numbers/clamp';
import { addSegment, clipPolylines } from '../polylines';
import type { Profile } from '../profile';
import type { Bounds, Frame, Point, Polyline } from '../types';
import { pixelOf } from '../viewport';
import { pointBetween, traceColumn, type Tracing } from './traceColumn';

/** A stretch that is either straight, or a column one pixel wide that needs a closer look. */
interface Piece {
  from: Point;
  to: Point;
  isStraight: boolean;
}

// In pixels.
const WIDEST_PIECE = 8;
const TALLEST_PIECE = 16;
const MOST_SAG = 0.15;
const MOST_HIDDEN = 0.5;

const WORK_BUDGET = 600_000;

function splitIntoPieces(profile: Profile, region: Bounds, pixel: Point): Piece[] {
  const pieces: Piece[] = [];
  const pointAt = (x: number): Point => ({ x, y: profile.valueAt(x) });

  function split(from: Point, to: Point, parentHeight: number): void {
    const { low, high, unbroken } = profile.enclose(from.x, to.x);
    if (!(high >= region.yMin && low <= region.yMax)) return;
    const middle = pointBetween(profile, from, to);
    const width = (to.x - from.x) / pixel.x;
    const height = (high - low) / pixel.y;
    const rise = Math.abs(to.y - from.y) / pixel.y;
    const sag = Math.abs(middle.y - (from.y + to.y) / 2) / pixel.y;
    // Bounds that are merely loose halve with the width. Bounds around a spike stay as tall.
    const hidden = Math.min(height - rise, 2 * height - parentHeight);
    const isStraight =
      unbroken &&
      width <= WIDEST_PIECE &&
      rise <= TALLEST_PIECE &&
      sag <= MOST_SAG &&
      hidden <= MOST_HIDDEN;

    if (isStraight || width <= 1) {
      pieces.push({ from, to, isStraight });
    } else {
      split(from, middle, unbroken ? height : 0);
      split(middle, to, unbroken ? height : 0);
    }
  }

  // Uneven margins keep the samples off the round numbers where formulas break.
  split(pointAt(region.xMin - pixel.x / Math.PI), pointAt(region.xMax + pixel.x / Math.SQRT2), 0);
  return pieces;
}

/** The curve y = profile(x) inside `region`, broken at every pole, jump and gap. */
export function sampleCurve(profile: Profile, frame: Frame, region = frame.bounds): Polyline[] {
  const { x, y } = pixelOf(frame);
  const pixel = { x: x / frame.detail, y: y / frame.detail };
  const pieces = splitIntoPieces(profile, region, pixel);
  const columns = pieces.filter(({ isStraight }) => !isStraight).length;

  const polylines: Polyline[] = [];
  const overshoot = 100 * (region.yMax - region.yMin);
  const finite = (value: number): number =>
    clamp(value, region.yMin - overshoot, region.yMax + overshoot);
  const tracing: Tracing = {
    profile,
    view: { min: region.yMin, max: region.yMax },
    tolerance: MOST_HIDDEN * pixel.y,
    evaluations: (WORK_BUDGET * frame.detail) / (profile.cost * columns),
    draw(from, to) {
      if (Number.isNaN(from.y) || Number.isNaN(to.y)) return;
      addSegment(polylines, from.x, finite(from.y), to.x, finite(to.y));
    },
  };

  for (const { from, to, isStraight } of pieces) {
    if (isStraight) tracing.draw(from, to);
    else traceColumn(tracing, from, to);
  }
  return clipPolylines(polylines, region);
}
