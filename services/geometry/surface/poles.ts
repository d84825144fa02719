import type { CompiledFormula } from '../../formula/evaluation/compile';
import type { Enclosure } from '../../formula/evaluation/enclosure';
import { cornerAt, type Lattice } from '../lattice';
import { alongX, alongY } from '../profile';
import { bisect } from '../refine/bisect';
import { limitAt } from '../refine/limit';
import type { Point } from '../types';

/** A lone point at which a surface runs off to +∞ or −∞. */
export interface Pole extends Point {
  z: number;
}

const HALVINGS = 16;

function isUnbounded(formula: CompiledFormula, near: Point, far: Point): boolean {
  const { low, high } = formula.enclose(near.x, far.x, near.y, far.y);
  return high - low === Infinity;
}

/** The pole inside a cell whose edges are all whole, if it has one. */
export function poleIn(lattice: Lattice, cell: number): Pole | null {
  const { formula, xs } = lattice;
  const near = cornerAt(lattice, cell);
  const far = cornerAt(lattice, cell + xs.length + 1);
  if (!isUnbounded(formula, near, far)) return null;

  const isAhead = (x: number, y: number): boolean => isUnbounded(formula, { x, y }, far);
  const x = bisect((at) => isAhead(at, near.y), near.x, far.x, HALVINGS);
  const y = bisect((at) => isAhead(x.inside, at), near.y, far.y, HALVINGS);
  // These lines pass just beside the pole, so their own bounds would rule it out.
  const enclose = (): Enclosure => formula.enclose(near.x, far.x, near.y, far.y);
  const across = { ...alongX(formula, y.inside), enclose };
  const up = { ...alongY(formula, x.inside), enclose };
  const [z, ...others] = [
    limitAt(across, near.x, x.inside, x.outside, 0),
    limitAt(across, far.x, x.outside, x.inside, 0),
    limitAt(up, near.y, y.inside, y.outside, 0),
    limitAt(up, far.y, y.outside, y.inside, 0),
  ];
  const isPole = Math.abs(z) === Infinity && others.every((limit) => limit === z);
  return isPole ? { x: x.inside, y: y.inside, z } : null;
}
