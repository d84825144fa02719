import { type FunctionName, FUNCTIONS } from '../functions';
import { type FormulaKind, functionsOf, SYMBOLS_BY_KIND } from '../kinds';
import type { SymbolName } from '../tree';

export type Meaning =
  { type: 'symbol'; name: SymbolName } | { type: 'function'; name: FunctionName };

/** One name within a run of letters. A letter that belongs to no name has no meaning. */
export interface WordPart {
  spelling: string;
  meaning: Meaning | null;
}

const LONGEST_NAME = 8;

const vocabularies = new Map<FormulaKind, Map<string, Meaning>>();

function vocabularyOf(kind: FormulaKind): Map<string, Meaning> {
  const known = vocabularies.get(kind);
  if (known) return known;
  const vocabulary = new Map<string, Meaning>();
  for (const [spelling, name] of Object.entries(SYMBOLS_BY_KIND[kind])) {
    vocabulary.set(spelling, { type: 'symbol', name });
  }
  for (const name of functionsOf(kind)) {
    for (const spelling of [name, ...(FUNCTIONS[name].aliases ?? [])]) {
      vocabulary.set(spelling, { type: 'function', name });
    }
  }
  vocabularies.set(kind, vocabulary);
  return vocabulary;
}

/** Splits "xsinhx" into x, sinh, x: the fewest unknown letters, and then the longest names first. */
export function splitWord(word: string, kind: FormulaKind): WordPart[] {
  const vocabulary = vocabularyOf(kind);
  const unknownFrom = new Array<number>(word.length + 1).fill(0);
  const partAt: WordPart[] = [];
  for (let offset = word.length - 1; offset >= 0; offset--) {
    partAt[offset] = { spelling: word[offset], meaning: null };
    unknownFrom[offset] = unknownFrom[offset + 1] + 1;
    for (let end = offset + 1; end <= Math.min(word.length, offset + LONGEST_NAME); end++) {
      const spelling = word.slice(offset, end);
      const meaning = vocabulary.get(spelling);
      if (meaning && unknownFrom[end] <= unknownFrom[offset]) {
        partAt[offset] = { spelling, meaning };
        unknownFrom[offset] = unknownFrom[end];
      }
    }
  }

  const parts: WordPart[] = [];
  for (let offset = 0; offset < word.length; offset += partAt[offset].spelling.length) {
    parts.push(partAt[offset]);
  }
  return parts;
}
