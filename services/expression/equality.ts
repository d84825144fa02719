import isEqual from 'fast-deep-equal';

import type { Expression, Plot } from './expression';

/** Whether two expressions hold the same input, wherever each came from. */
export function isSameExpression(a: Expression | null, b: Expression | null): boolean {
  if (!a || !b) return a === b;
  return a.kind === b.kind && a.source === b.source && isEqual(a.params, b.params);
}

export function isSamePlot(a: Plot, b: Plot): boolean {
  return (
    isSameExpression(a.expression, b.expression) && isSameExpression(a.compareWith, b.compareWith)
  );
}
