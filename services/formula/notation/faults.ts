import { FUNCTIONS, type FunctionName } from '../functions';
import { NotationError } from './NotationError';
import type { Token } from './tokenize';

const OPERATORS = ['+', '-', '*', '/', '^', '∠', '='];

const isOperator = (token: Token): boolean => OPERATORS.includes(token.type);

export function faultAt(token: Token, message: string): NotationError {
  return new NotationError(message, token.position);
}

/** Explains a token left over after a whole expression. */
export function strayToken(token: Token): NotationError {
  if (token.type === ')') return faultAt(token, `'${token.text}' has no opening bracket`);
  if (token.type === '=') return faultAt(token, "'=' does not belong here");
  return faultAt(token, `'${token.text}' only separates the values of min, max and mod`);
}

/** Explains why `found` stands where a value should. */
export function missingValue(previous: Token | undefined, found: Token): NotationError {
  if (previous?.type === 'function') return missingArgument(previous);
  if (previous && isOperator(previous) && isOperator(found)) {
    return faultAt(found, `Two operators in a row: '${previous.text}' and '${found.text}'`);
  }
  if (isOperator(found) || found.type === '°' || found.type === ',') {
    return faultAt(found, `Nothing comes before the '${found.text}'`);
  }
  if (!previous) return strayToken(found);
  if (previous.type === '(') return faultAt(previous, 'The brackets are empty');
  return faultAt(previous, `Nothing follows the '${previous.text}'`);
}

export function missingArgument(call: Token): NotationError {
  return faultAt(call, `${call.text} needs an argument`);
}

/** Explains a number that follows a value with no sign between them. */
export function trailingNumber(previous: Token, number: Token): NotationError {
  if (previous.type === 'number' || previous.type === '°') {
    return faultAt(number, `No operator between ${previous.text} and ${number.text}`);
  }
  const value = previous.type === 'symbol' ? previous.text : '(…)';
  const readings = `${value}^${number.text} or ${number.text}${value}`;
  return faultAt(number, `${value}${number.text} is ambiguous: write ${readings}`);
}

export function checkArgumentCount(call: Token, name: FunctionName, count: number): void {
  const { takes } = FUNCTIONS[name];
  if (!takes && count > 1) throw faultAt(call, `${call.text} takes one value`);
  if (takes === 'two' && count !== 2) {
    throw faultAt(call, `${call.text} takes two values, as in ${name}(7, 2.5)`);
  }
  if (takes === 'twoOrMore' && count < 2) {
    throw faultAt(call, `${call.text} takes two or more values, as in ${name}(1, 2)`);
  }
}
