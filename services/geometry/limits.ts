import type { Bounds, Viewport } from './types';

export const MIN_SPAN = 0.01;
export const MAX_SPAN = 1000;

export const MIN_RESOLUTION = 20;
export const MAX_RESOLUTION = 150;
export const DEFAULT_RESOLUTION = 60;

export const MIN_ZOOM = 0.4;
export const MAX_ZOOM = 8;

export const DEFAULT_DOMAIN: Bounds = { xMin: -5, xMax: 5, yMin: -5, yMax: 5 };
export const DEFAULT_VIEWPORT: Viewport = { ...DEFAULT_DOMAIN, equalScales: true };

/** Values beyond this size are gaps, like those that are not finite. */
export const MAX_PLOTTED_VALUE = 1e6;

export function isGap(value: number): boolean {
  return !(value >= -MAX_PLOTTED_VALUE && value <= MAX_PLOTTED_VALUE);
}

/** Why [min, max] cannot be a domain or an interval, or null if it can. */
export function spanError(
  min: number,
  max: number,
  minName: string,
  maxName: string,
): string | null {
  if (!(min < max)) return `${minName} must be less than ${maxName}`;
  if (isGap(min) || isGap(max)) return 'Both ends must be between −10⁶ and 10⁶';
  // Rounded, so that 1 to 1.01 counts as the 0.01 that was meant.
  const span = Number((max - min).toPrecision(7));
  if (span < MIN_SPAN || span > MAX_SPAN)
    return `The span must be between ${MIN_SPAN} and ${MAX_SPAN}`;
  return null;
}

export function boundsError({ xMin, xMax, yMin, yMax }: Bounds): string | null {
  return spanError(xMin, xMax, 'x min', 'x max') ?? spanError(yMin, yMax, 'y min', 'y max');
}
