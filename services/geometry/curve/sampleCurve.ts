import { clamp } from '../../numbers/clamp';
import { addSegment, clipPolylines } from '../polylines';
import type { Profile } from '../profile';
import { chargedTo } from '../refine/budget';
import { withoutNoise } from '../refine/noise';
import type { Bounds, Frame, Point, Polyline } from '../types';
import { pixelOf } from '../viewport';
import { pointBetween, pointOn, traceColumn, type Tracing } from './traceColumn';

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

const WORK_BUDGET = 2_400_000;
/** For a short formula, the sampler's own overhead dominates the cost of an evaluation. */
const MIN_EVALUATION_COST = 24;

function splitIntoPieces(profile: Profile, region: Bounds, pixel: Point): Piece[] {
  const pieces: Piece[] = [];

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
      hidden <= MOST_HIDDEN &&
      // Three samples of rounding error can fall in line by chance.
      (width > WIDEST_PIECE / 2 || (profile.noiseAt?.(middle.x) ?? 0) <= MOST_HIDDEN * pixel.y);

    if (isStraight || width <= 1) {
      pieces.push({ from, to, isStraight });
    } else {
      split(from, middle, unbroken ? height : 0);
      split(middle, to, unbroken ? height : 0);
    }
  }

  // Uneven margins keep the samples off the round numbers where formulas break.
  const first = pointOn(profile, region.xMin - pixel.x / Math.PI);
  split(first, pointOn(profile, region.xMax + pixel.x / Math.SQRT2), 0);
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
  const budget = { evaluations: 0 };
  const view = { min: region.yMin, max: region.yMax };
  const tolerance = MOST_HIDDEN * pixel.y;
  const evaluationCost = Math.max(profile.cost, MIN_EVALUATION_COST);
  const tracing: Tracing = {
    profile: chargedTo(budget, withoutNoise(profile, view, tolerance)),
    view,
    tolerance,
    evaluations: (WORK_BUDGET * frame.detail) / (evaluationCost * columns),
    budget,
    draw(from, to) {
      if (Number.isNaN(from.y) || Number.isNaN(to.y)) return;
      addSegment(polylines, from.x, finite(from.y), to.x, finite(to.y));
    },
  };

  let start: number | null = null;
  pieces.forEach(({ from, to, isStraight }, index) => {
    if (isStraight) return tracing.draw(from, to);
    start ??= from.x;
    budget.evaluations += tracing.evaluations;
    // After a column that took more than its share, the next few are traced as one.
    const next = pieces[index + 1];
    if (budget.evaluations < 0 && next?.from === to && !next.isStraight) return;
    traceColumn(tracing, start, to.x);
    start = null;
  });
  return clipPolylines(polylines, region);
}
