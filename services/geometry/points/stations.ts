import { range } from 'd3-array';

import type { CompiledFormula } from '../../formula/evaluation/compile';
import { tidyStep } from '../ticks';
import type { Range } from '../types';

/** Places to look at a whole curve: close together near the origin, and out to about ±10⁵. */
export const SURVEY = Float64Array.from(range(-1500, 1501), (step) => Math.sinh(step / 100) / 16);

/** An irrational share of the way between two places, with which no wave keeps step. */
export const OFF_BEAT = Math.SQRT2 - 1;

const ROUND_STATIONS = 800;
const CELLS_PER_BLOCK = 16;
const MOST_HALVINGS = 12;
const WORK_BUDGET = 60_000;

/** Where to sample a range and a little beyond: round numbers, each followed by an irrational. */
export function stationsOver({ min, max }: Range): Float64Array {
  const perUnit = Math.max(Math.round(1 / tidyStep((max - min) / ROUND_STATIONS)), 1);
  const first = Math.floor(min * perUnit) - 1;
  const stations = new Float64Array(2 * (Math.ceil(max * perUnit) + 1 - first));
  for (let i = 0; i < stations.length; i += 2) {
    stations[i] = (first + i / 2) / perUnit;
    stations[i + 1] = (first + i / 2 + OFF_BEAT) / perUnit;
  }
  return stations;
}

/** Stations that crowd in wherever a zero could hide: in a spike, or beside a pole or another. */
export function stationsNearZeros(formula: CompiledFormula, within: Range): Float64Array {
  const even = stationsOver(within);
  const mayVanish = ({ min, max }: Range): boolean => {
    const { low, high } = formula.enclose(min, max);
    return low <= 0 && high >= 0 && (formula(min) !== 0 || formula(max) !== 0);
  };

  let cells: Range[] = [];
  for (let start = 0; start < even.length - 1; start += CELLS_PER_BLOCK) {
    const end = Math.min(start + CELLS_PER_BLOCK, even.length - 1);
    if (!mayVanish({ min: even[start], max: even[end] })) continue;
    for (let i = start; i < end; i++) cells.push({ min: even[i], max: even[i + 1] });
  }

  const added: number[] = [];
  for (let depth = 0; depth < MOST_HALVINGS; depth++) {
    const open = cells.filter(mayVanish);
    if (2 * (added.length + open.length) * formula.cost > WORK_BUDGET) break;
    cells = [];
    for (const { min, max } of open) {
      const middle = (min + max) / 2;
      added.push(middle);
      cells.push({ min, max: middle }, { min: middle, max });
    }
  }
  const stations = new Float64Array(even.length + added.length);
  stations.set(even);
  stations.set(added, even.length);
  return stations.sort();
}
