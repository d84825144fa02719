import { useMemo } from 'react';

import type { CompiledFormula } from '@/services/formula/evaluation/compile';
import type { Remnant } from '@/services/geometry/coverage';
import { CURVE_GEOMETRY } from '@/services/geometry/curve/kinds';
import { alongX } from '@/services/geometry/profile';
import type { Ends } from '@/services/geometry/solid/readInterval';
import type { Revolution } from '@/services/geometry/solid/revolution';
import { shapeSolid, type Solid } from '@/services/geometry/solid/shapeSolid';

interface Revolved {
  revolution: Revolution | null;
  solid: Solid | null;
  remnant: Remnant | null;
}

export function useSolid(
  formula: CompiledFormula | null,
  axis: Revolution['axis'],
  { a, b }: Ends<number>,
): Revolved {
  return useMemo(() => {
    if (!formula) return { revolution: null, solid: null, remnant: null };
    const revolution = { curve: alongX(formula), axis, interval: { min: a, max: b } };
    const solid = shapeSolid(revolution);
    const bounds = { ...solid.flat.viewport, xMin: a, xMax: b };
    return { revolution, solid, remnant: CURVE_GEOMETRY.explicit2d.remnant(formula, bounds) };
  }, [formula, axis, a, b]);
}
