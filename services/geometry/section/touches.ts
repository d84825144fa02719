import type { CompiledFormula } from '../../formula/evaluation/compile';
import { cornerAt, evenSteps, sampleLattice } from '../lattice';
import { nearestOnPolylines, pointsOf, polylineOf } from '../polylines';
import type { Bounds, Frame, Polyline } from '../types';
import { boundsAround, centreOf, pixelOf, spansOf } from '../viewport';

const BORDER_STEPS = 200;
/** Only values this small are worth the full test for zero. */
const NEARLY_ZERO = 1e-6;
const SAME_PLACE_PIXELS = 3;
const MOST_SCRAP_POINTS = 8;

/** A line of a pixel or two, left where a plane only grazes a surface, stands for one point. */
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

/** A curve that is nothing but scraps, as where a plane grazes a dome's rim, as its points. */
export function pointsIfScraps(traced: Polyline[], frame: Frame): Polyline[] {
  const points = traced.map((line) => pointIfScrap(line, frame));
  return points.every((line) => line.length === 2) ? points : traced;
}
