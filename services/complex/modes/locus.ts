import { inBrackets, plus, squared, sumOf, symbol } from '../../formula/build';
import { BINDING, bindingOf } from '../../formula/precedence';
import { toText } from '../../formula/toText';
import type { Tree, Variable } from '../../formula/tree';
import type { Phrase } from '../../formula/typeset/phrase';
import * as real from '../real';
import type { Real } from '../real';
import type { ComplexValue } from '../value';
import { type NumberStyle, writeReal } from '../writing/writeReal';
import { relationOf, writeBrief, writeSigned } from '../writing/writeValue';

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
