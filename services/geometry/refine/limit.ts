import { clamp } from '../../numbers/clamp';
import type { Profile } from '../profile';

const APPROACH = 4;
/** Steps that shrink more slowly than this add up without end, as those of a logarithm do. */
const DIVERGING_RATIO = 0.95;

/**
 * The value that a profile approaches on the way from `from` to a break that lies between `edge`
 * and `across`; ±Infinity at a pole. It stops as soon as the values settle, because very near a
 * removable point, as in (1 − cos x)/x², they are only rounding error.
 */
export function limitAt(
  profile: Profile,
  from: number,
  edge: number,
  across: number,
  tolerance: number,
): number {
  const nearest = Math.abs(across - edge) * APPROACH ** 2;
  // A trend takes three steps to show, so a start that is too near the break is moved back.
  const runUp = Math.sign(edge - across) * Math.max(Math.abs(from - edge), nearest * APPROACH ** 3);
  let value = profile.valueAt(edge + runUp);
  if (!Number.isFinite(value)) return profile.valueAt(edge);
  let step = NaN;
  let stepBefore = NaN;
  let settled: number | null = null;
  for (let left = runUp / APPROACH; Math.abs(left) > nearest; left /= APPROACH) {
    const next = profile.valueAt(edge + left);
    if (!Number.isFinite(next)) return settled ?? (Number.isNaN(next) ? value : next);
    stepBefore = step;
    step = next - value;
    value = next;
    // A faint pole starts with small steps too, but they keep growing.
    if (settled !== null && !(step / stepBefore >= DIVERGING_RATIO)) return settled;
    if (Math.abs(step) <= tolerance) settled ??= value;
  }

  const ratio = step / stepBefore;
  if (!(ratio > 0)) return settled ?? profile.valueAt(edge);
  const stepsToCome = ratio < DIVERGING_RATIO ? ratio / (1 - ratio) : Infinity;
  const { low, high } = profile.enclose(from, across);
  return clamp(value + step * stepsToCome, low, high);
}
