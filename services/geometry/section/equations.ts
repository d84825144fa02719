import { numeral } from '../../formula/build';
import { parseFormula } from '../../formula/parse';
import { substitute } from '../../formula/substitute';
import type { Tree } from '../../formula/tree';
import type { Phrase } from '../../formula/typeset/phrase';
import { tickLabel } from '../ticks';
import type { Section } from './traceSection';

/** c as it was typed, so that π/4 stays π/4, unless the text no longer gives that value. */
function writtenValue(c: number, typed: string): Tree {
  if (typed === tickLabel(c)) return numeral(c);
  const { tree, compiled } = parseFormula(typed, 'constant');
  return tree && compiled?.(0) === c ? tree : numeral(c);
}

export function sectionEquations(
  { tree, plane }: Section,
  typedC: string,
): Record<'plane' | 'curve', Phrase> {
  const c = writtenValue(plane.c, typedC);
  return {
    plane: [`${plane.type} = `, c],
    curve: plane.type === 'z' ? [tree, ' = ', c] : ['z = ', substitute(tree, plane.type, c)],
  };
}
