import { sum } from 'd3-array';
import { Decimal } from 'decimal.js';

import type { Surd } from './surd';
import { toNumber } from './toNumber';

const MOST_CANCELLATION = 16;
const FLOAT_DIGITS = 20;
/** Enough for the worst cancellation that terms of bounded size can show. */
const MOST_DIGITS = 640;

function preciseValue(surd: Surd, precision = 2 * FLOAT_DIGITS): Decimal {
  const Precise = Decimal.clone({ precision });
  const terms = surd.map(({ coefficient: { s, n, d }, radicand, piPower, ePower }) => {
    const algebraic = Precise.sqrt(radicand)
      .mul(String(s * n))
      .div(String(d));
    if (piPower === 0 && ePower === 0) return algebraic;
    return algebraic.mul(Precise.acos(-1).pow(piPower)).mul(Precise.exp(ePower));
  });
  const total = Precise.sum(...terms);
  const digitsLost = total.isZero() ? precision : Math.max(...terms.map(({ e }) => e)) - total.e;
  const isGood = precision - digitsLost >= FLOAT_DIGITS || precision >= MOST_DIGITS;
  return isGood ? total : preciseValue(surd, 2 * precision);
}

/** The nearest float, even where terms all but cancel, as in (√2 − 1)⁴⁰. Only zero gives 0. */
export function toFloat(surd: Surd): number {
  const terms = surd.map(
    ({ coefficient: { s, n, d }, radicand, piPower, ePower }) =>
      (toNumber(s * n) / toNumber(d)) * Math.sqrt(radicand) * Math.PI ** piPower * Math.exp(ePower),
  );
  const total = sum(terms);
  const areAllHeld = terms.every((value) => Number.isFinite(value) && value !== 0);
  if (areAllHeld && sum(terms, Math.abs) <= MOST_CANCELLATION * Math.abs(total)) return total;
  const precise = preciseValue(surd);
  return precise.toNumber() || precise.s * Number.MIN_VALUE;
}
