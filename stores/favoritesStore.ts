import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand';

import type { Plot } from '@/services/expression/expression';
import { type Favorite, type FavoritesById, isFull } from '@/services/favorites/favorite';
import { withFavorite } from '@/services/favorites/names';

export interface FavoritesStore {
  data: FavoritesById;
  /** The favorite under the name that it was given, or null if the list is full. */
  add(name: string, plot: Plot): Favorite | null;
  /** Puts a removed favorite back. Null if the list is full. */
  restore(favorite: Favorite): Favorite | null;
  /** Null if there is no such favorite. */
  change(id: string, changes: Partial<Pick<Favorite, 'name' | 'lastUsedAt'>>): Favorite | null;
  /** Null if there is no such favorite. */
  remove(id: string): Favorite | null;
}

function newFavorite(name: string, { expression, compareWith }: Plot): Favorite {
  const id = nanoid();
  const now = new Date().toISOString();
  return {
    id,
    name,
    // With the favorite's id, a loaded expression is not taken for unsaved work.
    expression: { ...expression, id },
    compareWith: compareWith && { ...compareWith, id },
    createdAt: now,
    lastUsedAt: now,
  };
}

export function createFavoritesStore(): StoreApi<FavoritesStore> {
  return createStore<FavoritesStore>((set, get) => {
    function put(favorite: Favorite): Favorite {
      set({ data: withFavorite(get().data, favorite) });
      return get().data[favorite.id];
    }

    return {
      data: {},
      add: (name, plot) => get().restore(newFavorite(name, plot)),
      restore: (favorite) => (isFull(get().data) ? null : put(favorite)),
      change(id, changes) {
        const favorite = get().data[id];
        return favorite ? put({ ...favorite, ...changes }) : null;
      },
      remove(id) {
        const { [id]: removed = null, ...data } = get().data;
        set({ data });
        return removed;
      },
    };
  });
}
