import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, textStyles } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
}

export function Text({ variant = 'body', color = colors.text, style, ...rest }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.figures, styles[variant], { color }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  figures: { fontVariant: ['tabular-nums'] },
});
