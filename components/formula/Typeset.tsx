import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { LINE_DESCENT, type MathBox } from '@/services/formula/typeset/box';

import { colors, MAX_FONT_SCALE } from '../ui/theme';
import { MathGlyphs } from './MathGlyphs';

interface Props {
  box: MathBox;
  /** The mathematics as one could type it. Without it, screen readers skip the picture. */
  label?: string;
  size?: number;
  color?: string;
  testID?: string;
}

/** Room for glyphs that lean out of their box, in ems. */
const MARGIN = 0.08;

/** Typeset mathematics, which shrinks to fit if its place is too narrow. */
export const Typeset = memo(function Typeset(props: Props): ReactNode {
  const { box, label, size = 20, color = colors.text, testID } = props;
  const em = size * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const width = (box.width + 2 * MARGIN) * em;
  const baseline = (box.ascent + MARGIN) * em;
  const height = baseline + (Math.max(box.descent, LINE_DESCENT) + MARGIN) * em;
  const isSpoken = label !== undefined;

  return (
    <View
      testID={testID}
      accessible={isSpoken}
      role={isSpoken ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!isSpoken}
      style={[styles.frame, { width, height }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMinYMid meet"
      >
        <MathGlyphs box={box} size={em} color={color} x={MARGIN * em} y={baseline} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flexShrink: 1, maxWidth: '100%', maxHeight: '100%', pointerEvents: 'none' },
});
