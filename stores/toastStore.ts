import { createStore, type StoreApi } from 'zustand';

const TOAST_MS = 5000;

export interface Toast {
  id: number;
  message: string;
  isError?: boolean;
  action?: { label: string; run: () => void };
}

export interface ToastStore {
  toasts: Toast[];
  /** The places that can show toasts, in the order they appeared. */
  outlets: string[];
  show(toast: Omit<Toast, 'id'>): void;
  dismiss(id: number): void;
  /** Returns the function that removes it. */
  addOutlet(outlet: string): () => void;
}

export function createToastStore(): StoreApi<ToastStore> {
  let lastId = 0;
  return createStore<ToastStore>((set, get) => ({
    toasts: [],
    outlets: [],
    show(toast) {
      // A repeated message replaces its twin, but every action keeps its own offer.
      const others = get().toasts.filter(
        ({ message, action }) => action || message !== toast.message,
      );
      const id = ++lastId;
      set({ toasts: [...others, { ...toast, id }] });
      setTimeout(() => get().dismiss(id), TOAST_MS);
    },
    dismiss: (id) => set({ toasts: get().toasts.filter((toast) => toast.id !== id) }),
    addOutlet(outlet) {
      set({ outlets: [...get().outlets, outlet] });
      return () => set({ outlets: get().outlets.filter((other) => other !== outlet) });
    },
  }));
}
