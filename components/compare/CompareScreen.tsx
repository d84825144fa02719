import { type ReactNode, useMemo } from 'react';

import { useExpression } from '@/stores/hooks';

import { CurveComparison } from './CurveComparison';
import { SurfaceComparison } from './SurfaceComparison';
import { type Sides, useSide } from './useSide';

/** Two formulas in one plot. A's expression holds the kind and the domain of both. */
export function CompareScreen(): ReactNode {
  const [{ kind, params }] = useExpression('compareA');
  const a = useSide('A');
  const b = useSide('B');
  const sides = useMemo((): Sides => [a, b], [a, b]);
  if (kind === 'surface3d') return <SurfaceComparison sides={sides} {...params} />;
  return <CurveComparison sides={sides} kind={kind} viewport={params.domain} />;
}
