import { pairs } from 'd3-array';

import { call, dotted, numeral, squared, symbol, times } from '../../formula/build';
import type { Tree } from '../../formula/tree';
import type { WrittenIntegral } from '../../formula/typeset/integral';
import { survey } from '../../integration/survey';
import { crossesYAxis, type Revolution } from './revolution';

/** A revolution's curve and the ends of its interval, as they were typed. */
export interface Written {
  curve: Tree;
  a: Tree;
  b: Tree;
}

/** How the solids that the two sides of the y-axis sweep lie: one may hold the other. */
export type Overlap = 'none' | 'rightHoldsLeft' | 'leftHoldsRight' | 'partial';

export interface VolumeIntegral extends WrittenIntegral {
  overlap: Overlap;
}

const PI = symbol('pi');
const X = symbol('x');
const ZERO = numeral(0);
const ROUNDING_SHARE = 1e-9;

/** The curve's features lie at these places, and its breaks do not. */
function placesOn({ curve, interval }: Revolution): number[] {
  return pairs(survey(curve, interval), (from, to) => (from + to) / 2);
}

function overlapOf({ curve, interval }: Revolution, places: number[]): Overlap {
  if (!crossesYAxis(interval)) return 'none';
  const shared = Math.min(-interval.min, interval.max);
  const heights = places
    .map(Math.abs)
    .filter((radius) => radius <= shared)
    .concat(shared / 2)
    .map((radius) => ({ left: curve.valueAt(-radius), right: curve.valueAt(radius) }));
  const sticksOut = (inner: number, outer: number): boolean =>
    inner * outer < 0 || Math.abs(inner) > Math.abs(outer) * (1 + ROUNDING_SHARE);

  if (shared === -interval.min && !heights.some(({ left, right }) => sticksOut(left, right))) {
    return 'rightHoldsLeft';
  }
  if (shared === interval.max && !heights.some(({ left, right }) => sticksOut(right, left))) {
    return 'leftHoldsRight';
  }
  return heights.some(({ left, right }) => left * right > 0) ? 'partial' : 'none';
}

function shellIntegral(revolution: Revolution, { curve, a, b }: Written): VolumeIntegral {
  const { interval } = revolution;
  const places = placesOn(revolution);
  const overlap = overlapOf(revolution, places);
  const factor = times(numeral(2), PI);
  if (overlap === 'partial') {
    const farLeft = a.type === 'negate' ? a.operand : call('abs', a);
    const to = interval.max >= -interval.min ? b : farLeft;
    return { overlap, factor, from: ZERO, to, integrand: ['r h(r)'], variable: 'r' };
  }

  const isLeftUsed = interval.min < 0 && overlap !== 'rightHoldsLeft';
  const isEverNegative = places.some((x) => revolution.curve.valueAt(x) < 0);
  const radius = isLeftUsed ? call('abs', X) : X;
  const height = isEverNegative ? call('abs', curve) : curve;
  return {
    overlap,
    factor,
    from: overlap === 'rightHoldsLeft' ? ZERO : a,
    to: overlap === 'leftHoldsRight' ? ZERO : b,
    integrand: [dotted(radius, height)],
    variable: 'x',
  };
}

/** The integral that gives the volume, in the plainest form that is true of this solid. */
export function volumeIntegral(revolution: Revolution, written: Written): VolumeIntegral {
  if (revolution.axis === 'y') return shellIntegral(revolution, written);
  const { curve, a, b } = written;
  return {
    overlap: 'none',
    factor: PI,
    from: a,
    to: b,
    integrand: [squared(curve)],
    variable: 'x',
  };
}
