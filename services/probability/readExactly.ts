import { evaluateReal } from '../complex/evaluate';
import { minus, numeral } from '../formula/build';
import { parseFormula } from '../formula/parse';
import { type NumberReading, readNumber } from '../formula/readNumber';
import type { Tree } from '../formula/tree';

const FLOAT_FIGURES = 15;
/** A float this short is no chance rounding: the digits that set it apart have been lost. */
const ROUND_NUMBER_FIGURES = 8;

function equals(tree: Tree, value: number): boolean {
  return evaluateReal(minus(tree, numeral(value))).value?.value === 0;
}

/**
 * A typed number without the noise of floats, which here would decide whether an event is certain or
 * a bar is in the range: 4.35 × 100 is 435, and 1 − 10⁻²⁰ is refused rather than taken for 1.
 */
export function readExactly(typed: string): NumberReading {
  const reading = readNumber(typed);
  const isShortDecimal = typed.length <= FLOAT_FIGURES && /^[-−]?[\d.]+$/.test(typed);
  if (reading.value === null || isShortDecimal) return reading;
  const { tree, compiled } = parseFormula(typed, 'constant');
  if (!tree || !compiled) return reading;

  const nearest = reading.value;
  const rounded = (figures: number): number => Number(nearest.toPrecision(figures));
  const exact = [rounded(FLOAT_FIGURES), compiled(0)].find(
    (float) => Number.isFinite(float) && equals(tree, float),
  );
  if (exact === undefined && rounded(ROUND_NUMBER_FIGURES) === rounded(FLOAT_FIGURES)) {
    return { value: null, error: `This needs more than ${FLOAT_FIGURES} significant figures` };
  }
  return { value: exact ?? nearest, error: null };
}
