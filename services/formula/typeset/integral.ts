import { toText } from '../toText';
import type { Tree } from '../tree';
import { gap, italic, type MathBox, overlay, placed, row, shape } from './box';
import { layoutTree } from './layoutTree';
import { layoutPhrase, type Phrase, phraseText } from './phrase';

/** factor · ∫ integrand d(variable), between two limits. */
export interface WrittenIntegral {
  factor: Tree;
  from: Tree;
  to: Tree;
  integrand: Phrase;
  variable: string;
}

const LIMIT_SCALE = 0.66;

// The font's own sign is one line high, and turns heavy when it is enlarged.
const SIGN_OUTLINE = [
  'M0.36 -0.26C0.43 -0.86 0.52 -1.24 0.76 -1.24C0.92 -1.24 0.94 -1.06 0.83 -1.06',
  'C0.74 -1.06 0.78 -1.19 0.72 -1.19C0.59 -1.19 0.55 -0.8 0.49 -0.26',
  'C0.42 0.34 0.33 0.72 0.09 0.72C-0.07 0.72 -0.09 0.54 0.02 0.54',
  'C0.11 0.54 0.07 0.67 0.13 0.67C0.26 0.67 0.3 0.28 0.36 -0.26z',
].join('');

export function layoutIntegral(integral: WrittenIntegral): MathBox {
  const { factor, from, to, integrand, variable } = integral;
  const sign = overlay(
    shape(SIGN_OUTLINE, 0.9, 1.24, 0.72),
    placed(layoutTree(to, 'inline'), 1, -0.82, LIMIT_SCALE),
    placed(layoutTree(from, 'inline'), 0.52, 0.72, LIMIT_SCALE),
  );
  const differential = italic(`d${variable}`);
  const space = gap(0.2);
  return row(layoutTree(factor), space, sign, space, layoutPhrase(integrand), space, differential);
}

export function integralText({ factor, from, to, integrand, variable }: WrittenIntegral): string {
  const limits = `from ${toText(from)} to ${toText(to)}`;
  return `${toText(factor)} times the integral ${limits} of ${phraseText(integrand)} d${variable}`;
}
