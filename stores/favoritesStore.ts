import { createStore, type StoreApi } from 'zustand';

import type { FavoritesById } from '@/services/favorites/favorite';

export interface FavoritesStore {
  data: FavoritesById;
}

export function createFavoritesStore(): StoreApi<FavoritesStore> {
  return createStore<FavoritesStore>(() => ({ data: {} }));
}
