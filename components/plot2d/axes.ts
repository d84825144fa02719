import { coordinateLabel, tickLabel, ticksBetween, tidyStep } from '@/services/geometry/ticks';
import type { Frame } from '@/services/geometry/types';
import { pixelOf, toPixels } from '@/services/geometry/viewport';

import { TICK_FONT_SIZE } from '../ui/theme';

export interface Axes {
  /** The variables along each axis. */
  across: string;
  up: string;
  /** Upright words to show in place of the variables, such as Re and Im. */
  titles?: [string, string];
  /** Writes the numbers of the upright axis. */
  labelUp?(value: number): string;
}

export const XY_AXES: Axes = { across: 'x', up: 'y' };

/** The window in words, to a pixel's precision. */
export function describeWindow(frame: Frame, { across, up }: Axes): string {
  const { xMin, xMax, yMin, yMax } = frame.bounds;
  const pixel = pixelOf(frame);
  const [left, right] = [xMin, xMax].map((x) => coordinateLabel(x, pixel.x));
  const [bottom, top] = [yMin, yMax].map((y) => coordinateLabel(y, pixel.y));
  return `${across} from ${left} to ${right}, ${up} from ${bottom} to ${top}`;
}

export interface Tick {
  value: number;
  pixel: number;
}

const TICK_SPACING = 58;
const DIGIT_WIDTH = 0.62;

export function widthOfLabel(text: string, fontSize: number): number {
  return text.length * DIGIT_WIDTH * fontSize;
}

/** The grid lines in view, far enough apart for their numbers. Equal scales give square cells. */
export function gridTicks(frame: Frame, inkScale: number): { across: Tick[]; up: Tick[] } {
  const { xMin, xMax, yMin, yMax } = frame.bounds;
  const pixel = pixelOf(frame);
  const xsApart = (pixels: number): number[] =>
    ticksBetween(xMin, xMax, tidyStep(pixels * pixel.x));
  const widths = xsApart(TICK_SPACING * inkScale).map((x) =>
    widthOfLabel(tickLabel(x), TICK_FONT_SIZE),
  );
  const spacing = inkScale * Math.max(TICK_SPACING, ...widths.map((width) => 1.7 * width));
  const ys = ticksBetween(yMin, yMax, tidyStep(spacing * pixel.y));
  return {
    across: xsApart(spacing).map((x) => ({ value: x, pixel: toPixels(frame, { x, y: 0 }).x })),
    up: ys.map((y) => ({ value: y, pixel: toPixels(frame, { x: 0, y }).y })),
  };
}
