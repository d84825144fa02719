import type { Lattice } from '../lattice';
import type { Profile } from '../profile';
import { type Budget, chargedTo } from '../refine/budget';
import { type Cut, type CutSearch, type CutSide, findCut } from '../refine/cuts';
import { edgeAt, type EdgeNumber } from '../refine/edges';

export interface EdgeCut extends Cut {
  /** The edge has several breaks, and what lies between the first and the last is left out. */
  isCrowded: boolean;
}

export interface EdgeSearch {
  /** A jump too small to see. */
  tolerance: number;
  budget: Budget;
}

const HALVINGS = 14;
const MOST_BREAKS_A_SIDE = 4;
/** A search for another break keeps this far from the known one, where bounds are loose. */
const CLEARANCE = 1 / 16;

function cutBetween(profile: Profile, from: number, to: number, search: CutSearch): Cut | null {
  return profile.enclose(from, to).unbroken ? null : findCut(profile, from, to, search);
}

/** How far a sheet runs from the end of an edge, given a break that it cannot pass. */
function sideOfFirstBreak(
  profile: Profile,
  end: number,
  side: CutSide,
  search: CutSearch,
): CutSide {
  if (side.at === end) return side;
  for (let breaks = 0; breaks < MOST_BREAKS_A_SIDE; breaks++) {
    const nearer = cutBetween(profile, end, side.at + (end - side.at) * CLEARANCE, search);
    if (!nearer) return side;
    side = nearer.before;
  }
  return { at: end, value: profile.valueAt(end) };
}

/** Where the sheets that start at the two ends of an edge stop, or null if they are one. */
export function cutOnEdge(
  lattice: Lattice,
  number: EdgeNumber,
  { tolerance, budget }: EdgeSearch,
): EdgeCut | null {
  const corner = number >> 1;
  const first = lattice.values[corner];
  const last = lattice.values[corner + (number % 2 === 0 ? 1 : lattice.xs.length)];
  if (!Number.isFinite(first) && !Number.isFinite(last)) return null;
  const edge = edgeAt(lattice, number);
  const profile = chargedTo(budget, edge.profile);
  const search = { tolerance, halvings: HALVINGS };
  const hasBothEnds = Number.isFinite(last - first);
  // An overflow is a gap that the bounds do not report.
  const cut = (hasBothEnds ? cutBetween : findCut)(profile, edge.from, edge.to, search);
  if (!cut) return null;

  // A removable point has been filled in, though the formula itself has no value there.
  const isFirstFilled = Number.isNaN(cut.before.value) && Number.isFinite(first);
  const isLastFilled = Number.isNaN(cut.after.value) && Number.isFinite(last);
  if ((isFirstFilled || isLastFilled) && hasBothEnds) return null;
  if (isFirstFilled) cut.before.value = first;
  if (isLastFilled) cut.after.value = last;

  const before = sideOfFirstBreak(profile, edge.from, cut.before, search);
  const after = sideOfFirstBreak(profile, edge.to, cut.after, search);
  return { before, after, isCrowded: before !== cut.before || after !== cut.after };
}
