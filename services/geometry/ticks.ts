import { range, tickStep } from 'd3-array';

import { formatNumber } from '../numbers/format';
import { decimalStep, roundToStep } from '../numbers/round';
import type { Bounds } from './types';

/** The step of 1, 2 or 5 times a power of ten that is nearest to `roughly`. */
export function tidyStep(roughly: number): number {
  return tickStep(0, roughly, 1);
}

/** The multiples of `step` from `min` to `max`, counting one that misses an end by a hair. */
export function ticksBetween(min: number, max: number, step: number): number[] {
  const hair = 1e-6;
  const counts = range(Math.ceil(min / step - hair), Math.floor(max / step + hair) + 1);
  return counts.map((count) => roundToStep(count * step, step));
}

export function tickLabel(value: number): string {
  return formatNumber(value, 13);
}

/** A coordinate with just the digits that tell it from one `precision` away. */
export function coordinateLabel(value: number, precision: number): string {
  return tickLabel(roundToStep(value, decimalStep(precision)));
}

function widenedToTidy(min: number, max: number): number[] {
  const step = tidyStep((max - min) / 20);
  return [Math.floor(min / step), Math.ceil(max / step)].map((count) =>
    roundToStep(count * step, step),
  );
}

/** A slightly larger rectangle whose edges are round numbers. */
export function tidyBounds(bounds: Bounds): Bounds {
  const [xMin, xMax] = widenedToTidy(bounds.xMin, bounds.xMax);
  const [yMin, yMax] = widenedToTidy(bounds.yMin, bounds.yMax);
  return { xMin, xMax, yMin, yMax };
}
