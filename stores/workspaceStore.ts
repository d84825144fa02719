import { createStore, type StoreApi } from 'zustand';

import {
  COPIED_ID,
  DEFAULT_WORKSPACE,
  EDITED_ID,
  type Slot,
  type Workspace,
} from '@/services/expression/workspace';

export interface Edit<Name extends Slot> {
  source?: string;
  params?: Partial<Workspace[Name]['params']>;
}

export interface WorkspaceStore {
  data: Workspace;
  /** Records the user's own change to one expression. */
  edit<Name extends Slot>(slot: Name, edit: Edit<Name>): void;
  /** Replaces whole expressions. */
  fill(slots: Partial<Workspace>): void;
}

export function createWorkspaceStore(): StoreApi<WorkspaceStore> {
  return createStore<WorkspaceStore>((set, get) => ({
    data: DEFAULT_WORKSPACE,
    edit(slot, edit) {
      const expression = get().data[slot];
      const params = { ...expression.params, ...edit.params };
      const isCopy = expression.id === COPIED_ID && edit.source === undefined;
      const id = isCopy ? COPIED_ID : EDITED_ID;
      get().fill({ [slot]: { ...expression, ...edit, params, id } });
    },
    fill: (slots) => set({ data: { ...get().data, ...slots } }),
  }));
}
