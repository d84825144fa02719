import { cumsum, least, sum } from 'd3-array';

import type { Estimate } from './quadrature';

const UNKNOWN: Estimate = { value: 0, error: Infinity };
const FEWEST_TERMS = 5;
/** The most geometric series that the terms may be a blend of. */
const MOST_ORDERS = 4;
/** Ratios this close to each other are the same, but for rounding. */
const SAME_RATIO = 1e-5;
/** Terms that grow more slowly than this may yet turn and shrink, as k²·0.99ᵏ does. */
const CLEAR_GROWTH = 1.2;

/** Sequences that reach the limit of `sequence` ever sooner, by Wynn's epsilon algorithm. */
function accelerations(sequence: number[]): number[][] {
  const columns = [sequence.map(() => 0), sequence];
  for (let step = 0; step < 2 * MOST_ORDERS; step++) {
    const [before, last] = columns.slice(-2);
    columns.push(last.slice(1).map((value, i) => before[i + 1] + 1 / (value - last[i])));
  }
  return columns.filter((_, index) => index > 1 && index % 2 === 1);
}

/** Late entries know the most but carry the most rounding, so earlier ones may only sharpen them. */
function steadiestOf(sequence: number[]): Estimate {
  let best = UNKNOWN;
  for (let i = sequence.length - 1; i >= 2; i--) {
    const value = sequence[i];
    const error = Math.abs(value - sequence[i - 1]) + Math.abs(value - sequence[i - 2]);
    const agrees = Math.abs(value - best.value) <= 4 * best.error;
    if (agrees && error < best.error && value >= -error) best = { value, error };
  }
  return best;
}

/** The limit of a sequence, which is known not to be negative. */
function limitOf(sequence: number[]): Estimate {
  const estimates = accelerations(sequence).map(steadiestOf);
  return least(estimates, ({ error }: Estimate) => error) ?? UNKNOWN;
}

/** The sum of an endless series of non-negative terms, judged from its first ones. */
export function sumOfSeries(terms: number[]): Estimate | 'divergent' {
  if (terms.length < FEWEST_TERMS) return UNKNOWN;
  const [third, second, last] = terms.slice(-3);
  if (last === 0) return { value: sum(terms), error: 0 };

  const floor = limitOf(terms);
  if (floor.value > last / 2 && floor.error < SAME_RATIO * last) return 'divergent';
  const ratio = last / second;
  if (ratio > 1 - SAME_RATIO) {
    const isSlowing = ratio < second / third - SAME_RATIO;
    return isSlowing && ratio < CLEAR_GROWTH ? UNKNOWN : 'divergent';
  }

  // Partial sums are measured back from the last, where tiny terms keep their precision.
  const stillToAdd = Array.from(cumsum([0, ...[...terms].reverse()])).reverse();
  const rest = limitOf(stillToAdd.map((amount) => -amount));
  return { value: sum(terms) + rest.value, error: rest.error };
}
