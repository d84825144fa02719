import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import type { FormulaKind } from '@/services/formula/kinds';
import { EMPTY_FORMULA, parseFormula, type ParseResult } from '@/services/formula/parse';
import { useIsTyping } from '@/stores/hooks';

import { useIsParserReady } from './ParserProvider';

const TYPING_PAUSE_MS = 150;

let lastParse: { text: string; kind: FormulaKind; result: ParseResult } | undefined;

/** A field and its plot parse the same text one after the other. */
function parseWithCache(text: string, kind: FormulaKind): ParseResult {
  if (lastParse?.text !== text || lastParse.kind !== kind) {
    lastParse = { text, kind, result: parseFormula(text, kind) };
  }
  return lastParse.result;
}

/** The text as it parses now. */
export function useParsed(text: string, kind: FormulaKind): ParseResult {
  const isReady = useIsParserReady();
  return useMemo(
    () => (isReady ? parseWithCache(text, kind) : EMPTY_FORMULA),
    [isReady, text, kind],
  );
}

/** A value that waits for a pause while it is being typed, and follows any other change at once. */
export function useSettled<Value>(value: Value): Value {
  const [afterPause] = useDebounce(value, TYPING_PAUSE_MS);
  return useIsTyping() ? afterPause : value;
}
