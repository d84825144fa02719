import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import type { FormulaKind } from '@/services/formula/kinds';
import { EMPTY_FORMULA, parseFormula, type ParseResult } from '@/services/formula/parse';
import { useIsTyping } from '@/stores/hooks';

import { useIsParserReady } from './ParserProvider';

const TYPING_PAUSE_MS = 150;

/** The text as it parses now. */
export function useParsed(text: string, kind: FormulaKind): ParseResult {
  const isReady = useIsParserReady();
  return useMemo(() => (isReady ? parseFormula(text, kind) : EMPTY_FORMULA), [isReady, text, kind]);
}

/** A value that waits for a pause while it is being typed, and follows any other change at once. */
export function useSettled<Value>(value: Value): Value {
  const [afterPause] = useDebounce(value, TYPING_PAUSE_MS);
  return useIsTyping() ? afterPause : value;
}
