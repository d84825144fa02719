import type { FormulaKind } from '../../services/formula/kinds';
import { parseFormula } from '../../services/formula/parse';

export function treeOf(text: string, kind: FormulaKind = 'explicit2d') {
  const { tree, error } = parseFormula(text, kind);
  expect({ text, error }).toEqual({ text, error: null });
  return tree!;
}
