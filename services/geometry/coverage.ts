import { cornerAt, type Lattice } from './lattice';
import { isGap } from './limits';
import type { Bounds, Point } from './types';
import { boundsAround } from './viewport';

/** The little of a plot that is defined. */
export interface Remnant {
  /** Of the samples, from 0 to 1. */
  share: number;
  /** Holds it all, if there is any. */
  bounds: Bounds | null;
}

const LEAST_DEFINED_SHARE = 0.1;

/** What is left of a plot that is over 90% gaps. Null for any other plot. */
export function remnantOf(
  lattice: Lattice,
  isMissing: (value: number) => boolean = isGap,
): Remnant | null {
  const { xs, ys, values } = lattice;
  const enough = LEAST_DEFINED_SHARE * values.length;
  const defined: number[] = [];
  for (let index = 0; index < values.length; index++) {
    if (!isMissing(values[index]) && defined.push(index) >= enough) return null;
  }
  if (defined.length === 0) return { share: 0, bounds: null };

  const cell = { x: xs[1] - xs[0], y: ys[1] - ys[0] || 0 };
  const reach = defined.flatMap((index): Point[] => {
    const { x, y } = cornerAt(lattice, index);
    return [-1, 1].map((side) => ({ x: x + side * cell.x, y: y + side * cell.y }));
  });
  return { share: defined.length / values.length, bounds: boundsAround(reach) };
}
