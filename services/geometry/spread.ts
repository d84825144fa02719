import { quantileSorted } from 'd3-array';

import { isGap } from './limits';
import type { Range } from './types';

const MOST_SAMPLES = 600;
const FENCE_WIDTH = 4;
const GOLDEN_SHARE = (Math.sqrt(5) - 1) / 2;

/**
 * The range in which the bulk of the plotted values show their shape: Tukey's fences, widened until
 * no more than `tailShare` of the values lie beyond each.
 */
export function bulkOf(values: Float64Array, tailShare: number): Range {
  // Golden-ratio steps fall into rhythm with no row length.
  const pick = (_: unknown, turn: number): number =>
    values[Math.floor(((turn * GOLDEN_SHARE) % 1) * values.length)];
  const sorted = Float64Array.from({ length: MOST_SAMPLES }, pick)
    .filter((value) => !isGap(value))
    .sort();
  const list = Array.from(sorted);
  const at = (share: number): number => quantileSorted(list, share) ?? NaN;
  const reach = FENCE_WIDTH * (at(0.75) - at(0.25));
  if (!(reach > 0)) return { min: -Infinity, max: Infinity };
  return {
    min: Math.min(at(0.25) - reach, at(tailShare)),
    max: Math.max(at(0.75) + reach, at(1 - tailShare)),
  };
}
