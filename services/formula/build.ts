import type { FunctionName } from './functions';
import type { BinaryOperator, SymbolName, Tree } from './tree';

const joinedBy =
  (operator: BinaryOperator) =>
  (left: Tree, right: Tree): Tree => ({ type: 'binary', operator, left, right });

export const plus = joinedBy('+');
export const minus = joinedBy('-');
export const times = joinedBy('*');
export const over = joinedBy('/');
export const toThe = joinedBy('^');
export const atAngle = joinedBy('∠');

export function negated(operand: Tree): Tree {
  return { type: 'negate', operand };
}

export function numeral(value: number | bigint | string): Tree {
  const text = String(value);
  return text.startsWith('-') ? negated(numeral(text.slice(1))) : { type: 'number', digits: text };
}

export function symbol(name: SymbolName): Tree {
  return { type: 'symbol', name };
}

export function call(name: FunctionName, ...args: Tree[]): Tree {
  return { type: 'call', name, args };
}

export function inBrackets(tree: Tree): Tree {
  return { ...tree, bracketed: true };
}

export function dotted(left: Tree, right: Tree): Tree {
  return { ...times(left, right), isDotted: true };
}

export function squared(tree: Tree): Tree {
  return toThe(tree, numeral(2));
}

/** Terms in a row, where a negated one is subtracted. */
export function sumOf(terms: Tree[]): Tree {
  if (terms.length === 0) return numeral(0);
  return terms.reduce((sum, term) =>
    term.type === 'negate' ? minus(sum, term.operand) : plus(sum, term),
  );
}

/** A coefficient and what it multiplies, with the sign in front and no factor of 1. */
export function multipleOf(coefficient: Tree, unit: Tree): Tree {
  if (coefficient.type === 'negate') return negated(multipleOf(coefficient.operand, unit));
  const isOne = coefficient.type === 'number' && coefficient.digits === '1';
  return isOne ? { ...unit, isRounded: coefficient.isRounded } : times(coefficient, unit);
}
