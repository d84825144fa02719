import { useMemo } from 'react';

import { hasDecimals, type Style, styleFor } from '@/services/complex/writing/writeValue';
import type { Tree } from '@/services/formula/tree';
import { useViewSetting } from '@/stores/hooks';

/** How to write the values that come of these inputs. */
export function useStyle(...inputs: (Tree | null)[]): Style {
  const [angleUnit] = useViewSetting('angleUnit');
  const [argumentRange] = useViewSetting('argumentRange');
  const prefersDecimals = inputs.some(hasDecimals);
  return useMemo(
    () => styleFor({ angleUnit, argumentRange }, prefersDecimals),
    [angleUnit, argumentRange, prefersDecimals],
  );
}
