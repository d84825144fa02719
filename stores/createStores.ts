import type { StoreApi } from 'zustand';

import { favoritesFormat, viewStateFormat, workspaceFormat } from '@/services/storage/formats';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { StoredValue } from '@/services/storage/StoredValue';

import { createAutosave } from './autosave';
import { createFavoriteActions, type FavoriteActions } from './favoriteActions';
import { createFavoritesStore, type FavoritesStore } from './favoritesStore';
import { createInteractionStore, type InteractionStore } from './interactionStore';
import { createKeyboardStore, type KeyboardStore } from './keyboardStore';
import { persist } from './persistence';
import { createToastStore, type ToastStore } from './toastStore';
import { createViewStore, type ViewStore } from './viewStore';
import { createWorkspaceStore, type WorkspaceStore } from './workspaceStore';

export interface Stores {
  workspace: StoreApi<WorkspaceStore>;
  view: StoreApi<ViewStore>;
  favorites: StoreApi<FavoritesStore>;
  favoriteActions: FavoriteActions;
  keyboard: StoreApi<KeyboardStore>;
  interaction: StoreApi<InteractionStore>;
  toasts: StoreApi<ToastStore>;
  /** Resolves once storage has been read. */
  loaded: Promise<unknown>;
  /** Writes every unsaved change now, then takes in favorites stored from elsewhere. */
  flush(): Promise<void>;
}

export function createStores(storage: KeyValueStorage): Stores {
  const workspace = createWorkspaceStore();
  const view = createViewStore();
  const favorites = createFavoritesStore();
  const toasts = createToastStore();
  const toast = toasts.getState().show;

  const warning = (message: string) => () => toast({ message, isError: true });
  const onFailedWrite = warning('Could not save');
  const onFailedRead = warning('Saved data could not be read. It has been left as it was.');
  const onKeptAside = warning('Some saved data could not be read. A copy of it has been kept.');

  const favoritesKey = persist(favorites, new StoredValue(storage, favoritesFormat, onKeptAside));
  const keys = [
    persist(workspace, new StoredValue(storage, workspaceFormat, onKeptAside)),
    persist(view, new StoredValue(storage, viewStateFormat, onKeptAside)),
    favoritesKey,
  ];
  const autosave = createAutosave(keys, onFailedWrite);

  async function load(): Promise<void> {
    const outcomes = await Promise.all(keys.map(autosave.read));
    if (outcomes.includes(false)) onFailedRead();
  }

  // Only favorites are read again: a second browser tab must not change the plot in this one.
  const refresh = (): Promise<boolean> => autosave.read(favoritesKey);

  async function commit(): Promise<boolean> {
    const hasFailed = (await autosave.write()).includes(favoritesKey);
    // What the user asked for gets an answer, even in a run of failures.
    if (hasFailed) onFailedWrite();
    return !hasFailed;
  }

  return {
    workspace,
    view,
    favorites,
    favoriteActions: createFavoriteActions(favorites, toast, { refresh, commit }),
    keyboard: createKeyboardStore(),
    interaction: createInteractionStore(),
    toasts,
    loaded: load(),
    async flush() {
      await autosave.write();
      await refresh();
    },
  };
}
