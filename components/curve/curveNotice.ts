import type { CurveKind } from '@/services/expression/plots';
import type { CompiledFormula } from '@/services/formula/evaluation/compile';
import type { Contour } from '@/services/geometry/contour/traceContour';
import { CURVE_GEOMETRY } from '@/services/geometry/curve/kinds';
import type { Bounds } from '@/services/geometry/types';

import { undefinedNotice } from '../domain/undefinedNotice';
import type { Notice } from '../ui/PlotNotice';

/** Why a curve's picture is empty or nearly so, if it is. */
export function curveNotice(
  kind: CurveKind,
  formula: CompiledFormula,
  traced: Contour,
  bounds: Bounds,
  fit: () => void,
): Notice | null {
  const remnant = CURVE_GEOMETRY[kind].remnant(formula, bounds);
  if (remnant) return undefinedNotice(remnant, fit);
  if (traced.isEverywhere)
    return {
      message: 'Every point solves this equation',
      detail: 'Its sides are equal wherever they are defined in view',
    };
  if (traced.polylines.length > 0) return null;
  const message =
    kind === 'explicit2d' ? 'The curve is out of view' : 'No point in view solves this equation';
  return { message, action: { label: 'Fit', run: fit } };
}
