import erfc from '@stdlib/math-base-special-erfc';
import { Decimal } from 'decimal.js';

import type { Distribution } from '../expression/distribution';
import type { Range } from '../geometry/types';
import { uncertain } from './chance';

export type Normal = Pick<Distribution<'normal'>, 'mu' | 'sigma'>;

/** In standard deviations. Across less, two tails cancel and the midpoint rule is more accurate. */
const NARROW = 1e-5;

function standardDensity(z: number): number {
  return Math.exp((-z * z) / 2) / Math.sqrt(2 * Math.PI);
}

function upperTail(z: number): number {
  return erfc(z / Math.SQRT2) / 2;
}

export function density({ mu, sigma }: Normal, x: number): number {
  return standardDensity((x - mu) / sigma) / sigma;
}

/** In decimal, as the numbers were typed, so that it neither overflows nor loses a small difference. */
export function zScore({ mu, sigma }: Normal, x: number): Decimal {
  return Decimal.sub(x, mu).div(sigma);
}

export function normalProbability(normal: Normal, { min, max }: Range): number {
  if (min === max) return 0;
  const from = zScore(normal, min).toNumber();
  const to = zScore(normal, max).toNumber();
  const width = Decimal.sub(max, min).div(normal.sigma).toNumber();
  if (width < NARROW) return uncertain(width * standardDensity((from + to) / 2));
  // The smaller pair of tails keeps its figures.
  return uncertain(
    from > -to ? upperTail(from) - upperTail(to) : upperTail(-to) - upperTail(-from),
  );
}
