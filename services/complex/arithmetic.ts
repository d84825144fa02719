import { rationalOf } from './exact/surd';
import { NoValue } from './NoValue';
import * as real from './real';
import { cos, ln, pow, sqrt } from './realFunctions';
import { type ComplexValue, fromParts, fromPolar, isZero, type Parts, rescaled } from './value';

const MOST_MULTIPLIED_OUT = 1024;

export function negate({ re, im, modulus, angle }: ComplexValue): ComplexValue {
  return fromParts(real.neg(re), real.neg(im), { modulus, angle: real.add(angle, real.PI) });
}

export function conjugate({ re, im, modulus, angle }: ComplexValue): ComplexValue {
  return fromParts(re, real.neg(im), { modulus, angle: real.neg(angle) });
}

/** The polar form of a sum, where its terms lie along one line or are the sides of a rhombus. */
function polarOfSum(z: ComplexValue, w: ComplexValue): Partial<ComplexValue> {
  const apart = real.sub(w.angle, z.angle);
  const halfTurns = rationalOf(apart.exact, 1);
  const isInLine = halfTurns?.d === 1n;
  if (!halfTurns || !(isInLine || real.areProvedEqual(z.modulus, w.modulus))) return {};

  const fromZ = isInLine ? real.ZERO : real.mul(apart, real.HALF);
  const length = real.add(
    real.mul(z.modulus, cos(fromZ)),
    real.mul(w.modulus, cos(real.sub(apart, fromZ))),
  );
  const angle = real.add(z.angle, fromZ);
  return { modulus: real.abs(length), angle: length.value < 0 ? real.add(angle, real.PI) : angle };
}

export function add(z: ComplexValue, w: ComplexValue): ComplexValue {
  if (real.isExactZero(z.modulus)) return w;
  if (real.isExactZero(w.modulus)) return z;
  return fromParts(real.add(z.re, w.re), real.add(z.im, w.im), polarOfSum(z, w));
}

export function subtract(z: ComplexValue, w: ComplexValue): ComplexValue {
  return add(z, negate(w));
}

function productOfParts(z: Parts, w: Parts): Parts {
  return {
    re: real.sub(real.mul(z.re, w.re), real.mul(z.im, w.im)),
    im: real.add(real.mul(z.re, w.im), real.mul(z.im, w.re)),
  };
}

export function multiply(z: ComplexValue, w: ComplexValue): ComplexValue {
  const { re, im } = productOfParts(z, w);
  return fromParts(re, im, {
    modulus: real.mul(z.modulus, w.modulus),
    angle: real.add(z.angle, w.angle),
  });
}

export function divide(z: ComplexValue, w: ComplexValue): ComplexValue {
  const polar = { modulus: real.div(z.modulus, w.modulus), angle: real.sub(z.angle, w.angle) };
  const divisor = rescaled(w);
  const { re, im } = productOfParts(z, {
    re: real.div(divisor.re, divisor.norm),
    im: real.div(real.neg(divisor.im), divisor.norm),
  });
  return fromParts(real.mul(re, divisor.scale), real.mul(im, divisor.scale), polar);
}

function multipliedOut(z: ComplexValue, count: number): ComplexValue {
  if (count < 0) return multipliedOut(divide(fromParts(real.ONE), z), -count);
  if (count <= 1) return count === 1 ? z : fromParts(real.ONE);
  const even = multipliedOut(multiply(z, z), count >> 1);
  return count % 2 === 0 ? even : multiply(even, z);
}

/** By the half-angle formulas, which can be exact when the angle is not, as in √(3 + 4i). */
function squareRoot({ re, im, modulus }: ComplexValue): ComplexValue {
  const larger = sqrt(real.mul(real.add(modulus, real.abs(re)), real.HALF));
  const smaller = real.div(real.abs(im), real.add(larger, larger));
  const [across, up] = re.value < 0 ? [smaller, larger] : [larger, smaller];
  return fromParts(across, im.value < 0 ? real.neg(up) : up, { modulus: sqrt(modulus) });
}

/** The principal value. */
export function power(z: ComplexValue, w: ComplexValue): ComplexValue {
  if (isZero(z)) {
    if (w.re.value > 0) return z;
    throw new NoValue('Undefined');
  }
  const exponent = real.isExactZero(w.im) ? rationalOf(w.re.exact) : null;
  if (exponent && exponent.n <= MOST_MULTIPLIED_OUT) {
    const count = Number(exponent.s * exponent.n);
    if (exponent.d === 1n && !(z.modulus.exact && z.angle.exact)) return multipliedOut(z, count);
    if (exponent.d === 2n && !z.angle.exact) return multipliedOut(squareRoot(z), count);
  }

  const shrinkage = pow(real.E, real.neg(real.mul(w.im, z.angle)));
  const angle = real.add(real.mul(w.re, z.angle), real.mul(w.im, ln(z.modulus)));
  return fromPolar(real.mul(pow(z.modulus, w.re), shrinkage), angle);
}
