import type { CompiledFormula } from '../../formula/evaluation/compile';
import { formatNumber } from '../../numbers/format';
import { decimalStep, roundToStep } from '../../numbers/round';
import { findDip } from '../contour/dips';
import { alongX, alongY } from '../profile';
import { bisect } from '../refine/bisect';
import { coordinateLabel } from '../ticks';
import type { Frame, Point } from '../types';
import { pixelOf } from '../viewport';

/** A point of a curve, with its coordinates written out. */
export interface Reading {
  point: Point;
  text: string;
  /** What kind of point it is, if it is special. */
  name?: string;
}

/** How far a reading may move along the curve to get a round coordinate, in pixels. */
const MOST_SLIP = 12;

/** Both coordinates, to a hundredth of a pixel. Only a true zero reads 0. */
function readingAt(point: Point, frame: Frame): Reading {
  const pixel = pixelOf(frame);
  const [x, y] = (['x', 'y'] as const).map((axis) =>
    Math.abs(point[axis]) < pixel[axis]
      ? formatNumber(point[axis], 3)
      : coordinateLabel(point[axis], Math.min(pixel[axis], 1) / 100),
  );
  return { point, text: `(${x}, ${y})` };
}

/** The point of y = formula(x) that has the roundest x near a point of its drawn curve. */
export function readExplicit(formula: CompiledFormula, near: Point, frame: Frame): Reading | null {
  const pixel = pixelOf(frame);
  for (let fineness = 1; fineness < 1e9; fineness *= 10) {
    const x = roundToStep(near.x, decimalStep((10 * pixel.x) / fineness));
    const y = formula.vanishesAt(x) && Math.abs(formula(x)) < 1e-9 ? 0 : formula(x);
    if (Math.abs(y - near.y) <= MOST_SLIP * pixel.y) return readingAt({ x, y }, frame);
  }
  const y = formula(near.x);
  return Number.isFinite(y) ? readingAt({ x: near.x, y }, frame) : null;
}

/** The solution of formula = 0 within a few pixels of `start` along one axis. */
function solveAlong(
  formula: CompiledFormula,
  start: Point,
  axis: keyof Point,
  pixel: Point,
): Point | null {
  const value = formula(start.x, start.y);
  if (value === 0) return start;
  const dip = findDip(formula, start, { x: 0, y: 0, [axis]: pixel[axis] }, value);
  if (!dip) return null;
  const { valueAt } = axis === 'x' ? alongX(formula, start.y) : alongY(formula, start.x);
  const { outside } = bisect((at) => valueAt(at) / value > 0, start[axis], dip[axis], 40);
  return { ...start, [axis]: roundToStep(outside, decimalStep(pixel[axis] / 100)) };
}

/** A solution of formula = 0 that has one round coordinate, near a point of its drawn curve. */
export function readImplicit(formula: CompiledFormula, near: Point, frame: Frame): Reading {
  const pixel = pixelOf(frame);
  const round = (axis: keyof Point, pixels: number): number =>
    roundToStep(near[axis], decimalStep(pixels * pixel[axis]));
  const solved =
    solveAlong(formula, { x: round('x', 5), y: near.y }, 'y', pixel) ??
    solveAlong(formula, { x: near.x, y: round('y', 5) }, 'x', pixel);
  return readingAt(solved ?? { x: round('x', 1), y: round('y', 1) }, frame);
}
