import * as v from 'valibot';

import { finiteNumber, identity, integerBetween, numberBetween } from './common';

export const DISTRIBUTION_TYPES = ['binomial', 'normal'] as const;
export const MAX_TRIALS = 1000;

/** Null is an open end. */
const range = { a: v.nullable(finiteNumber), b: v.nullable(finiteNumber) };
const typedRange = { a: v.string(), b: v.string() };

/** Each number is the last good value of its text in `typed`. */
const DistSchema = v.variant('type', [
  v.object({
    type: v.literal('binomial'),
    n: integerBetween(1, MAX_TRIALS),
    p: numberBetween(0, 1),
    ...range,
    typed: v.object({ n: v.string(), p: v.string(), ...typedRange }),
  }),
  v.object({
    type: v.literal('normal'),
    mu: finiteNumber,
    sigma: v.pipe(finiteNumber, v.gtValue(0)),
    ...range,
    typed: v.object({ mu: v.string(), sigma: v.string(), ...typedRange }),
  }),
]);

export const DistributionSchema = v.object({
  ...identity,
  kind: v.literal('distribution'),
  params: v.object({ dist: DistSchema }),
});

export type DistributionType = (typeof DISTRIBUTION_TYPES)[number];

export type Distribution<Type extends DistributionType = DistributionType> = Extract<
  v.InferOutput<typeof DistSchema>,
  { type: Type }
>;

export type DistributionExpression<Type extends DistributionType = DistributionType> = Omit<
  v.InferOutput<typeof DistributionSchema>,
  'params'
> & { params: { dist: Distribution<Type> } };
