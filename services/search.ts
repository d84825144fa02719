import { toPlainText } from './formula/notation/plainText';

/** Signs and letters that Unicode does not decompose, as a plain keyboard would spell them. */
const SPELLINGS: Record<string, string> = {
  π: 'pi',
  '√': 'sqrt',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

const ACCENTS = /[\u0300-\u036f]/g;
/** Marks that one writer puts in and another leaves out, so that x², x^2 and x^(2) are alike. */
const OPTIONAL_MARKS = /[()[\]{}^*'‘’]/g;

function fold(text: string): string {
  return text
    .replace(/[^ -~]+/g, (run) => toPlainText(run).text.normalize('NFD').replace(ACCENTS, ''))
    .replace(/[^ -~]/g, (sign) => SPELLINGS[sign] ?? sign)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?([-+*/^=]) ?/g, '$1')
    .replace(OPTIONAL_MARKS, '');
}

/** Whether each word of the query is in one of the texts. An empty query matches everything. */
export function matchesSearch(query: string, texts: string[]): boolean {
  const words = fold(query).split(' ').filter(Boolean);
  if (words.length === 0) return true;
  const folded = texts.map((text) => fold(text).replace(/ /g, ''));
  return words.every((word) => folded.some((text) => text.includes(word)));
}
