import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { clipPolylines, polylineOf } from '@/services/geometry/polylines';
import type { Frame, Point } from '@/services/geometry/types';

import { pathData } from '../../plot2d/pathData';
import { useLayout } from '../../ui/useLayout';

interface Props {
  frame: Frame;
  points: Point[];
  color: string;
  isSolid?: boolean;
  /** Tints the shape that the points enclose. */
  isFilled?: boolean;
}

/** A thin construction line through some points. */
export function Guide({ frame, points, color, isSolid, isFilled }: Props): ReactNode {
  const { inkScale } = useLayout();
  const line = [polylineOf(points)];
  return (
    <>
      {isFilled && <Path d={pathData(line, frame)} fill={color} fillOpacity={0.09} />}
      <Path
        d={pathData(clipPolylines(line, frame.bounds), frame)}
        fill="none"
        stroke={color}
        strokeWidth={(isSolid ? 1.5 : 1.1) * inkScale}
        strokeOpacity={isSolid ? 0.9 : 0.6}
        strokeDasharray={isSolid ? undefined : '5 5'}
      />
    </>
  );
}
