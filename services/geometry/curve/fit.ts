import { extent, range } from 'd3-array';

import type { CompiledFormula } from '../../formula/evaluation/compile';
import { traceContour } from '../contour/traceContour';
import { FULL_DETAIL } from '../detail';
import { evenSteps } from '../lattice';
import { isGap, MAX_SPAN } from '../limits';
import { SURVEY } from '../points/stations';
import { pointsOf } from '../polylines';
import { bulkOf } from '../spread';
import { tidyBounds } from '../ticks';
import type { Bounds, Point, Viewport } from '../types';
import { boundsAbout, boundsAround, centreOf, spansOf, withinLimits } from '../viewport';

const ROOM = 1.4;
const PLAIN_SPAN = 10;
const MOST_FEATURES = 9;

function viewportOf(bounds: Bounds): Viewport {
  const fitted = withinLimits(tidyBounds(withinLimits(bounds)));
  const { x, y } = spansOf(fitted);
  return { ...fitted, equalScales: Math.max(x / y, y / x) <= 3 };
}

function withRoom(bounds: Bounds): Bounds {
  const { x, y } = spansOf(bounds);
  return boundsAbout(centreOf(bounds), { x: ROOM * x || PLAIN_SPAN, y: ROOM * y || PLAIN_SPAN });
}

/** Roughly where a curve meets an axis, turns or ends, nearest the y-axis first. */
function featuresOf(formula: CompiledFormula): Point[] {
  const ys = formula.points(SURVEY);
  const isFeature = (i: number): boolean => {
    const [before, here, after] = ys.subarray(i - 1, i + 2);
    const turns = (here - before) * (after - here) < -((1e-9 * here) ** 2);
    return SURVEY[i] === 0 || before * after < 0 || turns || Number.isNaN(before + after);
  };
  const defined = range(1, SURVEY.length - 1).filter((i) => !isGap(ys[i]));
  const features = defined.filter(isFeature);
  return (features.length > 0 ? features : defined)
    .filter((i, order, all) => all[order - 1] !== i - 1)
    .map((i) => ({ x: SURVEY[i], y: ys[i] }))
    .sort((a, b) => Math.abs(a.x) - Math.abs(b.x));
}

/** A viewport that shows what y = formula(x) does. Null if it is nowhere to be found. */
export function fitExplicit(formula: CompiledFormula): Viewport | null {
  const nearest = featuresOf(formula).slice(0, MOST_FEATURES);
  // The y-intercept is the one to lose, if they cannot all be shown.
  const first = nearest.find(({ x }) => x !== 0) ?? nearest[0];
  if (!first) return null;
  const isInReach = ({ x, y }: Point): boolean =>
    Math.max(Math.abs(x - first.x), Math.abs(y - first.y)) < MAX_SPAN / ROOM;
  const features = boundsAround(nearest.filter(isInReach));
  const { xMin, xMax } = withRoom(features);

  // Where the features are apart, the curve between them sets the height, and not its steep ends.
  const isSpread = features.xMax > features.xMin;
  const ys = formula.points(
    isSpread ? evenSteps(features.xMin, features.xMax, 400) : evenSteps(xMin, xMax, 400),
  );
  const [lowest = first.y, highest = first.y] = extent(ys.filter((y) => !isGap(y)));
  const { low, high } = formula.enclose(xMin, xMax);
  const bulk = Number.isFinite(high - low)
    ? { min: first.y - MAX_SPAN / ROOM, max: first.y + MAX_SPAN / ROOM }
    : bulkOf(ys, 0.05);
  const heights = withRoom({
    xMin,
    xMax,
    yMin: Math.max(lowest, bulk.min),
    yMax: Math.min(highest, bulk.max),
  });
  return viewportOf({ ...heights, xMin, xMax });
}

/** A viewport that shows the whole of formula = 0, or the nearest part of a curve without end. */
export function fitImplicit(formula: CompiledFormula): Viewport | null {
  let nearestPart: Bounds | null = null;
  for (const span of [12, 60, 400, 2400]) {
    const bounds = boundsAbout({ x: 0, y: 0 }, { x: span, y: span });
    const { polylines } = traceContour(formula, {
      bounds,
      size: { width: 1, height: 1 },
      detail: FULL_DETAIL,
    });
    if (polylines.length === 0) continue;
    const found = boundsAround(polylines.flatMap(pointsOf));
    const isWhole = Object.values(found).every((edge) => Math.abs(edge) < 0.49 * span);
    if (isWhole) return viewportOf(withRoom(found));
    nearestPart ??= boundsAbout(centreOf(found), spansOf(bounds));
  }
  return nearestPart && viewportOf(nearestPart);
}

/** A viewport that shows all of these, or the first alone if they are too far apart. */
export function fitAll(viewports: Viewport[]): Viewport | null {
  if (viewports.length < 2) return viewports[0] ?? null;
  const bounds = boundsAround(
    viewports.flatMap(({ xMin, xMax, yMin, yMax }) => [
      { x: xMin, y: yMin },
      { x: xMax, y: yMax },
    ]),
  );
  const { x, y } = spansOf(bounds);
  return Math.max(x, y) > MAX_SPAN ? viewports[0] : viewportOf(bounds);
}
