import { Decimal } from 'decimal.js';

import { clamp } from '../numbers/clamp';
import { superscript } from '../numbers/format';

const FIGURES = 4;
/** Beyond these figures lies the noise of the logarithms. */
const TRUSTED_FIGURES = 11;
const SMALLEST_WRITTEN = 1e-300;

/** Keeps an event that may or may not happen off 0 and 1, which mean impossible and certain. */
export function uncertain(probability: number): number {
  return clamp(probability, Number.MIN_VALUE, 1 - Number.EPSILON);
}

/** Four significant figures, or a bound where those would pass for impossible or certain. */
export function formatProbability(probability: number): string {
  if (probability === 0 || probability === 1) return String(probability);
  if (probability < SMALLEST_WRITTEN * (1 - 10 ** -TRUSTED_FIGURES)) return '< 10⁻³⁰⁰';
  // Rounded twice and in decimal, so that a tie such as 1/64 = 0.015625 goes up as it does on paper.
  const rounded = new Decimal(probability.toPrecision(TRUSTED_FIGURES))
    .toSignificantDigits(FIGURES)
    .toNumber();
  if (rounded === 1) return '> 0.9999';
  if (rounded >= 1e-4) return rounded.toPrecision(FIGURES);
  const [mantissa, exponent] = rounded.toExponential(FIGURES - 1).split('e');
  return `${mantissa}×10${superscript(Number(exponent))}`;
}

/** Such as "P(X = 5) = 0.2461" or "P(X = 0) > 0.9999". */
export function stateProbability(event: string, probability: number): string {
  const text = formatProbability(probability);
  return /^[<>]/.test(text) ? `${event} ${text}` : `${event} = ${text}`;
}
