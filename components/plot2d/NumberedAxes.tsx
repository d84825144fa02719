import { memo, type ReactNode, useMemo } from 'react';
import { G, Path, Text } from 'react-native-svg';

import type { Frame, Polyline } from '@/services/geometry/types';

import { colors, fonts, TICK_FONT_SIZE } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import type { Axes } from './axes';
import { type AxisNumber, type Label, placeAxisText } from './axisText';
import { Grid } from './Grid';

interface Props {
  frame: Frame;
  axes: Axes;
  ink: Polyline[];
  children: ReactNode;
}

const CentredText = memo(function CentredText({ text, x, y }: Label): ReactNode {
  return (
    <Text x={x} y={y}>
      {text}
    </Text>
  );
});

function backingOf(numbers: AxisNumber[]): string {
  return numbers
    .map(
      ({ x, y, width, height }) =>
        `M${x - width / 2} ${y - height / 2}h${width}v${height}h${-width}z`,
    )
    .join('');
}

/** A grid under its children, and the grid's numbers over them. */
export function NumberedAxes({ frame, axes, ink, children }: Props): ReactNode {
  const { inkScale } = useLayout();
  const fontSize = TICK_FONT_SIZE * inkScale;
  const { numbers, names } = useMemo(
    () => placeAxisText(frame, axes, ink, inkScale),
    [frame, axes, ink, inkScale],
  );
  const crossed = numbers.filter(({ isCrossed }) => isCrossed);
  const textsOf = (labels: Label[]): ReactNode =>
    labels.map(({ text, x, y }, index) => (
      <CentredText key={index} text={text} x={x} y={y + 0.36 * fontSize} />
    ));
  const variableFont = { fontFamily: fonts.mathItalic, fontSize: 1.5 * fontSize };

  return (
    <>
      <Grid frame={frame} />
      <Path d={backingOf(numbers)} fill={colors.background} />
      {children}
      {crossed.length > 0 && (
        <Path d={backingOf(crossed)} fill={colors.background} fillOpacity={0.65} />
      )}
      <G textAnchor="middle" fill={colors.muted} fontFamily={fonts.regular} fontSize={fontSize}>
        {textsOf(numbers)}
        <G {...(axes.titles ? {} : variableFont)}>{textsOf(names)}</G>
      </G>
    </>
  );
}
