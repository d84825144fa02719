import Fraction from 'fraction.js';

import { angleOfCosPlusISin } from '../formula/angles';
import { compile } from '../formula/evaluation/compile';
import type { BinaryOperator, Tree } from '../formula/tree';
import { add, divide, multiply, negate, power, subtract } from './arithmetic';
import { applyFunction, cis } from './functions';
import { type Fault, NoValue } from './NoValue';
import * as real from './real';
import { pow } from './realFunctions';
import { type ComplexValue, fromParts } from './value';

/** A value, or the reason that there is none. Both are null where there is nothing to calculate. */
export interface Outcome {
  value: ComplexValue | null;
  fault: Fault | null;
}

export const NO_OUTCOME: Outcome = { value: null, fault: null };

const OPERATIONS: Record<BinaryOperator, (z: ComplexValue, w: ComplexValue) => ComplexValue> = {
  '+': add,
  '-': subtract,
  '=': subtract,
  '*': multiply,
  '/': divide,
  '^': power,
  '∠': (modulus, angle) => multiply(modulus, cis(angle)),
};

function literal(digits: string): real.Real {
  const [mantissa, exponent = '0'] = digits.split('e');
  const [whole, decimals = ''] = mantissa.split('.');
  const shift = new Fraction(BigInt(exponent) - BigInt(decimals.length));
  const figures = real.rational(new Fraction(BigInt(whole + decimals)));
  return real.mul(figures, pow(real.rational(10), real.rational(shift)));
}

type Evaluator = (tree: Tree) => ComplexValue;

function evaluateNode(tree: Tree, evaluateChild: Evaluator): ComplexValue {
  const angle = angleOfCosPlusISin(tree);
  if (angle) return cis(evaluateChild(angle));
  switch (tree.type) {
    case 'number':
      return fromParts(literal(tree.digits));
    case 'symbol':
      if (tree.name === 'i') return fromParts(real.ZERO, real.ONE);
      return fromParts(tree.name === 'pi' ? real.PI : real.E);
    case 'negate':
      return negate(evaluateChild(tree.operand));
    case 'degrees':
      return multiply(evaluateChild(tree.operand), fromParts(real.DEGREE));
    case 'call':
      return applyFunction(tree.name, tree.args.map(evaluateChild));
    case 'binary':
      return OPERATIONS[tree.operator](evaluateChild(tree.left), evaluateChild(tree.right));
  }
}

function computePrincipalValue(tree: Tree): ComplexValue {
  return evaluateNode(tree, computePrincipalValue);
}

function computeRealValue(tree: Tree): ComplexValue {
  const principalValue = evaluateNode(tree, computeRealValue);
  if (principalValue.im.value === 0) return principalValue;
  // An odd root of a negative has a real value, with the same modulus as its principal value.
  const float = compile(tree)(0);
  if (Number.isNaN(float)) throw new NoValue('Undefined');
  const { modulus } = principalValue;
  return fromParts(float < 0 ? real.neg(modulus) : modulus);
}

export function attempt(calculate: () => ComplexValue): Outcome {
  try {
    return { value: calculate(), fault: null };
  } catch (thrown) {
    if (!(thrown instanceof NoValue)) throw thrown;
    return { value: null, fault: thrown.fault };
  }
}

/** The value of a constant formula. */
export function evaluateComplex(tree: Tree | null): Outcome {
  return tree ? attempt(() => computePrincipalValue(tree)) : NO_OUTCOME;
}

/** The value of a constant formula over the reals. Any non-real step makes it 'Undefined'. */
export function evaluateReal(tree: Tree): { value: real.Real | null; fault: Fault | null } {
  const { value, fault } = attempt(() => computeRealValue(tree));
  return { value: value && value.re, fault };
}
