import type { FormulaKind } from './kinds';
import { splitWord } from './notation/words';

export type KeyAction =
  | { type: 'insert'; text: string }
  | { type: 'call'; name: string }
  | { type: 'backspace' }
  | { type: 'move'; by: -1 | 1 }
  | { type: 'clear' };

/** A field's text and its selection, which is a caret when start equals end. */
export interface FieldState {
  text: string;
  start: number;
  end: number;
}

function withCaret(before: string, after: string): FieldState {
  return { text: before + after, start: before.length, end: before.length };
}

function hasOpenBracket(text: string): boolean {
  return text.split('(').length > text.split(')').length;
}

/** How many code units the first or last character takes: two for a pasted 𝑥. */
function characterLength(text: string, which: 'first' | 'last'): number {
  const characters = [...text];
  return (which === 'first' ? characters.shift() : characters.pop())?.length ?? 0;
}

/** The length of the function name that `text` ends with, or 0. */
function trailingNameLength(text: string, kind: FormulaKind): number {
  const [word] = /(log2|[a-z√∛]*)$/.exec(text.slice(-20).toLowerCase()) ?? [''];
  const last = splitWord(word, kind).pop();
  return last?.meaning?.type === 'function' ? last.spelling.length : 0;
}

function deleteBackwards(before: string, after: string, kind: FormulaKind): FieldState {
  const opensCall = before.endsWith('(');
  const head = opensCall ? before.slice(0, -1) : before;
  const nameLength = trailingNameLength(head, kind);
  if (nameLength === 0) {
    return withCaret(before.slice(0, before.length - characterLength(before, 'last')), after);
  }
  const isEmptyCall = opensCall && after.startsWith(')');
  return withCaret(head.slice(0, -nameLength), isEmptyCall ? after.slice(1) : after);
}

export function applyKey(
  { text, start, end }: FieldState,
  action: KeyAction,
  kind: FormulaKind,
): FieldState {
  const before = text.slice(0, start);
  const selected = text.slice(start, end);
  const after = text.slice(end);
  const caretAt = (index: number): FieldState => withCaret(text.slice(0, index), text.slice(index));

  switch (action.type) {
    case 'insert': {
      const stepsOver =
        action.text === ')' && !selected && after.startsWith(')') && !hasOpenBracket(text);
      return stepsOver ? caretAt(end + 1) : withCaret(before + action.text, after);
    }
    case 'call':
      return withCaret(`${before}${action.name}(`, `)${after}`);
    case 'backspace':
      return selected ? withCaret(before, after) : deleteBackwards(before, after, kind);
    case 'move':
      if (selected) return caretAt(action.by < 0 ? start : end);
      if (action.by < 0) return caretAt(before.length - characterLength(before, 'last'));
      return caretAt(end + characterLength(after, 'first'));
    case 'clear':
      return withCaret('', '');
  }
}
