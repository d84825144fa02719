import * as v from 'valibot';

import { ExpressionSchema } from '../expression/expression';
import { isComparable } from '../expression/workspace';

export const MAX_FAVORITES = 500;

const timestamp = v.pipe(v.string(), v.isoTimestamp());

export const FavoriteSchema = v.pipe(
  v.object({
    id: v.string(),
    name: v.pipe(v.string(), v.nonEmpty()),
    expression: ExpressionSchema,
    compareWith: v.nullable(ExpressionSchema),
    createdAt: timestamp,
    lastUsedAt: timestamp,
  }),
  v.check(
    ({ expression, compareWith }) =>
      !compareWith || (isComparable(expression) && expression.kind === compareWith.kind),
  ),
);

export type Favorite = v.InferOutput<typeof FavoriteSchema>;
export type FavoritesById = Record<string, Favorite>;
