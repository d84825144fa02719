import type { CompiledFormula } from '../../formula/evaluation/compile';
import { cornerAt, evenSteps, sampleLattice } from '../lattice';
import { nearestOnPolylines } from '../polylines';
import type { Profile } from '../profile';
import type { Bounds, Frame, Polyline } from '../types';
import { pixelOf } from '../viewport';

const BORDER_STEPS = 200;
/** Only values this small are worth the full test for zero. */
const NEARLY_ZERO = 1e-6;
const SAME_PLACE_PIXELS = 3;

const HALVINGS = 44;
const MOST_POINTS = 64;

/** What clipping leaves of a curve that only grazes the region is a point. */
export function pointIfTiny(line: Polyline, frame: Frame): Polyline {
  const { x, y } = pixelOf(frame);
  const isTiny = line.every((value, i) => Math.abs(value - line[i % 2]) < (i % 2 === 0 ? x : y));
  return isTiny ? line.slice(0, 2) : line;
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

/** Where formula = 0 meets a region only on its border, as a bowl's top does at its four corners. */
export function touchesOnBorder(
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
  const touches = runs.filter((run) => run.length > 2);
  for (const [x, y] of runs.filter((run) => run.length === 2)) {
    const { pixels } = nearestOnPolylines([...traced, ...touches], { x, y }, frame);
    if (pixels > SAME_PLACE_PIXELS) touches.push([x, y]);
  }
  return touches;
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
      return high - low < NEARLY_ZERO * (yMax - yMin) ? [[start, low]] : [];
    });
}
