import { mentions, someNode, type Tree } from './tree';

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
