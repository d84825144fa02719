import type { CompiledFormula } from '../../formula/evaluation/compile';
import { roundToStep } from '../../numbers/round';
import type { Point } from '../types';
import { blurOf, isZeroAt, tidied } from './precision';

/** A formula's value at a point, and its change per pixel along each axis. */
interface Slope extends Point {
  value: number;
}

const MOST_STEPS = 60;
/** All three in pixels. */
const LONGEST_STEP = 20;
const PROBE = 1e-4;
const ROUNDING_REACH = 1.5;
/** Where curves touch, rounding error leaves the point this unsure. */
const TOUCH_DOUBT = 5e-7;

function slopeAt(formula: CompiledFormula, { x, y }: Point, pixel: Point): Slope {
  const value = formula(x, y);
  const along = (dx: number, dy: number): number => {
    const ahead = formula(x + dx, y + dy) - value;
    const behind = value - formula(x - dx, y - dy);
    // At the end of a domain only one side has a value.
    return (Number.isNaN(ahead + behind) ? ahead || behind : (ahead + behind) / 2) / PROBE;
  };
  return { value, x: along(PROBE * pixel.x, 0), y: along(0, PROBE * pixel.y) };
}

/** The shortest move, in pixels, that would bring a formula to zero if it were linear. */
function moveOnto({ value, x, y }: Slope): Point {
  const share = value === 0 ? 0 : -value / (x * x + y * y);
  return { x: share * x, y: share * y };
}

function moveOntoBoth(a: Slope, b: Slope): Point {
  const determinant = a.x * b.y - a.y * b.x;
  if (determinant === 0) return moveOnto(a.value === 0 ? b : a);
  return {
    x: (a.y * b.value - b.y * a.value) / determinant,
    y: (b.x * a.value - a.x * b.value) / determinant,
  };
}

/** Newton's method for one formula or two, with steps cut short to stay inside their domains. */
function newton(formulas: CompiledFormula[], start: Point, pixel: Point): Point {
  const isDefined = ({ x, y }: Point): boolean =>
    formulas.every((formula) => Number.isFinite(formula(x, y)));
  let point = start;
  let lastLength = Infinity;
  for (let step = 0; step < MOST_STEPS; step++) {
    const { x, y } = point;
    const [a, b] = formulas.map((formula) => slopeAt(formula, { x, y }, pixel));
    const move = b ? moveOntoBoth(a, b) : moveOnto(a);
    const length = Math.hypot(move.x, move.y);
    if (!(length > 1e-14 && length < Infinity)) break;
    // Steps that no longer shrink are following rounding error.
    if (length >= lastLength && formulas.every((formula) => formula.vanishesAt(x, y))) break;
    lastLength = length;

    const after = (share: number): Point => ({
      x: x + share * move.x * pixel.x,
      y: y + share * move.y * pixel.y,
    });
    let share = Math.min(LONGEST_STEP / length, 1);
    while (share > 1e-3 && !isDefined(after(share))) share /= 2;
    if (!isDefined(after(share))) break;
    point = after(share);
  }
  return point;
}

export function pixelsBetween(a: Point, b: Point, pixel: Point): number {
  return Math.hypot((a.x - b.x) / pixel.x, (a.y - b.y) / pixel.y);
}

/** Roughly how many pixels a point is from the curve formula = 0. */
export function pixelsFrom(formula: CompiledFormula, point: Point, pixel: Point): number {
  const { x, y } = moveOnto(slopeAt(formula, point, pixel));
  return Math.hypot(x, y);
}

/** The true point of the curve formula = 0 that is drawn at `near`. */
export function ontoCurve(formula: CompiledFormula, near: Point, pixel: Point): Point {
  return newton([formula], near, pixel);
}

/** The solution of both a = 0 and b = 0 that a search from `near` comes to, if any. */
export function commonZero(
  a: CompiledFormula,
  b: CompiledFormula,
  near: Point,
  pixel: Point,
): Point | null {
  const found = newton([a, b], near, pixel);
  const isClose = (point: Point): boolean => pixelsBetween(point, found, pixel) < ROUNDING_REACH;
  const solves = (point: Point): boolean =>
    isClose(point) && isZeroAt(a, point.x, point.y) && isZeroAt(b, point.x, point.y);

  const { x, y } = found;
  const roundings = [1, 0.1, 0.01].map((step) => ({
    x: roundToStep(x, step),
    y: roundToStep(y, step),
  }));
  const round = roundings.find(solves);
  if (round) return round;
  if (solves({ x: tidied(x, blurOf(x) / 2), y: tidied(y, blurOf(y) / 2) })) {
    return { x: tidied(x, TOUCH_DOUBT), y: tidied(y, TOUCH_DOUBT) };
  }

  // The search stalls just short of a corner or a curve's end, which is usually on a round line.
  const along = (start: Point, stride: Point): Point[] =>
    isClose(start) ? [a, b].map((formula) => newton([formula], start, stride)) : [];
  const [, tenths] = roundings;
  const onLines = [
    ...along({ x, y: tenths.y }, { x: pixel.x, y: 0 }),
    ...along({ x: tenths.x, y }, { x: 0, y: pixel.y }),
  ];
  return onLines.find(solves) ?? null;
}
