import { type ComplexValue, pointOf } from '@/services/complex/value';
import { rectForm, type Style } from '@/services/complex/writing/writeValue';
import { phraseText } from '@/services/formula/typeset/phrase';
import type { Point } from '@/services/geometry/types';

import { colors } from '../../ui/theme';
import type { Operand } from '../useOperand';
import type { Named } from './PointLabels';

export interface Vector extends Named {
  id: string;
  point: Point;
}

/** Those of a calculation's numbers that have a value. */
export function vectorsOf(
  operands: Operand[],
  resultName: string,
  result: ComplexValue | null,
): Vector[] {
  const all = [...operands, { id: 'result', name: resultName, color: colors.lime, value: result }];
  return all.flatMap(({ id, name, color, value }) =>
    value ? { id, name, color, value, point: pointOf(value) } : [],
  );
}

export function describeVectors(vectors: Vector[], style: Style): string {
  const values = vectors.map(
    ({ name, value }) => `${name} = ${phraseText(rectForm(value, style).phrase)}`,
  );
  return ['Complex plane', ...values].join(', ');
}
