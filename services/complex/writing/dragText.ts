import { toText } from '../../formula/toText';
import { tickLabel, tidyStep } from '../../geometry/ticks';
import type { Point } from '../../geometry/types';
import { roundToStep } from '../../numbers/round';
import * as real from '../real';
import type { PolarSpelling } from './typedForms';
import { READABLE, writeReal } from './writeReal';
import type { AngleSettings } from './writeValue';

const SNAP_PIXELS = 14;

/** The tidy number nearest a dragged one, where a pixel is `pixel` long. */
export function snapped(value: number, pixel: number): number {
  return roundToStep(value, tidyStep(SNAP_PIXELS * pixel));
}

function coefficient(size: number): string {
  return size === 1 ? '' : tickLabel(size);
}

function rectText(re: number, im: number): string {
  if (im === 0) return tickLabel(re);
  const imaginary = `${im < 0 ? '−' : '+'}${coefficient(Math.abs(im))}i`;
  return re === 0 ? imaginary.replace('+', '') : tickLabel(re) + imaginary;
}

function polarText(modulus: number, degrees: number, { sign, isInDegrees }: PolarSpelling): string {
  const minus = degrees < 0 ? '−' : '';
  const size = Math.abs(degrees);
  const angle = isInDegrees
    ? `${size}°`
    : toText(writeReal(real.mul(real.rational(size), real.DEGREE), READABLE));
  if (sign === '∠') return `${tickLabel(modulus)}∠${minus}${angle}`;
  return (
    coefficient(modulus) + (sign === 'cis' ? `cis(${minus}${angle})` : `e^(${minus}i${angle})`)
  );
}

/** The text of a number dragged to a point: snapped, and in polar form if it was typed that way. */
export function dragText(
  { x, y }: Point,
  pixel: number,
  spelling: PolarSpelling | null,
  { argumentRange }: AngleSettings,
): string {
  if (!spelling) return rectText(snapped(x, pixel), snapped(y, pixel));
  const degrees = roundToStep(Math.atan2(y, x) / real.DEGREE.value, spelling.isInDegrees ? 5 : 15);
  const isBelowRange = argumentRange === 'positive' ? degrees < 0 : degrees === -180;
  return polarText(
    snapped(Math.hypot(x, y), pixel),
    isBelowRange ? degrees + 360 : degrees,
    spelling,
  );
}
