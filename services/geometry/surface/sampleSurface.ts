import type { CompiledFormula } from '../../formula/evaluation/compile';
import { evenSteps, type Lattice, sampleLattice } from '../lattice';
import { findBlocks, forEachCell } from '../refine/blocks';
import { type EdgeNumber, edgesOfCell } from '../refine/edges';
import { middleSpanOf, scatteredPicks } from '../spread';
import type { Bounds } from '../types';
import { cutOnEdge, type EdgeCut } from './edgeCuts';
import { type Pole, poleIn } from './poles';
import { fillRemovablePoints } from './removablePoints';

/** A surface's heights on a grid, and the places between them at which it breaks. */
export interface SurfaceSamples extends Lattice {
  cuts: Map<EdgeNumber, EdgeCut>;
  /** By the lower left corner of the cell. */
  poles: Map<number, Pole>;
  /** The lower left corner of each cell that has a cut edge or a pole. */
  cutCells: number[];
}

const WORK_BUDGET = 6_000_000;
/** What it takes to build the mesh around one cut. */
const EVALUATIONS_PER_RIM = 40;
const STEPS_PER_RIM = 600;
const TRIAL_CELLS = 16;
const MOST_POLES = 64;
const FEWEST_CELLS = 4;
/** A jump under this share of the middle half of the heights is about a pixel, and is joined. */
const SLIGHT_JUMP = 1 / 50;
const CROWDED_SHARE = 0.1;

function suspectCells(lattice: Lattice): number[] {
  const suspects: number[] = [];
  const blocks = findBlocks(lattice, 0, ({ low, unbroken }) => !unbroken && !Number.isNaN(low));
  forEachCell(lattice, blocks, (cell) => suspects.push(cell));
  return suspects;
}

/** How many times over the suspects would use up the budget, to judge from a few of them. */
function loadOf(lattice: Lattice, suspects: number[], tolerance: number): number {
  if (suspects.length <= FEWEST_CELLS ** 2) return 0;
  const budget = { evaluations: 0 };
  const rims = scatteredPicks(suspects, TRIAL_CELLS)
    .flatMap((cell) => [2 * cell, 2 * cell + 1])
    .filter((edge) => cutOnEdge(lattice, edge, { tolerance, budget })).length;
  const evaluations = rims * EVALUATIONS_PER_RIM - budget.evaluations;
  const steps = evaluations * lattice.formula.cost + rims * STEPS_PER_RIM;
  return (steps * suspects.length) / (TRIAL_CELLS * WORK_BUDGET);
}

function findBreaks(lattice: Lattice, suspects: number[], tolerance: number): SurfaceSamples {
  const search = { tolerance, budget: { evaluations: Infinity } };
  const cuts = new Map<EdgeNumber, EdgeCut>();
  const isSearched = new Uint8Array(2 * lattice.values.length);
  function isCut(edge: EdgeNumber): boolean {
    const cut = isSearched[edge] ? null : cutOnEdge(lattice, edge, search);
    isSearched[edge] = 1;
    if (cut) cuts.set(edge, cut);
    return cuts.has(edge);
  }

  const poles = new Map<number, Pole>();
  let poleSearches = 0;
  function hasPole(cell: number): boolean {
    const pole = poleSearches++ < MOST_POLES && poleIn(lattice, cell);
    if (pole) poles.set(cell, pole);
    return poles.has(cell);
  }

  const cutCells = suspects.filter(
    (cell) => edgesOfCell(lattice, cell).filter(isCut).length > 0 || hasPole(cell),
  );
  return { ...lattice, cuts, poles, cutCells };
}

/**
 * `resolution` counts cells along each side. A surface with more breaks than can be followed
 * promptly gets fewer cells, since a hurried search would leave false walls.
 */
export function sampleSurface(
  formula: CompiledFormula,
  domain: Bounds,
  resolution: number,
): SurfaceSamples {
  const xs = evenSteps(domain.xMin, domain.xMax, resolution);
  const ys = evenSteps(domain.yMin, domain.yMax, resolution);
  const lattice = sampleLattice(formula, xs, ys);
  const suspects = suspectCells(lattice);
  const tolerance = suspects.length > 0 ? SLIGHT_JUMP * middleSpanOf(lattice.values) : 0;

  const load = loadOf(lattice, suspects, tolerance);
  if (load > 1) {
    // An even number keeps a sample at the middle of the domain.
    const affordable = 2 * Math.floor((0.45 * resolution) / Math.sqrt(load));
    return sampleSurface(formula, domain, Math.max(affordable, FEWEST_CELLS));
  }
  fillRemovablePoints(lattice, suspects);
  return findBreaks(lattice, suspects, tolerance);
}

/** Whether much of a surface is missing because its breaks are closer together than its samples. */
export function isCrowded({ cuts, values }: SurfaceSamples): boolean {
  const crowded = [...cuts.values()].filter((cut) => cut.isCrowded);
  return crowded.length > CROWDED_SHARE * values.length;
}
