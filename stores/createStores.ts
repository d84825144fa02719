import type { StoreApi } from 'zustand';

import { favoritesFormat, viewStateFormat, workspaceFormat } from '@/services/storage/formats';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { StoredValue } from '@/services/storage/StoredValue';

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
  keyboard: StoreApi<KeyboardStore>;
  interaction: StoreApi<InteractionStore>;
  toasts: StoreApi<ToastStore>;
  /** Resolves once storage has been read. */
  loaded: Promise<unknown>;
  /** Writes every unsaved change now. Resolves to whether all of them are stored. */
  flush(): Promise<boolean>;
}

const SETTLE_MS = 300;

export function createStores(storage: KeyValueStorage): Stores {
  const workspace = createWorkspaceStore();
  const view = createViewStore();
  const favorites = createFavoritesStore();
  const keyboard = createKeyboardStore();
  const interaction = createInteractionStore();
  const toasts = createToastStore();
  let isFailing = false;

  function warn(message: string): void {
    toasts.getState().show({ message, isError: true });
  }

  function onKeptAside(): void {
    warn('Some saved data could not be read. A copy of it has been kept.');
  }

  async function onWrite(succeeded: boolean): Promise<void> {
    if (!succeeded && !isFailing) warn('Could not save');
    // Storage works again, so what failed before goes in too.
    isFailing = !succeeded || (isFailing && !(await flush()));
  }

  const whenSettled = { settleMs: SETTLE_MS, onWrite };
  const persisted = [
    persist(workspace, new StoredValue(storage, workspaceFormat, onKeptAside), whenSettled),
    persist(view, new StoredValue(storage, viewStateFormat, onKeptAside), whenSettled),
    persist(favorites, new StoredValue(storage, favoritesFormat, onKeptAside), {
      settleMs: 0,
      onWrite,
    }),
  ];

  async function flush(): Promise<boolean> {
    const outcomes = await Promise.all(persisted.map((each) => each.flush()));
    return outcomes.every(Boolean);
  }

  const loaded = Promise.all(persisted.map((each) => each.loaded));
  return { workspace, view, favorites, keyboard, interaction, toasts, loaded, flush };
}
