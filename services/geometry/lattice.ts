import type { CompiledFormula } from '../formula/evaluation/compile';

/** A formula's values at the corners of a grid. Corner (i, j) has index j · xs.length + i. */
export interface Lattice {
  formula: CompiledFormula;
  xs: Float64Array;
  ys: Float64Array;
  values: Float64Array;
}

/** The ends of equal cells. Both ends, and the middle of a symmetric range, are exact. */
export function evenSteps(from: number, to: number, cells: number): Float64Array {
  const steps = new Float64Array(cells + 1);
  for (let i = 1; i < cells; i++) steps[i] = (from * (cells - i) + to * i) / cells;
  steps[0] = from;
  steps[cells] = to;
  return steps;
}

export function sampleLattice(
  formula: CompiledFormula,
  xs: Float64Array,
  ys: Float64Array,
): Lattice {
  return { formula, xs, ys, values: formula.grid(xs, ys) };
}

export function cornerAt({ xs, ys }: Lattice, index: number): { x: number; y: number } {
  return { x: xs[index % xs.length], y: ys[Math.floor(index / xs.length)] };
}
