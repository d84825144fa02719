import type { BinaryOperator, Tree } from './tree';

/** How tightly each construct holds together. One looser than its place allows needs brackets. */
export const BINDING = {
  equation: 0,
  sum: 1,
  polar: 2,
  product: 3,
  negation: 4,
  power: 5,
  atom: 6,
};

const BINDING_BY_OPERATOR: Record<BinaryOperator, number> = {
  '=': BINDING.equation,
  '+': BINDING.sum,
  '-': BINDING.sum,
  '∠': BINDING.polar,
  '*': BINDING.product,
  '/': BINDING.product,
  '^': BINDING.power,
};

export function bindingOf(tree: Tree): number {
  if (tree.type === 'binary') return BINDING_BY_OPERATOR[tree.operator];
  if (tree.type === 'negate') return BINDING.negation;
  return tree.type === 'degrees' ? BINDING.power : BINDING.atom;
}
