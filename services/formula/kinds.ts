import { FUNCTION_NAMES, type FunctionName, FUNCTIONS } from './functions';
import type { SymbolName } from './tree';

/** What a field holds, which decides the names it accepts. `constant` is a real number. */
export type FormulaKind = 'surface3d' | 'explicit2d' | 'implicit2d' | 'constant' | 'complex';

const CONSTANTS = { pi: 'pi', π: 'pi', e: 'e' } as const;

/** The spellings that each kind of field accepts, and what they stand for. */
export const SYMBOLS_BY_KIND: Record<FormulaKind, Record<string, SymbolName>> = {
  surface3d: { ...CONSTANTS, x: 'x', y: 'y' },
  explicit2d: { ...CONSTANTS, x: 'x' },
  implicit2d: { ...CONSTANTS, x: 'x', y: 'y' },
  constant: CONSTANTS,
  complex: { ...CONSTANTS, i: 'i', j: 'i' },
};

export function functionsOf(kind: FormulaKind): FunctionName[] {
  return FUNCTION_NAMES.filter((name) => kind === 'complex' || FUNCTIONS[name].real);
}
