import { createStore, type StoreApi } from 'zustand';

import type { KeyAction } from '@/services/formula/editing';
import type { FormulaKind } from '@/services/formula/kinds';
import type { ParseResult } from '@/services/formula/parse';

/** The field that the formula keyboard is typing into. */
export interface Editor {
  fieldId: string;
  /** The screen or sheet that holds the field, and so shows the keyboard. */
  hostId: string;
  kind: FormulaKind;
  text: string;
  parsed: ParseResult;
  press(action: KeyAction): void;
}

export interface KeyboardStore {
  editor: Editor | null;
  attach(editor: Editor): void;
  close(): void;
}

export function createKeyboardStore(): StoreApi<KeyboardStore> {
  return createStore<KeyboardStore>((set) => ({
    editor: null,
    attach: (editor) => set({ editor }),
    close: () => set({ editor: null }),
  }));
}
