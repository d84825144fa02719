import type { CompiledFormula } from '../../formula/evaluation/compile';
import { cornerAt, evenSteps, type Lattice, sampleLattice } from '../lattice';
import { findBlocks, forEachCell } from '../refine/blocks';
import { type Cut, findCut } from '../refine/cuts';
import { cornersOfCell, edgeAt, type EdgeNumber, edgesOfCell } from '../refine/edges';
import type { Bounds } from '../types';

/** A surface's heights on a grid, and the edges of that grid across which it breaks. */
export interface SurfaceSamples extends Lattice {
  cuts: Map<EdgeNumber, Cut>;
  /** The lower left corner of each cell that has a cut edge. */
  cutCells: number[];
}

const HALVINGS = 14;
const FEWEST_HALVINGS = 3;
const WORK_BUDGET = 1_500_000;
/** A jump under this share of the change along its edge is drawn joined. */
const SLIGHT_JUMP = 0.1;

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

function fillRemovablePoints(lattice: Lattice, cells: number[]): void {
  const { values } = lattice;
  const missing = new Set<number>();
  for (const cell of cells) {
    for (const corner of cornersOfCell(lattice, cell)) {
      if (Number.isNaN(values[corner])) missing.add(corner);
    }
  }
  for (const corner of missing) values[corner] = limitAtCorner(lattice, corner);
}

function cutOnEdge(lattice: Lattice, number: EdgeNumber, halvings: number): Cut | null {
  const corner = number >> 1;
  const first = lattice.values[corner];
  const last = lattice.values[corner + (number % 2 === 0 ? 1 : lattice.xs.length)];
  if (!Number.isFinite(first) && !Number.isFinite(last)) return null;
  const { profile, from, to } = edgeAt(lattice, number);
  const change = Math.abs(last - first);
  if (Number.isFinite(change) && profile.enclose(from, to).unbroken) return null;

  const tolerance = Number.isFinite(change) ? SLIGHT_JUMP * change : 0;
  const cut = findCut(profile, from, to, { tolerance, halvings });
  if (!cut) return null;
  // A removable point has been filled in, though the formula itself has no value there.
  const isFirstFilled = Number.isNaN(cut.before.value) && Number.isFinite(first);
  const isLastFilled = Number.isNaN(cut.after.value) && Number.isFinite(last);
  if (isFirstFilled) cut.before.value = first;
  if (isLastFilled) cut.after.value = last;
  return (isFirstFilled || isLastFilled) && Number.isFinite(change) ? null : cut;
}

/** `resolution` counts cells along each side. */
export function sampleSurface(
  formula: CompiledFormula,
  domain: Bounds,
  resolution: number,
): SurfaceSamples {
  const xs = evenSteps(domain.xMin, domain.xMax, resolution);
  const ys = evenSteps(domain.yMin, domain.yMax, resolution);
  const lattice = sampleLattice(formula, xs, ys);

  const suspects: number[] = [];
  const blocks = findBlocks(lattice, 0, ({ low, unbroken }) => !unbroken && !Number.isNaN(low));
  forEachCell(lattice, blocks, (cell) => suspects.push(cell));
  fillRemovablePoints(lattice, suspects);

  const affordable = WORK_BUDGET / (formula.cost * 4 * suspects.length);
  const halvings = Math.max(Math.min(affordable, HALVINGS), FEWEST_HALVINGS);
  const cuts = new Map<EdgeNumber, Cut>();
  const isSearched = new Uint8Array(2 * lattice.values.length);
  function isCut(edge: EdgeNumber): boolean {
    const cut = isSearched[edge] ? null : cutOnEdge(lattice, edge, halvings);
    isSearched[edge] = 1;
    if (cut) cuts.set(edge, cut);
    return cuts.has(edge);
  }
  const cutCells = suspects.filter((cell) => edgesOfCell(lattice, cell).filter(isCut).length > 0);
  return { ...lattice, cuts, cutCells };
}
