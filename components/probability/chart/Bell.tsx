import type { ReactNode } from 'react';

import type { Range } from '@/services/geometry/types';
import { clamp } from '@/services/numbers/clamp';
import { areaUnder, bellCurve } from '@/services/probability/bell';
import type { Normal } from '@/services/probability/normal';

import { GlowPath } from '../../plot2d/GlowPath';
import { pathData } from '../../plot2d/pathData';
import { colors } from '../../ui/theme';
import type { ChartFrame } from './chartFrame';
import { FadingFill } from './FadingFill';

interface Props {
  frame: ChartFrame;
  normal: Normal;
  shaded: Range | null;
}

export function Bell({ frame, normal, shaded }: Props): ReactNode {
  const { xMin, xMax } = frame.area;
  const curve = bellCurve(normal, { min: xMin, max: xMax });
  const shadedCurve =
    shaded &&
    bellCurve(normal, { min: clamp(shaded.min, xMin, xMax), max: clamp(shaded.max, xMin, xMax) });
  return (
    <>
      <FadingFill
        id="area"
        d={pathData([areaUnder(curve)], frame)}
        color={colors.cyan}
        topOpacity={shaded ? 0.08 : 0.3}
        footOpacity={0.04}
      />
      {shadedCurve && (
        <FadingFill
          id="shaded"
          d={pathData([areaUnder(shadedCurve)], frame)}
          color={colors.magenta}
          topOpacity={0.85}
          footOpacity={0.3}
        />
      )}
      <GlowPath testID="curve-a" d={pathData([curve], frame)} color={colors.cyan} />
    </>
  );
}
