import { range } from 'd3-array';

import { atAngle, dotted, inBrackets, numeral, toThe } from '../../formula/build';
import type { Point } from '../../geometry/types';
import { superscript } from '../../numbers/format';
import { power } from '../arithmetic';
import { attempt, type Outcome } from '../evaluate';
import * as real from '../real';
import { type ComplexValue, fromParts, isZero } from '../value';
import { finer, turnBack, type WorkingSection } from '../writing/working';
import { writeReal } from '../writing/writeReal';
import {
  type AngleSettings,
  argumentOf,
  type Style,
  writeAngle,
  writeBrief,
} from '../writing/writeValue';

export function powerName(k: number): string {
  return `z${superscript(k)}`;
}

export function wholePower(z: ComplexValue, k: number): Outcome {
  return attempt(() => power(z, fromParts(real.rational(k))));
}

/** Points of zᵗ as t runs from 0 to k, with `perPower` of them from one whole power to the next. */
export function spiralOf(
  z: ComplexValue,
  k: number,
  perPower: number,
  settings: AngleSettings,
): Point[] {
  if (isZero(z)) return [];
  const angle = argumentOf(z, settings).value;
  return range(Math.abs(k) * perPower + 1).map((step) => {
    const t = (Math.sign(k) * step) / perPower;
    const radius = z.modulus.value ** t;
    return { x: radius * Math.cos(t * angle), y: radius * Math.sin(t * angle) };
  });
}

export function deMoivre(
  z: ComplexValue,
  k: number,
  result: ComplexValue,
  style: Style,
): WorkingSection[] {
  if (isZero(z)) return [];
  const modulus = writeReal(z.modulus, finer(style));
  const angle = writeAngle(argumentOf(z, style), finer(style));
  const turned = real.mul(real.rational(k), argumentOf(z, style));
  const steps = [
    toThe(atAngle(modulus, angle), numeral(k)),
    atAngle(toThe(modulus, numeral(k)), inBrackets(dotted(numeral(k), angle))),
    atAngle(writeReal(result.modulus, finer(style)), writeAngle(turned, finer(style))),
    writeBrief(result, style),
  ];
  const theorem = { title: 'De Moivre’s theorem', chains: [{ subject: powerName(k), steps }] };
  return [theorem, ...turnBack(turned, result, style)];
}
