import { pairs, sum } from 'd3-array';

import { evenSteps } from '../geometry/lattice';
import type { Profile } from '../geometry/profile';
import type { Range } from '../geometry/types';
import { grainOf } from './breaks';

interface Cell extends Range {
  /** Between the bounds on its values. */
  height: number;
}

const EVEN_CELLS = 512;
const WORK_BUDGET = 60_000;
/** Each half of a plain slope spans half its height. A half that spans much more holds a feature. */
const FEATURE_SHARE = 0.6;
const NEGLIGIBLE_SHARE = 1e-10;
const GRAINS_PER_CELL = 256;

/**
 * Places across a range, in order, that crowd in on every spike and swing. Bounds guide them, so
 * they find a spike however narrow it is. They include the `given` places.
 */
export function survey(profile: Profile, range: Range, given: number[] = []): Float64Array {
  const places = [...new Set([...evenSteps(range.min, range.max, EVEN_CELLS), ...given])];
  const narrowest = GRAINS_PER_CELL * grainOf(range);
  const mostPlaces = places.length + WORK_BUDGET / profile.cost;

  function cellBetween(min: number, max: number): Cell {
    const { low, high } = profile.enclose(min, max);
    return { min, max, height: high - low };
  }

  function areaOf({ min, max }: Cell): number {
    const area = Math.abs(profile.valueAt((min + max) / 2)) * (max - min);
    return Number.isFinite(area) ? area : 0;
  }

  const queue = pairs(Float64Array.from(places).sort(), cellBetween);
  let roughArea = sum(queue, areaOf);
  for (const cell of queue) {
    const { min, max, height } = cell;
    if (places.length > mostPlaces) break;
    if (max - min <= narrowest || !(height * (max - min) > NEGLIGIBLE_SHARE * roughArea)) continue;
    const middle = (min + max) / 2;
    const halves = [cellBetween(min, middle), cellBetween(middle, max)];
    if (halves.every((half) => half.height < FEATURE_SHARE * height)) continue;
    if (Number.isFinite(height)) roughArea = Math.max(roughArea, areaOf(cell));
    places.push(middle);
    queue.push(...halves);
  }
  return Float64Array.from(places).sort();
}
