import { Complex } from 'complex.js';

import {
  computeAcos,
  computeAsin,
  computeAtan,
  computeCot,
  computeTan,
  computeTanh,
} from './evaluation/complexTrig';
import {
  betweenPoles,
  monotonic,
  type RangeRule,
  remainderRange,
  risingInBoth,
  stepped,
  turningAtZero,
  wave,
} from './evaluation/enclosure';

export interface RealOperation {
  /** NaN where the result is not real. A function of one value ignores `b`. */
  value: (a: number, b: number) => number;
  range: RangeRule;
  /** Whether rounding has carried a result onto a value that it only approaches. */
  saturates?: (result: number, a: number, b: number) => boolean;
}

export interface FunctionDefinition {
  /** Other spellings. */
  aliases?: readonly string[];
  /** How many values it takes, if not one. */
  takes?: 'two' | 'twoOrMore';
  /** What `name⁻¹` means. */
  inverse?: string;
  /** Absent for a function that only complex fields offer. */
  real?: RealOperation;
  /** The principal value, rounded. Absent where services/complex has a rule for every value. */
  complex?: (z: Complex) => Complex;
}

function real<Value extends RealOperation['value'], Shape extends unknown[]>(
  value: Value,
  rule: (value: Value, ...shape: Shape) => RangeRule,
  ...shape: Shape
): RealOperation {
  return { value, range: rule(value, ...shape) };
}

const HALF_PI = Math.PI / 2;

const secant = (x: number): number => 1 / Math.cos(x);
const cosecant = (x: number): number => 1 / Math.sin(x);
const cotangent = (x: number): number => 1 / Math.tan(x);
const roundHalfAway = (x: number): number => (x < 0 ? -Math.round(-x) : Math.round(x));
const flooredRemainder = (a: number, b: number): number => a - b * Math.floor(a / b);

const definitions = {
  sin: { inverse: 'asin', real: real(Math.sin, wave, HALF_PI), complex: (z) => z.sin() },
  cos: { inverse: 'acos', real: real(Math.cos, wave, 0), complex: (z) => z.cos() },
  tan: {
    aliases: ['tg'],
    inverse: 'atan',
    real: real(Math.tan, betweenPoles, HALF_PI),
    complex: computeTan,
  },
  sec: { real: real(secant, betweenPoles, HALF_PI), complex: (z) => Complex.ONE.div(z.cos()) },
  csc: {
    aliases: ['cosec'],
    real: real(cosecant, betweenPoles, 0),
    complex: (z) => Complex.ONE.div(z.sin()),
  },
  cot: { aliases: ['ctg'], real: real(cotangent, betweenPoles, 0), complex: computeCot },
  asin: { aliases: ['arcsin'], real: real(Math.asin, monotonic, -1, 1), complex: computeAsin },
  acos: { aliases: ['arccos'], real: real(Math.acos, monotonic, -1, 1), complex: computeAcos },
  atan: {
    aliases: ['arctan', 'arctg'],
    real: real(Math.atan, monotonic),
    complex: computeAtan,
  },
  sinh: { real: real(Math.sinh, monotonic), complex: (z) => z.sinh() },
  cosh: { real: real(Math.cosh, turningAtZero), complex: (z) => z.cosh() },
  tanh: {
    real: { ...real(Math.tanh, monotonic), saturates: (result) => Math.abs(result) === 1 },
    complex: computeTanh,
  },
  exp: {
    real: { ...real(Math.exp, monotonic), saturates: (result) => result === 0 },
  },
  ln: { real: real(Math.log, monotonic, 0) },
  log: { real: real(Math.log10, monotonic, 0) },
  log2: { real: real(Math.log2, monotonic, 0) },
  sqrt: { aliases: ['√'], real: real(Math.sqrt, monotonic, 0) },
  cbrt: { aliases: ['∛'], real: real(Math.cbrt, monotonic) },
  abs: { real: real(Math.abs, turningAtZero) },
  sign: { aliases: ['sgn'], real: real(Math.sign, stepped) },
  floor: { real: real(Math.floor, stepped) },
  ceil: { aliases: ['ceiling'], real: real(Math.ceil, stepped) },
  round: { real: real(roundHalfAway, stepped) },
  min: { takes: 'twoOrMore', real: real(Math.min, risingInBoth) },
  max: { takes: 'twoOrMore', real: real(Math.max, risingInBoth) },
  mod: { takes: 'two', real: { value: flooredRemainder, range: remainderRange } },
  cis: {},
  conj: {},
  re: {},
  im: {},
  arg: {},
} satisfies Record<string, FunctionDefinition>;

export type FunctionName = keyof typeof definitions;

/** Every function of the language. The parser, the evaluators and the keyboard all read this. */
export const FUNCTIONS: Record<FunctionName, FunctionDefinition> = definitions;

export const FUNCTION_NAMES = Object.keys(definitions) as FunctionName[];
