import { cornerAt, type Lattice } from '../lattice';
import { alongX, alongY, type Profile } from '../profile';
import type { Point } from '../types';

/** An edge of a lattice is numbered 2c if it runs right from corner c, and 2c + 1 if it runs up. */
export type EdgeNumber = number;

export interface Edge {
  profile: Profile;
  from: number;
  to: number;
  pointAt(at: number): Point;
}

/** The bottom, right, top and left edges of the cell with this lower left corner. */
export function edgesOfCell({ xs }: Lattice, corner: number): EdgeNumber[] {
  return [2 * corner, 2 * (corner + 1) + 1, 2 * (corner + xs.length), 2 * corner + 1];
}

/** Its corners in the same order, so that edge k runs between corners k and k + 1. */
export function cornersOfCell({ xs }: Lattice, corner: number): number[] {
  return [corner, corner + 1, corner + xs.length + 1, corner + xs.length];
}

export function edgeAt(lattice: Lattice, edge: EdgeNumber): Edge {
  const { formula, xs } = lattice;
  const corner = edge >> 1;
  const { x, y } = cornerAt(lattice, corner);
  if (edge % 2 === 0) {
    const to = cornerAt(lattice, corner + 1).x;
    return { profile: alongX(formula, y), from: x, to, pointAt: (at) => ({ x: at, y }) };
  }
  const to = cornerAt(lattice, corner + xs.length).y;
  return { profile: alongY(formula, x), from: y, to, pointAt: (at) => ({ x, y: at }) };
}
