import * as v from 'valibot';

import { ExpressionSchema } from '../expression/expression';
import { DEFAULT_VIEW_STATE, ViewStateSchema } from '../expression/viewState';
import { DEFAULT_WORKSPACE, fitsSlot } from '../expression/workspace';
import { type FavoritesById, FavoriteSchema } from '../favorites/favorite';
import { fieldsFormat, type StoredFormat } from './format';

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
  fromJson(json) {
    if (!Array.isArray(json)) return { data: {}, isWhole: false };
    const readable = json.flatMap((record) => {
      const parsed = v.safeParse(FavoriteSchema, record);
      return parsed.success ? [[parsed.output.id, parsed.output] as const] : [];
    });
    const data = Object.fromEntries(readable);
    return { data, isWhole: Object.keys(data).length === json.length };
  },
};
