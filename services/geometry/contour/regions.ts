import { greatestIndex } from 'd3-array';

import { cornerAt, type Lattice } from '../lattice';
import type { Polyline } from '../types';

/** A prime, so that the probes scatter over the lattice. */
const PROBE_STRIDE = 613;

/** Whether the formula is zero wherever it is defined, as an identity is. */
export function vanishesEverywhere(lattice: Lattice): boolean {
  const { formula, values } = lattice;
  function vanishes(index: number): boolean {
    const { x, y } = cornerAt(lattice, index);
    return formula.vanishesAt(x, y);
  }
  let hasZero = false;
  for (let index = 0; index < values.length; index += PROBE_STRIDE) {
    if (Number.isNaN(values[index])) continue;
    if (!vanishes(index)) return false;
    hasZero = true;
  }
  return hasZero && vanishes(greatestIndex(values, (value: number) => Math.abs(value)) ?? 0);
}

/** Lines that fill each area in which the formula is zero, as floor(x) is between 0 and 1. */
export function hatchZeroAreas({ formula, xs, ys, values }: Lattice): Polyline[] {
  const lines: Polyline[] = [];
  for (let first = values.indexOf(0); first >= 0;) {
    let end = first + 1;
    while (end % xs.length !== 0 && values[end] === 0) end++;
    const y = ys[Math.floor(first / xs.length)];
    const from = xs[first % xs.length];
    if (formula.vanishesAt(from, y)) lines.push([from, y, xs[(end - 1) % xs.length], y]);
    first = values.indexOf(0, end);
  }
  return lines;
}
