import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Reading } from '@/services/geometry/curve/reading';
import type { Frame } from '@/services/geometry/types';
import { toPixels } from '@/services/geometry/viewport';

import { pathData } from '../plot2d/pathData';
import { Ring } from '../plot2d/Ring';
import { colors } from '../ui/theme';
import { useLayout } from '../ui/useLayout';

interface Props {
  marks: Reading[];
  selected: Reading | null;
  frame: Frame;
}

/** Rings at points of a plot. However many there are, a pan moves just two paths. */
export function PointMarks({ marks, selected, frame }: Props): ReactNode {
  const { inkScale } = useLayout();
  const dots = pathData(
    marks.map(({ point }) => [point.x, point.y]),
    frame,
  );
  const at = selected && toPixels(frame, selected.point);
  return (
    <>
      {marks.length > 0 && (
        <>
          <Path
            testID="marks"
            d={dots}
            stroke={colors.lime}
            strokeWidth={12.5 * inkScale}
            strokeLinecap="round"
          />
          <Path
            d={dots}
            stroke={colors.background}
            strokeWidth={7.5 * inkScale}
            strokeLinecap="round"
          />
        </>
      )}
      {at && (
        <>
          <Circle cx={at.x} cy={at.y} r={12 * inkScale} fill={colors.lime} fillOpacity={0.22} />
          <Ring at={at} color={colors.lime} />
        </>
      )}
    </>
  );
}
