import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Bounds, Frame } from '@/services/geometry/types';

import { pathData } from '../plot2d/pathData';
import { colors } from '../ui/theme';

/** The plane as it looks in 3D, which shows why a section stops where it does. */
export function DomainOutline({ bounds, frame }: { bounds: Bounds; frame: Frame }): ReactNode {
  const { xMin, xMax, yMin, yMax } = bounds;
  return (
    <Path
      d={`${pathData([[xMin, yMin, xMax, yMin, xMax, yMax, xMin, yMax]], frame)}Z`}
      fill={colors.lime}
      fillOpacity={0.04}
      stroke={colors.lime}
      strokeOpacity={0.25}
    />
  );
}
