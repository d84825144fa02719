import { dotted, minus, negated, numeral, over, plus, times } from './build';
import { compile } from './evaluation/compile';
import { childrenOf, mentions, type Tree, type TreeOf, type Variable } from './tree';

/** A result that needs more figures than this is left as the sum or call that gives it. */
const MOST_FIGURES = 8;
const FAR = 1e6;

function isNumeral(tree: Tree): boolean {
  return tree.type === 'negate' ? isNumeral(tree.operand) : tree.type === 'number';
}

function equals(tree: Tree, value: number): boolean {
  return tree.type === 'number' && Number(tree.digits) === value;
}

function opposite(tree: Tree): Tree {
  if (equals(tree, 0)) return tree;
  return tree.type === 'negate' ? tree.operand : negated(tree);
}

/** An operation on plain numbers as its result, if that is a short decimal. */
function workedOut(tree: Tree): Tree | null {
  if (!childrenOf(tree).every(isNumeral)) return null;
  const value = compile(tree)(0);
  const short = Number(value.toPrecision(MOST_FIGURES));
  return Number.isFinite(value) && short === Number(value.toPrecision(14)) ? numeral(short) : null;
}

function tidyProduct(left: Tree, right: Tree): Tree {
  if (left.type === 'negate') return opposite(tidyProduct(left.operand, right));
  if (right.type === 'negate') return opposite(tidyProduct(left, right.operand));
  if (right.type === 'number' && left.type !== 'number') return tidyProduct(right, left);
  if (equals(left, 1)) return right;
  if (equals(left, 0)) {
    // Zero times something undefined is still undefined.
    return compile(right).enclose(-FAR, FAR, -FAR, FAR).unbroken ? left : dotted(left, right);
  }
  if (right.type === 'binary' && right.operator === '*') {
    const coefficient = workedOut(times(left, right.left));
    if (coefficient) return tidyProduct(coefficient, right.right);
  }
  return times(left, right);
}

function tidyQuotient(left: Tree, right: Tree): Tree {
  if (left.type === 'binary' && left.operator === '/') {
    return over(left.left, workedOut(times(left.right, right)) ?? tidyProduct(left.right, right));
  }
  return equals(right, 1) ? left : over(left, right);
}

function tidySum(left: Tree, right: Tree): Tree {
  if (equals(left, 0)) return right;
  if (equals(right, 0)) return left;
  return right.type === 'negate' ? minus(left, right.operand) : plus(left, right);
}

function tidy(tree: TreeOf<'binary'>): Tree {
  const { operator, left, right } = tree;
  if (operator === '*') return tidyProduct(left, right);
  if (operator === '+') return tidySum(left, right);
  if (operator === '-') return tidySum(left, opposite(right));
  if (operator === '/') return tidyQuotient(left, right);
  return equals(right, 1) ? left : tree;
}

/** A formula with a value put in for a variable, and the arithmetic that this allows done. */
export function substitute(tree: Tree, name: Variable, value: Tree): Tree {
  if (!mentions(tree, name)) return tree;
  const within = (part: Tree): Tree => substitute(part, name, value);
  switch (tree.type) {
    case 'number':
    case 'symbol':
      return value;
    case 'negate':
      return opposite(within(tree.operand));
    case 'degrees':
      return { ...tree, operand: within(tree.operand) };
    case 'call': {
      const filled = { ...tree, args: tree.args.map(within) };
      return workedOut(filled) ?? filled;
    }
    case 'binary': {
      const filled = { ...tree, left: within(tree.left), right: within(tree.right) };
      return workedOut(filled) ?? tidy(filled);
    }
  }
}
