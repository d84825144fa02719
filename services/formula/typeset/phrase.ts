import { toText } from '../toText';
import type { Tree } from '../tree';
import { italic, type MathBox, row, upright } from './box';
import { type FractionStyle, layoutTree } from './layoutTree';
import { bracketed, lowered, raised } from './structures';

/** Formulas with plain notation between them, such as ['z₁ = ', tree]. */
export type Phrase = (Tree | string)[];

const PIECES = /([a-z]{3,}|.)([₀-₉]*)([⁻⁰¹²³⁴-⁹]*)/gu;

/** Single letters are variables, and Unicode's small digits become true indices and exponents. */
function layoutNotation(text: string): MathBox {
  const pieces = Array.from(text.matchAll(PIECES), ([, base, index, exponent]) => {
    let box = /^[a-zα-ω]$/i.test(base) ? italic(base) : upright(base);
    if (index) box = lowered(box, upright(index.normalize('NFKC')));
    if (exponent) box = raised(box, upright(exponent.normalize('NFKC')));
    return box;
  });
  return row(...pieces);
}

export function layoutPhrase(phrase: Phrase, style: FractionStyle = 'stacked'): MathBox {
  const boxes = phrase.map((part) => {
    if (typeof part === 'string') return layoutNotation(part);
    return part.bracketed ? bracketed(layoutTree(part, style)) : layoutTree(part, style);
  });
  return row(...boxes);
}

export function phraseText(phrase: Phrase): string {
  const texts = phrase.map((part) => {
    if (typeof part === 'string') return part;
    return part.bracketed ? `(${toText(part)})` : toText(part);
  });
  return texts.join('');
}
