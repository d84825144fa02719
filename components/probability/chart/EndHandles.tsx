import { memo, type ReactNode } from 'react';
import { G, Text } from 'react-native-svg';

import { contains, toPixels } from '@/services/geometry/viewport';
import { END_NAMES, type Ends } from '@/services/probability/range';

import { Ring } from '../../plot2d/Ring';
import { colors, fonts } from '../../ui/theme';
import type { ChartFrame } from './chartFrame';

interface Props extends Ends {
  frame: ChartFrame;
}

/** A ring on the axis at each end of the range, with its letter above, on the outer side. */
export const EndHandles = memo(function EndHandles({ frame, ...ends }: Props): ReactNode {
  const { area, fontSize } = frame;
  const lower = (ends.a ?? -Infinity) <= (ends.b ?? Infinity) ? 'a' : 'b';
  return END_NAMES.map((name) => {
    const x = ends[name];
    if (x === null || !contains(area, { x, y: 0 })) return null;
    const top = toPixels(frame, { x, y: area.yMax });
    return (
      <G key={name}>
        <Ring at={toPixels(frame, { x, y: 0 })} color={colors.magenta} />
        <Text
          x={top.x + (name === lower ? -0.8 : 0.8) * fontSize}
          y={top.y + fontSize}
          textAnchor="middle"
          fill={colors.magenta}
          fontFamily={fonts.mathItalic}
          fontSize={1.6 * fontSize}
        >
          {name}
        </Text>
      </G>
    );
  });
});
