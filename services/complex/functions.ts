import { Complex } from 'complex.js';
import Fraction from 'fraction.js';

import { type FunctionName, FUNCTIONS } from '../formula/functions';
import { conjugate, divide, power } from './arithmetic';
import { NoValue } from './NoValue';
import * as real from './real';
import type { Real } from './real';
import { cos, floor, ln, pow, sin } from './realFunctions';
import { type ComplexValue, fromParts, fromPolar, isZero } from './value';

/** Keeps what is exact in a function's value. Null leaves it to the function's rounded definition. */
type Rule = (z: ComplexValue, w: ComplexValue) => ComplexValue | null;
type RealRule = (a: Real, b: Real) => Real | null;

function forReals(rule: RealRule): Rule {
  return (z, w) => {
    const result = z.im.value === 0 && w.im.value === 0 ? rule(z.re, w.re) : null;
    return result && fromParts(result);
  };
}

function ratio(top: Real, bottom: Real): Real {
  if (bottom.value === 0) throw new NoValue('Undefined');
  return real.div(top, bottom);
}

/** The nearest multiple of π/12 to an inverse's value, if `proves` finds it to be that value. */
function inverse(
  valueAt: (value: number) => number,
  proves: (angle: Real, a: Real) => [Real, Real],
): Rule {
  return forReals((a) => {
    const steps = Math.round((12 * valueAt(a.value)) / Math.PI);
    if (Number.isNaN(steps)) return null;
    const angle = real.mul(real.rational(new Fraction(steps, 12)), real.PI);
    return real.areProvedEqual(...proves(angle, a)) ? angle : null;
  });
}

function logarithm(base: Real): Rule {
  return ({ modulus, angle }) => {
    const rounded = divide(fromParts(ln(modulus), angle), fromParts(ln(base)));
    const halves = real.rational(Math.round(2 * rounded.re.value) / 2);
    return real.areProvedEqual(pow(base, halves), modulus)
      ? fromParts(halves, rounded.im)
      : rounded;
  };
}

function root(index: number): Rule {
  return (z) => power(z, fromParts(real.rational(new Fraction(1, index))));
}

function sign(a: Real): Real {
  return a.value === 0 ? a : real.rational(Math.sign(a.value));
}

export function cis({ re, im }: ComplexValue): ComplexValue {
  return fromPolar(pow(real.E, real.neg(im)), re);
}

const RULES: Partial<Record<FunctionName, Rule>> = {
  sin: forReals(sin),
  cos: forReals(cos),
  tan: forReals((a) => ratio(sin(a), cos(a))),
  sec: forReals((a) => ratio(real.ONE, cos(a))),
  csc: forReals((a) => ratio(real.ONE, sin(a))),
  cot: forReals((a) => ratio(cos(a), sin(a))),
  asin: inverse(Math.asin, (angle, a) => [sin(angle), a]),
  acos: inverse(Math.acos, (angle, a) => [cos(angle), a]),
  atan: inverse(Math.atan, (angle, a) => [sin(angle), real.mul(a, cos(angle))]),
  sinh: ({ re, im }) => (real.isExactZero(re) ? fromParts(re, sin(im)) : null),
  cosh: ({ re, im }) => (real.isExactZero(re) ? fromParts(cos(im)) : null),
  tanh: ({ re, im }) => (real.isExactZero(re) ? fromParts(re, ratio(sin(im), cos(im))) : null),
  exp: ({ re, im }) => fromPolar(pow(real.E, re), im),
  ln: ({ modulus, angle }) => fromParts(ln(modulus), angle),
  log: logarithm(real.rational(10)),
  log2: logarithm(real.TWO),
  sqrt: root(2),
  cbrt: root(3),
  abs: ({ modulus }) => fromParts(modulus),
  sign: forReals(sign),
  floor: forReals(floor),
  ceil: forReals((a) => real.neg(floor(real.neg(a)))),
  round: forReals((a) => real.mul(sign(a), floor(real.add(real.abs(a), real.HALF)))),
  min: forReals((a, b) => (real.sub(a, b).value < 0 ? a : b)),
  max: forReals((a, b) => (real.sub(a, b).value > 0 ? a : b)),
  mod: forReals((a, b) => real.sub(a, real.mul(b, floor(real.div(a, b))))),
  cis,
  conj: conjugate,
  re: ({ re }) => fromParts(re),
  im: ({ im }) => fromParts(im),
  arg: (z) => (isZero(z) ? null : fromParts(z.angle)),
};

/** A function's value from its floating-point definition. Its error is found by nudging the input. */
function roundedValue(name: FunctionName, { re, im }: ComplexValue): ComplexValue {
  const { complex, real: onRealAxis } = FUNCTIONS[name];
  if (!complex) throw new NoValue('Undefined');
  const evaluateAt = (x: number, y: number): Complex => {
    const realValue = im.value === 0 ? onRealAxis?.value(x, x) : undefined;
    return realValue === undefined || Number.isNaN(realValue)
      ? complex(new Complex(x, y))
      : new Complex(realValue, 0);
  };
  const value = evaluateAt(re.value, im.value);
  if (!value.isFinite())
    throw new NoValue(Math.hypot(re.value, im.value) > 1 ? 'Too large' : 'Undefined');
  // Each part moves by its own error, so that a point exactly on a branch cut stays on it.
  const error = evaluateAt(re.value + re.error, im.value + im.error)
    .sub(value)
    .abs();
  const staysReal = real.isExactZero(im) && value.im === 0;
  return fromParts(
    real.roughlyOrZero(value.re, error),
    staysReal ? im : real.roughlyOrZero(value.im, error),
  );
}

export function applyFunction(
  name: FunctionName,
  [first, ...others]: ComplexValue[],
): ComplexValue {
  const apply = (z: ComplexValue, w: ComplexValue): ComplexValue =>
    RULES[name]?.(z, w) ?? roundedValue(name, z);
  return others.length === 0 ? apply(first, first) : others.reduce(apply, first);
}
