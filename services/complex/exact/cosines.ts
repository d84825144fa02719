import Fraction from 'fraction.js';

import { flipped, type Surd, term } from './surd';

const quarters = (count: number, radicand = 1): Surd => term(new Fraction(count, 4), { radicand });

const COSINE_BY_DEGREES: Record<string, Surd | undefined> = {
  0: quarters(4),
  15: [...quarters(1, 6), ...quarters(1, 2)],
  30: quarters(2, 3),
  36: [...quarters(1, 5), ...quarters(1)],
  45: quarters(2, 2),
  60: quarters(2),
  72: [...quarters(1, 5), ...quarters(-1)],
  75: [...quarters(1, 6), ...quarters(-1, 2)],
  90: [],
};

/** The cosine of a rational multiple of π, where it is a sum of square roots. */
export function exactCosine(halfTurns: Fraction): Surd | null {
  const degrees = halfTurns.abs().mod(2).mul(180);
  const folded = degrees.gt(180) ? degrees.neg().add(360) : degrees;
  const isObtuse = folded.gt(90);
  const cosine = COSINE_BY_DEGREES[(isObtuse ? folded.neg().add(180) : folded).toFraction()];
  return cosine ? flipped(cosine, () => isObtuse) : null;
}
