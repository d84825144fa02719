import { call, negated } from './build';
import { toText } from './toText';
import { mentions, someNode, type Tree, type TreeOf } from './tree';

const TAKES_AN_ANGLE = ['cis', 'sin', 'cos', 'tan', 'sec', 'csc', 'cot'];

/** The part of a node that is read as an angle, if it has one. */
export function angleOf(tree: Tree): Tree | null {
  if (tree.type === 'call') {
    const [argument] = tree.args;
    const isTurn = tree.name === 'exp' && mentions(argument, 'i');
    return isTurn || TAKES_AN_ANGLE.includes(tree.name) ? argument : null;
  }
  if (tree.type !== 'binary') return null;
  const isPowerOfE = tree.operator === '^' && tree.left.type === 'symbol' && tree.left.name === 'e';
  return tree.operator === '∠' || (isPowerOfE && mentions(tree.right, 'i')) ? tree.right : null;
}

export function hasAngleInRadians(tree: Tree): boolean {
  return someNode(tree, (node) => {
    const angle = angleOf(node);
    return angle !== null && !someNode(angle, ({ type }) => type === 'degrees');
  });
}

function isCallOf(tree: Tree, name: string): tree is TreeOf<'call'> {
  return tree.type === 'call' && tree.name === name;
}

/** The θ of a node that is written cos θ + i sin θ, or the −θ of cos θ − i sin θ. */
export function angleOfCosPlusISin(tree: Tree): Tree | null {
  if (tree.type !== 'binary' || !'+-'.includes(tree.operator)) return null;
  const { left: cosine, right } = tree;
  if (!isCallOf(cosine, 'cos') || right.type !== 'binary' || right.operator !== '*') return null;
  const [angle] = cosine.args;
  const factors = [right.left, right.right].map(toText);
  if (!factors.includes('i') || !factors.includes(toText(call('sin', angle)))) return null;
  return tree.operator === '+' ? angle : negated(angle);
}
