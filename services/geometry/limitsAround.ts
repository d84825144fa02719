import type { Bounds } from './types';
import { centreOf, spansOf, type ViewLimits } from './viewport';

/** Limits for a view that is fitted to heights, which can be far longer or shorter than a domain. */
export function limitsAround(home: Bounds): ViewLimits {
  const spans = spansOf(home);
  const centre = centreOf(home);
  const maxSpan = 10 * Math.max(spans.x, spans.y);
  return {
    minSpan: Math.min(spans.x, spans.y) / 1000,
    maxSpan,
    reach: Math.hypot(centre.x, centre.y) + maxSpan,
  };
}
