import { pairs, range } from 'd3-array';

import { toBoxCoordinate } from '../space/box';
import type { Box, Mesh, SpaceLine, Triple } from '../space/types';
import type { Point } from '../types';
import type { Outline } from './outlines';
import type { Revolution } from './revolution';

const TURN_STEPS = 64;

const STEPS_PER_MESH_LINE = 4;
const MESH_LINES_PER_UNIT = 5;
/** The part of the colour ramp that runs from the bottom of the box to its top. */
const SHADES = { middle: 0.46, reach: 0.32 };
/** The cosine of the sharpest bend that is shaded as smooth. */
const SMOOTH_BEND = 0.85;
const SHORTEST_EDGE = 1e-5;
/** Among more creases than this, each is part of a texture and no edge of its own. */
const MOST_RIMS = 40;

const ANGLES = range(TURN_STEPS + 1).map((step) => (2 * Math.PI * step) / TURN_STEPS);
const COSINES = ANGLES.map(Math.cos);
const SINES = ANGLES.map(Math.sin);

/** A place or direction in a half-plane through the axis, in box coordinates. */
interface Meridional {
  along: number;
  out: number;
}

/** The circle that one point of an outline sweeps. */
interface Ring {
  place: Meridional;
  normal: Meridional;
  /** How far along its outline it is, as drawn. */
  distance: number;
  /** It begins a smooth band, so nothing joins it to the ring before. */
  isFirst: boolean;
}

type Axis = Revolution['axis'];

function ringsOf(outline: Outline, axis: Axis, { axes, extent }: Box): Ring[] {
  const [, width, height] = extent;
  const meridional = ({ x, y }: Point): Meridional =>
    axis === 'x' ? { along: x, out: y } : { along: y, out: x };
  const points = outline.map(({ x, y }) => ({
    x: toBoxCoordinate(axes[1], x),
    y: toBoxCoordinate(axes[2], y),
  }));

  const rings: Ring[] = [];
  let before = { x: 0, y: 0 };
  let distance = 0;
  for (const [from, to] of pairs(points)) {
    const drawn = { x: (to.x - from.x) * width, y: (to.y - from.y) * height };
    const length = Math.hypot(drawn.x, drawn.y);
    if (length < SHORTEST_EDGE) continue;
    const heading = { x: drawn.x / length, y: drawn.y / length };
    const normal = meridional({ x: -heading.y * width, y: heading.x * height });
    if (heading.x * before.x + heading.y * before.y > SMOOTH_BEND) {
      const shared = rings[rings.length - 1];
      const { along, out } = shared.normal;
      shared.normal = { along: along + normal.along, out: out + normal.out };
    } else {
      rings.push({ place: meridional(from), normal, distance, isFirst: true });
    }
    distance += length;
    before = heading;
    rings.push({ place: meridional(to), normal, distance, isFirst: false });
  }
  return rings;
}

/** Writes (x, r cos θ, r sin θ) about the x-axis, or (r cos θ, y, r sin θ) about y, as z, x, y. */
function writeTurned(
  target: Float32Array | Triple,
  offset: number,
  { along, out }: Meridional,
  step: number,
  axis: Axis,
): void {
  target[offset] = out * SINES[step];
  target[offset + 1] = axis === 'x' ? along : out * COSINES[step];
  target[offset + 2] = axis === 'x' ? out * COSINES[step] : along;
}

/** Triangles between each ring and the one before, anticlockwise when seen from outside. */
function bandsBetween(rings: Ring[]): Uint32Array {
  const indices = new Uint32Array(6 * TURN_STEPS * rings.length);
  let count = 0;
  rings.forEach(({ isFirst }, ring) => {
    if (isFirst) return;
    for (let step = 0; step < TURN_STEPS; step++) {
      const here = ring * ANGLES.length + step;
      const behind = here - ANGLES.length;
      indices[count++] = behind;
      indices[count++] = behind + 1;
      indices[count++] = here;
      indices[count++] = here;
      indices[count++] = behind + 1;
      indices[count++] = here + 1;
    }
  });
  return indices.subarray(0, count);
}

function meshOf(rings: Ring[], axis: Axis): Mesh {
  const size = 3 * rings.length * ANGLES.length;
  const positions = new Float32Array(size);
  const normals = new Float32Array(size);
  const paint = new Float32Array(size);
  let offset = 0;
  for (const { place, normal, distance } of rings) {
    for (let step = 0; step <= TURN_STEPS; step++, offset += 3) {
      writeTurned(positions, offset, place, step, axis);
      writeTurned(normals, offset, normal, step, axis);
      paint[offset] = step / STEPS_PER_MESH_LINE;
      paint[offset + 1] = distance * MESH_LINES_PER_UNIT;
      paint[offset + 2] = SHADES.middle + SHADES.reach * positions[offset + 2];
    }
  }
  return { positions, normals, paint, indices: bandsBetween(rings) };
}

function circleOf({ place }: Ring, axis: Axis): SpaceLine {
  return ANGLES.map((_, step) => {
    const point: Triple = [0, 0, 0];
    writeTurned(point, 0, place, step, axis);
    return point;
  });
}

/** Turns outlines once about an axis. `rims` are the circles along which the skin is creased. */
export function lathe(
  outlines: Outline[],
  axis: Axis,
  box: Box,
): { mesh: Mesh; rims: SpaceLine[] } {
  const rings = outlines.flatMap((outline) => ringsOf(outline, axis, box));
  const creases = rings.filter(({ isFirst, place }) => isFirst && place.out > SHORTEST_EDGE);
  const rims = creases.length > MOST_RIMS ? [] : creases.map((ring) => circleOf(ring, axis));
  return { mesh: meshOf(rings, axis), rims };
}
