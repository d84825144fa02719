import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Svg } from 'react-native-svg';

import { axisLabels } from '@/services/geometry/space/axisLabels';
import type { Lens } from '@/services/geometry/space/camera';
import type { Box } from '@/services/geometry/space/types';
import type { Size } from '@/services/geometry/types';

import { AxisLabelText } from '../plot2d/AxisLabelText';
import { colors, fonts, TICK_FONT_SIZE } from '../ui/theme';
import { useLayout } from '../ui/useLayout';

interface Props {
  box: Box;
  lens: Lens;
  size: Size;
}

export const AxisLabels = memo(function AxisLabels({ box, lens, size }: Props): ReactNode {
  const fontSize = TICK_FONT_SIZE * useLayout().inkScale;
  const labels = axisLabels(box, lens, size, fontSize);
  const textsWhere = (isName: boolean): ReactNode =>
    labels
      .filter((label) => label.isName === isName)
      .map(({ x, y, text }, index) => (
        <AxisLabelText key={index} text={text} x={x} y={y + 0.36 * fontSize} />
      ));

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg {...size}>
        <G textAnchor="middle" fill={colors.muted} fontFamily={fonts.regular} fontSize={fontSize}>
          {textsWhere(false)}
        </G>
        <G
          textAnchor="middle"
          fill={colors.text}
          fontFamily={fonts.mathItalic}
          fontSize={1.6 * fontSize}
        >
          {textsWhere(true)}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none', userSelect: 'none' },
});
