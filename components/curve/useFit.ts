import { useCallback } from 'react';

import type { CurveKind } from '@/services/expression/plots';
import { type ParseResult, whatIsNeeded } from '@/services/formula/parse';
import { CURVE_GEOMETRY } from '@/services/geometry/curve/kinds';
import type { Viewport } from '@/services/geometry/types';
import { useToast } from '@/stores/hooks';

/** The action that frames a curve, or says why it cannot. */
export function useFit(
  kind: CurveKind,
  formula: ParseResult,
  onViewportChange: (viewport: Viewport) => void,
): () => void {
  const toast = useToast();
  return useCallback(() => {
    const fitted = formula.compiled && CURVE_GEOMETRY[kind].fit(formula.compiled);
    if (fitted) onViewportChange(fitted);
    else toast({ message: whatIsNeeded(formula) ?? 'Found no curve to fit the view to' });
  }, [kind, formula, onViewportChange, toast]);
}
