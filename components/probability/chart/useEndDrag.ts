import { useRef } from 'react';

import { coordinateLabel } from '@/services/geometry/ticks';
import { pixelOf } from '@/services/geometry/viewport';
import { endNear, type Ends, rangeOf } from '@/services/probability/range';

import { TOUCH_TARGET } from '../../ui/theme';
import { useSetField } from '../useField';
import type { ChartHandlers } from './Chart';
import type { ChartFrame } from './chartFrame';

/** An end snaps to the largest power of ten that spans no more than this many pixels. */
const COARSEST_SNAP = 12;

/** Lets a finger drag an end of the range, or sweep out a range where there is none. */
export function useEndDrag(
  ends: Ends,
  frame: ChartFrame | null,
  onDraggingChange: (isDragging: boolean) => void,
): ChartHandlers {
  const setField = useSetField();
  const moveTo = useRef<((x: number) => void) | null>(null);
  if (!frame) return {};

  const pixel = pixelOf(frame).x;
  const place = (name: keyof Ends, x: number): void =>
    setField(name, coordinateLabel(x, COARSEST_SNAP * pixel));

  function sweep(from: number, to: number): void {
    place('a', Math.min(from, to));
    place('b', Math.max(from, to));
  }

  return {
    onTouch(start) {
      const taken = endNear(ends, start, (pixel * TOUCH_TARGET) / 2);
      if (rangeOf(ends)) moveTo.current = taken && ((x) => place(taken, x));
      else moveTo.current = (x) => sweep(start, x);
    },
    onDrag(x) {
      onDraggingChange(true);
      moveTo.current?.(x);
    },
    onRelease() {
      moveTo.current = null;
      onDraggingChange(false);
    },
  };
}
