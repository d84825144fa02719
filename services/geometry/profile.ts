import type { CompiledFormula } from '../formula/evaluation/compile';
import type { Enclosure } from '../formula/evaluation/enclosure';

/** A formula along one line: an explicit curve, a section of a surface, or an edge of a grid. */
export interface Profile {
  valueAt(at: number): number;
  /** Bounds between two places, in either order. The next call overwrites the returned object. */
  enclose(from: number, to: number): Enclosure;
  /** How far rounding may have carried the value, if that is known. */
  noiseAt?(at: number): number;
  cost: number;
}

export function alongX(formula: CompiledFormula, y = 0): Profile {
  return {
    valueAt: (x) => formula(x, y),
    enclose: (from, to) => formula.enclose(Math.min(from, to), Math.max(from, to), y, y),
    noiseAt: (x) => formula.noiseAt(x, y),
    cost: formula.cost,
  };
}

export function alongY(formula: CompiledFormula, x: number): Profile {
  return {
    valueAt: (y) => formula(x, y),
    enclose: (from, to) => formula.enclose(x, x, Math.min(from, to), Math.max(from, to)),
    noiseAt: (y) => formula.noiseAt(x, y),
    cost: formula.cost,
  };
}
