import { FUNCTIONS } from '../functions';
import type { FormulaKind } from '../kinds';
import { NotationError } from './NotationError';
import { readNumeral } from './numerals';
import { type PlainText, toPlainText } from './plainText';
import { type Meaning, splitWord } from './words';

export type Sign = '+' | '-' | '*' | '/' | '^' | '(' | ')' | '|' | ',' | '=' | '°' | '∠';

type TokenBody = Meaning | { type: 'number'; digits: string } | { type: Sign } | { type: 'end' };

/** `text` and `position` are the token's spelling and place in what was typed. */
export type Token = TokenBody & { text: string; position: number };

const SIGNS = '+-*/^()|,=°';
const DEGREES = /^deg(rees?)?/;

/** Names given to a formula, as in "y = …", which add nothing to it. */
const HEADINGS: Record<FormulaKind, RegExp> = {
  surface3d: /^(\s*(z|[fghz]\s*\(\s*x\s*([,;]\s*y\s*)?\))\s*=(?=\s*\S))*/,
  explicit2d: /^(\s*(y|[fghy]\s*\(\s*x\s*\))\s*=(?=\s*\S))*/,
  implicit2d: /^(\s*[fgh]\s*\(\s*x\s*[,;]\s*y\s*\)\s*=(?=\s*\S))?/,
  complex: /^(\s*[zw][12]?\s*=(?=\s*\S))?/,
  constant: /^/,
};

class Tokenizer {
  private readonly tokens: Token[] = [];
  /** For each open bracket, whether it holds a list of arguments. */
  private readonly openLists: boolean[] = [];
  private readonly plain: PlainText;
  private readonly kind: FormulaKind;
  private index = 0;

  constructor(typed: string, kind: FormulaKind) {
    this.plain = toPlainText(typed);
    this.kind = kind;
  }

  run(): Token[] {
    this.rejectFractionAfterDecimal();
    this.readHeading();
    if (this.kind === 'complex') this.refuseOrderedPair();
    while (this.rest) {
      if (this.match(/^\s/)) this.index++;
      else if (this.match(/^[\d.]/)) this.readNumber();
      else if (this.match(DEGREES)) this.emit({ type: '°' }, this.match(DEGREES).length);
      else if (this.match(/^[a-zπ√∛]/)) this.readWord();
      else this.readSign();
    }
    this.emit({ type: 'end' }, 0);
    return this.tokens;
  }

  private get rest(): string {
    return this.plain.text.slice(this.index);
  }

  private get position(): number {
    return this.plain.origins[this.index];
  }

  private match(pattern: RegExp): string {
    return pattern.exec(this.rest)?.[0] ?? '';
  }

  private typedAhead(length: number): string {
    const typed = this.plain.typed.slice(this.position, this.plain.origins[this.index + length]);
    // One typed character, such as ², can stand for several plain ones.
    return typed || this.rest.slice(0, length);
  }

  private emit(body: TokenBody, length: number): void {
    this.tokens.push({ ...body, text: this.typedAhead(length), position: this.position });
    this.index += length;
  }

  private refuseSymbol(length: number): never {
    throw new NotationError(`Unknown symbol '${this.typedAhead(length)}'`, this.position);
  }

  private readHeading(): void {
    this.index += this.match(HEADINGS[this.kind]).length;
    const functionOfX = this.match(/^\s*[fgh]\s*\(\s*x\s*\)(?=\s*=)/);
    if (functionOfX && this.kind === 'implicit2d') {
      this.emit({ type: 'symbol', name: 'y' }, functionOfX.length);
    }
  }

  private rejectFractionAfterDecimal(): void {
    const match = /\d*\.\d*[¼-¾⅐-⅞]/.exec(this.plain.typed);
    if (match) throw new NotationError(`'${match[0]}' is not a number`, match.index);
  }

  private refuseOrderedPair(): void {
    const pair = /^\s*\(\s*(-?\d+),(\d+)\s*\)\s*$/.exec(this.rest);
    if (!pair) return;
    const [, first, second] = pair;
    const readings = `${first}+${second}i or ${first}.${second}`;
    throw new NotationError(`(${first},${second}) is ambiguous: write ${readings}`, this.position);
  }

  private readNumber(): void {
    // People who write decimal commas separate arguments with semicolons.
    const commasSeparate =
      this.openLists[this.openLists.length - 1] && !this.plain.text.includes(';');
    const tightComma = this.match(/^\d+,\d+/);
    if (commasSeparate && tightComma && this.listHasSpacedComma()) {
      const readings = `${tightComma.replace(',', '.')} or ${tightComma.replace(',', ', ')}`;
      throw new NotationError(`${tightComma} is ambiguous here: write ${readings}`, this.position);
    }
    const { digits, length } = readNumeral(this.rest, !commasSeparate, this.position);
    this.emit({ type: 'number', digits }, length);
  }

  private listHasSpacedComma(): boolean {
    const before = this.plain.text.slice(0, this.index);
    return /,\s[^()]*$/.test(before) || /^[^()]*,\s/.test(this.rest);
  }

  private readWord(): void {
    const word = this.match(/^([a-z]+|.)/);
    const parts = splitWord(word, this.kind);
    const unknownCount = parts.filter(({ meaning }) => !meaning).length;
    const isCalled = this.match(/^[a-z]{3,}\(/) !== '';
    const endsInFunction = parts[parts.length - 1].meaning?.type === 'function';
    if (unknownCount > 1 || (unknownCount === 1 && isCalled && !endsInFunction)) {
      this.refuseSymbol(word.length);
    }
    for (const { meaning, spelling } of parts) {
      if (!meaning) this.refuseSymbol(1);
      if (meaning.name === 'log') this.readLogarithm();
      else this.emit(meaning, spelling.length);
    }
  }

  private readLogarithm(): void {
    const withBase = this.match(/^log(_?(2|10)(?![.,]?\d)|_\((2|10)\))/);
    const otherBase = /^log(?:_\(?(\w+)|(\d+)[\s(]+[a-z(\d|])/.exec(this.rest);
    const isSubscript = /[₀-₉]/.test(this.typedAhead(4));
    if (!withBase && (otherBase || isSubscript)) {
      const base = otherBase?.[2] ?? 'b';
      throw new NotationError(
        `For a logarithm to base ${base}, write ln(…)/ln(${base})`,
        this.position,
      );
    }
    const name = withBase.includes('2') ? 'log2' : 'log';
    this.emit({ type: 'function', name }, (withBase || 'log').length);
  }

  private readSign(): void {
    const [sign] = this.rest;
    if (sign === '<' && this.kind === 'complex') return this.emit({ type: '∠' }, 1);
    if (this.match(/^([<>≤≥≠⩽⩾]|!=)/)) {
      throw new NotationError('Inequalities are not plotted', this.position);
    }
    if (this.match(/^\*\*/)) return this.emit({ type: '^' }, 2);
    if (this.match(/^==/)) return this.emit({ type: '=' }, 2);
    if (sign === ';') return this.emit({ type: ',' }, 1);
    const isKnown = SIGNS.includes(sign) || (sign === '∠' && this.kind === 'complex');
    if (!isKnown) this.refuseSymbol(sign.length);

    if (sign === '(') {
      const previous = this.tokens[this.tokens.length - 1];
      this.openLists.push(previous?.type === 'function' && 'takes' in FUNCTIONS[previous.name]);
    }
    if (sign === ')') this.openLists.pop();
    this.emit({ type: sign as Sign }, 1);
  }
}

/** Splits typed text into tokens, the last of which is `end`. Throws a NotationError. */
export function tokenize(typed: string, kind: FormulaKind): Token[] {
  return new Tokenizer(typed, kind).run();
}
