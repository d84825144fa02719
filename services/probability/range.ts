import type { Distribution } from '../expression/distribution';
import type { Range } from '../geometry/types';
import { formatNumber } from '../numbers/format';

export type Ends = Pick<Distribution, 'a' | 'b'>;

export const END_NAMES = ['a', 'b'] as const;

const LONGEST_WRITTEN_END = 6;

/** The values between the ends, in either order. An open end is infinite, and two are no range. */
export function rangeOf({ a, b }: Ends): Range | null {
  if (a === null && b === null) return null;
  const [from, to] = [a ?? -Infinity, b ?? Infinity];
  return { min: Math.min(from, to), max: Math.max(from, to) };
}

/** The end nearest to x, if one is within reach. */
export function endNear(ends: Ends, x: number, reach: number): keyof Ends | null {
  const distanceTo = (name: keyof Ends): number => Math.abs((ends[name] ?? Infinity) - x);
  const nearest = distanceTo('a') < distanceTo('b') ? 'a' : 'b';
  return distanceTo(nearest) <= reach ? nearest : null;
}

/** An end as its number where that is short, and otherwise as its letter. It is never rounded. */
export function writeEnd(end: number, { a }: Ends): string {
  const text = formatNumber(end, 17);
  if (text.length <= LONGEST_WRITTEN_END) return text;
  return end === a ? 'a' : 'b';
}

/** What the range asks for, such as "P(X ≥ 15)". */
export function writeEvent(ends: Ends): string {
  const range = rangeOf(ends);
  if (!range) return 'P(a ≤ X ≤ b)';
  const { min, max } = range;
  if (min === max) return `P(X = ${writeEnd(min, ends)})`;
  if (min === -Infinity) return `P(X ≤ ${writeEnd(max, ends)})`;
  if (max === Infinity) return `P(X ≥ ${writeEnd(min, ends)})`;
  return `P(${writeEnd(min, ends)} ≤ X ≤ ${writeEnd(max, ends)})`;
}
