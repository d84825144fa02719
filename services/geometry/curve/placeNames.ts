import { sum } from 'd3-array';

import { clipPolylines, distanceBetween } from '../polylines';
import type { Frame, Point, Polyline } from '../types';
import { boundsAbout, pixelOf, toPixels, toPlane } from '../viewport';

const MOST_TRIES_PER_STRIP = 4;
/** Curves of more coordinates than this fill the plot, and leave no room to search for. */
const MOST_INK = 12_000;
const SIDES = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: -0.8, y: -0.8 },
  { x: 0.8, y: -0.8 },
];

/** The parts of some lines that are in a box of pixels. */
function inkIn(
  ink: Polyline[],
  frame: Frame,
  centre: Point,
  width: number,
  height = width,
): Polyline[] {
  const pixel = pixelOf(frame);
  const spans = { x: width * pixel.x, y: height * pixel.y };
  return clipPolylines(ink, boundsAbout(toPlane(frame, centre), spans));
}

/** The rightmost pixel beside a curve where a letter is clear of it and `isFree` holds. */
function spotBeside(
  curve: Polyline[],
  frame: Frame,
  size: number,
  isFree: (spot: Point) => boolean,
): Point | null {
  const { width, height } = frame.size;
  for (let x = width - 2.5 * size; x > 2 * size; x -= 1.5 * size) {
    const middle = { x, y: height / 2 };
    const nearby = inkIn(curve, frame, middle, 5 * size, height);
    const spot = inkIn(nearby, frame, middle, 1.5 * size, height - 4 * size)
      .slice(0, MOST_TRIES_PER_STRIP)
      .map((part) => toPixels(frame, { x: part[part.length - 2], y: part[part.length - 1] }))
      .flatMap((on) => SIDES.map((side) => ({ x: on.x + side.x * size, y: on.y + side.y * size })))
      .find((beside) => inkIn(nearby, frame, beside, size).length === 0 && isFree(beside));
    if (spot) return spot;
  }
  return null;
}

/** For each curve, a pixel for a letter `size` high: off the axes, and away from the other curves. */
export function placeNames(curves: Polyline[][], frame: Frame, size: number): (Point | null)[] {
  if (sum(curves.flat(), ({ length }) => length) > MOST_INK) return curves.map(() => null);
  const origin = toPixels(frame, { x: 0, y: 0 });
  const spots: (Point | null)[] = [];
  for (const curve of curves) {
    const others = curves.filter((other) => other !== curve).flat();
    const isClearBy = (room: number) => (spot: Point) =>
      Math.abs(spot.x - origin.x) > 2 * size &&
      Math.abs(spot.y - size / 2 - origin.y) > size &&
      spots.every((taken) => !taken || distanceBetween(spot, taken) > 1.5 * size) &&
      inkIn(others, frame, spot, room).length === 0;
    spots.push(
      spotBeside(curve, frame, size, isClearBy(3 * size)) ??
        spotBeside(curve, frame, size, isClearBy(size)),
    );
  }
  return spots;
}
