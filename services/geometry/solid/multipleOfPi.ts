import { multipleOf, numeral, over, squared, symbol } from '../../formula/build';
import type { Tree } from '../../formula/tree';

const UNITS = [
  { size: Math.PI, tree: symbol('pi') },
  { size: Math.PI ** 2, tree: squared(symbol('pi')) },
];
const LARGEST_DENOMINATOR = 400;
const LARGEST_NUMERATOR = 20_000;
/** With fractions this plain, at most one value in several thousand would agree so closely by chance. */
const AGREEMENT = 1e-11;

/** The plain fraction of π or π² that a value agrees with to eleven figures, if there is one. */
export function multipleOfPi(value: number): Tree | null {
  for (let denominator = 1; denominator <= LARGEST_DENOMINATOR; denominator++) {
    for (const { size, tree } of UNITS) {
      const count = (value / size) * denominator;
      const numerator = Math.round(count);
      if (numerator > LARGEST_NUMERATOR || !(Math.abs(count - numerator) < AGREEMENT * count)) {
        continue;
      }
      const top = multipleOf(numeral(numerator), tree);
      return denominator === 1 ? top : over(top, numeral(denominator));
    }
  }
  return null;
}
