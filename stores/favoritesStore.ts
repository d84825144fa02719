import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand';

import type { Plot } from '@/services/expression/expression';
import { type Favorite, type FavoritesById, MAX_FAVORITES } from '@/services/favorites/favorite';
import { uniqueName } from '@/services/favorites/names';

export interface FavoritesStore {
  data: FavoritesById;
  /** Null if the list is full. */
  add(name: string, plot: Plot): Favorite | null;
}

export function createFavoritesStore(): StoreApi<FavoritesStore> {
  return createStore<FavoritesStore>((set, get) => ({
    data: {},
    add(typedName, plot) {
      const others = Object.values(get().data);
      if (others.length >= MAX_FAVORITES) return null;
      const name = uniqueName(typedName, new Set(others.map((other) => other.name)));
      const now = new Date().toISOString();
      const favorite = { id: nanoid(), name, ...plot, createdAt: now, lastUsedAt: now };
      set({ data: { ...get().data, [favorite.id]: favorite } });
      return favorite;
    },
  }));
}
