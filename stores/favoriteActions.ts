import type { StoreApi } from 'zustand';

import type { Plot } from '@/services/expression/expression';
import { type Favorite, FULL_MESSAGE } from '@/services/favorites/favorite';

import type { FavoritesStore } from './favoritesStore';
import type { ToastStore } from './toastStore';

/** What a user does to favorites. Each change is stored at once, and its outcome is shown. */
export interface FavoriteActions {
  /** Takes in favorites that this run has not seen, as after a failed read or from a second tab. */
  refresh(): Promise<unknown>;
  save(name: string, plot: Plot): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  /** Offers Undo. */
  remove(id: string): Promise<void>;
  markUsed(id: string): Promise<void>;
}

interface Saving {
  refresh(): Promise<unknown>;
  /** Resolves to whether the list is stored. If not, the user has been told. */
  commit(): Promise<boolean>;
}

export function createFavoriteActions(
  store: StoreApi<FavoritesStore>,
  toast: ToastStore['show'],
  { refresh, commit }: Saving,
): FavoriteActions {
  /** The cap and the unique names must hold against all that is stored. */
  async function latest(): Promise<FavoritesStore> {
    await refresh();
    return store.getState();
  }

  async function save(name: string, plot: Plot): Promise<void> {
    const saved = (await latest()).add(name, plot);
    if (!saved) toast({ message: FULL_MESSAGE, isError: true });
    else if (await commit()) toast({ message: 'Saved to Favorites' });
  }

  async function rename(id: string, name: string): Promise<void> {
    const renamed = (await latest()).change(id, { name });
    if (renamed) await commit();
    else toast({ message: 'That favorite has been deleted', isError: true });
  }

  async function restore(favorite: Favorite): Promise<void> {
    const restored = (await latest()).restore(favorite);
    if (restored) await commit();
    else toast({ message: FULL_MESSAGE, isError: true });
  }

  async function remove(id: string): Promise<void> {
    const removed = (await latest()).remove(id);
    if (!removed) return;
    const action = { label: 'Undo', run: () => restore(removed) };
    toast({ message: `Deleted “${removed.name}”`, action });
    await commit();
  }

  async function markUsed(id: string): Promise<void> {
    (await latest()).change(id, { lastUsedAt: new Date().toISOString() });
  }

  return { refresh, save, rename, remove, markUsed };
}
