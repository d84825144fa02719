import { clipPolylines, distanceBetween } from '../polylines';
import type { Frame, Point, Polyline } from '../types';
import { boundsAbout, pixelOf, toPixels, toPlane } from '../viewport';

const MOST_TRIES_PER_STRIP = 4;
const SIDES = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: -0.8, y: -0.8 },
  { x: 0.8, y: -0.8 },
];

/**
 * For each curve, a pixel beside it where a letter `size` high is clear of the curves, the axes and
 * the other letters, as far to the right as there is one.
 */
export function placeNames(curves: Polyline[][], frame: Frame, size: number): (Point | null)[] {
  const { width, height } = frame.size;
  const pixel = pixelOf(frame);
  const origin = toPixels(frame, { x: 0, y: 0 });
  const spots: (Point | null)[] = [];

  const inkIn = (ink: Polyline[], centre: Point, across: number, up: number): Polyline[] =>
    clipPolylines(
      ink,
      boundsAbout(toPlane(frame, centre), { x: across * pixel.x, y: up * pixel.y }),
    );

  const isFree = (spot: Point, ink: Polyline[]): boolean =>
    Math.abs(spot.x - origin.x) > 2 * size &&
    Math.abs(spot.y - size / 2 - origin.y) > size &&
    spots.every((other) => !other || distanceBetween(spot, other) > 1.5 * size) &&
    inkIn(ink, spot, size, size).length === 0;

  function spotBeside(curve: Polyline[]): Point | null {
    for (let x = width - 2.5 * size; x > 2 * size; x -= 1.5 * size) {
      const middle = { x, y: height / 2 };
      const parts = inkIn(curve, middle, 1.5 * size, height - 4 * size);
      if (parts.length === 0) continue;
      const nearby = inkIn(curves.flat(), middle, 5 * size, height);
      const spot = parts
        .slice(0, MOST_TRIES_PER_STRIP)
        .map((part) => toPixels(frame, { x: part[part.length - 2], y: part[part.length - 1] }))
        .flatMap((on) =>
          SIDES.map((side) => ({ x: on.x + side.x * size, y: on.y + side.y * size })),
        )
        .find((beside) => isFree(beside, nearby));
      if (spot) return spot;
    }
    return null;
  }

  for (const curve of curves) spots.push(spotBeside(curve));
  return spots;
}
