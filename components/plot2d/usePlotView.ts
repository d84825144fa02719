import { useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Frame, Viewport } from '@/services/geometry/types';
import { windowOf } from '@/services/geometry/viewport';
import { useDetail } from '@/stores/hooks';

import { type GestureValue, useGestureValue } from '../ui/useGestureValue';
import { useSize } from '../ui/useSize';

export interface PlotView {
  /** What is on screen now. Null until the plot has a size. */
  frame: Frame | null;
  /** A pan or pinch is under way. */
  isMoving: boolean;
  viewport: GestureValue<Viewport>;
  onLayout(event: LayoutChangeEvent): void;
}

/**
 * The state of a Plot2D. Its caller renders on every frame of a gesture, so keep that to the plot.
 * `onViewportChange` is told when the gesture ends.
 */
export function usePlotView(
  committed: Viewport,
  onViewportChange: (viewport: Viewport) => void,
): PlotView {
  const [size, onLayout] = useSize();
  const viewport = useGestureValue(committed, onViewportChange);
  const detail = useDetail();
  const { xMin, xMax, yMin, yMax, equalScales } = viewport.value;
  const frame = useMemo(
    () => size && { bounds: windowOf({ xMin, xMax, yMin, yMax, equalScales }, size), size, detail },
    [xMin, xMax, yMin, yMax, equalScales, size, detail],
  );
  return { frame, isMoving: viewport.value !== committed, viewport, onLayout };
}
