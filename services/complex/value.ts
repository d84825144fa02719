import Fraction from 'fraction.js';

import { rationalOf } from './exact/surd';
import { NoValue } from './NoValue';
import * as real from './real';
import type { Real } from './real';
import { cos, floor, pow, sin, sqrt } from './realFunctions';

export interface Parts {
  re: Real;
  im: Real;
}

interface Polar {
  modulus: Real;
  /** In (−π, π]. Zero has no angle, and holds 0 here. */
  angle: Real;
}

/** A complex number in both forms, since either may be exact when the other is not. */
export type ComplexValue = Parts & Polar;

/** Below this a float starts to lose digits. */
const SMALLEST = 1e-307;
const RIGHT_ANGLE = real.mul(real.HALF, real.PI);

export function isZero({ modulus }: ComplexValue): boolean {
  return modulus.value === 0;
}

export function areEqual(z: ComplexValue, w: ComplexValue): boolean {
  return real.sub(z.re, w.re).value === 0 && real.sub(z.im, w.im).value === 0;
}

export function pointOf({ re, im }: ComplexValue): { x: number; y: number } {
  return { x: re.value, y: im.value };
}

/** Whether a float can hold the number to full precision. */
export function isHeld({ value }: Real): boolean {
  return value === 0 || (Number.isFinite(value) && Math.abs(value) >= SMALLEST);
}

function requireHeld(...numbers: Real[]): void {
  if (numbers.some(({ value }) => !Number.isFinite(value))) throw new NoValue('Too large');
  if (!numbers.every(isHeld)) throw new NoValue('Too small');
}

/** The parts times a `scale` at which their squares neither overflow nor vanish. */
export function rescaled({ re, im }: Parts): Parts & { scale: Real; norm: Real } {
  const digits = Math.round(Math.log10(Math.max(Math.abs(re.value), Math.abs(im.value)) || 1));
  const scale = Math.abs(digits) < 100 ? real.ONE : pow(real.rational(10), real.rational(-digits));
  const [a, b] = [real.mul(re, scale), real.mul(im, scale)];
  return { re: a, im: b, scale, norm: real.add(real.mul(a, a), real.mul(b, b)) };
}

function modulusOf(parts: Parts): Real {
  if (real.isExactZero(parts.im)) return real.abs(parts.re);
  if (real.isExactZero(parts.re)) return real.abs(parts.im);
  const { norm, scale } = rescaled(parts);
  return real.div(sqrt(norm), scale);
}

/** The float only suggests a multiple of π/24. It is proved by z² lying exactly at twice that angle. */
function angleOf(parts: Parts): Real {
  if (real.isExactZero(parts.im)) return parts.re.value < 0 ? real.PI : real.ZERO;
  if (real.isExactZero(parts.re)) return parts.im.value < 0 ? real.neg(RIGHT_ANGLE) : RIGHT_ANGLE;
  const radians = Math.atan2(parts.im.value, parts.re.value);
  const steps = (24 * radians) / Math.PI;
  if (Math.abs(steps - Math.round(steps)) < 1e-9) {
    const { re, im } = rescaled(parts);
    const candidate = real.mul(real.rational(new Fraction(Math.round(steps), 24)), real.PI);
    const doubled = real.add(candidate, candidate);
    const squareRe = real.sub(real.mul(re, re), real.mul(im, im));
    const squareIm = real.mul(real.add(re, re), im);
    if (real.areProvedEqual(real.mul(squareIm, cos(doubled)), real.mul(squareRe, sin(doubled))))
      return candidate;
  }
  const sideways =
    Math.abs(Math.cos(radians)) * parts.im.error + Math.abs(Math.sin(radians)) * parts.re.error;
  return real.roughly(radians, sideways / Math.hypot(parts.re.value, parts.im.value));
}

/** An exact angle brought into (−π, π], or null if the number of turns is in doubt. */
function principal(angle: Real | undefined): Real | null {
  if (!angle?.exact) return null;
  if (Math.abs(angle.value) < 3) return angle;
  const turns = floor(real.div(real.sub(real.PI, angle), real.FULL_TURN));
  return turns.exact && real.add(angle, real.mul(turns, real.FULL_TURN));
}

function partsOf({ modulus, angle }: Polar): Parts {
  return { re: real.mul(modulus, cos(angle)), im: real.mul(modulus, sin(angle)) };
}

/** `known` is what a calculation also found of the polar form. Each form makes the other as exact as it can. */
export function fromParts(re: Real, im = real.ZERO, known: Partial<Polar> = {}): ComplexValue {
  requireHeld(re, im);
  const modulus = known.modulus?.exact ? known.modulus : modulusOf({ re, im });
  if (modulus.value === 0) return { re: modulus, im: modulus, modulus, angle: real.ZERO };
  const angle = principal(known.angle) ?? angleOf({ re, im });
  requireHeld(modulus, angle);
  if ((re.exact && im.exact) || !rationalOf(angle.exact, 1)) return { re, im, modulus, angle };
  const derived = partsOf({ modulus, angle });
  return { re: re.exact ? re : derived.re, im: im.exact ? im : derived.im, modulus, angle };
}

/** For a modulus that is not negative. */
export function fromPolar(modulus: Real, angle: Real): ComplexValue {
  requireHeld(modulus);
  const { re, im } = partsOf({ modulus, angle });
  return fromParts(re, im, { modulus, angle });
}
