import type Fraction from 'fraction.js';

import type { Tree } from '../tree';

/** Something that is not taken apart, to a rational power other than 0. */
export interface Factor {
  /** The base as text. Factors with one key multiply into one. */
  key: string;
  base: Tree;
  /** What the base adds up, if it is a sum in brackets. */
  terms?: Sum;
  exponent: Fraction;
  /** The exponent was written as a decimal, which gives no power of a negative base. */
  isDecimal?: boolean;
}

export interface Term {
  coefficient: Fraction;
  /** The coefficient comes from decimals, and is written as one if it can be. */
  isDecimal?: boolean;
  factors: Factor[];
}

/** A formula with its like terms and factors gathered. Zero has no terms. */
export type Sum = Term[];
