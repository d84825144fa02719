import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Frame } from '@/services/geometry/types';

import { pathData } from '../plot2d/pathData';
import { useLayout } from '../ui/useLayout';
import type { TracedCurve } from './plottedCurve';

/** A curve again, in dashes. They show only where something else has covered it. */
export function Dashes({ curve, frame }: { curve: TracedCurve; frame: Frame }): ReactNode {
  const { inkScale } = useLayout();
  return (
    <Path
      d={pathData(curve.polylines, frame)}
      fill="none"
      stroke={curve.color}
      strokeWidth={2.5 * inkScale}
      strokeLinejoin="round"
      strokeDasharray={[10 * inkScale, 10 * inkScale]}
    />
  );
}
