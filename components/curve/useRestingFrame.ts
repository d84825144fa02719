import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { FULL_DETAIL } from '@/services/geometry/detail';
import type { Frame, Size, Viewport } from '@/services/geometry/types';
import { windowOf } from '@/services/geometry/viewport';

const REST_MS = 100;

/** What a plot shows once it has stopped moving, for work that no gesture should wait on. */
export function useRestingFrame(viewport: Viewport, size: Size | null): Frame | null {
  const frame = useMemo(
    () => size && { bounds: windowOf(viewport, size), size, detail: FULL_DETAIL },
    [viewport, size],
  );
  return useDebounce(frame, REST_MS)[0];
}
