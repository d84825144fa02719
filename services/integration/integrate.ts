import { bisectLeft, bisectRight, pairs } from 'd3-array';

import type { Profile } from '../geometry/profile';
import type { Range } from '../geometry/types';
import { clamp } from '../numbers/clamp';
import { type Break, findBreaks, grainOf } from './breaks';
import { type Effort, type Estimate, quadrature, totalOf } from './quadrature';
import { sumOfSeries } from './series';
import { survey } from './survey';

/** `unsettled` is an integral that could be neither found to six figures nor shown to diverge. */
export type NoIntegral = 'undefined' | 'divergent' | 'unsettled';

/** An end of a stretch on which the integrand is continuous. */
interface Stop {
  at: number;
  isSingular: boolean;
}

type Integrator = (from: number, to: number, effort: Effort) => Estimate;

const AIMED_ERROR = 1e-10;
const ALLOWED_ERROR = 1e-7;
const WORK_BUDGET = 150_000;
const FULL_EFFORT: Effort = { toleranceFor: (value) => AIMED_ERROR * value, mostSplits: Infinity };

const MOST_LAYERS = 200;
const MOST_SPLITS_PER_LAYER = 3000;
/** A layer that cannot be found to this share of itself is mostly rounding error. */
const NOISY_LAYER = 1e-5;
/** Nearer a singularity than this share of its own size, floats are too sparse to sample. */
const NEAREST_APPROACH = 1e-10;
const GRAINS_PER_POINT = 16;

function stopsOf(breaks: Break[], range: Range): Stop[] {
  const plain = (at: number): Stop => ({ at: clamp(at, range.min, range.max), isSingular: false });
  const inner = breaks.flatMap(({ min, max, singularity }) =>
    singularity === null ? [plain(min), plain(max)] : { at: singularity, isSingular: true },
  );
  return [plain(range.min), ...inner, plain(range.max)];
}

/** Integrates between any two places, from the surveyed panels and out of one budget. */
function createIntegrator(integrand: Profile, places: Float64Array): Integrator {
  let splitsLeft = WORK_BUDGET / integrand.cost;
  return (from, to, effort) => {
    const min = Math.min(from, to);
    const max = Math.max(from, to);
    const between = places.subarray(bisectRight(places, min), bisectLeft(places, max));
    const estimate = quadrature(integrand.valueAt, [min, ...between, max], {
      ...effort,
      mostSplits: Math.min(effort.mostSplits, splitsLeft),
    });
    splitsLeft -= estimate.splits;
    return estimate;
  };
}

/** An improper integral, as a series of layers that each halve the distance to the singularity. */
function approach(over: Integrator, from: number, singularity: number): Estimate | 'divergent' {
  const layers: Estimate[] = [];
  const nearest = NEAREST_APPROACH * Math.abs(singularity);
  let distance = from - singularity;
  while (layers.length < MOST_LAYERS && Math.abs(distance) > nearest) {
    const soFar = totalOf(layers).value;
    const toleranceFor = (value: number): number =>
      Math.min(10 * AIMED_ERROR * (soFar + value), NOISY_LAYER * value);
    const effort = { toleranceFor, mostSplits: MOST_SPLITS_PER_LAYER };
    const layer = over(singularity + distance, singularity + distance / 2, effort);
    if (!(layer.error <= toleranceFor(layer.value))) break;
    layers.push(layer);
    distance /= 2;
  }
  const sum = sumOfSeries(layers.map(({ value }) => value));
  return sum === 'divergent' ? sum : { ...sum, error: sum.error + totalOf(layers).error };
}

/** The integral of a non-negative profile, right to at least six figures, or why there is none. */
export function integrate(integrand: Profile, range: Range): number | NoIntegral {
  // A pole at an end such as π/2 may lie just outside the range, once that end is rounded.
  const grain = grainOf(range);
  const breaks = findBreaks(integrand, { min: range.min - grain, max: range.max + grain });
  if (!breaks) return 'undefined';
  const stops = stopsOf(breaks, range);
  const stopPlaces = stops.map(({ at }) => at);
  const over = createIntegrator(integrand, survey(integrand, range, stopPlaces));

  const parts: Estimate[] = [];
  for (const ends of pairs(stops)) {
    if (ends[1].at - ends[0].at <= GRAINS_PER_POINT * grain) continue;
    const middle = (ends[0].at + ends[1].at) / 2;
    for (const { at, isSingular } of ends) {
      const part = isSingular ? approach(over, middle, at) : over(middle, at, FULL_EFFORT);
      if (part === 'divergent') return part;
      parts.push(part);
    }
  }
  const { value, error } = totalOf(parts);
  if (Number.isNaN(value)) return 'undefined';
  return Number.isFinite(value) && error <= ALLOWED_ERROR * value ? value : 'unsettled';
}
