import { formatNumber } from '../numbers/format';
import type { ComplexOperator, ComplexParams } from './complex';
import type { Distribution } from './distribution';
import type { Expression, Plot } from './expression';
import { type HomeSlot, homeSlotOf } from './workspace';

export type PlotKind = HomeSlot | 'compare';

export const KIND_NAMES: Record<PlotKind, string> = {
  surface3d: 'Surface',
  explicit2d: 'Curve',
  implicit2d: 'Implicit curve',
  slice: 'Cross section',
  revolution: 'Revolution',
  compare: 'Compare',
  locus: 'Complex locus',
  arithmetic: 'Complex arithmetic',
  power: 'Complex power',
  roots: 'Roots of unity',
  binomial: 'Binomial',
  normal: 'Normal',
};

export function kindOf({ expression, compareWith }: Plot): PlotKind {
  return compareWith ? 'compare' : homeSlotOf(expression);
}

export const OPERATOR_SIGNS: Record<ComplexOperator, string> = {
  add: '+',
  subtract: '−',
  multiply: '×',
  divide: '÷',
};

/** What stands before "=" in each kind of formula. */
export const LEFT_SIDES = { surface3d: 'z', explicit2d: 'y', implicit2d: '0', revolution: 'y' };

function asEquation(kind: keyof typeof LEFT_SIDES, source: string): string {
  return source.includes('=') ? source.trim() : `${LEFT_SIDES[kind]} = ${source.trim()}`;
}

/** What a screen reader calls the plot of a formula, or of none. */
export function describeGraph(kind: keyof typeof LEFT_SIDES, source: string): string {
  return source === '' ? 'Empty graph' : `Graph of ${asEquation(kind, source)}`;
}

function describeComplex(params: ComplexParams): string {
  switch (params.mode) {
    case 'locus':
      return `Circle about (${params.typed.re}, ${params.typed.im}), r = ${params.typed.r}`;
    case 'arithmetic':
      return `(${params.typed.z1}) ${OPERATOR_SIGNS[params.operator]} (${params.typed.z2})`;
    case 'power':
      return `(${params.typed.z})^${params.k}`;
    case 'roots':
      return `Roots of unity, n = ${params.n}`;
  }
}

function describeDistribution({ type, typed }: Distribution): string {
  return type === 'binomial'
    ? `Binomial, n = ${typed.n}, p = ${typed.p}`
    : `Normal, μ = ${typed.mu}, σ = ${typed.sigma}`;
}

/** An expression on one line of plain text, such as "y = sin(x)". */
export function describeExpression({ kind, source, params }: Expression): string {
  if (kind === 'complex') return describeComplex(params);
  if (kind === 'distribution') return describeDistribution(params.dist);
  if (kind === 'revolution') return `${asEquation(kind, source)} about the ${params.axis}-axis`;
  if (kind === 'surface3d' && params.plane) {
    return `${source.trim()} sliced at ${params.plane.type} = ${formatNumber(params.plane.c)}`;
  }
  return asEquation(kind, source);
}

export function describePlot({ expression, compareWith }: Plot): string {
  if (!compareWith) return describeExpression(expression);
  const sources = [expression, compareWith].map(({ source }) => source.trim());
  return sources.filter(Boolean).join(' and ');
}
