import { exactCosine } from './exact/cosines';
import { surdRoot } from './exact/roots';
import { rationalOf, surdPower } from './exact/surd';
import { NoValue } from './NoValue';
import * as real from './real';
import type { Real } from './real';

/** An angle known less well than this, in radians, has no sine worth showing. */
const MOST_ANGLE_ERROR = 1e-4;

export function floor(a: Real): Real {
  const fraction = rationalOf(a.exact);
  if (fraction) return real.rational(fraction.floor());
  const whole = Math.floor(a.value + a.error);
  return whole === Math.floor(a.value - a.error) ? real.rational(whole) : real.roughly(whole);
}

function wave(
  angle: Real,
  valueAt: (angle: number) => number,
  halfTurnsBehindCosine: number,
): Real {
  const halfTurns = rationalOf(angle.exact, 1);
  if (halfTurns) {
    const exact = exactCosine(halfTurns.sub(halfTurnsBehindCosine));
    if (exact) return real.exactly(exact);
  }
  const { value, error } = halfTurns ? real.mul(real.rational(halfTurns.mod(2)), real.PI) : angle;
  if (error > MOST_ANGLE_ERROR) throw new NoValue('Too large');
  return real.roughlyOrZero(valueAt(value), error);
}

export function cos(angle: Real): Real {
  return wave(angle, Math.cos, 0);
}

export function sin(angle: Real): Real {
  return wave(angle, Math.sin, 0.5);
}

/** For a base that is positive, or zero with a positive exponent. */
export function pow(base: Real, exponent: Real): Real {
  if (real.isExactZero(exponent)) return real.ONE;
  if (base.value === 0 || rationalOf(base.exact)?.equals(1)) return base;
  const fraction = rationalOf(exponent.exact);
  const exact = fraction && surdPower(surdRoot(base.exact, fraction.d), fraction.s * fraction.n);
  if (exact) return real.exactly(exact);

  const { value, error } = real.mul(exponent, ln(base));
  const power = Math.exp(value) || Number.MIN_VALUE;
  return real.roughly(power, power * error);
}

export function sqrt(a: Real): Real {
  return pow(a, real.HALF);
}

export function ln(a: Real): Real {
  if (a.value === 0) throw new NoValue('Undefined');
  const powerOfE = a.exact?.[0].ePower ?? 0;
  if (a.exact && real.areProvedEqual(a, pow(real.E, real.rational(powerOfE))))
    return real.rational(powerOfE);
  // Just beside 1, an exact number knows its distance from 1 better than its float does.
  const excess = real.sub(a, real.ONE);
  if (Math.abs(excess.value) < 0.5)
    return real.roughly(Math.log1p(excess.value), excess.error / a.value);
  return real.roughly(Math.log(a.value), a.error / a.value);
}
