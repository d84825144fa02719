import gammaln from '@stdlib/math-base-special-gammaln';
import { Decimal } from 'decimal.js';

import { MAX_TRIALS } from '../expression/distribution';
import type { Range } from '../geometry/types';
import { uncertain } from './chance';

export interface Binomial {
  n: number;
  mean: number;
  variance: number;
  deviation: number;
  /** The likeliest count. */
  mode: number;
  /** P(X = k) for a whole number k. */
  mass(k: number): number;
  probabilityOf(range: Range): number;
}

const LOG_FACTORIALS = Float64Array.from({ length: MAX_TRIALS + 1 }, (_, k) => gammaln(k + 1));

/** The whole numbers of a range. There are none if min is then above max. */
export function countsIn({ min, max }: Range): Range {
  return { min: Math.ceil(min), max: Math.floor(max) };
}

/** The stretch of the axis that the bars of a range stand on. */
export function aroundBars(range: Range): Range {
  const { min, max } = countsIn(range);
  return { min: min - 0.5, max: max + 0.5 };
}

export function binomial(n: number, p: number): Binomial {
  // In decimal, as p was typed: in binary, 1 − 0.999999999999999 is wrong in the fourth figure.
  const q = Decimal.sub(1, p).toNumber();
  const [logP, logQ] = [Math.log(p), Math.log(q)];
  const fewest = p === 1 ? n : 0;
  const most = p === 0 ? 0 : n;

  function mass(k: number): number {
    if (k < fewest || k > most) return 0;
    if (fewest === most) return 1;
    const logWays = LOG_FACTORIALS[n] - (LOG_FACTORIALS[k] + LOG_FACTORIALS[n - k]);
    return uncertain(Math.exp(logWays + (k * logP + (n - k) * logQ)));
  }

  function probabilityOf(range: Range): number {
    const counts = countsIn(range);
    const first = Math.max(counts.min, fewest);
    const last = Math.min(counts.max, most);
    if (first > last) return 0;
    if (first === fewest && last === most) return 1;
    let sum = 0;
    for (let k = first; k <= last; k++) sum += mass(k);
    return uncertain(sum);
  }

  const variance = n * p * q;
  const mode = Math.max(Math.ceil((n + 1) * p) - 1, 0);
  return { n, mean: n * p, variance, deviation: Math.sqrt(variance), mode, mass, probabilityOf };
}
