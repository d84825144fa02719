import fc from 'fast-check';

import type { Frame, Point, Polyline } from '../../services/geometry/types';

/** One continuous stretch of a true curve, as t runs from 0 to 1. */
export type Arc = (t: number) => number[];

const TOLERANCE = 2;
const SPACING = 0.4;

const PHONE = { width: 390, height: 560 };
const TABLET = { width: 696, height: 820 };

export function frameAbout(x: number, y: number, halfWidth: number, size = PHONE): Frame {
  const halfHeight = (halfWidth * size.height) / size.width;
  const bounds = {
    xMin: x - halfWidth,
    xMax: x + halfWidth,
    yMin: y - halfHeight,
    yMax: y + halfHeight,
  };
  return { bounds, size, detail: 1 };
}

/** The default window, then seeded ones shifted and zoomed from ½× to 2×, on a phone and a tablet. */
export function testFrames(count: number) {
  const share = fc.noBias(fc.integer({ min: -1000, max: 1000 })).map((value) => value / 1000);
  const moves = fc.sample(fc.tuple(share, share, share), { seed: 24, numRuns: count - 1 });
  const moved = moves.map(([x, y, zoom], index) =>
    frameAbout(2 * x, 2 * y, 5 * 2 ** zoom, index % 2 ? TABLET : PHONE),
  );
  return [frameAbout(0, 0, 5), ...moved];
}

function pixelsOf({ bounds, size }: Frame, x: number, y: number): Point {
  return {
    x: ((x - bounds.xMin) / (bounds.xMax - bounds.xMin)) * size.width,
    y: ((bounds.yMax - y) / (bounds.yMax - bounds.yMin)) * size.height,
  };
}

const distance = (a: Point, b: Point) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** Adds the dots that follow `from`, up to `to`. */
function dotsAlong(from: Point, to: Point, dots: Point[]) {
  const steps = Math.ceil(distance(from, to) / SPACING);
  for (let step = 1; step <= steps; step++) {
    const share = step / steps;
    dots.push({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
  }
}

function dotsOfInk(polylines: Polyline[], frame: Frame) {
  const dots: Point[] = [];
  for (const line of polylines) {
    if (!line.every(Number.isFinite)) throw new Error('Ink must be finite');
    dots.push(pixelsOf(frame, line[0], line[1]));
    for (let i = 2; i < line.length; i += 2) {
      dotsAlong(dots[dots.length - 1], pixelsOf(frame, line[i], line[i + 1]), dots);
    }
  }
  return dots;
}

function dotsOfArcs(arcs: Arc[], frame: Frame) {
  const { width, height } = frame.size;
  const dots: Point[] = [];
  const leastDepth = arcs.length < 9 ? 10 : 5;
  for (const arc of arcs) {
    const at = (t: number) => {
      const place = arc(t);
      const { x, y } = pixelsOf(frame, place[0], place[1]);
      return { x: Math.min(Math.max(x, -9), width + 9), y: Math.min(Math.max(y, -9), height + 9) };
    };
    const fill = (from: number, a: Point, to: number, b: Point, depth: number) => {
      if (depth > 44 || (depth > leastDepth && distance(a, b) <= 1)) return dotsAlong(a, b, dots);
      const middle = (from + to) / 2;
      const point = at(middle);
      fill(from, a, middle, point, depth + 1);
      fill(middle, point, to, b, depth + 1);
    };
    dots.push(at(0));
    fill(0, at(0), 1, at(1), 0);
  }
  return dots;
}

function farFrom(others: Point[], dots: Point[]) {
  // Squares as wide as the tolerance, each with a linked list of the dots in it.
  const side = 512;
  const squareOf = ({ x, y }: Point) =>
    Math.floor(x / TOLERANCE + 8) * side + Math.floor(y / TOLERANCE + 8);
  const firstIn = new Int32Array(side * side).fill(-1);
  const after = new Int32Array(others.length);
  others.forEach((dot, index) => {
    after[index] = firstIn[squareOf(dot)];
    firstIn[squareOf(dot)] = index;
  });
  function hasDotNear(dot: Point, square: number) {
    for (let index = firstIn[square]; index >= 0; index = after[index]) {
      if (distance(others[index], dot) <= TOLERANCE) return true;
    }
    return false;
  }
  const around = [0, -side, side].flatMap((column) => [column, column - 1, column + 1]);
  return dots.filter((dot) => !around.some((offset) => hasDotNear(dot, squareOf(dot) + offset)));
}

/** A few pixels where the true curve has no ink within 2 px, and where ink has no true curve. */
export function inkFaults(polylines: Polyline[], arcs: Arc[], frame: Frame) {
  const ink = dotsOfInk(polylines, frame);
  const truth = dotsOfArcs(arcs, frame);
  const { width, height } = frame.size;
  const inView = truth.filter(
    ({ x, y }) => x >= 0.5 && x <= width - 0.5 && y >= 0.5 && y <= height - 0.5,
  );
  const firstFew = (dots: Point[]) =>
    dots.slice(0, 3).map(({ x, y }) => [x, y].map(Math.round).join());
  return { missing: firstFew(farFrom(ink, inView)), stray: firstFew(farFrom(truth, ink)) };
}

export const NO_FAULTS = { missing: [], stray: [] };

/** The graph of f over an interval on which it is continuous. */
export function graph(f: (x: number) => number, from = -20, to = 20): Arc {
  return (t) => {
    const x = from * (1 - t) + to * t;
    return [x, f(x)];
  };
}

/** The graph of f between each two neighbouring breaks. */
export function branches(f: (x: number) => number, breaks: number[]) {
  return breaks.slice(1).map((to, index) => graph(f, breaks[index] + 1e-12, to - 1e-12));
}

export function polar(radiusAt: (angle: number) => number, from = 0, to = 2 * Math.PI): Arc {
  return (t) => {
    const angle = from * (1 - t) + to * t;
    return [radiusAt(angle) * Math.cos(angle), radiusAt(angle) * Math.sin(angle)];
  };
}

/** first, first + step, … on both sides, out to about ±reach. */
export function every(step: number, first = 0, reach = 20) {
  const count = Math.ceil(reach / step);
  return Array.from({ length: 2 * count + 1 }, (_, index) => first + (index - count) * step);
}
