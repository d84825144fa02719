import type { Plot } from '../../services/expression/expression';
import { DEFAULT_WORKSPACE } from '../../services/expression/workspace';
import { type Favorite, newestFirst } from '../../services/favorites/favorite';
import { createStores } from '../../stores/createStores';
import type { Toast } from '../../stores/toastStore';
import type { MemoryStorage } from './MemoryStorage';

export type Run = Awaited<ReturnType<typeof startRun>>;

/** One run of the app without its screens. `told` gathers every toast that it shows. */
export async function startRun(storage: MemoryStorage) {
  const stores = createStores(storage);
  const shown = new Set<Toast>();
  stores.toasts.subscribe(({ toasts }) => toasts.forEach((toast) => shown.add(toast)));
  await stores.loaded;
  return {
    ...stores,
    ...stores.favoriteActions,
    list: () => newestFirst(stores.favorites.getState().data),
    told: () => [...shown].map(({ message }) => message),
    undos: () => stores.toasts.getState().toasts.flatMap(({ action }) => action?.run ?? []),
  };
}

export function curve(source: string): Plot {
  return { expression: { ...DEFAULT_WORKSPACE.explicit2d, source }, compareWith: null };
}

/** Read without the app's own code. */
export function storedFavorites(storage: MemoryStorage): Favorite[] {
  const text = storage.items.get('favorites');
  return text ? JSON.parse(text).data : [];
}

export function namesOf(favorites: Favorite[]) {
  return favorites.map(({ name }) => name).sort();
}
