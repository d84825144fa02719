import type { Lattice } from '../lattice';
import type { Profile } from '../profile';
import { bisect } from '../refine/bisect';
import { type Budget, chargedTo } from '../refine/budget';
import { type CutSide, findCut } from '../refine/cuts';
import { type Edge, edgeAt, type EdgeNumber } from '../refine/edges';
import type { Point } from '../types';
import { DIP_RATIO, findDip } from './dips';

const ZERO_HALVINGS = 7;
const CUT_HALVINGS = 14;
const EVALUATIONS_PER_DIP = 30;
/** Below this share of its rise, an edge's bend moves the zero by under a fortieth of a cell. */
const SLIGHT_BEND = 0.2;
const NEGLIGIBLE_SHARE = 0.01;
const FADED_SHARE = 0.04;

const NONE: Point[] = [];

function haveOppositeSigns(a: number, b: number): boolean {
  return (a < 0 && b > 0) || (a > 0 && b < 0);
}

function zeroBetween({ valueAt }: Profile, from: number, first: number, to: number): number {
  const { inside, outside } = bisect((at) => valueAt(at) / first > 0, from, to, ZERO_HALVINGS);
  return (inside + outside) / 2;
}

function zerosBeforeCut(
  profile: Profile,
  end: number,
  [value, valueBeyond]: number[],
  side: CutSide,
): number[] {
  if (haveOppositeSigns(value, side.value)) return [zeroBetween(profile, end, value, side.at)];
  const size = Math.max(Math.abs(value), Math.abs(valueBeyond) || 0);
  const fadesToZero = Math.abs(side.value) <= Math.min(Math.abs(value), FADED_SHARE * size);
  return fadesToZero ? [side.at] : [];
}

/** The zeros on each side of a break, or null if the edge has no break. */
function zerosAroundCut(
  edge: Edge,
  [before, first, last, after]: number[],
  budget: Budget,
): number[] | null {
  const { from, to } = edge;
  const profile = chargedTo(budget, edge.profile);
  const { low, high, unbroken } = profile.enclose(from, to);
  if (unbroken) return null;
  if (!(low <= 0 && high >= 0)) return [];

  const sizes = [first, last].filter(Number.isFinite).map(Math.abs);
  const tolerance = NEGLIGIBLE_SHARE * Math.max(...sizes);
  const cut = findCut(profile, from, to, { tolerance, halvings: CUT_HALVINGS });
  return (
    cut && [
      ...zerosBeforeCut(profile, from, [first, before], cut.before),
      ...zerosBeforeCut(profile, to, [last, after], cut.after),
    ]
  );
}

function zerosInDip({ formula }: Lattice, edge: Edge, first: number, last: number): number[] {
  const { profile, from, to, pointAt } = edge;
  const start = pointAt(from);
  const middle = pointAt((from + to) / 2);
  const stride = { x: (middle.x - start.x) / 2, y: (middle.y - start.y) / 2 };
  const dip = findDip(formula, middle, stride, first + last);
  if (!dip) return [];
  const at = stride.x > 0 ? dip.x : dip.y;
  if (at < from || at > to) return [];
  if (dip.height >= 0) return [at];
  return [zeroBetween(profile, from, first, at), zeroBetween(profile, to, last, at)];
}

/**
 * Where a formula is zero on an edge, in order. The edge needs a sample beyond each end. Once the
 * budget is spent, only signs are read.
 */
export function zerosOnEdge(
  lattice: Lattice,
  number: EdgeNumber,
  isProved: boolean,
  budget: Budget,
): Point[] {
  const { values, xs } = lattice;
  const corner = number >> 1;
  const stride = number % 2 === 0 ? 1 : xs.length;
  const before = values[corner - stride];
  const first = values[corner];
  const last = values[corner + stride];
  const after = values[corner + 2 * stride];
  const crosses = haveOppositeSigns(first, last);
  const dips = before / first >= DIP_RATIO && after / last >= DIP_RATIO;
  const canSearch = budget.evaluations > 0;
  if (!crosses && !(canSearch && (dips || !isProved))) return NONE;

  const edge = edgeAt(lattice, number);
  const { profile, from, to, pointAt } = edge;
  const interpolated = from + ((to - from) * first) / (first - last);
  if (!canSearch) {
    // Towards a pole or across a jump the value does not shrink, as it does towards a zero.
    const shrinks = (): boolean =>
      Math.abs(profile.valueAt(interpolated)) < Math.min(Math.abs(first), Math.abs(last));
    return Number.isFinite(interpolated) && (isProved || shrinks())
      ? [pointAt(interpolated)]
      : NONE;
  }

  const aroundCut = isProved ? null : zerosAroundCut(edge, [before, first, last, after], budget);
  if (aroundCut) return aroundCut.map(pointAt);
  if (crosses) {
    const bend = Math.abs(before - 2 * first + last) + Math.abs(first - 2 * last + after);
    if (bend < 2 * SLIGHT_BEND * Math.abs(last - first)) return [pointAt(interpolated)];
    budget.evaluations -= ZERO_HALVINGS;
    return [pointAt(zeroBetween(profile, from, first, to))];
  }
  if (!dips) return NONE;
  budget.evaluations -= EVALUATIONS_PER_DIP;
  return zerosInDip(lattice, edge, first, last).map(pointAt);
}
