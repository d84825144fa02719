import type { ConstantNode, FunctionNode, MathNode, OperatorNode, SymbolNode } from 'mathjs';
import {
  addDependencies,
  create,
  derivativeDependencies,
  divideDependencies,
  multiplyDependencies,
  powDependencies,
  subtractDependencies,
  unaryMinusDependencies,
} from 'mathjs/number';

import type { Tree, TreeOf } from '../tree';
import { toTree } from './toTree';

const math = create({
  derivativeDependencies,
  addDependencies,
  subtractDependencies,
  multiplyDependencies,
  divideDependencies,
  powDependencies,
  unaryMinusDependencies,
});

const THEIR_NAMES: Record<string, string> = { ln: 'log', log: 'log10' };
const OUR_NAMES: Record<string, string> = { log: 'ln', log10: 'log' };
const OPERATOR_NAMES = {
  '+': 'add',
  '-': 'subtract',
  '*': 'multiply',
  '/': 'divide',
  '^': 'pow',
} as const;
const DEGREE = new math.SymbolNode('degree');

type Operator = keyof typeof OPERATOR_NAMES;

function applied(name: string, ...args: MathNode[]): MathNode {
  return new math.FunctionNode(new math.SymbolNode(name), args);
}

function joined(left: MathNode, operator: Operator, right: MathNode): MathNode {
  return new math.OperatorNode(operator, OPERATOR_NAMES[operator], [left, right]);
}

/** Numbers travel as their digits, so that none is rounded. */
function literal(digits: string): MathNode {
  return applied('literal', new math.ConstantNode(digits));
}

function callToNode({ name, args }: TreeOf<'call'>): MathNode {
  const nodes = args.map(toNode);
  if (name === 'log2') return applied('log', nodes[0], literal('2'));
  return applied(THEIR_NAMES[name] ?? name, ...nodes);
}

function toNode(tree: Tree): MathNode {
  switch (tree.type) {
    case 'number':
      return literal(tree.digits);
    case 'symbol':
      return new math.SymbolNode(tree.name);
    case 'negate':
      return new math.OperatorNode('-', 'unaryMinus', [toNode(tree.operand)]);
    case 'degrees':
      return joined(toNode(tree.operand), '*', DEGREE);
    case 'call':
      return callToNode(tree);
    case 'binary':
      return joined(toNode(tree.left), tree.operator as Operator, toNode(tree.right));
  }
}

function isDegree(node?: MathNode): boolean {
  return node?.type === 'SymbolNode' && (node as SymbolNode).name === DEGREE.name;
}

/** What mathjs wrote, in the strict spelling that `toTree` reads. */
function respelled(node: MathNode): MathNode {
  if (node.type === 'ConstantNode') return literal(String((node as ConstantNode).value));
  if (isDegree(node)) return joined(new math.SymbolNode('pi'), '/', literal('180'));
  if (node.type === 'OperatorNode') {
    const { op, args } = node as OperatorNode;
    if (op === '*' && isDegree(args[1])) return applied('degrees', respelled(args[0]));
  }
  if (node.type !== 'FunctionNode') return node.map(respelled);

  const { fn, args } = node as FunctionNode;
  if (fn.name === 'literal') return node;
  const inputs = args.map(respelled);
  if (fn.name === 'sech') return joined(literal('1'), '/', applied('cosh', ...inputs));
  if (fn.name === 'log' && inputs.length === 2) return applied('log2', inputs[0]);
  return applied(OUR_NAMES[fn.name] ?? fn.name, ...inputs);
}

/** The derivative by x, unsimplified: mathjs's simplifier would round 1/3, and is slow. */
export function differentiate(tree: Tree): Tree {
  const x = new math.SymbolNode('x');
  return toTree(respelled(math.derivative(toNode(tree), x, { simplify: false })));
}
