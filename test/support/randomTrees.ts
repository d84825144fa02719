import fc from 'fast-check';

import { FUNCTIONS } from '../../services/formula/functions';
import { functionsOf } from '../../services/formula/kinds';
import type { Tree } from '../../services/formula/tree';

const names = functionsOf('surface3d');
const typed = <Type extends string>(type: Type) => ({ type: fc.constant(type) });

/** Real formulas in x and y that use every operator and function. */
export const realTrees = fc.letrec<{ tree: Tree }>((tie) => {
  const tree = tie('tree');
  const callOf = (count: number) =>
    fc.record({
      ...typed('call'),
      name: fc.constantFrom(
        ...names.filter((name) => Boolean(FUNCTIONS[name].takes) === count > 1),
      ),
      args: fc.array(tree, { minLength: count, maxLength: count }),
    });
  const leaf = fc.oneof(
    fc.record({ ...typed('symbol'), name: fc.constantFrom('x', 'y', 'x', 'y', 'pi', 'e') }),
    fc.record({
      ...typed('number'),
      digits: fc.constantFrom('1', '2', '3', '5', '10', '0.5', '2.5'),
    }),
  );
  const binary = fc.record({
    ...typed('binary'),
    operator: fc.constantFrom('+', '-', '*', '/', '^'),
    left: tree,
    right: tree,
  });
  const unary = fc.record({ type: fc.constantFrom('negate', 'negate', 'degrees'), operand: tree });
  return {
    tree: fc.oneof(
      { maxDepth: 4, depthSize: 'large' },
      leaf,
      binary,
      binary,
      binary,
      unary,
      callOf(1),
      callOf(1),
      callOf(2),
    ),
  };
}).tree;
