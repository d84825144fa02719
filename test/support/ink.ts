import fc from 'fast-check';

import type { Frame, Polyline } from '../../services/geometry/types';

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

function pixelsOf({ bounds, size }: Frame, [x, y]: number[]) {
  return [
    ((x - bounds.xMin) / (bounds.xMax - bounds.xMin)) * size.width,
    ((bounds.yMax - y) / (bounds.yMax - bounds.yMin)) * size.height,
  ];
}

function dotsAlong([x0, y0]: number[], [x1, y1]: number[], dots: number[][]) {
  const steps = Math.ceil(Math.hypot(x1 - x0, y1 - y0) / SPACING) || 1;
  for (let step = 0; step <= steps; step++) {
    dots.push([x0 + ((x1 - x0) * step) / steps, y0 + ((y1 - y0) * step) / steps]);
  }
}

function dotsOfInk(polylines: Polyline[], frame: Frame) {
  const dots: number[][] = [];
  for (const line of polylines) {
    for (let i = 0; i < line.length; i += 2) {
      const from = Math.max(i - 2, 0);
      dotsAlong(
        pixelsOf(frame, line.slice(from, from + 2)),
        pixelsOf(frame, line.slice(i, i + 2)),
        dots,
      );
    }
  }
  return dots;
}

function dotsOfArcs(arcs: Arc[], frame: Frame) {
  const { width, height } = frame.size;
  const dots: number[][] = [];
  const leastDepth = arcs.length < 9 ? 10 : 5;
  for (const arc of arcs) {
    const at = (t: number) => {
      const [x, y] = pixelsOf(frame, arc(t));
      return [Math.min(Math.max(x, -9), width + 9), Math.min(Math.max(y, -9), height + 9)];
    };
    const fill = (from: number, a: number[], to: number, b: number[], depth: number) => {
      const isShort = Math.hypot(a[0] - b[0], a[1] - b[1]) <= 1;
      if (depth > 44 || (depth > leastDepth && isShort)) return dotsAlong(a, b, dots);
      const middle = (from + to) / 2;
      const point = at(middle);
      fill(from, a, middle, point, depth + 1);
      fill(middle, point, to, b, depth + 1);
    };
    fill(0, at(0), 1, at(1), 0);
  }
  return dots;
}

function farFrom(others: number[][], dots: number[][]) {
  const keyOf = (x: number, y: number) =>
    Math.floor(x / TOLERANCE) * 4096 + Math.floor(y / TOLERANCE);
  const buckets = new Map<number, number[][]>();
  for (const dot of others) {
    const key = keyOf(dot[0], dot[1]);
    if (!buckets.get(key)?.push(dot)) buckets.set(key, [dot]);
  }
  const neighbours = [0, -1, 1, -4096, 4096, -4097, -4095, 4095, 4097];
  return dots.filter(([x, y]) => {
    const isNear = (other: number[]) => (other[0] - x) ** 2 + (other[1] - y) ** 2 <= TOLERANCE ** 2;
    const key = keyOf(x, y);
    return !neighbours.some((offset) => buckets.get(key + offset)?.some(isNear));
  });
}

/** A few pixels where the true curve has no ink within 2 px, and where ink has no true curve. */
export function inkFaults(polylines: Polyline[], arcs: Arc[], frame: Frame) {
  const ink = dotsOfInk(polylines, frame);
  const truth = dotsOfArcs(arcs, frame);
  const { width, height } = frame.size;
  const inView = truth.filter(
    ([x, y]) => x >= 0.5 && x <= width - 0.5 && y >= 0.5 && y <= height - 0.5,
  );
  const firstFew = (dots: number[][]) => dots.slice(0, 3).map((dot) => dot.map(Math.round).join());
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
