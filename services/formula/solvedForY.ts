import { minus, negated, numeral, over, plus, times } from './build';
import { mentions, type Tree } from './tree';

/** The f(x) for which `tree` = `target` says y = f(x), if moving terms across is enough to find it. */
export function solvedForY(tree: Tree, target: Tree = numeral(0)): Tree | null {
  if (tree.type === 'symbol') return tree.name === 'y' ? target : null;
  if (tree.type === 'negate') return solvedForY(tree.operand, negated(target));
  if (tree.type !== 'binary') return null;

  const isOnLeft = mentions(tree.left, 'y');
  const [withY, rest] = isOnLeft ? [tree.left, tree.right] : [tree.right, tree.left];
  if (mentions(rest, 'y')) return null;
  const isScale = rest.type === 'number' && Number(rest.digits) !== 0;
  switch (tree.operator) {
    case '+':
      return solvedForY(withY, minus(target, rest));
    case '-':
    case '=':
      return solvedForY(withY, isOnLeft ? plus(rest, target) : minus(rest, target));
    case '*':
      return isScale ? solvedForY(withY, over(target, rest)) : null;
    case '/':
      return isScale && isOnLeft ? solvedForY(withY, times(target, rest)) : null;
    default:
      return null;
  }
}
