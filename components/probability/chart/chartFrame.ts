import { tickLabel, ticksBetween, tidyStep } from '@/services/geometry/ticks';
import { FULL_DETAIL } from '@/services/geometry/detail';
import type { Bounds, Frame, Size } from '@/services/geometry/types';
import { pixelOf, spansOf } from '@/services/geometry/viewport';
import { clamp } from '@/services/numbers/clamp';

import { widthOfLabel } from '../../plot2d/axes';

export interface ChartFrame extends Frame {
  /** The part of the window that holds the marks. The rest is margins for the numbers. */
  area: Bounds;
  /** Of the axes' numbers. */
  fontSize: number;
}

// In ems of the axes' numbers.
const MARGIN = { top: 3, bottom: 2.2, left: 1.6, right: 1.4 };
const TICK_SPACING = { across: 3.4, up: 5 };

function widestLabel(values: number[], fontSize: number): number {
  return Math.max(0, ...values.map((value) => widthOfLabel(tickLabel(value), fontSize)));
}

export function ticksUp({ yMax }: Bounds, { height }: Size, fontSize: number): number[] {
  const share = clamp((TICK_SPACING.up * fontSize) / height, 1 / 6, 1 / 2);
  return ticksBetween(0, yMax, tidyStep(share * yMax));
}

/** The closest ticks whose numbers stay apart. */
export function ticksAcross(frame: ChartFrame, leastStep: number): number[] {
  const { area, fontSize } = frame;
  const pixel = pixelOf(frame).x;
  for (let spacing = TICK_SPACING.across * fontSize; spacing < frame.size.width; spacing *= 1.5) {
    const step = Math.max(tidyStep(spacing * pixel), leastStep);
    const ticks = ticksBetween(area.xMin, area.xMax, step);
    if (widestLabel(ticks, fontSize) + fontSize <= step / pixel) return ticks;
  }
  return [];
}

/** Puts margins around an area. They suit the area that it is gliding to, so that they don't shake. */
export function chartFrame(area: Bounds, goal: Bounds, size: Size, fontSize: number): ChartFrame {
  const numbers = widestLabel(ticksUp(goal, size, fontSize), fontSize);
  const left = numbers + MARGIN.left * fontSize;
  const right = MARGIN.right * fontSize;
  const [top, bottom] = [MARGIN.top * fontSize, MARGIN.bottom * fontSize];
  const spans = spansOf(area);
  const pixel = {
    x: spans.x / Math.max(size.width - left - right, 1),
    y: spans.y / Math.max(size.height - top - bottom, 1),
  };
  const bounds = {
    xMin: area.xMin - left * pixel.x,
    xMax: area.xMax + right * pixel.x,
    yMin: area.yMin - bottom * pixel.y,
    yMax: area.yMax + top * pixel.y,
  };
  return { bounds, size, detail: FULL_DETAIL, area, fontSize };
}
