import type { Enclosure } from '../../formula/evaluation/enclosure';
import type { Lattice } from '../lattice';

/** The cells of a lattice between two columns and two rows of corners. */
export interface Block {
  left: number;
  right: number;
  bottom: number;
  top: number;
  /** The formula is proved defined and continuous throughout. */
  isProved: boolean;
}

const WORK_BUDGET = 120_000;
/** Below this, looking at a proved block's cells costs less than bounding its halves. */
const SMALL_BLOCK_CELLS = 48;

function halvesOf({ left, right, bottom, top }: Block): Block[] {
  const isWide = right - left > top - bottom;
  const column = (left + right) >> 1;
  const row = (bottom + top) >> 1;
  return [
    { left, right: isWide ? column : right, bottom, top: isWide ? top : row, isProved: false },
    { left: isWide ? column : left, right, bottom: isWide ? bottom : row, top, isProved: false },
  ];
}

/**
 * The parts of a lattice whose bounds are of interest, leaving out `margin` cells on every side.
 * Those that may hold a break are narrowed to single cells, as far as the budget goes.
 */
export function findBlocks(
  { formula, xs, ys }: Lattice,
  margin: number,
  isOfInterest: (enclosure: Enclosure) => boolean,
): Block[] {
  const right = xs.length - 1 - margin;
  const top = ys.length - 1 - margin;
  const queue: Block[] = [{ left: margin, right, bottom: margin, top, isProved: false }];
  const longestQueue = WORK_BUDGET / formula.cost;
  const found: Block[] = [];
  for (let next = 0; next < queue.length; next++) {
    const block = queue[next];
    const enclosure = formula.enclose(
      xs[block.left],
      xs[block.right],
      ys[block.bottom],
      ys[block.top],
    );
    if (!isOfInterest(enclosure)) continue;
    block.isProved = enclosure.unbroken;
    const cells = (block.right - block.left) * (block.top - block.bottom);
    const isSmall = cells <= (block.isProved ? SMALL_BLOCK_CELLS : 1);
    if (isSmall || queue.length > longestQueue) found.push(block);
    else queue.push(...halvesOf(block));
  }
  return found;
}

/** Visits each cell of the blocks, by the index of its lower left corner. */
export function forEachCell(
  { xs }: Lattice,
  blocks: Block[],
  visit: (corner: number, isProved: boolean) => void,
): void {
  for (const { left, right, bottom, top, isProved } of blocks) {
    for (let row = bottom; row < top; row++) {
      for (let column = left; column < right; column++) visit(row * xs.length + column, isProved);
    }
  }
}
