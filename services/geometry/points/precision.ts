import { pairs, range } from 'd3-array';

import type { CompiledFormula } from '../../formula/evaluation/compile';
import type { Enclosure } from '../../formula/evaluation/enclosure';
import { decimalStep, roundToStep } from '../../numbers/round';

const JITTER_SCALES = [3e-8, 1e-6];

/** How far rounding error can move a coordinate. */
export function blurOf(coordinate: number): number {
  return 1e-13 * Math.max(Math.abs(coordinate), 1);
}

/** The strikingly round number within `doubt` of a value, or else the value itself. */
export function tidied(value: number, doubt: number): number {
  if (!(doubt > 1e-300)) return value;
  const round = roundToStep(value, Math.min(100 * decimalStep(doubt), 1));
  return Math.abs(round - value) <= doubt ? round : value;
}

/** Bounds on a formula over all the points that rounding cannot tell from this one. */
export function blurredAt(formula: CompiledFormula, x: number, y = 0): Enclosure {
  const blur = Math.max(blurOf(x), blurOf(y));
  return formula.enclose(x - blur, x + blur, y - blur, y + blur);
}

function isDomainEnd(formula: CompiledFormula, x: number, y: number): boolean {
  const isDefined = (dx: number, dy: number): boolean =>
    !Number.isNaN(formula(x + dx * blurOf(x), y + dy * blurOf(y)));
  return isDefined(-1, 0) !== isDefined(1, 0) || isDefined(0, -1) !== isDefined(0, 1);
}

/** Whether a formula takes the value 0 at a point, and does not just jump or tend to it. */
export function isZeroAt(formula: CompiledFormula, x: number, y = 0): boolean {
  const { low, high, unbroken } = blurredAt(formula, x, y);
  const value = formula(x, y);
  const isPinned = low <= 0 && high >= 0 && high - low < 0.01;
  // Rounding can carry the end of a domain, such as √2 for √(2 − x²), just outside it.
  if (Number.isNaN(value)) return (x !== 0 || y !== 0) && isPinned && isDomainEnd(formula, x, y);
  if (!formula.vanishesAt(x, y)) return false;
  return Math.abs(value) < 1e-6 || (isPinned && (unbroken || isDomainEnd(formula, x, y)));
}

/** Whether a formula's values beside `x` jitter, as those of (1 − cos x)/x² do near 0. */
export function isInNoise(formula: CompiledFormula, x: number): boolean {
  const { low, high } = blurredAt(formula, x);
  const faint = (high - low) / 50 + 1e-11 * Math.max(Math.abs(high), 1);
  return JITTER_SCALES.some((scale) => {
    // Even steps could keep time with the rounding.
    const values = range(1, 16).map((step) => formula(x + Math.sqrt(step) * scale));
    const changes = pairs(values, (before, after) => after - before).filter(
      (change) => Math.abs(change) > faint,
    );
    return pairs(changes).filter(([first, second]) => first * second < 0).length > 2;
  });
}

/** An x that is known to within `doubt`. */
export interface Place {
  x: number;
  doubt: number;
}

/** The height that curves share at a place, taken from the one that is surest of it. */
export function heightAt(formulas: CompiledFormula[], { x, doubt }: Place): number {
  const reach = doubt + blurOf(x);
  const heights = formulas.map((formula) => {
    const { low, high } = formula.enclose(x - reach, x + reach);
    const value = formula(x);
    return { y: Number.isNaN(value) ? low : value, spread: high - low };
  });
  const { y, spread } = heights.reduce((best, next) => (next.spread < best.spread ? next : best));
  const isAtJump = spread > 0.01 + 100 * doubt;
  return isAtJump ? y : tidied(y, Math.min(spread, 1e-3));
}
