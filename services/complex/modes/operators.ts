import type { ComplexOperator } from '../../expression/complex';
import {
  dotted,
  inBrackets,
  minus,
  over,
  plus,
  squared,
  sumOf,
  symbol,
  times,
} from '../../formula/build';
import type { Tree } from '../../formula/tree';
import { add, divide, multiply, subtract } from '../arithmetic';
import * as real from '../real';
import type { Real } from '../real';
import { type ComplexValue, isHeld, isZero, type Parts } from '../value';
import { conversionToPolar, finer, turnBack, type WorkingSection } from '../writing/working';
import { writeReal } from '../writing/writeReal';
import {
  argumentOf,
  type Style,
  writeAngle,
  writeBrief,
  writeMultiple,
  writeSigned,
} from '../writing/writeValue';

export interface Calculation {
  operator: ComplexOperator;
  z1: ComplexValue;
  z2: ComplexValue;
  result: ComplexValue;
}

export const OPERATORS = {
  add: { calculate: add, resultName: 'z₁ + z₂' },
  subtract: { calculate: subtract, resultName: 'z₁ − z₂' },
  multiply: { calculate: multiply, resultName: 'z₁z₂' },
  divide: { calculate: divide, resultName: 'z₁/z₂' },
};

function factor(z: Parts, style: Style): Tree {
  return inBrackets(writeBrief(z, style));
}

function collecting({ operator, z1, z2 }: Calculation, style: Style): Tree[] {
  const join = operator === 'add' ? plus : minus;
  const pair = (part: keyof Parts): Tree =>
    inBrackets(join(writeReal(z1[part], style), writeReal(z2[part], style)));
  return [
    join(factor(z1, style), factor(z2, style)),
    plus(pair('re'), times(pair('im'), symbol('i'))),
  ];
}

/** A product with its brackets multiplied out, then with i² replaced, then collected. */
function expansion(z: Parts, w: Parts, style: Style): Tree[] {
  const [ac, ad, bc, bd] = [z.re, z.im].flatMap((left) => [
    real.mul(left, w.re),
    real.mul(left, w.im),
  ]);
  const [re, im] = [real.sub(ac, bd), real.add(ad, bc)];
  if (![ac, ad, bc, bd, re, im].every(isHeld)) return [];
  const i = symbol('i');
  function term(coefficient: Real, unit?: Tree): Tree[] {
    if (real.isExactZero(coefficient)) return [];
    return [unit ? writeMultiple(coefficient, style, unit) : writeSigned(coefficient, style)];
  }
  return [
    sumOf([term(ac), term(ad, i), term(bc, i), term(bd, squared(i))].flat()),
    sumOf([term(ac), term(im, i), term(real.neg(bd))].flat()),
    writeBrief({ re, im }, style),
  ];
}

function expanding({ z1, z2 }: Calculation, style: Style): Tree[] {
  return [times(factor(z1, style), factor(z2, style)), ...expansion(z1, z2, style).slice(0, 2)];
}

function rationalising({ z1, z2 }: Calculation, style: Style): Tree[] {
  const quotient = over(writeBrief(z1, style), writeBrief(z2, style));
  if (real.isExactZero(z2.im)) return [quotient];
  const conjugate = { re: z2.re, im: real.neg(z2.im) };
  const [top, bottom] = [z1, z2].map((z) => times(factor(z, style), factor(conjugate, style)));
  const [expanded, , collected] = expansion(z1, conjugate, style);
  const norm = real.add(real.mul(z2.re, z2.re), real.mul(z2.im, z2.im));
  if (!expanded || !isHeld(norm)) return [quotient, over(top, bottom)];
  const squares = [z2.re, z2.im]
    .filter(({ value }) => value !== 0)
    .map((part) => squared(writeReal(real.abs(part), style)));
  return [
    quotient,
    over(top, bottom),
    over(expanded, sumOf(squares)),
    over(collected, writeReal(norm, style)),
  ];
}

function inPolarForm({ operator, z1, z2, result }: Calculation, style: Style): WorkingSection[] {
  const isProduct = operator === 'multiply';
  const [r1, r2] = [z1, z2].map(({ modulus }) => writeReal(modulus, finer(style)));
  const moduli = {
    subject: 'r',
    steps: [isProduct ? dotted(r1, r2) : over(r1, r2), writeReal(result.modulus, style)],
  };
  const title = isProduct ? 'Moduli multiply, angles add' : 'Moduli divide, angles subtract';
  if (isZero(result)) return [{ title: 'Zero has a modulus, but no angle', chains: [moduli] }];

  const [first, second] = [z1, z2].map((z) => argumentOf(z, style));
  const angle = (isProduct ? real.add : real.sub)(first, second);
  const combined = (isProduct ? plus : minus)(
    writeAngle(first, finer(style)),
    writeAngle(second, finer(style)),
  );
  const turn = turnBack(angle, result, style);
  const angles =
    turn.length > 0
      ? { steps: [combined, writeAngle(angle, finer(style))] }
      : { subject: 'θ', steps: [combined, writeAngle(argumentOf(result, style), style)] };
  return [{ title, chains: [moduli, angles] }, ...turn];
}

/** The working in both forms. Polar is first if `prefersPolar`, or if only it is exact. */
export function buildWorking(
  calculation: Calculation,
  style: Style,
  prefersPolar = false,
): WorkingSection[] {
  const { operator, z1, z2, result } = calculation;
  const section = (title: string, stepsOf: typeof collecting): WorkingSection => ({
    title,
    isStacked: true,
    chains: [{ steps: [...stepsOf(calculation, finer(style)), writeBrief(result, style)] }],
  });
  if (operator === 'add' || operator === 'subtract') {
    return [
      section('Collect the real and imaginary parts', collecting),
      ...conversionToPolar(result, style),
    ];
  }
  const divisionTitle = real.isExactZero(z2.im) ? 'Divide each part' : 'Multiply by the conjugate';
  const inRectForm =
    operator === 'multiply'
      ? section('Expand, with i² = −1', expanding)
      : section(divisionTitle, rationalising);
  const isBestInPolar = [z1, z2].some(({ re, im }) => !re.exact || !im.exact) && result.angle.exact;
  const polar = inPolarForm(calculation, style);
  return prefersPolar || isBestInPolar ? [...polar, inRectForm] : [inRectForm, ...polar];
}
