import * as v from 'valibot';

import { MAX_RESOLUTION, MIN_RESOLUTION, spanError } from '../geometry/limits';
import { BoundsSchema, finiteNumber, identity, integerBetween, ViewportSchema } from './common';

/** `c` is the last good value of the text in `typed`. */
const PlaneSchema = v.object({
  type: v.picklist(['x', 'y', 'z']),
  c: finiteNumber,
  typed: v.string(),
});

/** A surface with a plane is a cross section. */
export const SurfaceSchema = v.object({
  ...identity,
  kind: v.literal('surface3d'),
  params: v.object({
    domain: BoundsSchema,
    resolution: integerBetween(MIN_RESOLUTION, MAX_RESOLUTION),
    plane: v.optional(PlaneSchema),
  }),
});

export const CurveSchema = v.object({
  ...identity,
  kind: v.picklist(['explicit2d', 'implicit2d']),
  params: v.object({ domain: ViewportSchema }),
});

export const RevolutionSchema = v.object({
  ...identity,
  kind: v.literal('revolution'),
  params: v.object({
    axis: v.picklist(['x', 'y']),
    /** The last good values of the texts in `typed`. */
    interval: v.pipe(
      v.object({ a: finiteNumber, b: finiteNumber }),
      v.check(({ a, b }) => spanError(a, b, 'a', 'b') === null),
    ),
    typed: v.object({ a: v.string(), b: v.string() }),
  }),
});

export type Plane = v.InferOutput<typeof PlaneSchema>;
export type SurfaceExpression = v.InferOutput<typeof SurfaceSchema>;
export type SliceExpression = SurfaceExpression & { params: { plane: Plane } };
export type CurveExpression = v.InferOutput<typeof CurveSchema>;
export type CurveKind = CurveExpression['kind'];
export type RevolutionExpression = v.InferOutput<typeof RevolutionSchema>;
export type ComparableExpression = SurfaceExpression | CurveExpression;
