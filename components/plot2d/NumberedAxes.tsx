import { type ReactNode, useMemo } from 'react';
import { G, Path } from 'react-native-svg';

import type { Frame, Polyline } from '@/services/geometry/types';
import { toPixels } from '@/services/geometry/viewport';

import { colors, fonts, TICK_FONT_SIZE } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import type { Axes } from './axes';
import { AxisLabelText } from './AxisLabelText';
import { type AxisNumber, type Label, placeAxisText } from './axisText';
import { Grid } from './Grid';

interface Props {
  frame: Frame;
  axes: Axes;
  ink: Polyline[];
  children: ReactNode;
}

/** In pixels. Drawing is done in single precision. */
const LONGEST_SHIFT = 10_000;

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
  // Placed from a point that pans with them, the numbers need no new layout as the view moves.
  const origin = toPixels(frame, { x: 0, y: 0 });
  const shift = { x: origin.x % LONGEST_SHIFT, y: origin.y % LONGEST_SHIFT };
  const textsOf = (labels: Label[]): ReactNode =>
    labels.map(({ text, x, y }, index) => (
      <AxisLabelText
        key={index}
        text={text}
        x={Math.round(x - shift.x)}
        y={Math.round(y - shift.y + 0.36 * fontSize)}
      />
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
      <G
        transform={`translate(${shift.x.toFixed(2)} ${shift.y.toFixed(2)})`}
        textAnchor="middle"
        fill={colors.muted}
        fontFamily={fonts.regular}
        fontSize={fontSize}
      >
        {textsOf(numbers)}
        <G {...(axes.titles ? {} : variableFont)}>{textsOf(names)}</G>
      </G>
    </>
  );
}
