import * as v from 'valibot';

import { boundsError } from '../geometry/limits';

export const finiteNumber = v.pipe(v.number(), v.finite());

export function numberBetween(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function integerBetween(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(numberBetween(min, max), v.integer());
}

const edges = { xMin: finiteNumber, xMax: finiteNumber, yMin: finiteNumber, yMax: finiteNumber };

export const BoundsSchema = v.pipe(
  v.object(edges),
  v.check((bounds) => boundsError(bounds) === null),
);

export const ViewportSchema = v.pipe(
  v.object({ ...edges, equalScales: v.boolean() }),
  v.check((viewport) => boundsError(viewport) === null),
);

/** What every expression has. `source` is as typed, so it may be unfinished or too long to plot. */
export const identity = { id: v.string(), source: v.string() };
