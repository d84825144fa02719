import { memo, type ReactNode } from 'react';
import { G, Text } from 'react-native-svg';

import { tickLabel } from '@/services/geometry/ticks';
import type { Frame, Point } from '@/services/geometry/types';
import { toPixels } from '@/services/geometry/viewport';
import { clamp } from '@/services/numbers/clamp';

import { colors, fonts, TICK_FONT_SIZE } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import { type Axes, gridTicks, widthOfLabel } from './axes';

interface Props {
  frame: Frame;
  axes: Axes;
}

/** Centred on x, with its baseline at y. */
interface Label extends Point {
  text: string;
}

const GAP = 6;

function placeLabels(
  { frame, axes }: Props,
  inkScale: number,
): { numbers: Label[]; names: Label[] } {
  const { width, height } = frame.size;
  const fontSize = TICK_FONT_SIZE * inkScale;
  const origin = toPixels(frame, { x: 0, y: 0 });
  const ticks = gridTicks(frame, inkScale);
  const halfOf = (text: string): number => widthOfLabel(text, fontSize) / 2;
  const keptInside = (x: number, text: string): number =>
    clamp(x, GAP + halfOf(text), width - GAP - halfOf(text));

  const baseline = clamp(origin.y + GAP + fontSize, GAP + fontSize, height - GAP);
  const across = ticks.across
    .filter(({ value }) => value !== 0)
    .map(({ value, pixel }) => ({ text: tickLabel(value), x: pixel, y: baseline }))
    .filter(({ text, x }) => x === keptInside(x, text));
  const up = ticks.up
    .filter(({ value }) => value !== 0)
    .map(({ value, pixel }) => {
      const text = (axes.labelUp ?? tickLabel)(value);
      return {
        text,
        x: keptInside(origin.x - GAP - halfOf(text), text),
        y: pixel + 0.36 * fontSize,
      };
    })
    .filter(({ y }) => y > fontSize && y < height - GAP / 2 && Math.abs(y - baseline) > fontSize);

  // Each name sits across its axis from the numbers, or inside them when those are at an edge.
  const [acrossName, upName] = axes.titles ?? [axes.across, axes.up];
  const widest = 2 * Math.max(0, ...up.map(({ text }) => halfOf(text)));
  const rightOfNumbers = Math.max(origin.x, widest + GAP) + 1.3 * fontSize;
  const aboveNumbers = baseline - 2 * GAP - fontSize;
  const names = [
    {
      text: acrossName,
      x: width - 1.3 * fontSize,
      y: aboveNumbers > fontSize ? aboveNumbers : baseline + 1.5 * fontSize,
    },
    {
      text: upName,
      x: rightOfNumbers < width - 3 * fontSize ? rightOfNumbers : width - widest - 6 * fontSize,
      y: baseline > 3.5 * fontSize ? 1.5 * fontSize : baseline + 1.5 * fontSize,
    },
  ];
  return { numbers: [...across, ...up], names };
}

/** The numbers and names of the axes, which stay at the edge when an axis leaves the view. */
export const TickLabels = memo(function TickLabels(props: Props): ReactNode {
  const { inkScale } = useLayout();
  const fontSize = TICK_FONT_SIZE * inkScale;
  const { numbers, names } = placeLabels(props, inkScale);
  const textsOf = (labels: Label[]): ReactNode =>
    labels.map(({ text, x, y }, index) => (
      <Text key={index} x={x} y={y}>
        {text}
      </Text>
    ));
  const variableFont = { fontFamily: fonts.mathItalic, fontSize: 1.5 * fontSize };

  return (
    <G textAnchor="middle" fill={colors.muted} fontFamily={fonts.regular} fontSize={fontSize}>
      {/* A dark outline keeps lines from crossing the digits. */}
      <G stroke={colors.background} strokeWidth={3.5} strokeLinejoin="round">
        {textsOf(numbers)}
      </G>
      {textsOf(numbers)}
      <G {...(props.axes.titles ? {} : variableFont)}>{textsOf(names)}</G>
    </G>
  );
});
