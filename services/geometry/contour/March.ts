import { least, mean } from 'd3-array';

import type { CompiledFormula } from '../../formula/evaluation/compile';
import { cornerAt, evenSteps, type Lattice, sampleLattice } from '../lattice';
import { findBlocks, forEachCell } from '../refine/blocks';
import type { Budget } from '../refine/budget';
import { cornersOfCell, type EdgeNumber } from '../refine/edges';
import type { Bounds, Point } from '../types';
import { findDip, findHollows } from './dips';
import { zerosOnEdge } from './edgeZeros';
import { type Knot, link } from './graph';

/** A cell in which the contour is no plain chord is traced again, this many cells a side. */
const FINER_CELLS = 4;
const EVALUATIONS_PER_CLOSER_LOOK = 150;
const CLOSER_LOOK_SHARE = 0.4;
/** How far a chord's middle may be from the contour, in cells. */
const MOST_STRAY = 0.08;

const NO_KNOTS: Knot[] = [];
const BARE = 1;
const KNOTTED = 2;

/** Marching squares over a rectangle: finds the zeros on each cell's edges, and joins them. */
export class March {
  readonly lattice: Lattice;
  private readonly budget: Budget;
  private readonly cell: Point;
  private readonly knots: Knot[] = [];
  private readonly knotsByEdge = new Map<EdgeNumber, Knot[]>();
  /** 0 until searched. Most edges are bare, and this tells so faster than the map. */
  private readonly edgeStates: Uint8Array;

  constructor(
    formula: CompiledFormula,
    { xMin, xMax, yMin, yMax }: Bounds,
    cells: number,
    budget: Budget,
  ) {
    this.budget = budget;
    this.cell = { x: (xMax - xMin) / cells, y: (yMax - yMin) / cells };
    // A ring of samples outside shows how the formula bends at the outermost edges.
    const xs = evenSteps(xMin - this.cell.x, xMax + this.cell.x, cells + 2);
    const ys = evenSteps(yMin - this.cell.y, yMax + this.cell.y, cells + 2);
    this.lattice = sampleLattice(formula, xs, ys);
    this.edgeStates = new Uint8Array(2 * this.lattice.values.length);
  }

  /** The whole contour, with a closer look wherever a cell needs one. */
  trace(): { knots: Knot[]; isPartial: boolean } {
    const forCloserLooks = CLOSER_LOOK_SHARE * this.budget.evaluations;
    const blocks = findBlocks(this.lattice, 1, ({ low, high }) => low <= 0 && high >= 0);
    const doubtful: { corner: number; isProved: boolean }[] = [];
    forEachCell(this.lattice, blocks, (corner, isProved) => {
      const knots = this.knotsAround(corner, isProved);
      if (knots.length === 2 && this.isChord(corner, knots[0], knots[1])) link(knots[0], knots[1]);
      else if (knots.length > 0) doubtful.push({ corner, isProved });
    });

    const isPartial = this.budget.evaluations <= 0;

    // Last, so that the plain parts of the contour have first call on the budget.
    this.budget.evaluations = Math.min(this.budget.evaluations, forCloserLooks);
    for (const { corner, isProved } of doubtful) {
      const knots = this.knotsAround(corner, isProved);
      if (this.affordsCloserLook()) this.joinFinely(corner, isProved, knots);
      else this.join(corner, knots);
    }
    for (const corner of findHollows(this.lattice, blocks)) this.findLonePoint(corner);
    return { knots: this.knots, isPartial };
  }

  private affordsCloserLook(): boolean {
    this.budget.evaluations -= EVALUATIONS_PER_CLOSER_LOOK;
    return this.budget.evaluations > 0;
  }

  private addKnot({ x, y }: Point): Knot {
    const knot = { x, y, links: [] };
    this.knots.push(knot);
    return knot;
  }

  private knotsOn(edge: EdgeNumber, isProved: boolean): Knot[] {
    const state = this.edgeStates[edge];
    if (state === BARE) return NO_KNOTS;
    if (state === KNOTTED) return this.knotsByEdge.get(edge) ?? NO_KNOTS;
    const zeros = zerosOnEdge(this.lattice, edge, isProved, this.budget);
    this.edgeStates[edge] = zeros.length === 0 ? BARE : KNOTTED;
    if (zeros.length === 0) return NO_KNOTS;
    const knots = zeros.map((zero) => this.addKnot(zero));
    this.knotsByEdge.set(edge, knots);
    return knots;
  }

  /** Anticlockwise from the cell's lower left corner. */
  private knotsAround(corner: number, isProved: boolean): Knot[] {
    const bottom = this.knotsOn(2 * corner, isProved);
    const right = this.knotsOn(2 * (corner + 1) + 1, isProved);
    const top = this.knotsOn(2 * (corner + this.lattice.xs.length), isProved);
    const left = this.knotsOn(2 * corner + 1, isProved);
    if (bottom.length + right.length + top.length + left.length === 0) return NO_KNOTS;
    return bottom.concat(right, left.concat(top).reverse());
  }

  private isChord(corner: number, a: Knot, b: Knot): boolean {
    if (this.budget.evaluations-- <= 0) return true;
    const { formula, values } = this.lattice;
    const { x, y } = cornerAt(this.lattice, corner);
    const far = cornerAt(this.lattice, corner + this.lattice.xs.length + 1);
    const sharesEdge =
      (a.x === b.x && (a.x === x || a.x === far.x)) ||
      (a.y === b.y && (a.y === y || a.y === far.y));
    if (sharesEdge) return false;
    const atCorners = cornersOfCell(this.lattice, corner).map((index) => values[index]);
    const changeOverCell = Math.max(...atCorners) - Math.min(...atCorners);
    return Math.abs(formula((a.x + b.x) / 2, (a.y + b.y) / 2)) <= MOST_STRAY * changeOverCell;
  }

  private join(corner: number, knots: Knot[]): void {
    if (knots.length === 2) link(knots[0], knots[1]);
    if (knots.length <= 2) return;
    const middle = { x: mean(knots, ({ x }) => x) ?? 0, y: mean(knots, ({ y }) => y) ?? 0 };
    if (knots.length === 4) {
      // At a saddle, the contour passes around the corners whose sign the middle does not share.
      const { formula, values } = this.lattice;
      const first = formula(middle.x, middle.y) / values[corner] > 0 ? 0 : 1;
      link(knots[first], knots[first + 1]);
      link(knots[first + 2], knots[(first + 3) % 4]);
    } else {
      const hub = this.addKnot(middle);
      for (const knot of knots) link(knot, hub);
    }
  }

  private joinFinely(corner: number, isProved: boolean, knots: Knot[]): void {
    const { x, y } = cornerAt(this.lattice, corner);
    const bounds = { xMin: x, xMax: x + this.cell.x, yMin: y, yMax: y + this.cell.y };
    const finer = new March(this.lattice.formula, bounds, FINER_CELLS, this.budget);
    const whole = { left: 1, right: FINER_CELLS + 1, bottom: 1, top: FINER_CELLS + 1, isProved };
    forEachCell(finer.lattice, [whole], (cell) =>
      finer.join(cell, finer.knotsAround(cell, isProved)),
    );

    const ends = finer.knots.filter(({ links }) => links.length < 2);
    for (const knot of knots) {
      const cellsTo = (end: Knot): number =>
        Math.hypot((end.x - knot.x) / finer.cell.x, (end.y - knot.y) / finer.cell.y);
      const nearest = least(ends, cellsTo);
      if (nearest && cellsTo(nearest) < 1) link(knot, nearest);
    }
    this.knots.push(...finer.knots);
  }

  private findLonePoint(corner: number): void {
    const { formula, values, xs } = this.lattice;
    const edges = [2 * corner, 2 * corner + 1, 2 * (corner - 1), 2 * (corner - xs.length) + 1];
    if (edges.some((edge) => this.knotsByEdge.has(edge)) || !this.affordsCloserLook()) return;
    const dip = findDip(formula, cornerAt(this.lattice, corner), this.cell, values[corner]);
    if (dip) this.addKnot(dip);
  }
}
