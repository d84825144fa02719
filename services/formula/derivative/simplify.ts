import Fraction from 'fraction.js';

import { call, toThe } from '../build';
import { toText } from '../toText';
import type { Tree, TreeOf } from '../tree';
import { add, constant, divide, multiply, opposite, raise, unit } from './algebra';
import type { Sum } from './terms';
import { writeSum } from './writeSum';

const MOST_SPELLED_OUT_ZEROS = 9;
const KNOWN_VALUES: Record<string, number> = { 'ln(e)': 1, 'ln(1)': 0 };

function readNumber(tree: TreeOf<'number'>): Sum {
  const [mantissa, tens = 0] = tree.digits.split('e');
  if (Math.abs(Number(tens)) > MOST_SPELLED_OUT_ZEROS) return unit({ ...tree, bracketed: false });
  const value = new Fraction(mantissa).mul(new Fraction(10).pow(Number(tens)));
  return constant(value, Number(value.d) !== 1);
}

function readCall({ name, args }: TreeOf<'call'>): Sum {
  if (name === 'sqrt') return raise(read(args[0]), new Fraction(1, 2));
  if (name === 'cbrt') return raise(read(args[0]), new Fraction(1, 3));
  const tree = call(name, ...args.map(rewritten));
  const known = KNOWN_VALUES[toText(tree)];
  return known === undefined ? unit(tree) : constant(new Fraction(known));
}

function readPower(base: Tree, power: Sum): Sum {
  if (power.length === 0) return constant(new Fraction(1));
  const [{ coefficient, isDecimal, factors }] = power;
  if (power.length > 1 || factors.length > 0) return unit(toThe(rewritten(base), writeSum(power)));
  const isSignLost = base.type === 'call' && base.name === 'abs' && coefficient.divisible(2);
  return raise(read(isSignLost ? base.args[0] : base), coefficient, isDecimal);
}

function readBinary({ operator, left, right }: TreeOf<'binary'>): Sum {
  switch (operator) {
    case '+':
      return add(read(left), read(right));
    case '*':
      return multiply(read(left), read(right));
    case '/':
      return divide(read(left), read(right));
    case '^':
      return readPower(left, read(right));
    default:
      return add(read(left), opposite(read(right)));
  }
}

function read(tree: Tree): Sum {
  switch (tree.type) {
    case 'number':
      return readNumber(tree);
    case 'symbol':
      return unit({ ...tree, bracketed: false });
    case 'negate':
      return opposite(read(tree.operand));
    case 'degrees':
      return unit({ type: 'degrees', operand: rewritten(tree.operand) });
    case 'call':
      return readCall(tree);
    case 'binary':
      return readBinary(tree);
  }
}

function rewritten(tree: Tree): Tree {
  return writeSum(read(tree));
}

/** A tidier real formula, with exactly the same value wherever the given one is defined. */
export function simplify(tree: Tree): Tree {
  // Gathering factors makes new powers, such as |x|², which the second reading tidies.
  return writeSum(add(read(rewritten(tree)), []));
}
