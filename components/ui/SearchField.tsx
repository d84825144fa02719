import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { getSelectionColors } from './selectionColors';
import { colors, fonts, MAX_FONT_SCALE, radius, space, TOUCH_TARGET } from './theme';

interface Props {
  /** Names the field, and is its hint while it is empty. */
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance="dark"
        enterKeyHint="search"
        {...getSelectionColors(colors.cyan)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, value !== '' && styles.filled]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color={isFocused ? colors.cyan : colors.muted} size={20} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            label="Clear search"
            color={colors.muted}
            size={18}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_TARGET,
    paddingVertical: 0,
    paddingLeft: 40,
    paddingRight: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.cyan },
  filled: { paddingRight: TOUCH_TARGET },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
