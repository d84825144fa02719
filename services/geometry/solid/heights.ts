import { extent, pairs, range } from 'd3-array';

import { survey } from '../../integration/survey';
import { clamp } from '../../numbers/clamp';
import { evenSteps } from '../lattice';
import { isGap, MAX_PLOTTED_VALUE } from '../limits';
import type { Profile } from '../profile';
import { findCut } from '../refine/cuts';
import { bulkOf } from '../spread';
import type { HeightRange } from '../surface/heightRange';
import type { Range } from '../types';
import { interiorOf, mirrored, type Revolution } from './revolution';

/** A prime, so that breaks at round numbers fall inside cells. */
const CELLS = 251;
const END_MARGIN = 1e-10;
const PROBES = 16;
const HALVINGS = 30;
const POLE_TAIL_SHARE = 0.04;
/** Heights below this are what rounding leaves of a curve that is really y = 0. */
export const ROUNDING_NOISE = 1e-15;

/** The values that the curve approaches beside a break in a cell, or takes across it if it is whole. */
function limitsWithin(curve: Profile, { min, max }: Range): number[] {
  const ends = [min, max].map((x) => Math.abs(curve.valueAt(x))).filter(Number.isFinite);
  const tolerance = Math.max(0, ...ends) / 100;
  const cut = findCut(curve, min, max, { tolerance, halvings: HALVINGS });
  if (cut) return [cut.before.value, cut.after.value];
  // Off the round numbers, where a removable point is likely to be.
  return range(1 / Math.PI, PROBES).map((step) =>
    curve.valueAt(min + ((max - min) * step) / PROBES),
  );
}

/** The heights that the region covers: all of them, unless a pole would flatten the rest. */
export function heightsOf(revolution: Revolution): HeightRange {
  const { interval } = revolution;
  const curve = mirrored(revolution, 1, 1);
  const edges = evenSteps(interval.min, interval.max, CELLS);
  const unbounded = pairs(edges, (min, max) => ({ min, max })).filter(({ min, max }) => {
    const { low, high } = curve.enclose(min, max);
    return high - low === Infinity;
  });

  const inside = interiorOf(interval, END_MARGIN);
  // Samples very near a removable point are only rounding error, so limits stand in for them.
  const places = survey(curve, interval, [...edges])
    .map((x) => clamp(x, inside.min, inside.max))
    .filter((x) => !unbounded.some(({ min, max }) => x > min && x < max));
  const limits = unbounded.flatMap((cell) => limitsWithin(curve, cell));
  const samples = places.map(curve.valueAt).filter(Number.isFinite);
  const [min = 0, max = 0] = extent([0, ...samples, ...limits]);
  const heights: HeightRange = { min, max, clipped: [] };
  const bulk = bulkOf(edges.map(curve.valueAt), POLE_TAIL_SHARE);

  for (const side of ['min', 'max'] as const) {
    if (Math.abs(heights[side]) < ROUNDING_NOISE) heights[side] = 0;
    if (!isGap(heights[side])) continue;
    const hasPole = limits.some((limit) => isGap(limit) && limit * heights[side] > 0);
    const reach = hasPole ? Math.max(Math.abs(bulk[side]), (bulk.max - bulk.min) / 4) : Infinity;
    const tidyReach = Number(Math.min(reach, MAX_PLOTTED_VALUE).toPrecision(1));
    heights[side] = Math.sign(heights[side]) * tidyReach;
    heights.clipped.push(side);
  }
  return heights;
}
