/** Typed text with one spelling for each sign, and the way back to what was typed. */
export interface PlainText {
  typed: string;
  text: string;
  /** For each index of `text`, and for its end, the index in `typed`. */
  origins: number[];
}

const SPELLINGS = {
  '-': '−–—‐‑‒﹣',
  '*': '×·⋅∙•∗✕✖',
  '/': '÷∕⁄',
  '(': '[{',
  ')': ']}',
  '|': '∣│',
  '°': 'º˚∘',
  '∠': '∡⦟',
};

const PLAIN_SIGNS = new Map(
  Object.entries(SPELLINGS).flatMap(([plain, signs]) => [...signs].map((sign) => [sign, plain])),
);

/** A superscript run, a mixed number such as 1½, or one character. */
const PIECE = /([⁰¹²³⁴-⁹⁺⁻⁽⁾ˣʸⁱⁿ]+)|(\d*)([¼-¾⅐-⅞])|[\ud800-\udbff][\udc00-\udfff]|[^]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]/;

function simplify(piece: string): string {
  if (INVISIBLE.test(piece)) return '';
  const composed = PLAIN_SIGNS.get(piece) ?? (piece <= '~' ? piece : piece.normalize('NFKC'));
  return [...composed.toLowerCase()].map((sign) => PLAIN_SIGNS.get(sign) ?? sign).join('');
}

function spell([piece, superscript, whole, fraction]: RegExpMatchArray): string {
  if (superscript) return `^(${simplify(superscript)})`;
  if (whole) return `(${whole}+${simplify(fraction)})`;
  return fraction ? `(${simplify(fraction)})` : simplify(piece);
}

export function toPlainText(typed: string): PlainText {
  let text = '';
  const origins: number[] = [];
  for (const match of typed.matchAll(PIECE)) {
    text += spell(match);
    while (origins.length < text.length) origins.push(match.index);
  }
  return { typed, text, origins: [...origins, typed.length] };
}
