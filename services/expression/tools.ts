import { parseFormula } from '../formula/parse';
import { MIN_RESOLUTION } from '../geometry/limits';
import { boxOver } from '../geometry/space/box';
import { heightRangeOf } from '../geometry/surface/heightRange';
import { sampleSurface } from '../geometry/surface/sampleSurface';
import type { Plot } from './expression';
import { fitPlaneToBox } from './fitPlane';
import type { ComparableExpression, Plane, SliceExpression, SurfaceExpression } from './plots';
import { COPIED_ID, type Workspace } from './workspace';

export type Tool = 'slice' | 'revolve' | 'compare';

function chooseInitialPlane({ source, params }: SurfaceExpression, last: SliceExpression): Plane {
  const { compiled } = parseFormula(source, 'surface3d');
  if (!compiled || source === last.source) return last.params.plane;
  const heights = heightRangeOf([sampleSurface(compiled, params.domain, MIN_RESOLUTION)]);
  return fitPlaneToBox(last.params.plane, boxOver(params.domain, heights));
}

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
  const plane = chooseInitialPlane(expression, last.slice);
  return {
    expression: { ...expression, id: COPIED_ID, params: { ...expression.params, plane } },
    compareWith: null,
  };
}
