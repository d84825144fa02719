import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Icon } from '../../ui/Icon';
import { colors, fonts } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { KeyDefinition } from './pages';

interface Props {
  definition: KeyDefinition;
  onPress(action: KeyDefinition['action']): void;
}

const HOLD_MS = 350;
const REPEAT_MS = 60;

export function Key({ definition, onPress }: Props): ReactNode {
  const { face, label = face, icon, look, action } = definition;
  const repeats = action.type === 'backspace' || action.type === 'move';
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) return;
    onPress(action);
    const timer = setInterval(() => onPress(action), REPEAT_MS);
    return () => clearInterval(timer);
  }, [isHeld, action, onPress]);

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress(action)}
      delayLongPress={HOLD_MS}
      onLongPress={repeats ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      style={[styles.key, look === 'digit' && styles.digitKey]}
    >
      {icon ? (
        <Icon name={icon} />
      ) : (
        <Text maxFontSizeMultiplier={1.15} numberOfLines={1} style={[styles.face, styles[look]]}>
          {face}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The space between keys is their border, so that no tap falls between two.
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.panel,
    backgroundColor: colors.raised,
  },
  digitKey: { backgroundColor: colors.highlight },
  face: {
    color: colors.text,
    fontSize: 21,
    lineHeight: 28,
    includeFontPadding: false,
    userSelect: 'none',
  },
  digit: { fontFamily: fonts.math },
  sign: { fontFamily: fonts.math },
  word: { fontFamily: fonts.medium, fontSize: 13 },
  letter: { fontFamily: fonts.mathItalic },
  variable: { fontFamily: fonts.mathItalic, color: colors.cyan },
  unusedVariable: { fontFamily: fonts.mathItalic, color: colors.muted },
});
