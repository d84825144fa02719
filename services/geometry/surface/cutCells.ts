import { cornerAt } from '../lattice';
import type { CutSide } from '../refine/cuts';
import { cornersOfCell, edgesOfCell } from '../refine/edges';
import type { SurfaceSamples } from './sampleSurface';

/** A point at which a sheet ends, with the sampled corner from which the sheet runs to it. */
export interface RimPoint {
  /** The same in both cells that share the point. */
  id: number;
  x: number;
  y: number;
  z: number;
  corner: number;
}

/** A part of a cell, as an anticlockwise fan from its first point. A number is a sampled corner. */
export type Patch = (number | RimPoint)[];

/** Where two breaks cross, as on a staircase, a corner's sheet is a rectangle. This is its far corner. */
function farCorner(
  { formula, values }: SurfaceSamples,
  entry: RimPoint,
  exit: RimPoint,
  near: { x: number; y: number },
): RimPoint[] {
  const { corner } = entry;
  const x = entry.x + exit.x - near.x;
  const y = entry.y + exit.y - near.y;
  const z = entry.z + exit.z - values[corner];
  const justInside = formula(x + (near.x - x) / 20, y + (near.y - y) / 20);
  const leeway = Math.abs(entry.z - values[corner]) + Math.abs(exit.z - values[corner]);
  const isOnSheet = Number.isFinite(z) && Math.abs(justInside - z) <= leeway / 2;
  return isOnSheet ? [{ id: -1 - exit.id, x, y, z, corner }] : [];
}

/** The separate sheets in a cell with cut edges: each is a run of corners between two cuts. */
export function patchesOf(samples: SurfaceSamples, cell: number): Patch[] {
  const corners = cornersOfCell(samples, cell);
  const pole = samples.poles.get(cell);
  if (pole) return [[{ ...pole, id: cell + 0.5, corner: cell }, ...corners, cell]];
  const edges = edgesOfCell(samples, cell);
  const cutSides = [0, 1, 2, 3].filter((side) => samples.cuts.has(edges[side]));

  function rimPoint(side: number, corner: number): RimPoint {
    const edge = edges[side];
    const isAtStart = corner === edge >> 1;
    const { at, value } = samples.cuts.get(edge)?.[isAtStart ? 'before' : 'after'] as CutSide;
    const { x, y } = cornerAt(samples, corner);
    const isLevel = edge % 2 === 0;
    return {
      id: 2 * edge + Number(isAtStart),
      x: isLevel ? at : x,
      y: isLevel ? y : at,
      z: value,
      corner,
    };
  }

  const patches: Patch[] = [];
  cutSides.forEach((entrySide, index) => {
    const exitSide = cutSides[(index + 1) % cutSides.length];
    const run = [corners[(entrySide + 1) % 4]];
    while (run[run.length - 1] !== corners[exitSide])
      run.push(corners[(entrySide + 1 + run.length) % 4]);
    if (!run.every((corner) => Number.isFinite(samples.values[corner]))) return;

    const entry = rimPoint(entrySide, run[0]);
    const exit = rimPoint(exitSide, corners[exitSide]);
    if (cutSides.length === 1) {
      // The break ends inside the cell, so the sheet is torn from that edge alone.
      patches.push([run[1], entry, run[0]], [run[1], run[2], run[3], exit]);
    } else {
      const isCornered = run.length === 1 && cutSides.length > 2;
      const beyond = isCornered ? farCorner(samples, entry, exit, cornerAt(samples, run[0])) : [];
      patches.push([entry, ...run, exit, ...beyond]);
    }
  });
  return patches;
}
