import { call, over, plus, squared, sumOf } from '../../formula/build';
import { toText } from '../../formula/toText';
import type { Tree } from '../../formula/tree';
import type { Phrase } from '../../formula/typeset/phrase';
import * as real from '../real';
import type { Real } from '../real';
import { type ComplexValue, isZero } from '../value';
import { writeReal } from './writeReal';
import { argumentOf, relationOf, type Style, writeAngle } from './writeValue';

/** Formulas that are all equal, to each other and to the subject if there is one. */
export interface Chain {
  subject?: string;
  steps: Tree[];
}

export interface WorkingSection {
  title: string;
  chains: Chain[];
  /** Each step has a line of its own. */
  isStacked?: boolean;
}

export const RANGES = {
  radians: { signed: '(−π, π]', positive: '[0, 2π)' },
  degrees: { signed: '(−180°, 180°]', positive: '[0°, 360°)' },
};

/** Numbers inside the working carry one more figure than its result. */
export function finer(style: Style): Style {
  return { ...style, figures: style.figures + 1 };
}

/** A chain as the pieces between which a line may break. A step that changes nothing is left out. */
export function piecesOf({ subject, steps }: Chain): Phrase[] {
  const texts = steps.map(toText);
  return steps
    .filter((_, index) => texts[index] !== texts[index - 1])
    .map((step, index, kept) => {
      const plain = { ...step, bracketed: false };
      if (index > 0) return [relationOf(kept[index - 1], step).trimStart(), plain];
      return subject ? [subject, relationOf(step), plain] : [plain];
    });
}

/** The multiple of `step` that carries `angle` to the result's argument. */
function shiftToArgument(angle: number, step: Real, result: ComplexValue, style: Style): Real {
  const count = Math.round((argumentOf(result, style).value - angle) / step.value);
  return real.mul(real.rational(count), step);
}

/** The whole turns that bring an angle back into range, if it needs any. */
export function turnBack(angle: Real, result: ComplexValue, style: Style): WorkingSection[] {
  const turns = shiftToArgument(angle.value, real.FULL_TURN, result, style);
  if (turns.value === 0) return [];
  const turned = sumOf([writeAngle(angle, finer(style)), writeAngle(turns, style)]);
  const steps = [turned, writeAngle(argumentOf(result, style), style)];
  return [
    {
      title: `Turn back into ${RANGES[style.angleUnit][style.argumentRange]}`,
      chains: [{ subject: 'θ', steps }],
    },
  ];
}

/** How the polar form follows from a + bi. */
export function conversionToPolar(z: ComplexValue, style: Style): WorkingSection[] {
  if (isZero(z)) return [];
  const [a, b] = [z.re, z.im].map((part) => writeReal(part, finer(style)));
  const halfTurns = shiftToArgument(Math.atan(z.im.value / z.re.value), real.PI, z, style);
  const intoQuadrant = halfTurns.value === 0 ? [] : [writeAngle(halfTurns, style)];
  const isOnAxis = z.re.value === 0 || z.im.value === 0;
  const bySlope = isOnAxis ? [] : [sumOf([call('atan', over(b, a)), ...intoQuadrant])];
  const chains = [
    {
      subject: 'r',
      steps: [call('sqrt', plus(squared(a), squared(b))), writeReal(z.modulus, style)],
    },
    { subject: 'θ', steps: [...bySlope, writeAngle(argumentOf(z, style), style)] },
  ];
  return [{ title: 'Find the modulus and angle', chains }];
}
