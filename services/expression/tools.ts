import { centreOf } from '../geometry/viewport';
import { formatNumber } from '../numbers/format';
import type { Plot } from './expression';
import type { ComparableExpression, Plane } from './plots';
import { COPIED_ID, type Workspace } from './workspace';

export type Tool = 'slice' | 'revolve' | 'compare';

/** What a tool opens on, given a tab's expression. It keeps what it can of its last use. */
export function toolPlot(tool: Tool, expression: ComparableExpression, last: Workspace): Plot {
  if (tool === 'compare') {
    const source = last.compareB.kind === expression.kind ? last.compareB.source : '';
    const compareWith = { ...expression, id: last.compareB.id, source };
    return { expression: { ...expression, id: COPIED_ID }, compareWith };
  }
  if (expression.kind !== 'surface3d') {
    return {
      expression: { ...last.revolution, id: COPIED_ID, source: expression.source },
      compareWith: null,
    };
  }
  const c = Number(centreOf(expression.params.domain).x.toPrecision(6));
  const isSameSurface = last.slice.source === expression.source;
  const plane: Plane = isSameSurface
    ? last.slice.params.plane
    : { type: 'x', c, typed: formatNumber(c, 6) };
  return {
    expression: { ...expression, id: COPIED_ID, params: { ...expression.params, plane } },
    compareWith: null,
  };
}
