import type Fraction from 'fraction.js';

import { collect, flipped, type Surd, surdProduct, surdReciprocal, term } from './exact/surd';
import { toFloat } from './exact/toFloat';
import { NoValue } from './NoValue';

/** A real number: always as a float, and exactly for as long as that can be proved. */
export interface Real {
  /** 0 only for zero, or for a sum that cancels to within its rounding error. */
  value: number;
  /** How far `value` may be from the truth. */
  error: number;
  exact: Surd | null;
}

const ROUNDING = 2 * Number.EPSILON;
const CANCELLED_SHARE = 1e-7;

export function exactly(exact: Surd): Real {
  const value = toFloat(exact);
  return { value, error: ROUNDING * exact.length ** 2 * Math.abs(value), exact };
}

/** `error` is what the inputs contribute. The rounding of this step is added to it. */
export function roughly(value: number, error = 0): Real {
  return { value: value + 0, error: error + ROUNDING * Math.abs(value), exact: null };
}

/** The same, for a value that counts as zero if it is within its own error. */
export function roughlyOrZero(value: number, error: number): Real {
  return roughly(Number.isFinite(value) && Math.abs(value) <= error ? 0 : value, error);
}

export function rational(value: Fraction | number): Real {
  return exactly(term(value));
}

export const ZERO = rational(0);
export const HALF = rational(0.5);
export const ONE = rational(1);
export const TWO = rational(2);
export const PI = exactly(term(1, { piPower: 1 }));
export const E = exactly(term(1, { ePower: 1 }));

export function isExactZero({ exact }: Real): boolean {
  return exact?.length === 0;
}

export function neg({ value, error, exact }: Real): Real {
  return { value: 0 - value, error, exact: exact && flipped(exact) };
}

export function abs(a: Real): Real {
  return a.value < 0 ? neg(a) : a;
}

export function add(a: Real, b: Real): Real {
  if (isExactZero(b)) return a;
  const exact = a.exact && b.exact && collect([...a.exact, ...b.exact]);
  if (exact) return exactly(exact);
  // After many steps the bound on the error is far too gloomy to be the only judge of a zero.
  const cancels = Math.abs(a.value + b.value) <= CANCELLED_SHARE * Math.abs(a.value);
  return (cancels ? roughlyOrZero : roughly)(a.value + b.value, a.error + b.error);
}

export function sub(a: Real, b: Real): Real {
  return add(a, neg(b));
}

export function mul(a: Real, b: Real): Real {
  if (b === ONE) return a;
  const exact = surdProduct(a.exact, b.exact);
  if (exact) return exactly(exact);
  const underflow = Math.sign(a.value) * Math.sign(b.value) * Number.MIN_VALUE;
  return roughly(
    a.value * b.value || underflow,
    Math.abs(a.value) * b.error + Math.abs(b.value) * a.error,
  );
}

export function div(a: Real, b: Real): Real {
  if (b.value === 0) throw new NoValue('Division by zero');
  const exact = surdReciprocal(b.exact);
  return mul(a, exact ? exactly(exact) : roughly(1 / b.value, b.error / b.value / b.value));
}

export function areProvedEqual(a: Real, b: Real): boolean {
  return (
    a.exact !== null && b.exact !== null && collect([...a.exact, ...flipped(b.exact)])?.length === 0
  );
}

export const FULL_TURN = mul(TWO, PI);
export const DEGREE = div(PI, rational(180));
