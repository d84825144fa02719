import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_VIEW_STATE, type ViewState } from '@/services/expression/viewState';

export interface ViewStore {
  data: ViewState;
  change(changes: Partial<ViewState>): void;
}

export function createViewStore(): StoreApi<ViewStore> {
  return createStore<ViewStore>((set, get) => ({
    data: DEFAULT_VIEW_STATE,
    change: (changes) => set({ data: { ...get().data, ...changes } }),
  }));
}
