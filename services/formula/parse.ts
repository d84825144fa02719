import { compile, type CompiledFormula } from './evaluation/compile';
import type { FormulaKind } from './kinds';
import { loadParser } from './mathjs/loadParser';
import { toTree } from './mathjs/toTree';
import { NotationError } from './notation/NotationError';
import { rewrite } from './notation/rewrite';
import { tokenize } from './notation/tokenize';
import { mentions, type Tree, type Variable } from './tree';

export const MAX_FORMULA_LENGTH = 200;

export interface FormulaError {
  message: string;
  /** An index into what was typed. */
  position: number;
}

/** An empty field is `ok`, with no tree and nothing compiled. A complex field has a tree alone. */
export interface ParseResult {
  ok: boolean;
  compiled: CompiledFormula | null;
  error: FormulaError | null;
  variables: Variable[];
  tree: Tree | null;
}

export const EMPTY_FORMULA: ParseResult = {
  ok: true,
  compiled: null,
  error: null,
  variables: [],
  tree: null,
};

const VARIABLES: Variable[] = ['x', 'y'];

function readTree(typed: string, kind: FormulaKind): Tree | null {
  if (typed.length > MAX_FORMULA_LENGTH) {
    const message = `Too long: ${typed.length} characters, and the limit is ${MAX_FORMULA_LENGTH}`;
    throw new NotationError(message, MAX_FORMULA_LENGTH);
  }
  const tokens = tokenize(typed, kind);
  if (tokens[0].type === 'end') return null;
  const strictText = rewrite(tokens, kind === 'implicit2d');
  return toTree(loadParser().parse(strictText));
}

/** The one parser behind every field. Bad input is reported in the result, never thrown. */
export function parseFormula(typed: string, kind: FormulaKind): ParseResult {
  try {
    const tree = readTree(typed, kind);
    if (!tree) return EMPTY_FORMULA;
    const compiled = kind === 'complex' ? null : compile(tree);
    const variables = VARIABLES.filter((name) => mentions(tree, name));
    return { ok: true, compiled, error: null, variables, tree };
  } catch (fault) {
    if (!(fault instanceof NotationError)) throw fault;
    return {
      ...EMPTY_FORMULA,
      ok: false,
      error: { message: fault.message, position: fault.position },
    };
  }
}

/** Whether text that Explicit mode refuses is an equation that Implicit mode would plot. */
export function isImplicitEquation(typed: string): boolean {
  if (parseFormula(typed, 'explicit2d').ok) return false;
  const { tree } = parseFormula(typed, 'implicit2d');
  return tree?.type === 'binary' && tree.operator === '=';
}

/** What a field needs before its formula can be used, or null if it is ready. */
export function whatIsNeeded({ ok, tree }: ParseResult): string | null {
  if (!ok) return 'Fix the formula first';
  return tree ? null : 'Type a formula first';
}
