import type { CompiledFormula } from '../../formula/evaluation/compile';
import { cornerAt, evenSteps, sampleLattice } from '../lattice';
import { nearestOnPolylines, pointsOf, polylineOf } from '../polylines';
import type { Profile } from '../profile';
import type { Bounds, Frame, Polyline } from '../types';
import { boundsAround, centreOf, pixelOf, spansOf } from '../viewport';

const BORDER_STEPS = 200;
/** Only values this small are worth the full test for zero. */
const NEARLY_ZERO = 1e-6;
const SAME_PLACE_PIXELS = 3;
const MOST_SCRAP_POINTS = 8;

/** Any closer, and rounding would smear a point into a stretch. */
const HALVINGS = 24;
const POINT_HEIGHT_SHARE = 1e-3;
const MOST_POINTS = 64;

/** What clipping leaves of a curve that only grazes the region stands for one point. */
function pointIfScrap(line: Polyline, frame: Frame): Polyline {
  if (line.length > 2 * MOST_SCRAP_POINTS) return line;
  const around = boundsAround(pointsOf(line));
  const spans = spansOf(around);
  const pixel = pixelOf(frame);
  const pixels = Math.hypot(spans.x / pixel.x, spans.y / pixel.y);
  return pixels <= SAME_PLACE_PIXELS ? polylineOf([centreOf(around)]) : line;
}

/** Runs of zeros along one side of a rectangle. */
function zerosAlong(formula: CompiledFormula, xs: Float64Array, ys: Float64Array): Polyline[] {
  const side = sampleLattice(formula, xs, ys);
  const runs: Polyline[] = [];
  let lastZero = NaN;
  side.values.forEach((value, index) => {
    if (!(Math.abs(value) < NEARLY_ZERO)) return;
    const { x, y } = cornerAt(side, index);
    if (!formula.vanishesAt(x, y)) return;
    if (lastZero === index - 1) runs[runs.length - 1].push(x, y);
    else runs.push([x, y]);
    lastZero = index;
  });
  return runs;
}

/** A traced curve, and the zeros on the region's border that it lacks, such as a bowl's four top corners. */
export function withBorderTouches(
  formula: CompiledFormula,
  frame: Frame,
  { xMin, xMax, yMin, yMax }: Bounds,
  traced: Polyline[],
): Polyline[] {
  const xs = evenSteps(xMin, xMax, BORDER_STEPS);
  const ys = evenSteps(yMin, yMax, BORDER_STEPS);
  const runs = [
    ...[yMin, yMax].flatMap((y) => zerosAlong(formula, xs, Float64Array.of(y))),
    ...[xMin, xMax].flatMap((x) => zerosAlong(formula, Float64Array.of(x), ys)),
  ];
  const lines = traced.map((line) => pointIfScrap(line, frame));
  for (const run of runs.sort((a, b) => b.length - a.length)) {
    const middle = centreOf(boundsAround(pointsOf(run)));
    if (nearestOnPolylines(lines, middle, frame).pixels > SAME_PLACE_PIXELS) lines.push(run);
  }
  return lines;
}

/** The points of a profile that is defined only at points, as where a plane grazes a dome's rim. */
export function lonePoints(profile: Profile, { xMin, xMax, yMin, yMax }: Bounds): Polyline[] {
  let width = xMax - xMin;
  let starts = [xMin];
  for (let step = 0; step < HALVINGS; step++) {
    const half = width / 2;
    starts = starts
      .flatMap((start) => [start, start + half])
      .filter((start) => {
        const { low, high } = profile.enclose(start, start + half);
        return high >= yMin && low <= yMax;
      });
    if (starts.length > 2 * MOST_POINTS) return [];
    width = half;
  }
  return starts
    .filter((start, index) => !(start - starts[index - 1] < 2 * width))
    .flatMap((start) => {
      const { low, high } = profile.enclose(start, start + width);
      return high - low < POINT_HEIGHT_SHARE * (yMax - yMin) ? [[start, low]] : [];
    });
}
