import type { CompiledFormula } from '../../formula/evaluation/compile';
import { clipPolylines } from '../polylines';
import type { Frame, Polyline } from '../types';
import { spansOf } from '../viewport';
import { toPolylines } from './graph';
import { March } from './March';
import { hatchZeroAreas, vanishesEverywhere } from './regions';

export interface Contour {
  polylines: Polyline[];
  /** Every point solves it, so there is no curve to draw. */
  isEverywhere: boolean;
  /** It is too intricate to trace promptly, so parts may be missing. */
  isPartial?: boolean;
}

const GRID_CELLS = 200;
const WORK_BUDGET = 5_000_000;

/** The grid overhangs by one cell, split unevenly to keep its lines off round numbers and diagonals. */
const OVERHANG = { x: 1 / Math.E, y: Math.SQRT1_2 };

/** The curve formula(x, y) = 0 inside `region`. */
export function traceContour(
  formula: CompiledFormula,
  frame: Frame,
  region = frame.bounds,
): Contour {
  const cells = Math.round(GRID_CELLS * frame.detail);
  const spans = spansOf(region);
  const cell = { x: spans.x / (cells - 1), y: spans.y / (cells - 1) };
  const xMin = region.xMin - OVERHANG.x * cell.x;
  const yMin = region.yMin - OVERHANG.y * cell.y;
  const grid = { xMin, xMax: xMin + cells * cell.x, yMin, yMax: yMin + cells * cell.y };
  const march = new March(formula, grid, cells, {
    evaluations: (WORK_BUDGET * frame.detail ** 2) / formula.cost,
  });

  if (vanishesEverywhere(march.lattice)) return { polylines: [], isEverywhere: true };
  const { knots, isPartial } = march.trace();
  const polylines = toPolylines(knots).concat(hatchZeroAreas(march.lattice));
  return { polylines: clipPolylines(polylines, region), isEverywhere: false, isPartial };
}
