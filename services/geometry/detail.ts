import { clamp } from '../numbers/clamp';

export const FULL_DETAIL = 1;

const SLOW_RENDER_MS = 50;
const FRAME_MS = 16;
const LEAST_DETAIL = 0.25;

/**
 * The share of its full resolution at which a plot draws next, given that its last render, at
 * `detail`, took `renderMs`. A slow render lowers it during interaction, and rest restores it.
 */
export function nextDetail(detail: number, renderMs: number, isInteracting: boolean): number {
  if (!isInteracting) return FULL_DETAIL;
  if (renderMs <= SLOW_RENDER_MS) return detail;
  // Work grows with the square of the resolution.
  return clamp(detail * Math.sqrt(FRAME_MS / renderMs), LEAST_DETAIL, detail);
}
