import { FUNCTIONS } from '../functions';
import type { Tree, TreeOf } from '../tree';
import {
  add,
  divide,
  multiply,
  oddRootPower,
  type Operation,
  power,
  square,
  subtract,
  wholePower,
} from './operations';

export const X_SLOT = 0;
export const Y_SLOT = 1;

/** A place that holds one intermediate value. One that follows neither variable is constant. */
export interface Slot {
  followsX: boolean;
  followsY: boolean;
  constant: number;
}

/** slots[target] = operation(slots[left], slots[right]); a unary step has left = right. */
export interface Step {
  operation: Operation;
  target: number;
  left: number;
  right: number;
}

/** A real formula as straight-line steps, with constants folded and repeated parts shared. */
export interface Program {
  slots: Slot[];
  steps: Step[];
  result: number;
}

const ARITHMETIC = { '+': add, '-': subtract, '=': subtract, '*': multiply, '/': divide };

function writtenInteger(tree: Tree): number {
  if (tree.type === 'negate') return -writtenInteger(tree.operand);
  return tree.type === 'number' && Number.isInteger(Number(tree.digits))
    ? Number(tree.digits)
    : NaN;
}

/** The numerator and denominator of an exponent written as a fraction, or NaNs. */
function writtenFraction(tree: Tree): [number, number] {
  if (tree.type === 'negate') {
    const [numerator, denominator] = writtenFraction(tree.operand);
    return [-numerator, denominator];
  }
  if (tree.type !== 'binary' || tree.operator !== '/') return [NaN, NaN];
  return [writtenInteger(tree.left), writtenInteger(tree.right)];
}

class ProgramBuilder {
  readonly steps: Step[] = [];
  readonly slots: Slot[] = [
    { followsX: true, followsY: false, constant: NaN },
    { followsX: false, followsY: true, constant: NaN },
  ];

  lower(tree: Tree): number {
    switch (tree.type) {
      case 'number':
        return this.constant(Number(tree.digits));
      case 'symbol':
        return this.lowerSymbol(tree);
      case 'negate':
        return this.apply(multiply, this.constant(-1), this.lower(tree.operand));
      case 'degrees':
        return this.apply(multiply, this.constant(Math.PI / 180), this.lower(tree.operand));
      case 'call':
        return this.lowerCall(tree);
      case 'binary':
        if (tree.operator === '∠') return this.constant(NaN);
        if (tree.operator === '^') return this.lowerPower(tree);
        return this.apply(ARITHMETIC[tree.operator], this.lower(tree.left), this.lower(tree.right));
    }
  }

  private lowerSymbol({ name }: TreeOf<'symbol'>): number {
    if (name === 'x') return X_SLOT;
    if (name === 'y') return Y_SLOT;
    return this.constant({ pi: Math.PI, e: Math.E, i: NaN }[name]);
  }

  private lowerCall({ name, args }: TreeOf<'call'>): number {
    const operation = FUNCTIONS[name].real;
    if (!operation) return this.constant(NaN);
    const inputs = args.map((argument) => this.lower(argument));
    if (inputs.length === 1) return this.apply(operation, inputs[0]);
    return inputs.reduce((left, right) => this.apply(operation, left, right));
  }

  private lowerPower(tree: TreeOf<'binary'>): number {
    const base = this.lower(tree.left);
    const [numerator, denominator] = writtenFraction(tree.right);
    if (Math.abs(numerator) > 0 && Math.abs(denominator % 2) === 1) {
      return this.apply(oddRootPower(numerator, denominator), base);
    }
    const exponent = this.lower(tree.right);
    const { constant } = this.slots[exponent];
    if (constant === 2) return this.apply(square, base);
    const isWhole = Number.isInteger(constant) && constant !== 0;
    return this.apply(isWhole ? wholePower(constant) : power, base, exponent);
  }

  private constant(value: number): number {
    const known = this.slots.findIndex((slot) => slot.constant === value);
    if (known >= 0) return known;
    return this.slots.push({ followsX: false, followsY: false, constant: value }) - 1;
  }

  private apply(operation: Operation, left: number, right = left): number {
    const a = this.slots[left];
    const b = this.slots[right];
    const followsX = a.followsX || b.followsX;
    const followsY = a.followsY || b.followsY;
    if (operation === divide && b.constant === 0) return this.constant(NaN);
    if (!followsX && !followsY) return this.constant(operation.value(a.constant, b.constant));

    const known = this.steps.find(
      (step) => step.operation === operation && step.left === left && step.right === right,
    );
    if (known) return known.target;
    const target = this.slots.push({ followsX, followsY, constant: NaN }) - 1;
    this.steps.push({ operation, target, left, right });
    return target;
  }
}

export function buildProgram(tree: Tree): Program {
  const builder = new ProgramBuilder();
  const result = builder.lower(tree);
  return { slots: builder.slots, steps: builder.steps, result };
}
