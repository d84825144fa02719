import { cornerAt, type Lattice } from '../lattice';
import { cornersOfCell } from '../refine/edges';

/** In cells. They avoid the axes and diagonals, along which formulas are often undefined. */
const PROBES = [
  [0.009, 0.002],
  [-0.006, 0.007],
  [-0.003, -0.009],
  [0.008, -0.005],
];

/** The value approached from every side of a corner that has none, as in sin(r)/r. NaN if they differ. */
function limitAtCorner(lattice: Lattice, corner: number): number {
  const { formula, xs, ys } = lattice;
  const { x, y } = cornerAt(lattice, corner);
  const probe = ([across, up]: number[], scale: number): number =>
    formula(x + scale * across * (xs[1] - xs[0]), y + scale * up * (ys[1] - ys[0]));
  if (Number.isNaN(probe(PROBES[0], 1))) return NaN;

  function spreadAt(scale: number): number {
    const nearby = PROBES.flatMap((direction) => [
      probe(direction, scale),
      probe(direction, scale / 2),
    ]);
    return Math.max(...nearby) - Math.min(...nearby);
  }
  const value = (probe(PROBES[0], 0.5) + probe(PROBES[0], -0.5)) / 2;
  return spreadAt(1) <= spreadAt(30) / 3 + 1e-9 * Math.abs(value) ? value : NaN;
}

export function fillRemovablePoints(lattice: Lattice, cells: number[]): void {
  const { values } = lattice;
  const missing = new Set<number>();
  for (const cell of cells) {
    for (const corner of cornersOfCell(lattice, cell)) {
      if (Number.isNaN(values[corner])) missing.add(corner);
    }
  }
  for (const corner of missing) values[corner] = limitAtCorner(lattice, corner);
}
