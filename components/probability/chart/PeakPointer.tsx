import type { ReactNode } from 'react';

import { clamp } from '@/services/numbers/clamp';
import { formatNumber } from '@/services/numbers/format';

import { Callout } from '../../plot2d/Callout';
import type { ChartFrame } from './chartFrame';

/** Says where the peak has gone, once a slider has pushed it off the held axes. */
export function PeakPointer({ frame, peak }: { frame: ChartFrame; peak: number }): ReactNode {
  const { xMin, xMax, yMax } = frame.area;
  const edge = clamp(peak, xMin, xMax);
  if (edge === peak) return null;
  const place = `Peak at ${formatNumber(peak)}`;
  const text = peak < edge ? `← ${place}` : `${place} →`;
  return <Callout frame={frame} point={{ x: edge, y: yMax / 2 }} text={text} />;
}
