import { createEnclosure, setNowhere } from '../../formula/evaluation/enclosure';
import type { Profile } from '../profile';
import type { Range } from '../types';

/** The region between a curve and the x-axis over an interval, turned about an axis. */
export interface Revolution {
  curve: Profile;
  axis: 'x' | 'y';
  interval: Range;
}

export type Sign = 1 | -1;

export const SIGNS: Sign[] = [1, -1];

/** The curve y = up · f(across · x), which is a gap wherever f is outside the interval. */
export function mirrored({ curve, interval }: Revolution, across: Sign, up: Sign): Profile {
  const min = across > 0 ? interval.min : -interval.max;
  const max = across > 0 ? interval.max : -interval.min;
  // Bounds look a hair beyond the ends, where a pole at a rounded end such as π/2 may lie.
  const hair = 4 * Number.EPSILON;
  const reach = { min: min - hair * Math.abs(min), max: max + hair * Math.abs(max) };
  const bounds = createEnclosure();
  return {
    cost: curve.cost,
    valueAt: (at) => (at >= min && at <= max ? up * curve.valueAt(across * at) : NaN),
    enclose(from, to) {
      const first = Math.max(Math.min(from, to), reach.min);
      const last = Math.min(Math.max(from, to), reach.max);
      if (first > last) {
        setNowhere(bounds);
        return bounds;
      }
      const { low, high, unbroken } = curve.enclose(across * first, across * last);
      bounds.low = up > 0 ? low : -high;
      bounds.high = up > 0 ? high : -low;
      bounds.unbroken = unbroken && first > min && last < max;
      return bounds;
    },
  };
}

/** The highest of the profiles, held between 0 and `ceiling`. It is a gap only where all of them are. */
export function highestOf(profiles: Profile[], ceiling = Infinity): Profile {
  const bounds = createEnclosure();
  const raised = (highest: number, value: number): number =>
    Number.isNaN(value) ? highest : Math.min(Math.max(highest || 0, value), ceiling);
  return {
    cost: profiles.length * profiles[0].cost,
    valueAt(at) {
      let highest = NaN;
      for (let i = 0; i < profiles.length; i++) highest = raised(highest, profiles[i].valueAt(at));
      return highest;
    },
    enclose(from, to) {
      setNowhere(bounds);
      let mayBreak = false;
      for (const profile of profiles) {
        const { low, high, unbroken } = profile.enclose(from, to);
        bounds.low = raised(bounds.low, low);
        bounds.high = raised(bounds.high, high);
        mayBreak ||= !unbroken && !Number.isNaN(low);
      }
      bounds.unbroken = !mayBreak && !Number.isNaN(bounds.low);
      return bounds;
    },
  };
}

/** An interval without its very ends, where a step such as floor(x) takes a value that sweeps nothing. */
export function interiorOf({ min, max }: Range, marginShare: number): Range {
  const margin = (max - min) * marginShare;
  return { min: min + margin, max: max - margin };
}

export function crossesYAxis({ min, max }: Range): boolean {
  return min < 0 && max > 0;
}

/** The distances from the y-axis that an interval covers. */
export function radiiOf({ min, max }: Range): Range {
  return { min: Math.max(min, -max, 0), max: Math.max(-min, max) };
}

/** How far the shell of each radius reaches above (`up` 1) or below (−1) the x-axis. */
export function shellReach(revolution: Revolution, up: Sign, ceiling = Infinity): Profile {
  const { min, max } = revolution.interval;
  const sides = SIGNS.filter((across) => (across > 0 ? max > 0 : min < 0));
  const curves = sides.map((across) => mirrored(revolution, across, up));
  return highestOf(curves, ceiling);
}
