import { clamp } from '../../numbers/clamp';
import type { Profile } from '../profile';
import { bisect } from '../refine/bisect';
import type { Budget } from '../refine/budget';
import { findCut } from '../refine/cuts';
import type { Point, Range } from '../types';

export interface Tracing {
  profile: Profile;
  /** The values that can be seen. */
  view: Range;
  /** A difference in value too small to see. */
  tolerance: number;
  /** Roughly how many evaluations one column may use. */
  evaluations: number;
  /** The profile is charged to this. */
  budget: Budget;
  draw(from: Point, to: Point): void;
}

const EVALUATIONS_PER_CUT = 400;
const MOST_SPLITS = 3;
const MOST_SPARE_EVALUATIONS = 6000;
const MOST_NARROWINGS = 12;
const ISLAND_HALVINGS = 24;

export function pointOn(profile: Profile, x: number): Point {
  return { x, y: profile.valueAt(x) };
}

export function pointBetween(profile: Profile, from: Point, to: Point): Point {
  return pointOn(profile, (from.x + to.x) / 2);
}

/** The highest (`sign` 1) or lowest (−1) point, found by following the bounds. It is a true sample. */
function findExtreme(tracing: Tracing, from: Point, to: Point, sign: 1 | -1): Point {
  const { profile, view, tolerance, evaluations } = tracing;
  const edgeOfView = sign > 0 ? view.max : -view.min;
  function promiseOf(left: Point, right: Point): number {
    const { low, high } = profile.enclose(left.x, right.x);
    return sign > 0 ? high : -low;
  }

  let best = sign * from.y > sign * to.y ? from : to;
  let promise = promiseOf(from, to);
  for (let halvings = clamp(evaluations / 24, 3, 40); halvings > 0; halvings--) {
    if (!(Math.min(promise, edgeOfView) - sign * best.y > tolerance)) break;
    const middle = pointBetween(profile, from, to);
    if (sign * middle.y > sign * best.y) best = middle;
    const onLeft = promiseOf(from, middle);
    const onRight = promiseOf(middle, to);
    if (onLeft > onRight) to = middle;
    else from = middle;
    promise = Math.max(onLeft, onRight);
  }
  return best;
}

function traceUnbroken(tracing: Tracing, from: Point, to: Point): void {
  const extremes = [findExtreme(tracing, from, to, 1), findExtreme(tracing, from, to, -1)];
  let last = from;
  for (const next of [...extremes.sort((a, b) => a.x - b.x), to]) {
    if (next !== last) tracing.draw(last, next);
    last = next;
  }
}

function mayBreak(profile: Profile, from: Point, to: Point): boolean {
  const { low, unbroken } = profile.enclose(from.x, to.x);
  return !unbroken && !Number.isNaN(low);
}

function traceAroundCut(tracing: Tracing, from: Point, to: Point): void {
  const { profile, tolerance, evaluations, draw } = tracing;
  const halvings = clamp(evaluations / 12, 12, 32);
  const cut = findCut(profile, from.x, to.x, { tolerance, halvings });
  if (!cut) return draw(from, to);
  const before = { x: cut.before.at, y: cut.before.value };
  const after = { x: cut.after.at, y: cut.after.value };
  // Beside a gap, all that is left of a curve may rise and fall within the column.
  if (Number.isNaN(to.y)) return traceUnbroken(tracing, from, before);
  if (Number.isNaN(from.y)) return traceUnbroken(tracing, after, to);
  draw(from, before);
  draw(after, to);
}

/** Draws what is defined between two gaps: a sliver, or a lone point like that of √(−x²). */
function traceIsland(tracing: Tracing, from: Point, to: Point): void {
  const { profile, tolerance, draw } = tracing;
  const isGapFrom = (end: number) => (at: number) => Number.isNaN(profile.enclose(end, at).low);
  const left = bisect(isGapFrom(from.x), from.x, to.x, ISLAND_HALVINGS);
  const right = bisect(isGapFrom(to.x), to.x, from.x, ISLAND_HALVINGS);
  const middle = pointOn(profile, (left.inside + right.inside) / 2);
  if (left.outside < right.outside) {
    traceAroundCut(tracing, from, middle);
    traceAroundCut(tracing, middle, to);
    return;
  }
  const { low, high } = profile.enclose(left.inside, right.inside);
  const point = { x: middle.x, y: low };
  if (high - low <= tolerance) draw(point, point);
}

function isOutOfSight({ min, max }: Range, values: number[]): boolean {
  return !values.some((value) => value >= min) || !values.some((value) => value <= max);
}

/** Draws all that a curve does within one column of pixels: its spikes, swings and breaks. */
export function traceColumn(tracing: Tracing, left: number, right: number): void {
  const { profile, view, tolerance, evaluations, budget, draw } = tracing;
  const sureDepth = Math.min(Math.log2(evaluations / EVALUATIONS_PER_CUT), MOST_SPLITS);
  const reserve = budget.evaluations - Math.min(evaluations / 2, MOST_SPARE_EVALUATIONS);

  function trace(from: Point, to: Point, depth: number): void {
    const { low, high, unbroken } = profile.enclose(from.x, to.x);
    if (!(high >= view.min && low <= view.max)) return;
    if (unbroken) return traceUnbroken(tracing, from, to);

    const middle = pointBetween(profile, from, to);
    if (!mayBreak(profile, from, middle) || !mayBreak(profile, middle, to)) {
      const isIsland = Number.isNaN(from.y) && Number.isNaN(to.y);
      return (isIsland ? traceIsland : traceAroundCut)(tracing, from, to);
    }

    const hasSpare = budget.evaluations > reserve;
    // Either the breaks are many or the bounds are loose, and only the samples can tell which.
    if (depth > sureDepth) {
      if (Math.abs(from.y - 2 * middle.y + to.y) <= tolerance) return draw(from, to);
      if (hasSpare && isOutOfSight(view, [from.y, middle.y, to.y])) return;
    }
    // Where breaks are too many to draw, the first stands for the rest.
    const tracesBoth = depth <= sureDepth || hasSpare;
    if (tracesBoth || depth <= MOST_NARROWINGS) trace(from, middle, depth + 1);
    if (tracesBoth) trace(middle, to, depth + 1);
  }

  trace(pointOn(profile, left), pointOn(profile, right), 1);
}
