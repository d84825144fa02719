import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import type { Point } from '@/services/geometry/types';

import { colors } from '../ui/theme';
import { useLayout } from '../ui/useLayout';

/** Marks one pixel of a plot. */
export function Ring({ at, color }: { at: Point; color: string }): ReactNode {
  const { inkScale } = useLayout();
  return (
    <Circle
      cx={at.x}
      cy={at.y}
      r={5 * inkScale}
      fill={colors.background}
      stroke={color}
      strokeWidth={2.5 * inkScale}
    />
  );
}
