import type { CompiledFormula } from '../../formula/evaluation/compile';
import { distanceBetween } from '../polylines';
import type { Point } from '../types';
import { ontoCurve, pixelsBetween, pixelsFrom } from './commonZero';
import { tidied } from './precision';

/** One drawn piece of the curve `own` = 0, to be walked in search of the curve `other` = 0. */
export interface Walk {
  own: CompiledFormula;
  other: CompiledFormula;
  vertices: Point[];
  pixel: Point;
}

export interface Sightings {
  /** Where the curves may meet. */
  leads: Point[];
  /** Where they are one curve. */
  shared: Point[];
  /** Where they are closer than rounding error, along an asymptote or about a flat touch. */
  blurred: Point[];
  /** The middle of each flat touch. */
  touches: Point[];
}

/** All in pixels. */
export const NEAR = 8;
const NO_GAP = 1e-9;
const FAINT_GAP = 1e-6;

/** The vertices at which the other formula changes sign or comes closest to zero. */
function approachesOf({ other, vertices, pixel }: Walk): number[] {
  const values = vertices.map(({ x, y }) => other(x, y));
  const approaches: number[] = [];
  values.forEach((value, i) => {
    if (Number.isNaN(value)) return;
    const size = Math.abs(value);
    const isLeast = !(Math.abs(values[i - 1]) < size || Math.abs(values[i + 1]) < size);
    const isClose = isLeast && !(pixelsFrom(other, vertices[i], pixel) > NEAR);
    const hasJustCrossed = value * values[i - 1] < 0;
    if (value * values[i + 1] < 0 || (isClose && !hasJustCrossed)) approaches.push(i);
  });
  return approaches;
}

/** How far the other curve is from the true point behind a vertex. NaN past the piece's ends. */
function gapAt({ own, other, vertices, pixel }: Walk, index: number): number {
  if (!vertices[index]) return NaN;
  const rough = pixelsFrom(other, vertices[index], pixel);
  return rough > 1 ? rough : pixelsFrom(other, ontoCurve(own, vertices[index], pixel), pixel);
}

function middleOf(run: Point[]): Point {
  const { x, y } = run[Math.floor(run.length / 2)];
  const doubt = distanceBetween(run[0], { x, y }) / 2;
  return { x: tidied(x, doubt), y: tidied(y, doubt) };
}

export function sightingsOf(walk: Walk): Sightings {
  const { vertices, pixel } = walk;
  const sightings: Sightings = { leads: [], shared: [], blurred: [], touches: [] };
  let last = -1;
  for (const index of approachesOf(walk)) {
    if (index <= last) continue;
    let first = index;
    last = index;
    while (gapAt(walk, first - 1) < NO_GAP) first--;
    while (gapAt(walk, last + 1) < NO_GAP) last++;

    const run = vertices.slice(first, last + 1);
    const isLong = run.some((vertex) => pixelsBetween(vertex, run[0], pixel) > NEAR);
    if (!isLong) {
      sightings.leads.push(vertices[index]);
      continue;
    }
    // Curves that truly overlap part abruptly. A flat touch fades at both ends, and a tail at one.
    const fadingEnds = [first - 1, last + 1].filter((end) => gapAt(walk, end) < FAINT_GAP).length;
    sightings[fadingEnds === 0 ? 'shared' : 'blurred'].push(...run);
    if (fadingEnds === 2) sightings.touches.push(middleOf(run));
  }
  return sightings;
}
