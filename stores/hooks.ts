import { createContext, useCallback, useContext } from 'react';
import { useStore } from 'zustand';

import type { ViewState } from '@/services/expression/viewState';
import type { Slot, Workspace } from '@/services/expression/workspace';

import type { Stores } from './createStores';
import type { ToastStore } from './toastStore';
import type { Edit } from './workspaceStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('The entry point must provide the stores');
  return stores;
}

/** One slot's expression, and the function that records the user's changes to it. */
export function useExpression<Name extends Slot>(
  slot: Name,
): [Workspace[Name], (edit: Edit<Name>) => void] {
  const { workspace } = useStores();
  const expression = useStore(workspace, ({ data }) => data[slot]);
  const edit = useCallback(
    (changes: Edit<Name>) => workspace.getState().edit(slot, changes),
    [workspace, slot],
  );
  return [expression, edit];
}

/** One remembered view setting, in the manner of useState. */
export function useViewSetting<Name extends keyof ViewState>(
  name: Name,
): [ViewState[Name], (value: ViewState[Name]) => void] {
  const { view } = useStores();
  const value = useStore(view, ({ data }) => data[name]);
  const setValue = useCallback(
    (next: ViewState[Name]) => view.getState().change({ [name]: next }),
    [view, name],
  );
  return [value, setValue];
}

export function useToast(): ToastStore['show'] {
  return useStore(useStores().toasts, ({ show }) => show);
}

/** Whether the formula keyboard is up: anywhere, or in the given screen or sheet. */
export function useIsTyping(hostId?: string): boolean {
  return useStore(
    useStores().keyboard,
    ({ editor }) => editor !== null && (!hostId || editor.hostId === hostId),
  );
}

/** The share of its full resolution at which a plot should draw now. */
export function useDetail(): number {
  return useStore(useStores().interaction, ({ detail }) => detail);
}
