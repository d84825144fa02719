import type { Profile } from '../profile';
import { bisect } from './bisect';
import { limitAt } from './limit';

/** How far a profile runs from one end, and the value it approaches there: NaN if that end is a gap. */
export interface CutSide {
  at: number;
  value: number;
}

/** A pole, a jump or a gap in a profile. */
export interface Cut {
  before: CutSide;
  after: CutSide;
}

export interface CutSearch {
  /** A jump no larger than this is drawn joined. */
  tolerance: number;
  halvings: number;
}

/** A stretch with the values at its ends. */
interface Bracket {
  from: number;
  to: number;
  first: number;
  last: number;
}

type Half = 'first' | 'second' | 'neither';
type Guide = (bracket: Bracket, middle: number, value: number) => Half;

/** Off-centre, so that a break at a round number is not hit exactly. */
const NEARLY_HALF = 0.4987;
const SETTLED_SHARE = 1 / 16;

/** Narrows a bracket to a break, or to a single place that is a gap. Null if the guide finds none. */
function closeIn(profile: Profile, whole: Bracket, halvings: number, guide: Guide): Bracket | null {
  const bracket = { from: whole.from, to: whole.to, first: whole.first, last: whole.last };
  for (let step = 0; step < halvings; step++) {
    const middle = bracket.from + (bracket.to - bracket.from) * NEARLY_HALF;
    const value = profile.valueAt(middle);
    if (!Number.isFinite(value)) return { from: middle, to: middle, first: value, last: value };
    const half = guide(bracket, middle, value);
    if (half === 'neither') return null;
    if (half === 'first') {
      bracket.to = middle;
      bracket.last = value;
    } else {
      bracket.from = middle;
      bracket.first = value;
    }
  }
  return bracket;
}

function halfWithLargerChange({ first, last }: Bracket, value: number): Half {
  return Math.abs(value - first) > Math.abs(last - value) ? 'first' : 'second';
}

function findBreak(
  profile: Profile,
  whole: Bracket,
  { tolerance, halvings }: CutSearch,
): Bracket | null {
  // On a steep slope the change shrinks with the bracket. At a jump or a pole it never does.
  const byChange: Guide = (bracket, _middle, value) =>
    Math.abs(bracket.last - bracket.first) <= tolerance
      ? 'neither'
      : halfWithLargerChange(bracket, value);

  // Slower, but it also finds a break with like values on both sides, as in 1/x².
  const byProof: Guide = (bracket, middle, value) => {
    const isFirstWhole = profile.enclose(bracket.from, middle).unbroken;
    const isSecondWhole = profile.enclose(middle, bracket.to).unbroken;
    if (isFirstWhole) return isSecondWhole ? 'neither' : 'second';
    return isSecondWhole ? 'first' : byChange(bracket, middle, value);
  };

  const steepest = closeIn(profile, whole, halvings, byChange);
  if (steepest && !profile.enclose(steepest.from, steepest.to).unbroken) return steepest;
  return closeIn(profile, whole, halvings, byProof);
}

function sideOfGap(profile: Profile, end: number, gap: number, search: CutSearch): CutSide {
  const isDefined = (at: number): boolean => Number.isFinite(profile.valueAt(at));
  if (!isDefined(end)) return { at: end, value: NaN };
  const { inside, outside } = bisect(isDefined, end, gap, search.halvings);
  return {
    at: inside,
    value: limitAt(profile, end, inside, outside, search.tolerance * SETTLED_SHARE),
  };
}

/** Where a profile breaks between two nearby places, or null if they can be joined. */
export function findCut(profile: Profile, from: number, to: number, search: CutSearch): Cut | null {
  const aroundGap = (gap: number): Cut => ({
    before: sideOfGap(profile, from, gap, search),
    after: sideOfGap(profile, to, gap, search),
  });
  const first = profile.valueAt(from);
  const last = profile.valueAt(to);
  if (!Number.isFinite(first)) return aroundGap(from);
  if (!Number.isFinite(last)) return aroundGap(to);

  const found = findBreak(profile, { from, to, first, last }, search);
  if (!found) return null;
  if (!Number.isFinite(found.first)) return aroundGap(found.from);
  const settled = search.tolerance * SETTLED_SHARE;
  const before = limitAt(profile, from, found.from, found.to, settled);
  const after = limitAt(profile, to, found.to, found.from, settled);
  if (Math.abs(after - before) <= search.tolerance) return null;
  return { before: { at: found.from, value: before }, after: { at: found.to, value: after } };
}
