import { DEFAULT_DOMAIN, DEFAULT_RESOLUTION, DEFAULT_VIEWPORT } from '../geometry/limits';
import type { ComplexExpression } from './complex';
import type { DistributionExpression } from './distribution';
import type { Expression, Plot } from './expression';
import type {
  ComparableExpression,
  CurveExpression,
  RevolutionExpression,
  SliceExpression,
  SurfaceExpression,
} from './plots';

/** The expression that each tab, mode and pushed screen is showing. */
export type Workspace = {
  surface3d: SurfaceExpression;
  explicit2d: CurveExpression;
  implicit2d: CurveExpression;
  slice: SliceExpression;
  revolution: RevolutionExpression;
  compareA: ComparableExpression;
  compareB: ComparableExpression;
  locus: ComplexExpression<'locus'>;
  arithmetic: ComplexExpression<'arithmetic'>;
  power: ComplexExpression<'power'>;
  roots: ComplexExpression<'roots'>;
  binomial: DistributionExpression<'binomial'>;
  normal: DistributionExpression<'normal'>;
};

export type Slot = keyof Workspace;
export type HomeSlot = Exclude<Slot, 'compareA' | 'compareB'>;

/** The id of an expression that the user has changed, which may exist nowhere else. */
export const EDITED_ID = 'edited';
/** The id of a tool's expression for as long as its source is the copy taken from a tab. */
export const COPIED_ID = 'copied';

const blank = { id: 'default', source: '' };
const surfaceParams = { domain: DEFAULT_DOMAIN, resolution: DEFAULT_RESOLUTION };
const blankCurve: CurveExpression = {
  ...blank,
  kind: 'explicit2d',
  params: { domain: DEFAULT_VIEWPORT },
};

export const DEFAULT_WORKSPACE: Workspace = {
  surface3d: { ...blank, kind: 'surface3d', params: surfaceParams },
  explicit2d: blankCurve,
  implicit2d: { ...blankCurve, kind: 'implicit2d' },
  slice: {
    ...blank,
    kind: 'surface3d',
    params: { ...surfaceParams, plane: { type: 'x', c: 0, typed: '0' } },
  },
  revolution: {
    ...blank,
    kind: 'revolution',
    params: { axis: 'x', interval: { a: 0, b: 2 }, typed: { a: '0', b: '2' } },
  },
  compareA: blankCurve,
  compareB: blankCurve,
  locus: {
    ...blank,
    kind: 'complex',
    params: { mode: 'locus', typed: { re: '1', im: '1', r: '2' } },
  },
  arithmetic: {
    ...blank,
    kind: 'complex',
    params: { mode: 'arithmetic', operator: 'multiply', typed: { z1: '2+i', z2: '1+3i' } },
  },
  power: {
    ...blank,
    kind: 'complex',
    params: { mode: 'power', k: 3, typed: { z: '1+i', k: '3' } },
  },
  roots: { ...blank, kind: 'complex', params: { mode: 'roots', n: 8, typed: { n: '8' } } },
  binomial: {
    ...blank,
    kind: 'distribution',
    params: {
      dist: {
        type: 'binomial',
        n: 20,
        p: 0.4,
        a: null,
        b: null,
        typed: { n: '20', p: '0.4', a: '', b: '' },
      },
    },
  },
  normal: {
    ...blank,
    kind: 'distribution',
    params: {
      dist: {
        type: 'normal',
        mu: 0,
        sigma: 1,
        a: null,
        b: null,
        typed: { mu: '0', sigma: '1', a: '', b: '' },
      },
    },
  },
};

/** Where an expression is shown when it stands alone. */
export function homeSlotOf(expression: Expression): HomeSlot {
  switch (expression.kind) {
    case 'surface3d':
      return expression.params.plane ? 'slice' : 'surface3d';
    case 'complex':
      return expression.params.mode;
    case 'distribution':
      return expression.params.dist.type;
    default:
      return expression.kind;
  }
}

export function isComparable(expression: Expression): expression is ComparableExpression {
  return ['surface3d', 'explicit2d', 'implicit2d'].includes(expression.kind);
}

export function fitsSlot(expression: Expression, slot: string): boolean {
  const isCompareSlot = slot === 'compareA' || slot === 'compareB';
  return isCompareSlot ? isComparable(expression) : homeSlotOf(expression) === slot;
}

/** The slots that showing a plot fills. */
export function slotsOf({ expression, compareWith }: Plot): Partial<Workspace> {
  if (compareWith && isComparable(expression) && isComparable(compareWith)) {
    return { compareA: expression, compareB: compareWith };
  }
  return { [homeSlotOf(expression)]: expression };
}
