import type { CompiledFormula } from '../../formula/evaluation/compile';
import { traceContour } from '../contour/traceContour';
import { pointsOf } from '../polylines';
import type { Frame, Point } from '../types';
import { boundsAbout, pixelOf } from '../viewport';
import { commonZero, ontoCurve, pixelsBetween } from './commonZero';
import type { Contact } from './contact';
import { mostLeads } from './leads';
import { isZeroAt } from './precision';
import { NEAR, sightingsOf, type Walk } from './walk';

const SAME_POINT_PIXELS = 0.25;
const IDENTITY_SAMPLES = 150;
const WIDE_VIEWS = [12, 200].map((span) => boundsAbout({ x: 0, y: 0 }, { x: span, y: span }));
/** Of vertices walked, times the formulas' cost. */
const WORK_BUDGET = 150_000;
/** With too many leads to follow, these few show whether the curves meet at all. */
const SPOT_CHECKS = 40;

function walksOf(a: CompiledFormula, b: CompiledFormula, frame: Frame): Walk[] {
  const pixel = pixelOf(frame);
  const along = (own: CompiledFormula, other: CompiledFormula): Walk[] =>
    traceContour(own, frame).polylines.map((line) => ({
      own,
      other,
      vertices: pointsOf(line),
      pixel,
    }));
  return [...along(a, b), ...along(b, a)];
}

function thinnedTo<Item>(most: number, items: Item[]): Item[] {
  const stride = Math.max(Math.ceil(items.length / most), 1);
  return items.filter((_, index) => index % stride === 0);
}

function vertexCountOf(walks: Walk[]): number {
  return walks.reduce((count, { vertices }) => count + vertices.length, 0);
}

function coincide(walks: Walk[]): boolean {
  const share = IDENTITY_SAMPLES / vertexCountOf(walks);
  return thinnedTo(IDENTITY_SAMPLES, walks).every(({ own, other, vertices, pixel }) =>
    thinnedTo(share * vertices.length, vertices).every((vertex) => {
      const { x, y } = ontoCurve(own, vertex, pixel);
      return isZeroAt(other, x, y) || !isZeroAt(own, x, y);
    }),
  );
}

function isIdentity(formula: CompiledFormula, frame: Frame): boolean {
  return traceContour(formula, frame).isEverywhere;
}

/** Where the curves a = 0 and b = 0 meet in view. */
export function implicitContact(a: CompiledFormula, b: CompiledFormula, frame: Frame): Contact {
  const pixel = pixelOf(frame);
  const cost = a.cost + b.cost;
  const walks = walksOf(a, b, frame);
  if (walks.length === 0 && isIdentity(a, frame) && isIdentity(b, frame)) {
    return { points: [], overlap: 'identical', isPartial: false };
  }
  const walked = thinnedTo((walks.length * WORK_BUDGET) / (cost * vertexCountOf(walks)), walks);
  const sightings = walked.map(sightingsOf);

  const overlaps = sightings.some(({ shared }) => shared.length > 0);
  const isIdentical =
    overlaps &&
    [a, b].every((formula) => walks.some(({ own }) => own === formula)) &&
    coincide(walks) &&
    WIDE_VIEWS.every((bounds) => coincide(walksOf(a, b, { ...frame, bounds, detail: 0.25 })));
  if (isIdentical) return { points: [], overlap: 'identical', isPartial: false };

  const leads = sightings.flatMap((seen) => seen.leads);
  const isPartial = walked.length < walks.length || leads.length > 2 * mostLeads(cost);
  const chosen = isPartial ? thinnedTo(SPOT_CHECKS, leads) : leads;
  const together = sightings.flatMap(({ shared, blurred }) => [...shared, ...blurred]);
  const solved = (starts: Point[]): Point[] =>
    starts.flatMap((start) => commonZero(a, b, start, pixel) ?? []);
  const isWithin = (pixels: number, point: Point, others: Point[]): boolean =>
    others.some((other) => pixelsBetween(point, other, pixel) < pixels);

  const points: Point[] = [];
  for (const point of solved(sightings.flatMap(({ touches }) => touches))) {
    if (!isWithin(NEAR, point, points)) points.push(point);
  }
  for (const point of solved(chosen)) {
    const isKnown = isWithin(SAME_POINT_PIXELS, point, points) || isWithin(NEAR, point, together);
    if (!isKnown) points.push(point);
  }
  return {
    points,
    overlap: overlaps ? 'partial' : 'none',
    isPartial,
    isSpotCheck: isPartial,
  };
}
