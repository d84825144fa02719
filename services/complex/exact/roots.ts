import Fraction from 'fraction.js';

import { collect, flipped, rationalOf, type Surd, surdProduct, term } from './surd';
import { toNumber } from './toNumber';

const LARGEST_TRIAL_FACTOR = 4000;
const HIGHEST_INDEX = 64n;

/** The whole number whose `index`th power is `value`, if there is one. */
function wholeRoot(value: bigint, index: bigint): bigint | null {
  if (value < 2n) return value;
  const improve = (guess: bigint): bigint =>
    ((index - 1n) * guess + value / guess ** (index - 1n)) / index;
  let root = 1n << (BigInt(value.toString(2).length) / index + 1n);
  for (let next = improve(root); next < root; next = improve(root)) root = next;
  return root ** index === value ? root : null;
}

function rationalRoot(value: Fraction | null, index: bigint): Fraction | null {
  if (!value || value.s < 0n) return null;
  const top = wholeRoot(value.n, index);
  const bottom = top === null ? null : wholeRoot(value.d, index);
  return top === null || bottom === null ? null : new Fraction(top, bottom);
}

/** √(n/d) is √(nd)/d, with every square factor taken out. */
function sqrtOfRational({ n, d }: Fraction): Surd | null {
  let inside = n * d;
  const whole = wholeRoot(inside, 2n);
  if (whole !== null) return term(new Fraction(whole, d));

  let outside = 1n;
  for (const small of [10n, 2n, 3n, 5n]) {
    for (; inside % (small * small) === 0n; inside /= small * small) outside *= small;
  }
  let radicand = toNumber(inside);
  if (!Number.isSafeInteger(radicand)) return null;
  for (let factor = 7; factor <= LARGEST_TRIAL_FACTOR && factor * factor <= radicand; factor += 2) {
    for (; radicand % (factor * factor) === 0; radicand /= factor * factor)
      outside *= BigInt(factor);
  }
  // Any larger radicand could hide the square of a factor that was not tried.
  return radicand <= LARGEST_TRIAL_FACTOR ** 2
    ? term(new Fraction(outside, d), { radicand })
    : null;
}

/** √(a ± b√n) is √((a + k)/2) ± √((a − k)/2), whenever k = √(a² − b²n) is rational. */
function denested(surd: Surd): Surd | null {
  const plain = rationalOf(surd.filter(({ radicand }) => radicand === 1));
  const rooted = surd.find(({ radicand }) => radicand > 1);
  const norm = surdProduct(
    surd,
    flipped(surd, (each) => each === rooted),
  );
  const k = rationalRoot(rationalOf(norm), 2n);
  if (!plain || !rooted || !k || k.gt(plain)) return null;
  const larger = sqrtOfRational(plain.add(k).div(2));
  const smaller = sqrtOfRational(plain.sub(k).div(2));
  return (
    larger && smaller && collect([...larger, ...flipped(smaller, () => rooted.coefficient.s < 0n)])
  );
}

/** The `index`th root of a positive surd, where that is a surd too. */
export function surdRoot(surd: Surd | null, index: bigint): Surd | null {
  if (!surd || index === 1n || rationalOf(surd)?.equals(1)) return surd;
  if (surd.length === 2 && index === 2n) return denested(surd);
  if (surd.length !== 1 || index > HIGHEST_INDEX) return null;

  const [{ coefficient, radicand, piPower, ePower }] = surd;
  const powers = { piPower: piPower / Number(index), ePower: ePower / Number(index) };
  if (!Object.values(powers).every(Number.isInteger)) return null;
  const isPlainRoot = index === 2n && radicand === 1;
  const squareOfRoot = isPlainRoot
    ? coefficient
    : rationalRoot(coefficient.mul(coefficient).mul(radicand), index);
  return squareOfRoot && surdProduct(sqrtOfRational(squareOfRoot), term(1, powers));
}
