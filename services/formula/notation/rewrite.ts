import { type FunctionName, FUNCTIONS } from '../functions';
import {
  checkArgumentCount,
  faultAt,
  missingArgument,
  missingValue,
  strayToken,
  trailingNumber,
} from './faults';
import type { Token } from './tokenize';

const isRadical = (token: Token): boolean =>
  token.type === 'function' && (token.name === 'sqrt' || token.name === 'cbrt');

const isVariable = (token: Token): boolean =>
  token.type === 'symbol' && (token.name === 'x' || token.name === 'y');

/** Each method takes one construct off the tokens and returns its strict spelling. */
class Rewriter {
  private readonly tokens: Token[];
  private index = 0;
  private insideBars = false;

  constructor(tokens: Token[]) {
    this.tokens = tokens;
  }

  whole(allowsEquation: boolean): string {
    let text = this.sum();
    if (allowsEquation && this.accept('=')) {
      text += `==${this.sum()}`;
      if (this.sees('=')) throw faultAt(this.next, "More than one '='");
    }
    if (!this.sees('end')) throw strayToken(this.next);
    return text;
  }

  private get next(): Token {
    return this.tokens[this.index];
  }

  private sees(...types: Token['type'][]): boolean {
    return types.includes(this.next.type);
  }

  private take(): Token {
    return this.tokens[this.index++];
  }

  private accept(type: Token['type']): boolean {
    const isThere = this.sees(type);
    if (isThere) this.index++;
    return isThere;
  }

  private sum(): string {
    let text = this.polar();
    while (this.sees('+', '-')) text += this.take().type + this.polar();
    return text;
  }

  private polar(): string {
    const modulus = this.product();
    if (!this.accept('∠')) return modulus;
    const angle = this.product();
    if (this.sees('∠')) throw faultAt(this.next, 'Put each polar number in its own brackets');
    return `polar(${modulus},${angle})`;
  }

  private product(): string {
    let text = this.signed();
    while (this.sees('*', '/') || this.seesFactor()) {
      text += this.sees('*', '/') ? this.take().type + this.signed() : this.impliedFactor();
    }
    return text;
  }

  private seesFactor(): boolean {
    return this.sees('number', 'symbol', 'function', '(') || (this.sees('|') && !this.insideBars);
  }

  private impliedFactor(): string {
    const previous = this.tokens[this.index - 1];
    // Engineers write 3 + j4; any other trailing number may be an exponent that lost its place.
    const followsUnit = previous.type === 'symbol' && previous.name === 'i';
    if (this.sees('number') && !followsUnit) throw trailingNumber(previous, this.next);
    return `*${this.power()}`;
  }

  private signed(): string {
    if (this.accept('+')) return this.signed();
    return this.accept('-') ? `-${this.signed()}` : this.power();
  }

  private power(): string {
    let base = this.primary();
    if (this.accept('°')) base = `degrees(${base})`;
    if (this.sees('°')) throw faultAt(this.next, "More than one '°'");
    return this.accept('^') ? `${base}^${this.signed()}` : base;
  }

  private primary(): string {
    const token = this.take();
    switch (token.type) {
      case 'number':
        return `literal("${token.digits}")`;
      case 'symbol':
        return token.name;
      case 'function':
        return this.call(token, token.name);
      case '(':
        return `(${this.enclosed(token, ')', () => this.sum())})`;
      case '|':
        return `abs(${this.enclosed(token, '|', () => this.sum())})`;
      default:
        throw missingValue(this.tokens[this.index - 2], token);
    }
  }

  /** Reads up to `closer`. Whatever is still open at the end closes itself. */
  private enclosed<Content>(opener: Token, closer: ')' | '|', read: () => Content): Content {
    const wasInsideBars = this.insideBars;
    this.insideBars = closer === '|';
    const content = read();
    this.insideBars = wasInsideBars;
    if (this.accept(closer) || this.sees('end')) return content;
    if (this.sees(',')) throw strayToken(this.next);
    throw faultAt(opener, `'${opener.text}' is not closed`);
  }

  private call(token: Token, name: FunctionName): string {
    if (!this.accept('^')) return `${name}(${this.arguments(token, name)})`;

    const exponent = (this.accept('-') ? '-' : '') + this.primary();
    if (!/^[-(]*literal\("1"\)+$/.test(exponent) || !exponent.includes('-')) {
      return `pow(${name}(${this.arguments(token, name)}),${exponent})`;
    }
    const { inverse } = FUNCTIONS[name];
    if (!inverse) {
      throw faultAt(token, `${name}⁻¹ is not available; for the reciprocal, write 1/${name}(…)`);
    }
    return `${inverse}(${this.arguments(token, name)})`;
  }

  private arguments(call: Token, name: FunctionName): string {
    const list = this.sees('(') ? this.bracketedArguments(call) : [this.bareArgument(call)];
    checkArgumentCount(call, name, list.length);
    return list.join(',');
  }

  private bracketedArguments(call: Token): string[] {
    return this.enclosed(this.take(), ')', () => {
      if (this.sees(')', 'end')) throw missingArgument(call);
      const list = [this.sum()];
      while (this.accept(',')) list.push(this.sum());
      return list;
    });
  }

  /** √2x is √2·x, while sin 2x is sin(2x) and sin π/6 is sin(π/6). */
  private bareArgument(call: Token): string {
    if (this.sees('end')) throw missingArgument(call);
    if (isRadical(call) || this.sees('|')) return this.signed();
    const start = this.index;
    let text = this.signed();
    while (this.seesDivisionByNumber() || this.continuesArgument(start)) {
      text += this.accept('/') ? `/${this.power()}` : this.impliedFactor();
    }
    return text;
  }

  private seesDivisionByNumber(): boolean {
    return this.sees('/') && this.tokens[this.index + 1].type === 'number';
  }

  /** A coefficient takes a bracket or root with it, as in sin 2(x+1); sin x (x+1) is a product. */
  private continuesArgument(start: number): boolean {
    if (!this.seesFactor() || this.tokens[this.index - 1].type === '°') return false;
    if (this.sees('symbol', 'number')) return true;
    if (this.sees('function') && !isRadical(this.next)) return false;
    return !this.tokens.slice(start, this.index).some(isVariable);
  }
}

/**
 * Spells the tokens out in the strict syntax that mathjs reads: every product has its sign and
 * every function its brackets. What mathjs has no syntax for becomes a call: `polar(r, θ)`,
 * `degrees(a)`, and `literal("0.1")`, which keeps a number's digits. Throws a NotationError.
 */
export function rewrite(tokens: Token[], allowsEquation: boolean): string {
  return new Rewriter(tokens).whole(allowsEquation);
}
