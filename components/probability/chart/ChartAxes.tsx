import { memo, type ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { tickLabel } from '@/services/geometry/ticks';
import { toPixels } from '@/services/geometry/viewport';

import { widthOfLabel } from '../../plot2d/axes';
import { pathData } from '../../plot2d/pathData';
import { colors, fonts } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { type ChartFrame, ticksAcross, ticksUp } from './chartFrame';

interface Props {
  frame: ChartFrame;
  /** Only whole numbers mark the x-axis. */
  isDiscrete?: boolean;
}

export const ChartAxes = memo(function ChartAxes({ frame, isDiscrete }: Props): ReactNode {
  const { inkScale } = useLayout();
  const { area, size, fontSize } = frame;
  const corner = toPixels(frame, { x: area.xMin, y: 0 });
  const heights = ticksUp(area, size, fontSize);
  const [axis, ...rules] = heights.map((y) => [area.xMin, y, area.xMax, y]);
  const numbersAcross = ticksAcross(frame, isDiscrete ? 1 : 0)
    .map((x) => ({ text: tickLabel(x), x: toPixels(frame, { x, y: 0 }).x }))
    .filter(({ text, x }) => Math.min(x, size.width - x) > widthOfLabel(text, fontSize) / 2);

  return (
    <G fill={colors.muted} fontFamily={fonts.regular} fontSize={fontSize}>
      <Path d={pathData(rules, frame)} fill="none" stroke={colors.grid} strokeWidth={inkScale} />
      <Path d={pathData([axis], frame)} fill="none" stroke={colors.axis} strokeWidth={inkScale} />
      {heights.map((y, index) => (
        <Text
          key={index}
          textAnchor="end"
          x={corner.x - fontSize / 2}
          y={toPixels(frame, { x: area.xMin, y }).y + 0.36 * fontSize}
        >
          {tickLabel(y)}
        </Text>
      ))}
      {numbersAcross.map(({ text, x }, index) => (
        <Text key={index} textAnchor="middle" x={x} y={corner.y + 1.55 * fontSize}>
          {text}
        </Text>
      ))}
    </G>
  );
});
