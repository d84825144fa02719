import { angleOf, angleOfCosPlusISin } from '../../formula/angles';
import { MAX_FORMULA_LENGTH } from '../../formula/parse';
import { toText } from '../../formula/toText';
import { hasRounding, someNode, type Tree } from '../../formula/tree';
import { phraseText } from '../../formula/typeset/phrase';
import { isZero, type ComplexValue } from '../value';
import { polarForm, type Style, writeBrief } from './writeValue';

export interface PolarSpelling {
  sign: '∠' | 'cis' | 'e';
  isInDegrees: boolean;
}

function polarSignOf(tree: Tree): PolarSpelling['sign'] | null {
  if (tree.type === 'negate') return polarSignOf(tree.operand);
  if (tree.type === 'call' && tree.name === 'cis') return 'cis';
  if (tree.type === 'call') return tree.name === 'exp' && angleOf(tree) ? 'e' : null;
  if (tree.type !== 'binary') return null;
  const { operator, left, right } = tree;
  if (operator === '∠') return '∠';
  if (operator === '^') return angleOf(tree) ? 'e' : null;
  if (operator === '*' || operator === '/') return polarSignOf(right) ?? polarSignOf(left);
  return angleOfCosPlusISin(tree) ? 'cis' : null;
}

/** How a number was typed in polar form, or null if it was not. */
export function polarSpellingOf(tree: Tree | null): PolarSpelling | null {
  const sign = tree && polarSignOf(tree);
  return tree && sign && { sign, isInDegrees: someNode(tree, ({ type }) => type === 'degrees') };
}

const BARE_ANGLE = /(?:[∠<]|cis)\s*\(?\s*([-−–]?\d+(?:[.,]\d+)?)(?=\s*(?:$|[-−–+]|\)(?!\s*°)))/gi;

/** For an angle too large to have been meant in radians: the same text with ° after it. */
export function degreesSuggestion(typed: string): { label: string; text: string } | null {
  const match = [...typed.matchAll(BARE_ANGLE)].find(
    ([, angle]) => Number.parseInt(angle.replace(/^\D/, ''), 10) > 2 * Math.PI,
  );
  if (!match) return null;
  const end = match.index + match[0].length;
  return {
    label: `Did you mean ${match[1]}°?`,
    text: `${typed.slice(0, end)}°${typed.slice(end)}`,
  };
}

/**
 * Text for a field that has the whole of a value: an exact form, or else the calculation that gave
 * it. Only if neither fits is it every digit of the float.
 */
export function textToReuse(
  z: ComplexValue,
  calculation: string,
  prefersPolar: boolean,
  style: Style,
): string {
  const inFull = { ...style, longest: MAX_FORMULA_LENGTH / 3, figures: 16 };
  const rect = writeBrief({ re: { ...z.re, error: 0 }, im: { ...z.im, error: 0 } }, inFull);
  const polar = phraseText(polarForm(z, inFull).phrase);
  const isPolarExact = !isZero(z) && !polar.includes('≈');
  if (isPolarExact && (prefersPolar || hasRounding(rect))) return polar;
  return hasRounding(rect) && calculation.length <= MAX_FORMULA_LENGTH ? calculation : toText(rect);
}
