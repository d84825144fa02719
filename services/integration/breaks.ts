import { greatest } from 'd3-array';

import { evenSteps } from '../geometry/lattice';
import type { Profile } from '../geometry/profile';
import type { Range } from '../geometry/types';

/** A stretch, nearly always a hair wide, on which a profile cannot be proved continuous. */
export interface Break extends Range {
  /** The place in it where the values may run off to infinity. Null if they are proved not to. */
  singularity: number | null;
}

/** Equal cells side by side, none of them proved continuous. */
interface Run extends Range {
  cells: number;
  isBounded: boolean;
}

const WORK_BUDGET = 2_500_000;
/** A run this long comes of loose bounds, and halving its cells again would not narrow it much. */
const LONGEST_RUN = 4096;
/** Rounding alone opens narrower gaps than this: 1 − cos x is 0 within 10⁻⁸ of the origin. */
const NARROWEST_GAP = 1e-7;
const PEAK_SEARCH = { rounds: 12, cells: 32 };

/** The shortest length that floats can still divide, anywhere in a range. */
export function grainOf({ min, max }: Range): number {
  return 8 * Number.EPSILON * Math.max(Math.abs(min), Math.abs(max));
}

/** What stays unproved once each cell is halved. Null if that shows a gap. */
function narrowed(profile: Profile, run: Run): Run[] | null {
  const edges = evenSteps(run.min, run.max, 2 * run.cells);
  const runs: Run[] = [];
  for (let i = 1; i < edges.length; i++) {
    const min = edges[i - 1];
    const max = edges[i];
    const { low, high, unbroken } = profile.enclose(min, max);
    if (unbroken) continue;
    const isNowhere = Number.isNaN(low);
    if (isNowhere && max - min > NARROWEST_GAP) return null;

    if (runs[runs.length - 1]?.max !== min) runs.push({ min, max, cells: 0, isBounded: true });
    const last = runs[runs.length - 1];
    last.max = max;
    last.cells += 1;
    last.isBounded &&= isNowhere || Number.isFinite(high - low);
  }
  return runs;
}

function roundestIn({ min, max }: Range): number {
  if (min <= 0 && max >= 0) return 0;
  const middle = (min + max) / 2;
  for (let figures = 1; figures < 16; figures++) {
    const rounded = Number(middle.toPrecision(figures));
    if (rounded >= min && rounded <= max) return rounded;
  }
  return middle;
}

/** A place with no finite value, or failing that the place of the largest. */
function peakIn(profile: Profile, { min, max }: Range): number {
  let peak = roundestIn({ min, max });
  for (let round = 0; round < PEAK_SEARCH.rounds; round++) {
    const places = [peak, ...evenSteps(min, max, PEAK_SEARCH.cells)];
    const missing = places.find((at) => !Number.isFinite(profile.valueAt(at)));
    if (missing !== undefined) return missing;
    peak = greatest(places, (at: number) => Math.abs(profile.valueAt(at))) ?? peak;
    const cell = (max - min) / PEAK_SEARCH.cells;
    min = Math.max(min, peak - cell);
    max = Math.min(max, peak + cell);
  }
  return peak;
}

/** Every jump, pole and missing point in a range, in order. Null if part of the range is a gap. */
export function findBreaks(profile: Profile, range: Range): Break[] | null {
  const grain = grainOf(range);
  const queue: Run[] = [{ ...range, cells: 1, isBounded: false }];
  const breaks: Break[] = [];
  let cellsLeft = WORK_BUDGET / profile.cost;
  for (const run of queue) {
    const { min, max, cells, isBounded } = run;
    if (cellsLeft <= 0 || cells > LONGEST_RUN || (max - min) / cells <= grain) {
      breaks.push({ min, max, singularity: isBounded ? null : peakIn(profile, run) });
      continue;
    }
    const runs = narrowed(profile, run);
    if (!runs) return null;
    queue.push(...runs);
    cellsLeft -= 2 * cells;
  }
  return breaks.sort((a, b) => a.min - b.min);
}
