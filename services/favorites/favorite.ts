import { descending } from 'd3-array';
import * as v from 'valibot';

import { ExpressionSchema } from '../expression/expression';
import { isComparable } from '../expression/workspace';

export const MAX_FAVORITES = 500;
export const FULL_MESSAGE = `Favorites are full at ${MAX_FAVORITES}. Delete one to make room.`;

/** Rewritten in UTC, so that times sort as text. */
const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.transform((date) => date.toISOString()),
);

/** Ids are the keys of a plain object. */
const id = v.pipe(
  v.string(),
  v.check((text) => !(text in Object.prototype)),
);

export const FavoriteSchema = v.pipe(
  v.object({
    id,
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

export function byId(favorites: Favorite[]): FavoritesById {
  return Object.fromEntries(favorites.map((favorite) => [favorite.id, favorite]));
}

export function newestFirst(favorites: FavoritesById): Favorite[] {
  return Object.values(favorites).sort((a, b) => descending(a.lastUsedAt, b.lastUsedAt));
}

export function isFull(favorites: FavoritesById): boolean {
  return Object.keys(favorites).length >= MAX_FAVORITES;
}
