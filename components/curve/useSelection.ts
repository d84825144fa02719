import { useCallback, useState } from 'react';

import type { Reading } from '@/services/geometry/curve/reading';

import type { PlottedCurve } from './plottedCurve';

/** The point that was last tapped, for as long as the curves stay the same. */
export function useSelection(
  curves: PlottedCurve[],
): [Reading | null, (reading: Reading | null) => void] {
  const [tapped, setTapped] = useState<{ curves: PlottedCurve[]; reading: Reading | null }>();
  const select = useCallback((reading: Reading | null) => setTapped({ curves, reading }), [curves]);
  return [tapped?.curves === curves ? tapped.reading : null, select];
}
