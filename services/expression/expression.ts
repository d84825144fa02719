import * as v from 'valibot';

import { ComplexSchema } from './complex';
import { DistributionSchema } from './distribution';
import { CurveSchema, RevolutionSchema, SurfaceSchema } from './plots';

export const ExpressionSchema = v.variant('kind', [
  SurfaceSchema,
  CurveSchema,
  RevolutionSchema,
  ComplexSchema,
  DistributionSchema,
]);

export type Expression = v.InferOutput<typeof ExpressionSchema>;
export type ExpressionKind = Expression['kind'];

/** Everything that defines one picture: an expression, and for Compare a second of its kind. */
export interface Plot {
  expression: Expression;
  compareWith: Expression | null;
}
