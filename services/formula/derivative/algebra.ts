import Fraction from 'fraction.js';

import { toText } from '../toText';
import type { Tree } from '../tree';
import type { Factor, Sum, Term } from './terms';
import { writeSum } from './writeSum';

const ONE = new Fraction(1);
const MOST_EXPANDED_TERMS = 32;
const MOST_POWER_DIGITS = 24;

export function constant(coefficient: Fraction, isDecimal?: boolean): Sum {
  return coefficient.equals(0) ? [] : [{ coefficient, isDecimal, factors: [] }];
}

export function unit(base: Tree, terms?: Sum): Sum {
  return [{ coefficient: ONE, factors: [{ key: toText(base), base, terms, exponent: ONE }] }];
}

export function opposite(sum: Sum): Sum {
  return sum.map((term) => ({ ...term, coefficient: term.coefficient.neg() }));
}

function bracketed(sum: Sum): Term {
  return unit(writeSum(sum), sum)[0];
}

function asTerm(sum: Sum): Term {
  return sum.length === 1 ? sum[0] : bracketed(sum);
}

/** A term, without the brackets that it would have no use for. */
function asSum(term: Term): Sum {
  const isBare = term.factors.length === 1 && term.coefficient.abs().equals(1);
  return isBare ? expanded(term) : [term];
}

function termProduct(a: Term, b: Term): Term {
  const byKey = new Map(a.factors.map((factor) => [factor.key, factor]));
  for (const factor of b.factors) {
    const like = byKey.get(factor.key);
    byKey.set(factor.key, {
      ...factor,
      exponent: factor.exponent.add(like?.exponent ?? 0),
      isDecimal: factor.isDecimal || like?.isDecimal,
    });
  }
  return {
    coefficient: a.coefficient.mul(b.coefficient),
    isDecimal: a.isDecimal || b.isDecimal,
    factors: [...byKey.values()].filter(({ exponent }) => !exponent.equals(0)),
  };
}

/** A term with its brackets multiplied out, as far as that stays small. */
function expanded(term: Term): Sum {
  let sum: Sum = [{ ...term, factors: [] }];
  for (const factor of term.factors) {
    const { terms, exponent } = factor;
    const opens = terms && exponent.equals(1) && sum.length * terms.length <= MOST_EXPANDED_TERMS;
    const parts = opens ? terms : [{ coefficient: ONE, factors: [factor] }];
    sum = sum.flatMap((left) => parts.map((right) => termProduct(left, right)));
  }
  return sum;
}

function gathered(terms: Term[]): Sum {
  const byKey = new Map<string, Term>();
  for (const term of terms) {
    const powers = term.factors.map(({ key, exponent }) => `${key}:${exponent.toFraction()}`);
    const key = powers.sort().join(';');
    const like = byKey.get(key);
    byKey.set(key, {
      ...term,
      coefficient: term.coefficient.add(like?.coefficient ?? 0),
      isDecimal: term.isDecimal || like?.isDecimal,
    });
  }
  return [...byKey.values()].filter(({ coefficient }) => !coefficient.equals(0));
}

/** The power of x in a term of a polynomial, or NaN for any other term. */
function degreeOf({ factors }: Term): number {
  if (factors.length === 0) return 0;
  return factors.length === 1 && factors[0].key === 'x' ? factors[0].exponent.valueOf() : NaN;
}

function shorterOf(first: Sum, second: Sum): Sum {
  const lengthOf = (sum: Sum): number => toText(writeSum(sum)).length;
  return lengthOf(second) < lengthOf(first) ? second : first;
}

/** Brackets are multiplied out only where that makes the sum shorter. */
export function add(a: Sum, b: Sum): Sum {
  const kept = gathered([...a, ...b]);
  if (!kept.some(({ factors }) => factors.some(({ terms }) => terms))) return kept;
  const opened = gathered(kept.flatMap(expanded));
  if (!opened.map(degreeOf).includes(NaN)) opened.sort((p, q) => degreeOf(q) - degreeOf(p));
  return shorterOf(kept, opened);
}

export function multiply(a: Sum, b: Sum): Sum {
  return a.length === 0 || b.length === 0 ? [] : asSum(termProduct(asTerm(a), asTerm(b)));
}

export function raise(base: Sum, exponent: Fraction, isDecimal?: boolean): Sum {
  if (exponent.equals(0)) return constant(ONE);
  if (exponent.equals(1) || (base.length === 0 && exponent.gt(0))) return base;
  const term = asTerm(base);
  const { coefficient, factors } = term;
  const size = Math.max(Number(coefficient.n), Number(coefficient.d));
  const isWhole = Number(exponent.d) === 1;
  if (isWhole && Math.log10(size) * Number(exponent.n) <= MOST_POWER_DIGITS) {
    const raised = factors.map((factor) => ({
      ...factor,
      exponent: factor.exponent.mul(exponent),
    }));
    return asSum({ ...term, coefficient: coefficient.pow(exponent), factors: raised });
  }
  // A root is not shared out among factors: √(x²) is not x.
  const isPlain = coefficient.equals(1) && factors.length === 1 && factors[0].exponent.equals(1);
  const [factor] = isPlain ? factors : bracketed(base).factors;
  return [
    { coefficient: ONE, factors: [{ ...factor, exponent, isDecimal: isDecimal && !isWhole }] },
  ];
}

/** The lowest power of each factor that every term has. */
function commonFactors([first, ...others]: Sum): Factor[] {
  return others.reduce(
    (common, { factors }) =>
      common.flatMap((factor) => {
        const like = factors.find(({ key }) => key === factor.key);
        if (!like) return [];
        return like.exponent.lt(factor.exponent) ? like : factor;
      }),
    first.factors,
  );
}

/** A sum as one term, with its common factors and fractions outside the brackets. */
function factored(sum: Sum): Sum {
  if (sum.length < 2) return sum;
  const coefficient = sum.some(({ isDecimal }) => isDecimal)
    ? ONE
    : sum.reduce((divisor, term) => divisor.gcd(term.coefficient), new Fraction(0));
  const common = [{ coefficient, factors: commonFactors(sum) }];
  const inverse = {
    coefficient: coefficient.inverse(),
    factors: common[0].factors.map((factor) => ({ ...factor, exponent: factor.exponent.neg() })),
  };
  const rest = sum.map((term) => termProduct(term, inverse));
  return multiply(common, add(rest, []));
}

/** Common factors are taken out only where that makes the quotient shorter. */
export function divide(a: Sum, b: Sum): Sum {
  const quotient = (top: Sum, bottom: Sum): Sum => multiply(top, raise(bottom, ONE.neg()));
  if (a.length < 2 && b.length < 2) return quotient(a, b);
  return shorterOf(quotient(a, b), quotient(factored(a), factored(b)));
}
