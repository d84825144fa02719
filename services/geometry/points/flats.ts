import type { CompiledFormula } from '../../formula/evaluation/compile';
import { bisect } from '../refine/bisect';
import type { Range } from '../types';
import { blurOf, type Place, tidied } from './precision';

/** A formula that only rounding error holds level grows less than this over the next short step. */
const ABRUPT_GROWTH = 300;
const SHORT_STEP = 0.003;

/** How far `isFlat` holds from `x` towards `limit`. Most flats are tiny, so it starts small. */
function endOfFlat(isFlat: (x: number) => boolean, x: number, limit: number): number {
  let inside = x;
  let step = 4 * blurOf(x) * Math.sign(limit - x);
  while (Math.abs(step) < Math.abs(limit - x) && isFlat(x + step)) {
    inside = x + step;
    step *= 64;
  }
  const outside = Math.abs(step) < Math.abs(limit - x) ? x + step : limit;
  const halvings = Math.log2((16 * Math.abs(outside - inside)) / blurOf(x));
  return bisect(isFlat, inside, outside, halvings).inside;
}

/** A flat is a range over which a formula cannot be told from a level. This widens `known` to one. */
export function flatAround(isFlat: (x: number) => boolean, known: Range, limits: Range): Range {
  return {
    min: endOfFlat(isFlat, known.min, limits.min),
    max: endOfFlat(isFlat, known.max, limits.max),
  };
}

/** The point that rounding error has smeared into a flat. */
export function centreOfFlat({ min, max }: Range): Place {
  const middle = (min + max) / 2;
  const halfWidth = (max - min) / 2;
  // A series leaves its function faster on one side, which puts 0 off the middle.
  if (Math.abs(middle) < halfWidth / 2) return { x: 0, doubt: 0 };
  const doubt = Math.max(halfWidth / 10, Math.min(halfWidth, 1e-9)) + blurOf(middle) / 8;
  const x = tidied(middle, doubt);
  return { x, doubt: Number(x.toPrecision(4)) === x ? 0 : doubt };
}

export function hasLength({ min, max }: Range): boolean {
  return max - min > 1e4 * blurOf(min);
}

/** Whether a formula leaves a flat by a corner or a break, as it leaves a truly level stretch. */
export function endsAbruptly(
  formula: CompiledFormula,
  level: number,
  flat: Range,
  side: keyof Range,
): boolean {
  const end = flat[side];
  const hair = 2 * blurOf(end);
  if (!formula.enclose(end - hair, end + hair).unbroken) return true;
  const offsetAfter = (step: number): number =>
    Math.abs(formula(side === 'min' ? end - step : end + step) - level);
  const step = Math.min(SHORT_STEP, (flat.max - flat.min) / 8);
  return offsetAfter(step) > ABRUPT_GROWTH * offsetAfter(hair);
}
