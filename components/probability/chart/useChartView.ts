import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Bounds } from '@/services/geometry/types';
import { type Fit, stillSuits } from '@/services/probability/fit';

import { TICK_FONT_SIZE } from '../../ui/theme';
import { useGlide } from '../../ui/useGlide';
import { useLayout } from '../../ui/useLayout';
import { useSize } from '../../ui/useSize';
import { type ChartFrame, chartFrame } from './chartFrame';

export interface ChartView {
  /** Null until the chart has a size. */
  frame: ChartFrame | null;
  onLayout(event: LayoutChangeEvent): void;
}

const PROJECTED_FONT_SIZE = 17;

/** Axes that stand still while held, and otherwise glide to a new fit only when they must. */
export function useChartView(fit: Fit, isHeld: boolean): ChartView {
  const [size, onLayout] = useSize();
  const fontSize = useLayout().isLarge ? PROJECTED_FONT_SIZE : TICK_FONT_SIZE;
  const [{ from, to }, setGlide] = useState({ from: null as Bounds | null, to: fit.roomy });
  const area = useGlide(from, to);
  if (!isHeld && !stillSuits(to, fit)) setGlide({ from: area, to: fit.roomy });

  const frame = useMemo(
    () => size && chartFrame(area, to, size, fontSize),
    [area, to, size, fontSize],
  );
  return { frame, onLayout };
}
