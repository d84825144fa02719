import { cornerAt } from '../lattice';
import type { Mesh } from '../space/types';
import type { Range } from '../types';
import { type Patch, patchesOf, type RimPoint } from './cutCells';
import type { SurfaceSamples } from './sampleSurface';
import { Vertices } from './Vertices';

/** Writes two triangles for each cell that is defined and uncut, and returns how many indices that is. */
function writeWholeCells(
  { xs, ys, values, cutCells }: SurfaceSamples,
  indices: Uint32Array,
): number {
  const width = xs.length;
  const isCut = new Uint8Array(values.length);
  for (const cell of cutCells) isCut[cell] = 1;
  let count = 0;
  for (let row = 0; row < ys.length - 1; row++) {
    const end = (row + 1) * width - 1;
    for (let cell = row * width; cell < end; cell++) {
      // An uncut cell is defined at all four corners or none. Only a finite value times 0 is 0.
      if (isCut[cell] || values[cell] * 0 !== 0) continue;
      const above = cell + width;
      indices[count] = cell;
      indices[count + 1] = cell + 1;
      indices[count + 2] = above + 1;
      indices[count + 3] = cell;
      indices[count + 4] = above + 1;
      indices[count + 5] = above;
      count += 6;
    }
  }
  return count;
}

function triangleCount(patches: Patch[]): number {
  return patches.reduce((sum, patch) => sum + patch.length - 2, 0);
}

/** The surface as triangles, each sheet running right up to its rim. The renderer cuts it at the box. */
export function surfaceMesh(samples: SurfaceSamples, heights: Range): Mesh {
  const { values, cutCells } = samples;
  const patches = cutCells.flatMap((cell) => patchesOf(samples, cell));
  const rimIndices = new Map<number, number>();
  const rim: RimPoint[] = [];
  const cornersBesideCuts = new Set<number>();

  function indexOf(point: number | RimPoint): number {
    if (typeof point === 'number') return point;
    const index = rimIndices.get(point.id) ?? values.length + rim.push(point) - 1;
    rimIndices.set(point.id, index);
    cornersBesideCuts.add(point.corner);
    return index;
  }

  const indices = new Uint32Array(6 * values.length + 3 * triangleCount(patches));
  let count = writeWholeCells(samples, indices);
  for (const patch of patches) {
    const fan = patch.map(indexOf);
    for (let next = 2; next < fan.length; next++) {
      indices[count++] = fan[0];
      indices[count++] = fan[next - 1];
      indices[count++] = fan[next];
    }
  }

  const vertices = new Vertices(samples, heights, values.length + rim.length);
  vertices.writeGrid();
  for (const corner of cornersBesideCuts) vertices.measureNormal(corner, cornerAt(samples, corner));
  rim.forEach((point, index) => vertices.writeRimPoint(values.length + index, point));
  const { positions, normals, paint } = vertices;
  return { positions, normals, paint, indices: indices.subarray(0, count) };
}
