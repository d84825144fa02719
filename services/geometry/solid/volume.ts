import { createEnclosure } from '../../formula/evaluation/enclosure';
import { findBreaks } from '../../integration/breaks';
import { integrate, type NoIntegral } from '../../integration/integrate';
import { survey } from '../../integration/survey';
import type { Profile } from '../profile';
import { ROUNDING_NOISE } from './heights';
import { crossesYAxis, radiiOf, type Revolution, shellReach } from './revolution';

export type Volume = number | NoIntegral;

function discArea(curve: Profile): Profile {
  const bounds = createEnclosure();
  const areaOf = (radius: number): number => Math.PI * radius * radius;
  return {
    cost: curve.cost,
    valueAt: (x) => areaOf(curve.valueAt(x)),
    enclose(from, to) {
      const { low, high, unbroken } = curve.enclose(from, to);
      bounds.low = areaOf(Math.max(low, -high, 0));
      bounds.high = areaOf(Math.max(-low, high));
      bounds.unbroken = unbroken;
      return bounds;
    },
  };
}

function shellArea(revolution: Revolution): Profile {
  const above = shellReach(revolution, 1);
  const below = shellReach(revolution, -1);
  const bounds = createEnclosure();
  const areaOf = (radius: number, height: number): number =>
    // An unbounded height stays unbounded on the axis itself.
    height === Infinity ? height : 2 * Math.PI * radius * height;
  return {
    cost: above.cost + below.cost,
    valueAt: (radius) => areaOf(radius, above.valueAt(radius) + below.valueAt(radius)),
    enclose(from, to) {
      const top = above.enclose(from, to);
      const bottom = below.enclose(from, to);
      bounds.low = areaOf(Math.min(from, to), top.low + bottom.low);
      bounds.high = areaOf(Math.max(from, to), top.high + bottom.high);
      bounds.unbroken = top.unbroken && bottom.unbroken;
      return bounds;
    },
  };
}

function integralOf(revolution: Revolution): Volume {
  const { curve, axis, interval } = revolution;
  if (axis === 'x') return integrate(discArea(curve), interval);
  // One side's shells would cover for a gap in the other's.
  if (crossesYAxis(interval) && !findBreaks(curve, interval)) return 'undefined';
  return integrate(shellArea(revolution), radiiOf(interval));
}

/** By discs about the x-axis and shells about the y-axis. Space that is swept twice counts once. */
export function volumeOf(revolution: Revolution): Volume {
  const volume = integralOf(revolution);
  if (volume !== 'unsettled') return volume;
  // A curve that is zero but for rounding, as sin²x + cos²x − 1 is, has no figures to settle.
  const { curve, interval } = revolution;
  const isFlat = survey(curve, interval).every((x) => Math.abs(curve.valueAt(x)) < ROUNDING_NOISE);
  return isFlat ? 0 : volume;
}
