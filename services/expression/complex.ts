import * as v from 'valibot';

import { identity, integerBetween } from './common';

export const COMPLEX_MODES = ['locus', 'arithmetic', 'power', 'roots'] as const;
export const COMPLEX_OPERATORS = ['add', 'subtract', 'multiply', 'divide'] as const;
export const MAX_POWER = 10;
export const MAX_ROOTS = 48;

/** Complex values are kept as typed, since floats would lose their exact forms. */
const ParamsSchema = v.variant('mode', [
  v.object({
    mode: v.literal('locus'),
    typed: v.object({ re: v.string(), im: v.string(), r: v.string() }),
  }),
  v.object({
    mode: v.literal('arithmetic'),
    operator: v.picklist(COMPLEX_OPERATORS),
    typed: v.object({ z1: v.string(), z2: v.string() }),
  }),
  v.object({
    mode: v.literal('power'),
    k: integerBetween(-MAX_POWER, MAX_POWER),
    typed: v.object({ z: v.string(), k: v.string() }),
  }),
  v.object({
    mode: v.literal('roots'),
    n: integerBetween(1, MAX_ROOTS),
    typed: v.object({ n: v.string() }),
  }),
]);

export const ComplexSchema = v.object({
  ...identity,
  kind: v.literal('complex'),
  params: ParamsSchema,
});

export type ComplexMode = (typeof COMPLEX_MODES)[number];
export type ComplexOperator = (typeof COMPLEX_OPERATORS)[number];

export type ComplexParams<Mode extends ComplexMode = ComplexMode> = Extract<
  v.InferOutput<typeof ParamsSchema>,
  { mode: Mode }
>;

export type ComplexExpression<Mode extends ComplexMode = ComplexMode> = Omit<
  v.InferOutput<typeof ComplexSchema>,
  'params'
> & { params: ComplexParams<Mode> };
