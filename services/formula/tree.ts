import type { FunctionName } from './functions';

export type Variable = 'x' | 'y';
export type SymbolName = Variable | 'pi' | 'e' | 'i';
export type BinaryOperator = '+' | '-' | '*' | '/' | '^' | '∠' | '=';

type Node =
  /** `digits` is the unsigned literal ("0.1", "2.5e-3"), which exact arithmetic reads. */
  | { type: 'number'; digits: string }
  | { type: 'symbol'; name: SymbolName }
  | { type: 'negate'; operand: Tree }
  | { type: 'degrees'; operand: Tree }
  | { type: 'binary'; operator: BinaryOperator; left: Tree; right: Tree }
  | { type: 'call'; name: FunctionName; args: Tree[] };

/** A formula. Its marks say how to write it, and never change its value. */
export type Tree = Node & {
  /** The writer's own brackets are around it. */
  bracketed?: boolean;
  /** It is a product whose sign is always written. */
  isDotted?: boolean;
  /** It stands for a value that it only approximates. */
  isRounded?: boolean;
};

export type TreeOf<Type extends Tree['type']> = Extract<Tree, { type: Type }>;

export function childrenOf(tree: Tree): Tree[] {
  switch (tree.type) {
    case 'number':
    case 'symbol':
      return [];
    case 'negate':
    case 'degrees':
      return [tree.operand];
    case 'binary':
      return [tree.left, tree.right];
    case 'call':
      return tree.args;
  }
}

export function someNode(tree: Tree, matches: (node: Tree) => boolean): boolean {
  return matches(tree) || childrenOf(tree).some((child) => someNode(child, matches));
}

export function mentions(tree: Tree, name: SymbolName): boolean {
  return someNode(tree, (node) => node.type === 'symbol' && node.name === name);
}

export function hasRounding(tree: Tree): boolean {
  return someNode(tree, ({ isRounded = false }) => isRounded);
}
