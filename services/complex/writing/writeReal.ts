import Fraction from 'fraction.js';

import {
  call,
  multipleOf,
  negated,
  numeral,
  over,
  sumOf,
  symbol,
  times,
  toThe,
} from '../../formula/build';
import { toText } from '../../formula/toText';
import type { Tree } from '../../formula/tree';
import { clamp } from '../../numbers/clamp';
import { flipped, rationalOf, type Surd, type Term } from '../exact/surd';
import type { Real } from '../real';

export interface NumberStyle {
  /** A fraction whose decimal ends is written as that decimal. */
  prefersDecimals: boolean;
  /** An exact form of more characters than this is rounded instead. */
  longest: number;
  /** The significant figures of a rounded number. */
  figures: number;
}

export const READABLE: NumberStyle = { prefersDecimals: false, longest: 22, figures: 4 };

/** A denominator this large reads better as ×10⁻ⁿ. */
const LONG_DENOMINATOR = 10_000_000n;

/** d.ddd × 10^exponent, written out unless that would take a run of zeros. */
function decimalTree(allDigits: string, exponent: number): Tree {
  const digits = allDigits.replace(/0+$/, '');
  const pointAfter = (count: number): string =>
    digits.length > count
      ? `${digits.slice(0, count)}.${digits.slice(count)}`
      : digits.padEnd(count, '0');
  const endsInZeros = exponent >= 7 && exponent - digits.length >= 3;
  if (exponent < -4 || endsInZeros)
    return multipleOf(numeral(pointAfter(1)), toThe(numeral(10), numeral(exponent)));
  return numeral(
    exponent < 0 ? `0.${'0'.repeat(-exponent - 1)}${digits}` : pointAfter(exponent + 1),
  );
}

function signed(tree: Tree, isNegative: boolean): Tree {
  return isNegative ? negated(tree) : tree;
}

/** Null if its decimal never ends. */
function endingDecimal({ s, n, d }: Fraction): Tree | null {
  const places = d.toString(2).length - 1;
  const shifted = n * 10n ** BigInt(places);
  if (shifted % d !== 0n) return null;
  const digits = String(shifted / d);
  return signed(decimalTree(digits, digits.length - 1 - places), s < 0n);
}

function powersOf({ piPower, ePower }: Term, sign: 1 | -1): Tree[] {
  const powers = [
    { base: symbol('pi'), exponent: sign * piPower },
    { base: symbol('e'), exponent: sign * ePower },
  ];
  return powers
    .filter(({ exponent }) => exponent > 0)
    .map(({ base, exponent }) => (exponent === 1 ? base : toThe(base, numeral(exponent))));
}

function dividedBy(top: Tree, factors: Tree[]): Tree {
  if (factors.length === 0) return top;
  if (top.type === 'negate') return negated(dividedBy(top.operand, factors));
  if (top.type === 'binary' && top.operator === '/')
    return dividedBy(top.left, [...factors, top.right]);
  return over(top, factors.reduce(times));
}

function termTree(term: Term, coefficient: Tree): Tree {
  const root = term.radicand > 1 ? [call('sqrt', numeral(term.radicand))] : [];
  return dividedBy(
    [...root, ...powersOf(term, 1)].reduce(multipleOf, coefficient),
    powersOf(term, -1),
  );
}

/** Over one denominator, with a positive term first, as in (√3 − 1)/2. */
function surdTree(surd: Surd, prefersDecimals: boolean): Tree {
  const denominator = surd.reduce(
    (common, { coefficient }) => common.lcm(coefficient.d),
    new Fraction(1),
  ).n;
  const wantsDecimals = prefersDecimals || denominator === 1n || denominator >= LONG_DENOMINATOR;
  const terms = [...surd].sort(
    (a, b) => Number(b.coefficient.s - a.coefficient.s) || a.radicand - b.radicand,
  );
  const decimals = wantsDecimals
    ? terms.flatMap(({ coefficient }) => endingDecimal(coefficient) ?? [])
    : [];
  if (decimals.length === terms.length)
    return sumOf(terms.map((term, index) => termTree(term, decimals[index])));

  const isNegative = terms[0].coefficient.s < 0n;
  const whole = flipped(terms, () => isNegative).map((term) => ({
    ...term,
    coefficient: term.coefficient.mul(denominator),
  }));
  return signed(dividedBy(surdTree(whole, false), [numeral(denominator)]), isNegative);
}

/** A decimal, with no more figures than its error allows. It is marked unless it is the exact value. */
export function writeDecimal({ value, error, exact }: Real, figures: number): Tree {
  if (value === 0) return { ...numeral(0), isRounded: !exact };
  const trusted = clamp(Math.floor(Math.log10(Math.abs(value) / error)), 1, figures);
  // Digits before the point are all given, where there are only a few.
  const wholeDigits = Math.floor(Math.log10(Math.abs(value))) + 1;
  const shown = trusted === figures && wholeDigits <= 7 ? Math.max(figures, wholeDigits) : trusted;
  const [mantissa, exponent] = Math.abs(value)
    .toExponential(shown - 1)
    .split('e');
  const size = decimalTree(mantissa.replace('.', ''), Number(exponent));

  const fraction = rationalOf(exact);
  const inFull = fraction && endingDecimal(fraction.abs());
  return signed({ ...size, isRounded: !inFull || toText(inFull) !== toText(size) }, value < 0);
}

/** The exact form where one is known and short enough, and otherwise a rounded decimal. */
export function writeReal(number: Real, style: NumberStyle): Tree {
  const tree = number.exact && surdTree(number.exact, style.prefersDecimals);
  const isShort = tree && toText(tree).replace(/[ ()]/g, '').length <= style.longest;
  return isShort ? tree : writeDecimal(number, style.figures);
}
