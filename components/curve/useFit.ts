import type { CurveKind } from '@/services/expression/plots';
import { fitAll } from '@/services/geometry/curve/fit';
import { CURVE_GEOMETRY } from '@/services/geometry/curve/kinds';
import type { Viewport } from '@/services/geometry/types';
import { useToast } from '@/stores/hooks';

import type { PlottedCurve } from './plottedCurve';

/** The action that frames some curves, or says that it cannot. */
export function useFit(
  kind: CurveKind,
  onViewportChange: (viewport: Viewport) => void,
): (curves: PlottedCurve[]) => void {
  const toast = useToast();
  return (curves) => {
    const fitted = fitAll(curves.flatMap(({ formula }) => CURVE_GEOMETRY[kind].fit(formula) ?? []));
    if (fitted) onViewportChange(fitted);
    else toast({ message: 'Found no curve to fit the view to' });
  };
}
