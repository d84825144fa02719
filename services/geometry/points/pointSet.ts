import type { CompiledFormula } from '../../formula/evaluation/compile';
import { formatNumber } from '../../numbers/format';
import type { Reading } from '../curve/reading';
import { distanceBetween } from '../polylines';
import { coordinateLabel } from '../ticks';
import type { Frame, Point } from '../types';
import { contains, pixelOf, toPixels } from '../viewport';
import type { Search } from './leads';

/** The notable points in view, from left to right. */
export interface PointSet {
  readings: Reading[];
  /** There are too many to show, so `readings` has only those that stand apart. */
  isCrowded: boolean;
}

export interface NamedPoint extends Point {
  name: string;
}

const MOST_POINTS = 50;
const ELBOW_ROOM = 16;

/** A search of the parts of the view that all of these curves pass through. */
export function searchOf(formulas: CompiledFormula[], { bounds }: Frame): Search {
  return {
    min: bounds.xMin,
    max: bounds.xMax,
    isWanted: ({ min, max }) =>
      formulas.every((formula) => {
        const { low, high } = formula.enclose(min, max);
        return low <= bounds.yMax && high >= bounds.yMin;
      }),
  };
}

/** A solved coordinate: four decimals, or more if it is small or the view is close. */
function solvedLabel(value: number, pixel: number): string {
  if (Math.abs(value) < 0.01) return formatNumber(value);
  return coordinateLabel(value, Math.min(pixel / 10, 1e-4));
}

/** Points that read the same are one point, with all their names. */
function readingsOf(points: NamedPoint[], frame: Frame): Reading[] {
  const pixel = pixelOf(frame);
  const byText = new Map<string, { point: Point; names: Set<string> }>();
  for (const { name, ...point } of points) {
    const text = `(${solvedLabel(point.x, pixel.x)}, ${solvedLabel(point.y, pixel.y)})`;
    const entry = byText.get(text) ?? { point, names: new Set() };
    entry.names.add(name);
    byText.set(text, entry);
  }
  return Array.from(byText, ([text, { point, names }]) => ({
    point,
    text,
    name: [...names].join(' · '),
  }));
}

export function pointSetOf(points: NamedPoint[], isPartial: boolean, frame: Frame): PointSet {
  const inView = points.filter((point) => contains(frame.bounds, point));
  const readings = readingsOf(inView, frame).sort(
    (a, b) => Math.fround(a.point.x) - Math.fround(b.point.x) || a.point.y - b.point.y,
  );
  const isCrowded = readings.length > (isPartial ? 0 : MOST_POINTS);
  if (!isCrowded) return { readings, isCrowded };

  const spots = readings.map(({ point }) => toPixels(frame, point));
  const apart = readings.filter((_, index) =>
    spots.every(
      (spot, other) => other === index || distanceBetween(spot, spots[index]) > ELBOW_ROOM,
    ),
  );
  return { readings: apart.length > MOST_POINTS ? [] : apart, isCrowded };
}
