import { withTrueMinus } from '../../numbers/format';
import { BINDING, bindingOf } from '../precedence';
import type { Tree, TreeOf } from '../tree';
import { gap, italic, type MathBox, row, upright } from './box';
import { betweenBars, bracketed, fraction, lowered, radical, raised } from './structures';

/** `inline` writes fractions with a slash, for exponents and for places one line high. */
export type FractionStyle = 'stacked' | 'inline';

const THIN_SPACE = gap(0.16);

const isQuotient = (tree: Tree): boolean => tree.type === 'binary' && tree.operator === '/';

const isScientific = (tree: Tree): boolean => tree.type === 'number' && tree.digits.includes('e');

const isRoot = (tree: Tree): boolean =>
  tree.type === 'call' && ['sqrt', 'cbrt'].includes(tree.name);

const isNamedCall = (tree: Tree): boolean =>
  tree.type === 'call' && tree.name !== 'abs' && !isRoot(tree);

/** The part of a formula that is written first, unless a bracket comes before it. */
function leadingPart(tree: Tree): Tree | null {
  if (tree.bracketed && !isQuotient(tree)) return null;
  if (tree.type === 'degrees') return leadingPart(tree.operand);
  if (tree.type !== 'binary') return tree;
  return bindingOf(tree.left) < bindingOf(tree) ? null : leadingPart(tree.left);
}

function operand(tree: Tree, leastBinding: number, style: FractionStyle): MathBox {
  const isStacked = isQuotient(tree) && style === 'stacked';
  const binding = isScientific(tree) ? BINDING.product : bindingOf(tree);
  const needsBrackets = isStacked
    ? leastBinding === BINDING.atom
    : tree.bracketed || binding < leastBinding;
  return needsBrackets ? bracketed(layoutTree(tree, style)) : layoutTree(tree, style);
}

/** An operand that follows an operator, where a leading minus needs brackets. */
function laterOperand(tree: Tree, leastBinding: number, style: FractionStyle): MathBox {
  if (leadingPart(tree)?.type === 'negate') return bracketed(layoutTree(tree, style));
  return operand(tree, leastBinding, style);
}

function layoutNumber(digits: string): MathBox {
  const [mantissa, exponent] = digits.split('e');
  if (!exponent) return upright(mantissa);
  return row(
    `${mantissa}×`,
    raised(upright('10'), upright(withTrueMinus(exponent.replace('+', '')))),
  );
}

function layoutCall({ name, args }: TreeOf<'call'>, style: FractionStyle): MathBox {
  const list = row(...args.flatMap((argument) => [', ', layoutTree(argument, style)]).slice(1));
  if (name === 'sqrt') return radical(list);
  if (name === 'cbrt') return radical(list, '3');
  if (name === 'abs') return betweenBars(list);
  if (name === 'log2') return row(lowered(upright('log'), upright('2')), bracketed(list));
  return row(name, bracketed(list));
}

function productSign({ left, right, isDotted }: TreeOf<'binary'>): MathBox | string {
  const next = leadingPart(right);
  const isPowerOfTen =
    next?.type === 'number' && next.digits === '10' && bindingOf(right) === BINDING.power;
  if (isPowerOfTen) return '×';
  if (isDotted || next?.type === 'number' || isQuotient(right))
    return row(THIN_SPACE, '·', THIN_SPACE);
  return (next && isNamedCall(next)) || isNamedCall(left) ? THIN_SPACE : '';
}

function layoutProduct(tree: TreeOf<'binary'>, style: FractionStyle): MathBox {
  // Without brackets, 1/2 followed by x would read as 1/(2x).
  const leftBinding = isQuotient(tree.left) ? BINDING.negation : BINDING.product;
  const left = operand(tree.left, leftBinding, style);
  return row(left, productSign(tree), laterOperand(tree.right, BINDING.negation, style));
}

function layoutQuotient({ left, right }: TreeOf<'binary'>, style: FractionStyle): MathBox {
  if (style === 'inline') {
    return row(operand(left, BINDING.product, style), '/', operand(right, BINDING.power, style));
  }
  const denominator = layoutTree(right, style);
  if (left.type === 'negate' && !left.bracketed) {
    return row('−', fraction(layoutTree(left.operand, style), denominator));
  }
  return fraction(layoutTree(left, style), denominator);
}

function layoutBinary(tree: TreeOf<'binary'>, style: FractionStyle): MathBox {
  const { operator, left, right } = tree;
  switch (operator) {
    case '*':
      return layoutProduct(tree, style);
    case '/':
      return layoutQuotient(tree, style);
    case '^': {
      const base = isRoot(left)
        ? bracketed(layoutTree(left, style))
        : operand(left, BINDING.atom, style);
      return raised(base, layoutTree(right, 'inline'));
    }
    case '∠':
      return row(
        operand(left, BINDING.product, style),
        ' ∠ ',
        operand(right, BINDING.product, style),
      );
    case '=':
      return row(layoutTree(left, style), ' = ', layoutTree(right, style));
    default: {
      const sign = ` ${withTrueMinus(operator)} `;
      return row(
        operand(left, BINDING.sum, style),
        sign,
        laterOperand(right, BINDING.polar, style),
      );
    }
  }
}

/** Typesets a parsed formula as a textbook would print it. */
export function layoutTree(tree: Tree, style: FractionStyle = 'stacked'): MathBox {
  switch (tree.type) {
    case 'number':
      return layoutNumber(tree.digits);
    case 'symbol':
      return italic(tree.name === 'pi' ? 'π' : tree.name);
    case 'negate':
      return row('−', laterOperand(tree.operand, BINDING.product, style));
    case 'degrees':
      return row(operand(tree.operand, BINDING.atom, style), '°');
    case 'call':
      return layoutCall(tree, style);
    case 'binary':
      return layoutBinary(tree, style);
  }
}
