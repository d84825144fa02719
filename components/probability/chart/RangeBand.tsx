import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Range } from '@/services/geometry/types';
import { clamp } from '@/services/numbers/clamp';

import { pathData } from '../../plot2d/pathData';
import { colors } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import type { ChartFrame } from './chartFrame';

interface Props extends Range {
  frame: ChartFrame;
}

/** Marks the range from top to foot, so that it shows without colour and where the shape is flat. */
export const RangeBand = memo(function RangeBand({ frame, min, max }: Props): ReactNode {
  const { inkScale } = useLayout();
  const { xMin, xMax, yMax } = frame.area;
  const [left, right] = [clamp(min, xMin, xMax), clamp(max, xMin, xMax)];
  const band = [left, 0, left, yMax, right, yMax, right, 0];
  const edges = [min, max].filter((x) => x >= xMin && x <= xMax).map((x) => [x, 0, x, yMax]);
  return (
    <>
      <Path d={pathData([band], frame)} fill={colors.magenta} fillOpacity={0.05} />
      <Path
        d={pathData(edges, frame)}
        fill="none"
        stroke={colors.magenta}
        strokeOpacity={0.7}
        strokeWidth={inkScale}
        strokeDasharray="4 5"
      />
    </>
  );
});
