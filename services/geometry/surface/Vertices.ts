import { clamp } from '../../numbers/clamp';
import { cornerAt } from '../lattice';
import { toBoxCoordinate } from '../space/box';
import { tidyStep } from '../ticks';
import type { Point, Range } from '../types';
import type { RimPoint } from './cutCells';
import type { SurfaceSamples } from './sampleSurface';

const MESH_LINES = 20;
/** In box coordinates. Farther heights are drawn here, which single precision can still hold. */
const FARTHEST = 40;
const STEEPEST = 1e4;
/** The step over which a slope is measured, in box coordinates. */
const NUDGE = 1e-6;

function rangeOf(steps: Float64Array): Range {
  return { min: steps[0], max: steps[steps.length - 1] };
}

/** Of the slopes on the two sides of a point, the one that crosses no break. */
function gentler(behind: number, ahead: number): number {
  const slope = Math.abs(behind) < Math.abs(ahead) || Number.isNaN(ahead) ? behind : ahead;
  return clamp(slope, -STEEPEST, STEEPEST) || 0;
}

/** The vertex buffers of a surface's mesh: first the grid's corners, then the points of its rims. */
export class Vertices {
  readonly positions: Float32Array;
  readonly normals: Float32Array;
  readonly paint: Float32Array;
  private readonly samples: SurfaceSamples;
  private readonly ranges: Record<'x' | 'y' | 'z', Range>;
  private readonly lineSpacing: Point;

  constructor(samples: SurfaceSamples, heights: Range, count: number) {
    const x = rangeOf(samples.xs);
    const y = rangeOf(samples.ys);
    this.samples = samples;
    this.ranges = { x, y, z: heights };
    this.lineSpacing = {
      x: tidyStep((x.max - x.min) / MESH_LINES),
      y: tidyStep((y.max - y.min) / MESH_LINES),
    };
    this.positions = new Float32Array(3 * count);
    this.normals = new Float32Array(3 * count).fill(1);
    this.paint = new Float32Array(3 * count);
  }

  /** Slopes come from neighbouring samples, so those beside a cut must be measured afterwards. */
  writeGrid(): void {
    const { positions, normals, paint, ranges, lineSpacing } = this;
    const { xs, ys, values } = this.samples;
    const width = xs.length;
    const last = width - 1;
    const lowest = ranges.z.min;
    const perHeight = 1 / (ranges.z.max - lowest);
    const slopePerRise = (perHeight * last) / 2;
    const acrosses = xs.map((x) => toBoxCoordinate(ranges.x, x));
    const linesAcross = xs.map((x) => x / lineSpacing.x);

    for (let row = 0; row <= last; row++) {
      const away = toBoxCoordinate(ranges.y, ys[row]);
      const lineAway = ys[row] / lineSpacing.y;
      const down = row > 0 ? width : 0;
      const up = row < last ? width : 0;
      const perRiseAway = down === up ? slopePerRise : 2 * slopePerRise;
      let corner = row * width;
      let value = values[corner];
      // At each end of a row, the missing neighbour is put in line with the other.
      let left = 2 * value - values[corner + 1];
      for (let column = 0; column <= last; column++, corner++) {
        const right = column < last ? values[corner + 1] : 2 * value - left;
        const at = 3 * corner;
        let shade = (value - lowest) * perHeight;
        if (shade > FARTHEST) shade = FARTHEST;
        else if (!(shade > -FARTHEST)) shade = -FARTHEST;
        positions[at] = acrosses[column];
        positions[at + 1] = away;
        positions[at + 2] = 2 * shade - 1;
        normals[at] = (left - right) * slopePerRise;
        normals[at + 1] = (values[corner - down] - values[corner + up]) * perRiseAway;
        paint[at] = linesAcross[column];
        paint[at + 1] = lineAway;
        paint[at + 2] = shade;
        left = value;
        value = right;
      }
    }
  }

  measureNormal(index: number, { x, y }: Point): void {
    const { formula } = this.samples;
    const { ranges } = this;
    const dx = NUDGE * (ranges.x.max - ranges.x.min);
    const dy = NUDGE * (ranges.y.max - ranges.y.min);
    const dz = NUDGE * (ranges.z.max - ranges.z.min);
    const z = formula(x, y);
    this.normals[3 * index] = -gentler(
      (z - formula(x - dx, y)) / dz,
      (formula(x + dx, y) - z) / dz,
    );
    this.normals[3 * index + 1] = -gentler(
      (z - formula(x, y - dy)) / dz,
      (formula(x, y + dy) - z) / dz,
    );
  }

  writeRimPoint(index: number, { x, y, z, corner }: RimPoint): void {
    const { ranges, lineSpacing } = this;
    const up = clamp(toBoxCoordinate(ranges.z, z), -FARTHEST, FARTHEST);
    this.positions.set([toBoxCoordinate(ranges.x, x), toBoxCoordinate(ranges.y, y), up], 3 * index);
    this.paint.set([x / lineSpacing.x, y / lineSpacing.y, (up + 1) / 2], 3 * index);
    const inside = cornerAt(this.samples, corner);
    this.measureNormal(index, { x: x + (inside.x - x) / 8, y: y + (inside.y - y) / 8 });
  }
}
