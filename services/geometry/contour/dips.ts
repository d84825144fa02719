import type { CompiledFormula } from '../../formula/evaluation/compile';
import type { Lattice } from '../lattice';
import { type Block, forEachCell } from '../refine/blocks';
import { descend, type Descent } from '../refine/descend';
import type { Point } from '../types';

/** Beside a zero, even one as sharp as that of √|x|, the next sample out is this much larger. */
export const DIP_RATIO = 1.3;

const LEVEL_RATIO = 1.05;
const VANISHED_SHARE = 1e-9;

/**
 * Follows a formula towards zero from `start`, among samples like `nearbyValue` that all have one
 * sign. Returns where it touches zero, or crosses it (with a negative height); null if it levels out.
 */
export function findDip(
  formula: CompiledFormula,
  start: Point,
  stride: Point,
  nearbyValue: number,
): Descent | null {
  const dip = descend((x, y) => formula(x, y) / nearbyValue, {
    start,
    stride,
    floor: VANISHED_SHARE,
    isLevel: (lowest, highestNearby) => highestNearby < lowest * LEVEL_RATIO,
  });
  // A fall that is still going after a long way is a slope, as on the skirts of a bell.
  const hasStrayed =
    Math.abs(dip.x - start.x) > 4 * stride.x || Math.abs(dip.y - start.y) > 4 * stride.y;
  return dip.isLevel || hasStrayed || !(dip.height < 0.01) ? null : dip;
}

/** The corners of the blocks that are so much nearer zero than their neighbours that one may hide there. */
export function findHollows(lattice: Lattice, blocks: Block[]): Set<number> {
  const { values, xs } = lattice;
  const hollows = new Set<number>();
  const withFarCorners = blocks.map((block) => ({
    ...block,
    right: block.right + 1,
    top: block.top + 1,
  }));
  forEachCell(lattice, withFarCorners, (corner) => {
    const value = values[corner];
    const left = values[corner - 1] / value;
    const right = values[corner + 1] / value;
    if (left < 1 || right < 1 || value === 0) return;
    const ratios = [
      left,
      right,
      values[corner - xs.length] / value,
      values[corner + xs.length] / value,
    ];
    const isLowest = !ratios.some((ratio) => ratio < 1);
    if (isLowest && ratios.some((ratio) => ratio >= DIP_RATIO)) hollows.add(corner);
  });
  return hollows;
}
