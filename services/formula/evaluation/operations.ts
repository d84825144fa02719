import type { RealOperation } from '../functions';
import {
  differenceRange,
  powerRange,
  productRange,
  quotientRange,
  sumRange,
  turningAtZero,
} from './enclosure';

export type RowKernel = (
  out: Float64Array,
  a: Float64Array,
  b: Float64Array,
  count: number,
) => void;

export interface Operation extends RealOperation {
  /** The operation over whole rows. Hermes inlines nothing, so this saves a call per sample. */
  kernel?: RowKernel;
}

const underflows = (result: number, a: number, b: number): boolean =>
  result === 0 && a !== 0 && b !== 0;

export const add: Operation = {
  value: (a, b) => a + b,
  range: sumRange,
  kernel(out, a, b, count) {
    for (let i = 0; i < count; i++) out[i] = a[i] + b[i];
  },
};

export const subtract: Operation = {
  value: (a, b) => a - b,
  range: differenceRange,
  kernel(out, a, b, count) {
    for (let i = 0; i < count; i++) out[i] = a[i] - b[i];
  },
};

export const multiply: Operation = {
  value: (a, b) => a * b,
  range: productRange,
  saturates: underflows,
  kernel(out, a, b, count) {
    for (let i = 0; i < count; i++) out[i] = a[i] * b[i];
  },
};

export const divide: Operation = {
  value: (a, b) => a / b,
  range: quotientRange,
  saturates: underflows,
  kernel(out, a, b, count) {
    for (let i = 0; i < count; i++) out[i] = a[i] / b[i];
  },
};

/** A product of a value with itself, which is known never to be negative. */
export const square: Operation = { ...multiply, range: turningAtZero((a) => a * a) };

export const power: Operation = {
  // JavaScript has NaN ** 0 = 1, which would fill a gap.
  value: (base, exponent) => (exponent === 0 && Number.isNaN(base) ? NaN : base ** exponent),
  range: powerRange,
  saturates: underflows,
};

/** A power with a fixed whole exponent other than zero, which is passed as the second value. */
export function wholePower(exponent: number): Operation {
  return {
    value: Math.pow,
    range: turningAtZero((base) => base ** exponent),
    saturates: underflows,
  };
}

/** The power `numerator / denominator`, whose odd denominator makes it real for negatives too. */
export function oddRootPower(numerator: number, denominator: number): Operation {
  const exponent = numerator / denominator;
  const signOfNegatives = numerator % 2 === 0 ? 1 : -1;
  const value = (base: number): number => {
    const isNegative = base < 0 || 1 / base < 0;
    return isNegative ? signOfNegatives * (-base) ** exponent : base ** exponent;
  };
  return { value, range: turningAtZero(value) };
}
