import type { Profile } from '../profile';
import type { Range } from '../types';

/** Out of view, as beside a pole, a value need only be right to this share of its distance. */
const LEEWAY_OUT_OF_VIEW = 1e-3;

/** The same profile, with a gap in place of each value whose rounding error would show. */
export function withoutNoise(profile: Profile, view: Range, tolerance: number): Profile {
  const { noiseAt } = profile;
  if (!noiseAt) return profile;
  const valueAt = (at: number): number => {
    const value = profile.valueAt(at);
    const outOfView = Math.max(view.min - value, value - view.max, 0);
    return noiseAt(at) > tolerance + LEEWAY_OUT_OF_VIEW * outOfView ? NaN : value;
  };
  return { ...profile, valueAt };
}
