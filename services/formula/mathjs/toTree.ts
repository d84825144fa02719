import type {
  ConstantNode,
  FunctionNode,
  MathNode,
  OperatorNode,
  ParenthesisNode,
  SymbolNode,
} from 'mathjs';

import type { FunctionName } from '../functions';
import type { BinaryOperator, SymbolName, Tree } from '../tree';

function binary(operator: BinaryOperator, [left, right]: MathNode[]): Tree {
  return { type: 'binary', operator, left: toTree(left), right: toTree(right) };
}

function fromOperator({ op, args }: OperatorNode): Tree {
  if (args.length === 1) return { type: 'negate', operand: toTree(args[0]) };
  return binary(op === '==' ? '=' : op, args);
}

function fromCall({ fn, args }: FunctionNode): Tree {
  switch (fn.name) {
    case 'literal':
      return { type: 'number', digits: String((args[0] as ConstantNode).value) };
    case 'degrees':
      return { type: 'degrees', operand: toTree(args[0]) };
    case 'polar':
      return binary('∠', args);
    case 'pow':
      return binary('^', args);
    default:
      return { type: 'call', name: fn.name as FunctionName, args: args.map(toTree) };
  }
}

/** Converts what mathjs parsed from our strict spelling. Only arithmetic gets through. */
export function toTree(node: MathNode): Tree {
  switch (node.type) {
    case 'SymbolNode':
      return { type: 'symbol', name: (node as SymbolNode).name as SymbolName };
    case 'ParenthesisNode':
      return { ...toTree((node as ParenthesisNode).content), bracketed: true };
    case 'OperatorNode':
      return fromOperator(node as OperatorNode);
    case 'FunctionNode':
      return fromCall(node as FunctionNode);
    default:
      throw new TypeError(`${node.type} is not arithmetic`);
  }
}
