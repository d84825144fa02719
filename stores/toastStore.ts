import { createStore, type StoreApi } from 'zustand';

export const TOAST_MS = 5000;

export interface Toast {
  id: number;
  message: string;
  isError?: boolean;
  action?: { label: string; run: () => void };
}

export interface ToastStore {
  toasts: Toast[];
  show(toast: Omit<Toast, 'id'>): void;
  dismiss(id: number): void;
}

export function createToastStore(): StoreApi<ToastStore> {
  let lastId = 0;
  return createStore<ToastStore>((set, get) => ({
    toasts: [],
    show(toast) {
      // A repeated message replaces its twin, but every action keeps its own offer.
      const others = get().toasts.filter(
        ({ message, action }) => action || message !== toast.message,
      );
      set({ toasts: [...others, { ...toast, id: ++lastId }] });
    },
    dismiss: (id) => set({ toasts: get().toasts.filter((toast) => toast.id !== id) }),
  }));
}
