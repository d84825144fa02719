import { inBrackets, plus, squared, sumOf, symbol } from '../../formula/build';
import type { ParseResult } from '../../formula/parse';
import { BINDING, bindingOf } from '../../formula/precedence';
import { toText } from '../../formula/toText';
import type { Tree, Variable } from '../../formula/tree';
import type { Phrase } from '../../formula/typeset/phrase';
import { evaluateComplex } from '../evaluate';
import * as real from '../real';
import type { Real } from '../real';
import type { ComplexValue } from '../value';
import { type NumberStyle, writeReal } from '../writing/writeReal';
import { relationOf, writeBrief, writeSigned } from '../writing/writeValue';

/** Squares of numbers up to this size, and down to its reciprocal, can be held. */
const LARGEST = 1e100;

/** A number field's value, exact where it can be, or why it has none. */
export function readReal(
  { tree, compiled, error }: ParseResult,
  name: string,
): { value: Real | null; error: string | null } {
  const refused = (message: string): { value: null; error: string } => ({
    value: null,
    error: message,
  });
  if (!compiled) return refused(error?.message ?? `Type a value for ${name}`);
  const { value: z, fault } = evaluateComplex(tree);
  const float = compiled(0);
  if (!z || Number.isNaN(float)) return refused(fault ?? `${name} must be a real number`);
  // An odd root of a negative is real in a number field, though its principal value is not.
  const agrees =
    z.im.value === 0 && Math.abs(z.re.value - float) <= 1e-9 * Math.max(Math.abs(float), 1);
  const value = agrees ? z.re : real.roughly(float);
  const size = Math.abs(value.value);
  if (size > LARGEST) return refused('Too large');
  return size > 0 && size < 1 / LARGEST ? refused('Too small') : { value, error: null };
}

export function readRadius(parsed: ParseResult): ReturnType<typeof readReal> {
  const reading = readReal(parsed, 'r');
  const isNegative = reading.value !== null && reading.value.value < 0;
  return isNegative ? { value: null, error: 'r is a distance, so it cannot be negative' } : reading;
}

/** |z − α| = r, with the numbers in place. */
export function complexEquation(centre: ComplexValue, radius: Real, style: NumberStyle): Phrase {
  const alpha = writeBrief(centre, style);
  const r = writeReal(radius, style);
  const needsBrackets = bindingOf(alpha) === BINDING.sum || toText(alpha).startsWith('−');
  const shift = real.isExactZero(centre.modulus)
    ? []
    : [' − ', needsBrackets ? inBrackets(alpha) : alpha];
  return ['|z', ...shift, '|', relationOf(alpha, r), r];
}

export function cartesianEquation(centre: ComplexValue, radius: Real, style: NumberStyle): Phrase {
  function squaredDistance(name: Variable, from: Real): Tree {
    const shift = real.isExactZero(from) ? [] : [writeSigned(real.neg(from), style)];
    return squared(sumOf([symbol(name), ...shift]));
  }
  const left = plus(squaredDistance('x', centre.re), squaredDistance('y', centre.im));
  const right = writeReal(real.mul(radius, radius), style);
  return [left, relationOf(left, right), right];
}
