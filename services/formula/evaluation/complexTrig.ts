import { Complex } from 'complex.js';

// complex.js's versions of these functions cancel near zeros and poles, and overflow for large z.

function swapParts({ re, im }: Complex): Complex {
  return new Complex(im, re);
}

/** tan(a + bi) from sin a and cos a, with numerator and denominator divided by cosh²b. */
function computeScaledTan(sinA: number, cosA: number, b: number): Complex {
  const sechB = 1 / Math.cosh(b);
  const tanhB = Math.tanh(b);
  const norm = Math.hypot(cosA * sechB, tanhB);
  return new Complex((sinA * cosA * sechB * sechB) / norm / norm, tanhB / norm / norm);
}

export function computeTan({ re, im }: Complex): Complex {
  return computeScaledTan(Math.sin(re), Math.cos(re), im);
}

/** cot z = tan(π/2 − z). */
export function computeCot({ re, im }: Complex): Complex {
  return computeScaledTan(Math.cos(re), Math.sin(re), -im);
}

export function computeTanh(z: Complex): Complex {
  return swapParts(computeTan(swapParts(z)));
}

/** √(1 − z) and √(1 + z), the terms of Kahan's formulas for asin and acos. */
function computeBranchRoots(z: Complex): [Complex, Complex] {
  return [Complex.ONE.sub(z).sqrt(), Complex.ONE.add(z).sqrt()];
}

export function computeAsin(z: Complex): Complex {
  const [u, v] = computeBranchRoots(z);
  const re = Math.atan2(z.re, u.re * v.re - u.im * v.im);
  return new Complex(re, Math.asinh(u.re * v.im - u.im * v.re));
}

export function computeAcos(z: Complex): Complex {
  const [u, v] = computeBranchRoots(z);
  return new Complex(2 * Math.atan2(u.re, v.re), Math.asinh(v.re * u.im - v.im * u.re));
}

export function computeAtan(z: Complex): Complex {
  const { re, im } = z;
  if (im < 0) return computeAtan(new Complex(0 - re, -im)).neg();
  const distanceToPole = Math.hypot(re, 1 - im);
  return new Complex(
    Math.atan2(2 * re, (1 - im) * (1 + im) - re * re) / 2,
    Math.log1p((4 * im) / distanceToPole / distanceToPole) / 4,
  );
}
