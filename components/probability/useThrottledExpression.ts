import { useCallback, useSyncExternalStore } from 'react';
import { useThrottledCallback } from 'use-debounce';

import type { DistributionExpression } from '@/services/expression/distribution';
import { useStores, useViewSetting } from '@/stores/hooks';

const UPDATE_MS = 100;

/** The chosen distribution, updated only as fast as numbers can be read. The chart gets every frame. */
export function useThrottledExpression(): DistributionExpression {
  const { workspace } = useStores();
  const [type] = useViewSetting('distributionType');
  const throttled = useThrottledCallback((onChange: () => void) => onChange(), UPDATE_MS);
  const subscribe = useCallback(
    (onChange: () => void) => workspace.subscribe(() => throttled(onChange)),
    [workspace, throttled],
  );
  return useSyncExternalStore(subscribe, () => workspace.getState().data[type]);
}
