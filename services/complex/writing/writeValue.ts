import type { ViewState } from '../../expression/viewState';
import { inBrackets, multipleOf, negated, sumOf, symbol } from '../../formula/build';
import { BINDING, bindingOf } from '../../formula/precedence';
import { hasRounding, someNode, type Tree } from '../../formula/tree';
import { type Phrase, phraseText } from '../../formula/typeset/phrase';
import { rationalOf } from '../exact/surd';
import * as real from '../real';
import type { Real } from '../real';
import { type ComplexValue, isZero, type Parts } from '../value';
import { type NumberStyle, READABLE, writeDecimal, writeReal } from './writeReal';

export type AngleSettings = Pick<ViewState, 'angleUnit' | 'argumentRange'>;
export type Style = NumberStyle & AngleSettings;

/** One form of a value, and its decimal where that adds something. */
export interface Form {
  phrase: Phrase;
  decimal: Phrase | null;
}

/** A long exact part is of no use when the other is rounded. */
const LONGEST_BESIDE_ROUNDED = 5;

export function hasDecimals(tree: Tree | null): boolean {
  return (
    tree !== null && someNode(tree, (node) => node.type === 'number' && /[.e]/.test(node.digits))
  );
}

export function styleFor(settings: AngleSettings, prefersDecimals = false): Style {
  return { ...READABLE, ...settings, prefersDecimals };
}

/** A term of a sum, with its sign in front of the whole. */
export function writeSigned(number: Real, style: NumberStyle): Tree {
  const size = writeReal(real.abs(number), style);
  return number.value < 0 ? negated(size) : size;
}

/** A multiple of i, or of another unit, with its sign in front. */
export function writeMultiple(coefficient: Real, style: NumberStyle, unit = symbol('i')): Tree {
  const size = writeReal(real.abs(coefficient), style);
  const hasPowerOfTen = someNode(
    size,
    (node) => node.type === 'binary' && node.operator === '^' && node.left.type === 'number',
  );
  const multiple = multipleOf(hasPowerOfTen ? inBrackets(size) : size, unit);
  return coefficient.value < 0 ? negated(multiple) : multiple;
}

/** a + bi without a part that is zero, as it is written inside a calculation. */
export function writeBrief({ re, im }: Parts, style: NumberStyle): Tree {
  const parts = [re, im].map((part, index) => {
    if (real.isExactZero(part)) return [];
    return index === 0 ? writeReal(part, style) : writeMultiple(part, style);
  });
  return sumOf(parts.flat());
}

/** The argument in the chosen range. */
export function argumentOf({ angle }: ComplexValue, { argumentRange }: AngleSettings): Real {
  return argumentRange === 'positive' && angle.value < 0 ? real.add(angle, real.FULL_TURN) : angle;
}

export function writeAngle(angle: Real, style: Style): Tree {
  const isOfPi = rationalOf(angle.exact, 1) !== null;
  if (style.angleUnit === 'radians') {
    if (isOfPi) return writeReal(angle, { ...style, prefersDecimals: false });
    return angle.exact?.length === 1 ? writeReal(angle, style) : writeDecimal(angle, style.figures);
  }
  const size = real.div(real.abs(angle), real.DEGREE);
  const operand = isOfPi
    ? writeReal(size, { ...style, prefersDecimals: true })
    : writeDecimal(size, style.figures);
  const degrees: Tree = { type: 'degrees', operand };
  return angle.value < 0 ? negated(degrees) : degrees;
}

function marked(tree: Tree): Phrase {
  return hasRounding(tree) ? ['≈', tree] : [tree];
}

function rectPhrase({ re, im }: ComplexValue, style: Style): Phrase {
  const written = (as: Style): Tree => sumOf([writeReal(re, as), writeMultiple(im, as)]);
  const tree = written(style);
  const longest = Math.min(style.longest, LONGEST_BESIDE_ROUNDED);
  return marked(hasRounding(tree) ? written({ ...style, longest }) : tree);
}

function polarPhrase(z: ComplexValue, style: Style): Phrase {
  const modulus = writeReal(z.modulus, style);
  if (isZero(z)) return marked(modulus);
  const length = bindingOf(modulus) === BINDING.sum ? inBrackets(modulus) : modulus;
  return [...marked(length), ' ∠ ', ...marked(writeAngle(argumentOf(z, style), style))];
}

function formBy(write: typeof rectPhrase): (z: ComplexValue, style: Style) => Form {
  return (z, style) => {
    const phrase = write(z, style);
    const isAllDigits = !/[/√πe]/.test(phraseText(phrase));
    return { phrase, decimal: isAllDigits ? null : write(z, { ...style, longest: 0 }) };
  };
}

export const rectForm = formBy(rectPhrase);
export const polarForm = formBy(polarPhrase);

/** " = " or " ≈ ", whichever is true between these. */
export function relationOf(...sides: Tree[]): string {
  return sides.some(hasRounding) ? ' ≈ ' : ' = ';
}
