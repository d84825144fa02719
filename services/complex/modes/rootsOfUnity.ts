import { range } from 'd3-array';
import Fraction from 'fraction.js';

import { subscript } from '../../numbers/format';
import * as real from '../real';
import { type ComplexValue, fromPolar } from '../value';

/** e^(2πik/n) for k from 0 to n − 1. */
export function rootsOfUnity(n: number): ComplexValue[] {
  return range(n).map((k) =>
    fromPolar(real.ONE, real.mul(real.rational(new Fraction(k, n)), real.FULL_TURN)),
  );
}

export function rootName(k: number): string {
  return `ω${subscript(k)}`;
}
