import * as v from 'valibot';

import { ExpressionSchema } from '../expression/expression';
import { DEFAULT_VIEW_STATE, ViewStateSchema } from '../expression/viewState';
import { DEFAULT_WORKSPACE, fitsSlot } from '../expression/workspace';
import { byId, type FavoritesById, FavoriteSchema } from '../favorites/favorite';
import { mergeFavorites } from '../favorites/mergeFavorites';
import { fieldsFormat, type StoredFormat, UNREADABLE } from './format';

export const viewStateFormat = fieldsFormat(
  'viewState',
  DEFAULT_VIEW_STATE,
  (field) => ViewStateSchema.entries[field],
);

export const workspaceFormat = fieldsFormat('lastExpressionByTab', DEFAULT_WORKSPACE, (slot) =>
  v.pipe(
    ExpressionSchema,
    v.check((expression) => fitsSlot(expression, slot)),
  ),
);

export const favoritesFormat: StoredFormat<FavoritesById> = {
  key: 'favorites',
  defaults: {},
  toJson: Object.values,
  merge: mergeFavorites,
  fromJson(json) {
    if (!Array.isArray(json)) return UNREADABLE;
    const favorites = json.flatMap((record) => {
      const parsed = v.safeParse(FavoriteSchema, record);
      return parsed.success ? [parsed.output] : [];
    });
    const readable = byId(favorites);
    return { readable, isWhole: Object.keys(readable).length === json.length };
  },
};
