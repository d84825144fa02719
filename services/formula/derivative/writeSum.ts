import type Fraction from 'fraction.js';

import { call, negated, numeral, over, sumOf, times, toThe } from '../build';
import { mentions, type Tree } from '../tree';
import type { Factor, Sum, Term } from './terms';

/** The digits of a fraction whose decimals soon end, or null. */
function decimalOf(size: Fraction): string | null {
  return BigInt(1e14) % size.d === BigInt(0) ? size.toString() : null;
}

function writeFactor({ base, exponent, isDecimal }: Factor): Tree {
  const size = exponent.abs();
  if (size.equals(1)) return base;
  if (size.equals(0.5)) return call('sqrt', base);
  const numerator = numeral(size.n);
  if (Number(size.d) === 1) {
    const isExponential =
      base.type === 'binary' && base.operator === '^' && mentions(base.right, 'x');
    return isExponential ? toThe(base.left, times(numerator, base.right)) : toThe(base, numerator);
  }
  const decimal = isDecimal && decimalOf(size);
  return toThe(base, decimal ? numeral(decimal) : over(numerator, numeral(size.d)));
}

/** A factor's place in a product, as in 2π x² eˣ (x + 1) sin(x) ln(2). */
function rankOf({ base, terms, exponent }: Factor): number {
  if (!mentions(base, 'x')) return base.type === 'call' ? 7 : 0;
  if (exponent.abs().equals(0.5)) return 4;
  if (base.type === 'symbol') return 1;
  if (base.type !== 'call' || base.name === 'exp') return terms ? 3 : 2;
  return ['sin', 'sec', 'csc', 'sinh'].includes(base.name) ? 5 : 6;
}

function writeProduct(digits: string, factors: Factor[]): Tree {
  const trees = [...factors].sort((a, b) => rankOf(a) - rankOf(b)).map(writeFactor);
  if (digits !== '1' || trees.length === 0) trees.unshift(numeral(digits));
  return trees.reduce((product, tree) => times(product, tree));
}

function writeTerm({ coefficient, isDecimal, factors }: Term): Tree {
  const decimal = isDecimal && decimalOf(coefficient.abs());
  const [top, bottom] = decimal ? [decimal, '1'] : [String(coefficient.n), String(coefficient.d)];
  const above = factors.filter(({ exponent }) => exponent.gt(0));
  const below = factors.filter(({ exponent }) => exponent.lt(0));
  const numerator = writeProduct(top, above);
  const isWhole = bottom === '1' && below.length === 0;
  const size = isWhole ? numerator : over(numerator, writeProduct(bottom, below));
  return coefficient.lt(0) ? negated(size) : size;
}

/** A sum as a textbook sets it: signs in front, and negative powers below a fraction bar. */
export function writeSum(sum: Sum): Tree {
  const trees = sum.map(writeTerm);
  const isBackwards = sum.length === 2 && sum[0].coefficient.lt(0) && sum[1].coefficient.gt(0);
  return sumOf(isBackwards ? trees.reverse() : trees);
}
