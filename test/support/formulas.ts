import type { FormulaKind } from '../../services/formula/kinds';
import { parseFormula } from '../../services/formula/parse';

export function compiled(text: string, kind: FormulaKind = 'implicit2d') {
  const result = parseFormula(text, kind);
  if (!result.compiled) throw new Error(`"${text}" does not parse: ${result.error?.message}`);
  return result.compiled;
}
