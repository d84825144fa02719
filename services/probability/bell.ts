import type { Polyline, Range } from '../geometry/types';
import { clamp } from '../numbers/clamp';
import { density, type Normal, zScore } from './normal';
import type { Ends } from './range';

const SEGMENTS = 140;
/** In standard deviations. Beyond it the curve lies flat on the axis. */
const REACH = 5.5;

/** Whether short, distinct numbers can mark an x-axis under the bell. */
export function hasNumberableAxis({ mu, sigma }: Normal): boolean {
  return sigma >= 1e-100 && sigma <= 1e100 && Math.abs(mu) <= 1e9 * sigma;
}

/** The same picture, measured in z-scores. */
export function standardised(normal: Normal & Ends): Normal & Ends {
  const scoreOf = (end: number | null): number | null =>
    end === null ? null : zScore(normal, end).toNumber();
  return { mu: 0, sigma: 1, a: scoreOf(normal.a), b: scoreOf(normal.b) };
}

/** The bell curve over a stretch of the axis. */
export function bellCurve(normal: Normal, { min, max }: Range): Polyline {
  const from = clamp(normal.mu - REACH * normal.sigma, min, max);
  const to = clamp(normal.mu + REACH * normal.sigma, min, max);
  const curve = [min, density(normal, min)];
  for (let step = 0; step <= SEGMENTS; step++) {
    const x = from + ((to - from) * step) / SEGMENTS;
    curve.push(x, density(normal, x));
  }
  curve.push(max, density(normal, max));
  return curve;
}

/** The outline of the area between a curve and the axis. */
export function areaUnder(curve: Polyline): Polyline {
  return [curve[0], 0, ...curve, curve[curve.length - 2], 0];
}
