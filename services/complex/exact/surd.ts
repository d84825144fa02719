import Fraction from 'fraction.js';

/** coefficient · √radicand · π^piPower · e^ePower, where the radicand has no square factor. */
export interface Term {
  coefficient: Fraction;
  radicand: number;
  piPower: number;
  ePower: number;
}

/** An exact real number, as a sum of unlike terms. Unlike terms never cancel, so zero is [] alone. */
export type Surd = readonly Term[];

// Past these sizes an operation gives null, which bounds the work that any input can cause.
const MOST_TERMS = 8;
const LARGEST_RADICAND = 1e9;
const LARGEST_POWER = 700;
const LARGEST_LONG = BigInt(`1${'0'.repeat(330)}`);
const LARGEST_SHORT = BigInt(`1${'0'.repeat(32)}`);

export function term(coefficient: Fraction | number, factors: Partial<Term> = {}): Surd {
  const fraction = new Fraction(coefficient);
  return fraction.n === 0n
    ? []
    : [{ radicand: 1, piPower: 0, ePower: 0, ...factors, coefficient: fraction }];
}

function areLike(a: Term, b: Term): boolean {
  return a.radicand === b.radicand && a.piPower === b.piPower && a.ePower === b.ePower;
}

function commonFactor(a: number, b: number): number {
  return b === 0 ? a : commonFactor(b, a % b);
}

/** The rational q for which the surd is q · π^piPower, if there is one. */
export function rationalOf(surd: Surd | null, piPower = 0): Fraction | null {
  if (surd?.length === 0) return new Fraction(0);
  if (surd?.length !== 1) return null;
  const [only] = surd;
  return only.radicand === 1 && only.piPower === piPower && only.ePower === 0
    ? only.coefficient
    : null;
}

function isShort({ n, d }: Fraction): boolean {
  return n <= LARGEST_SHORT && d <= LARGEST_SHORT;
}

/** Long fractions such as 10²⁰⁰/3 and 1 + 10⁻²⁰⁰ take Euclid's algorithm only a few steps. */
function isQuickToReduce({ n, d }: Fraction): boolean {
  const remainder = n % d;
  return (
    n <= LARGEST_LONG &&
    d <= LARGEST_LONG &&
    (remainder <= LARGEST_SHORT || d - remainder <= LARGEST_SHORT)
  );
}

export function collect(terms: Surd): Surd | null {
  const unlike: Term[] = [];
  for (const next of terms) {
    const index = unlike.findIndex((known) => areLike(known, next));
    if (index < 0) unlike.push(next);
    else unlike[index] = { ...next, coefficient: next.coefficient.add(unlike[index].coefficient) };
  }
  const surd = unlike.filter(({ coefficient }) => coefficient.n !== 0n);
  const isModest = ({ coefficient, radicand, piPower, ePower }: Term): boolean =>
    (isShort(coefficient) || (surd.length === 1 && isQuickToReduce(coefficient))) &&
    radicand <= LARGEST_RADICAND &&
    Math.abs(piPower) + Math.abs(ePower) <= LARGEST_POWER;
  return surd.length <= MOST_TERMS && surd.every(isModest) ? surd : null;
}

/** The surd with the sign of some terms changed: all of them, unless told which. */
export function flipped(surd: Surd, flips: (term: Term) => boolean = () => true): Surd {
  return surd.map((each) =>
    flips(each) ? { ...each, coefficient: each.coefficient.neg() } : each,
  );
}

function termProduct(a: Term, b: Term): Term {
  const shared = commonFactor(a.radicand, b.radicand);
  const coefficient = a.coefficient.mul(b.coefficient);
  return {
    coefficient: shared === 1 ? coefficient : coefficient.mul(shared),
    radicand: (a.radicand / shared) * (b.radicand / shared),
    piPower: a.piPower + b.piPower,
    ePower: a.ePower + b.ePower,
  };
}

export function surdProduct(a: Surd | null, b: Surd | null): Surd | null {
  if (a?.length === 0 || b?.length === 0) return [];
  return a && b && collect(a.flatMap((left) => b.map((right) => termProduct(left, right))));
}

export function surdReciprocal(surd: Surd | null): Surd | null {
  if (!surd?.length) return null;
  const [{ coefficient, radicand, piPower, ePower }] = surd;
  if (surd.length === 1) {
    return term(coefficient.mul(radicand).inverse(), {
      radicand,
      piPower: -piPower,
      ePower: -ePower,
    });
  }

  // Multiplying by the conjugate in one root clears that root from the denominator.
  const radicands = surd.map((each) => each.radicand).filter((value) => value > 1);
  if (radicands.length === 0) return null;
  const root = radicands.reduce((factor, value) =>
    commonFactor(factor, value) > 1 ? commonFactor(factor, value) : factor,
  );
  const conjugate = flipped(surd, (each) => each.radicand % root === 0);
  return surdProduct(conjugate, surdReciprocal(surdProduct(surd, conjugate)));
}

export function surdPower(surd: Surd | null, exponent: bigint): Surd | null {
  if (!surd || exponent === 1n) return surd;
  if (exponent === 0n) return term(1);
  if (exponent < 0n) return surdPower(surdReciprocal(surd), -exponent);
  const even = surdPower(surdProduct(surd, surd), exponent / 2n);
  return exponent % 2n === 0n ? even : surdProduct(even, surd);
}
