import { attempt, evaluateComplex } from '../../services/complex/evaluate';
import { OPERATORS } from '../../services/complex/modes/operators';
import type { ComplexValue } from '../../services/complex/value';
import { polarForm, rectForm, styleFor } from '../../services/complex/writing/writeValue';
import type { ComplexOperator } from '../../services/expression/complex';
import { parseFormula } from '../../services/formula/parse';
import { phraseText } from '../../services/formula/typeset/phrase';

export const RADIANS = styleFor({ angleUnit: 'radians', argumentRange: 'signed' });

export function treeOf(text: string) {
  const { tree, error } = parseFormula(text, 'complex');
  if (!tree) throw new Error(`"${text}" does not parse: ${error?.message}`);
  return tree;
}

export const outcomeOf = (text: string) => evaluateComplex(treeOf(text));
export const valueOf = (text: string) => outcomeOf(text).value!;

export const calculate = (z1: ComplexValue, operator: ComplexOperator, z2: ComplexValue) =>
  attempt(() => OPERATORS[operator].calculate(z1, z2));

export function formsOf(value: ComplexValue, style = RADIANS) {
  return [rectForm, polarForm].map((form) => phraseText(form(value, style).phrase));
}
