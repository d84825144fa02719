import {
  type RefObject,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useStore } from 'zustand';

import { applyKey, type FieldState, type KeyAction } from '@/services/formula/editing';
import type { FormulaKind } from '@/services/formula/kinds';
import type { ParseResult } from '@/services/formula/parse';
import { useStores } from '@/stores/hooks';

import { KeyboardHostContext } from './keyboard/FormulaKeyboard';

interface Field {
  kind: FormulaKind;
  text: string;
  parsed: ParseResult;
  onChange(text: string): void;
}

/** Android echoes each selection set from JavaScript, possibly after the next key press. */
const SELECTION_ECHO_TIMEOUT_MS = 150;

/** Connects a text input to the formula keyboard. Returns whether it is being edited, and its props. */
export function useFieldEditor(
  input: RefObject<TextInput | null>,
  { kind, text, parsed, onChange }: Field,
): [boolean, TextInputProps] {
  const { keyboard } = useStores();
  const fieldId = useId();
  const hostId = useContext(KeyboardHostContext);
  const isEditing = useStore(keyboard, ({ editor }) => editor?.fieldId === fieldId);
  const state = useRef<FieldState>({ text, start: text.length, end: text.length });
  // A selection that stays controlled makes the native caret jump, so this one lasts a frame.
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const ignoreSelectionUntil = useRef(0);

  function press(action: KeyAction): void {
    const next = applyKey(state.current, action, kind);
    if (next.text !== state.current.text) onChange(next.text);
    state.current = next;
    ignoreSelectionUntil.current = Date.now() + SELECTION_ECHO_TIMEOUT_MS;
    setSelection({ start: next.start, end: next.end });
    input.current?.focus();
  }

  function attach(): void {
    keyboard.getState().attach({ fieldId, hostId, kind, text, parsed, press });
  }

  function onChangeText(typed: string): void {
    const { start, end } = state.current;
    const isClosingBracket = typed === `${text.slice(0, start)})${text.slice(end)}`;
    if (isClosingBracket && text[end] === ')') return press({ type: 'insert', text: ')' });
    setSelection(undefined);
    onChange(typed);
  }

  useLayoutEffect(() => {
    const atEnd = { start: text.length, end: text.length };
    state.current = { ...(isEditing ? state.current : atEnd), text };
    if (isEditing) attach();
  });

  useEffect(() => {
    if (!selection) return;
    const frame = requestAnimationFrame(() => setSelection(undefined));
    return () => cancelAnimationFrame(frame);
  }, [selection]);

  useEffect(() => {
    if (!isEditing) return;
    const edited = input.current;
    return () => {
      edited?.blur();
      if (keyboard.getState().editor?.fieldId === fieldId) keyboard.getState().close();
    };
  }, [isEditing, input, keyboard, fieldId]);

  const inputProps: TextInputProps = {
    value: text,
    selection,
    onChangeText,
    onFocus: attach,
    onSubmitEditing: keyboard.getState().close,
    onSelectionChange({ nativeEvent }) {
      if (Date.now() < ignoreSelectionUntil.current) return;
      state.current = { ...state.current, ...nativeEvent.selection };
    },
    onKeyPress({ nativeEvent }) {
      ignoreSelectionUntil.current = 0;
      if (['Escape', 'Tab'].includes(nativeEvent.key)) keyboard.getState().close();
    },
  };
  return [isEditing, inputProps];
}
