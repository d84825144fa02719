import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Frame } from '@/services/geometry/types';

import { colors } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import { gridTicks, type Tick } from './axes';

export const Grid = memo(function Grid({ frame }: { frame: Frame }): ReactNode {
  const { inkScale } = useLayout();
  const { across, up } = gridTicks(frame, inkScale);
  const linesWhere = (isWanted: (tick: Tick) => boolean): string =>
    [
      ...across.filter(isWanted).map(({ pixel }) => `M${pixel.toFixed(1)} 0V${frame.size.height}`),
      ...up.filter(isWanted).map(({ pixel }) => `M0 ${pixel.toFixed(1)}H${frame.size.width}`),
    ].join('');
  return (
    <>
      <Path
        d={linesWhere(({ value }) => value !== 0)}
        fill="none"
        stroke={colors.grid}
        strokeWidth={inkScale}
      />
      <Path
        d={linesWhere(({ value }) => value === 0)}
        fill="none"
        stroke={colors.axis}
        strokeWidth={1.2 * inkScale}
      />
    </>
  );
});
