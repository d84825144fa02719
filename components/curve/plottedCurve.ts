import type { CompiledFormula } from '@/services/formula/evaluation/compile';
import type { Contour } from '@/services/geometry/contour/traceContour';

export interface PlottedCurve {
  formula: CompiledFormula;
  color: string;
  testID: string;
  /** Tells it from another curve of the same plot. */
  name?: string;
}

export type TracedCurve = PlottedCurve & Contour;
