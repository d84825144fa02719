import { remnantOf } from '@/services/geometry/coverage';
import type { HeightRange } from '@/services/geometry/surface/heightRange';
import { isCrowded, type SurfaceSamples } from '@/services/geometry/surface/sampleSurface';
import { tidyBounds } from '@/services/geometry/ticks';
import type { Bounds } from '@/services/geometry/types';
import { withinLimits } from '@/services/geometry/viewport';
import { formatNumber } from '@/services/numbers/format';

import { undefinedNotice } from '../domain/undefinedNotice';
import type { Notice } from '../ui/PlotNotice';

/** What a surface's picture leaves out, if anything. */
export function surfaceNotice(
  samples: SurfaceSamples,
  heights: HeightRange,
  onDomainChange: (domain: Bounds) => void,
): Notice | null {
  const remnant = remnantOf(samples);
  if (remnant) {
    const { bounds } = remnant;
    return undefinedNotice(
      remnant,
      bounds && (() => onDomainChange(withinLimits(tidyBounds(bounds)))),
    );
  }
  if (isCrowded(samples)) {
    return { message: 'Too many breaks to draw them all', detail: 'Try a smaller domain' };
  }
  if (heights.clipped.length === 0) return null;
  const cuts = heights.clipped.map(
    (side) => `${side === 'min' ? 'below' : 'above'} z = ${formatNumber(heights[side])}`,
  );
  return { message: `Clipped ${cuts.join(' and ')}` };
}
