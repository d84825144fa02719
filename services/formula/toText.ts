import { withTrueMinus } from '../numbers/format';
import { BINDING, bindingOf } from './precedence';
import type { Tree, TreeOf } from './tree';

/** Such a root is written without brackets, as √2. */
function isRootOfInteger(tree: Tree): boolean {
  if (tree.type !== 'call' || tree.name !== 'sqrt') return false;
  return tree.args[0].type === 'number' && /^\d+$/.test(tree.args[0].digits);
}

function operand(tree: Tree, leastBinding: number): string {
  const binding = isRootOfInteger(tree) ? BINDING.power : bindingOf(tree);
  return tree.bracketed || binding < leastBinding ? `(${toText(tree)})` : toText(tree);
}

/** An operand that follows an operator, where a leading minus would read badly. */
function laterOperand(tree: Tree, leastBinding: number): string {
  const text = operand(tree, leastBinding);
  return text.startsWith('−') ? `(${text})` : text;
}

function product({ left, right, isDotted }: TreeOf<'binary'>): string {
  const isFraction = left.type === 'binary' && left.operator === '/';
  const first = operand(left, isFraction ? BINDING.atom : BINDING.product);
  const second = laterOperand(right, BINDING.negation);
  // Side by side, 2 and e − 3 would be ambiguous, and a trailing number would be refused.
  const mustHaveSign = /^\d/.test(second) || (/\d$/.test(first) && /^e(?![\^x])/.test(second));
  if (second.startsWith('10^')) return `${first}×${second}`;
  if (isDotted || mustHaveSign) return `${first}·${second}`;
  const wouldRunTogether = /(\^-?[\w.π]+|[a-z])$/.test(first) && /^[a-z]{2}|^e/.test(second);
  return wouldRunTogether ? `${first} ${second}` : first + second;
}

function exponent(tree: Tree): string {
  const isNegativeNumber = tree.type === 'negate' && tree.operand.type === 'number';
  return isNegativeNumber ? `-${toText(tree.operand)}` : operand(tree, BINDING.atom);
}

function binary(tree: TreeOf<'binary'>): string {
  const { operator, left, right } = tree;
  switch (operator) {
    case '*':
      return product(tree);
    case '/':
      return `${operand(left, BINDING.product)}/${laterOperand(right, BINDING.power)}`;
    case '^':
      return `${operand(left, BINDING.atom)}^${exponent(right)}`;
    case '∠':
      return `${operand(left, BINDING.product)} ∠ ${operand(right, BINDING.product)}`;
    case '=':
      return `${toText(left)} = ${toText(right)}`;
    default:
      return `${toText(left)} ${withTrueMinus(operator)} ${laterOperand(right, BINDING.polar)}`;
  }
}

/** A formula as one could type it, which parses back to the same value. */
export function toText(tree: Tree): string {
  switch (tree.type) {
    case 'number':
      return tree.digits;
    case 'symbol':
      return tree.name === 'pi' ? 'π' : tree.name;
    case 'negate':
      return `−${laterOperand(tree.operand, BINDING.product)}`;
    case 'degrees':
      return `${operand(tree.operand, BINDING.atom)}°`;
    case 'call':
      if (isRootOfInteger(tree)) return `√${toText(tree.args[0])}`;
      return `${tree.name === 'sqrt' ? '√' : tree.name}(${tree.args.map(toText).join(', ')})`;
    case 'binary':
      return binary(tree);
  }
}
