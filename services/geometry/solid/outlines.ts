import { FULL_DETAIL } from '../detail';
import { pointsOf } from '../polylines';
import { sampleCurve } from '../curve/sampleCurve';
import type { Profile } from '../profile';
import type { Point, Range } from '../types';
import {
  highestOf,
  mirrored,
  radiiOf,
  type Revolution,
  shellReach,
  type Sign,
  SIGNS,
} from './revolution';

/** A path in the xy-plane that leaves the x-axis and comes back to it, with what it bounds on its right. */
export type Outline = Point[];

/** Curves are sampled as if for a square plot of this many pixels. */
const PIXELS = 480;

/** The pieces of a curve inside a rectangle. */
export function piecesOf(profile: Profile, across: Range, up: Range): Point[][] {
  // A little more, so that a curve that runs along the top or bottom is kept.
  const room = (up.max - up.min || 1) / 4000;
  const bounds = { xMin: across.min, xMax: across.max, yMin: up.min - room, yMax: up.max + room };
  const size = { width: PIXELS, height: PIXELS };
  return sampleCurve(profile, { bounds, size, detail: FULL_DETAIL }).map(pointsOf);
}

/** The area under a non-negative profile. A jump becomes a wall, and a gap parts two outlines. */
function outlinesUnder(profile: Profile, across: Range, ceiling: number): Outline[] {
  const pixel = (across.max - across.min) / PIXELS;
  const tops: Point[][] = [];
  for (const piece of piecesOf(profile, across, { min: 0, max: ceiling })) {
    const last = tops[tops.length - 1];
    if (last && piece[0].x - last[last.length - 1].x < pixel) last.push(...piece);
    else tops.push(piece);
  }
  return tops.map((top) => [{ x: top[0].x, y: 0 }, ...top, { x: top[top.length - 1].x, y: 0 }]);
}

/** The outlines above and below the x-axis of something that reaches so far each way. */
function outlinesAround(
  reachOf: (up: Sign, ceiling: number) => Profile,
  across: Range,
  heights: Range,
): Outline[] {
  const above = outlinesUnder(reachOf(1, heights.max), across, heights.max);
  const below = outlinesUnder(reachOf(-1, -heights.min), across, -heights.min);
  const flipped = below.map((outline) => outline.map(({ x, y }) => ({ x, y: -y })).reverse());
  return [...above, ...flipped];
}

/** The region between the curve and the x-axis. */
export function regionOutlines(revolution: Revolution, heights: Range): Outline[] {
  const reachOf = (up: Sign, ceiling: number): Profile =>
    highestOf([mirrored(revolution, 1, up)], ceiling);
  return outlinesAround(reachOf, revolution.interval, heights);
}

/** The region folded onto one side of the axis, so that turning it sweeps the solid's skin once. */
export function skinOutlines(revolution: Revolution, heights: Range): Outline[] {
  const { axis, interval } = revolution;
  if (axis === 'y') {
    const reachOf = (up: Sign, ceiling: number): Profile => shellReach(revolution, up, ceiling);
    return outlinesAround(reachOf, radiiOf(interval), heights);
  }
  const radius = radiiOf(heights).max;
  const curves = SIGNS.map((up) => mirrored(revolution, 1, up));
  return outlinesUnder(highestOf(curves, radius), interval, radius);
}
