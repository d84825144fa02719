import { quantileSorted, range } from 'd3-array';

import { isGap } from './limits';
import type { Range } from './types';

const SAMPLES = { rough: 60, fine: 600 };
const FENCE_WIDTH = 4;
const GOLDEN_SHARE = (Math.sqrt(5) - 1) / 2;

/** Golden-ratio steps fall into rhythm with no row length. */
export function scatteredPicks(values: ArrayLike<number>, count: number): number[] {
  return range(count).map(
    (turn) => values[Math.floor(((turn * GOLDEN_SHARE) % 1) * values.length)],
  );
}

function quantilesOf(values: Float64Array, samples: number): (share: number) => number {
  const plotted = scatteredPicks(values, samples).filter((value) => !isGap(value));
  const sorted = Array.from(Float64Array.from(plotted).sort());
  return (share) => quantileSorted(sorted, share) ?? NaN;
}

/** Roughly the span of the middle half of the plotted values; 0 if there are none. */
export function middleSpanOf(values: Float64Array): number {
  const at = quantilesOf(values, SAMPLES.rough);
  return at(0.75) - at(0.25) || 0;
}

/**
 * The range in which the bulk of the plotted values show their shape: Tukey's fences, widened until
 * no more than `tailShare` of the values lie beyond each.
 */
export function bulkOf(values: Float64Array, tailShare: number): Range {
  const at = quantilesOf(values, SAMPLES.fine);
  const reach = FENCE_WIDTH * (at(0.75) - at(0.25));
  if (!(reach > 0)) return { min: -Infinity, max: Infinity };
  return {
    min: Math.min(at(0.25) - reach, at(tailShare)),
    max: Math.max(at(0.75) + reach, at(1 - tailShare)),
  };
}
