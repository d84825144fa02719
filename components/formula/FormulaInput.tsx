import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { FormulaKind } from '@/services/formula/kinds';
import type { MathBox } from '@/services/formula/typeset/box';
import { useStores } from '@/stores/hooks';

import { RevealContext } from '../ui/ControlScroll';
import { IconButton } from '../ui/IconButton';
import { getSelectionColors } from '../ui/selectionColors';
import { colors, fonts, MAX_FONT_SCALE, radius, space, TOUCH_TARGET } from '../ui/theme';
import { FittedFormula } from './FittedFormula';
import { Typeset } from './Typeset';
import { useFieldEditor } from './useFieldEditor';
import { useParsed } from './useFormula';

export interface FormulaInputProps {
  testID?: string;
  /** Its name for screen readers. */
  label: string;
  kind: FormulaKind;
  value: string;
  /** Typeset before the text, such as "z =". Without one, the input is a small box for a number. */
  prefix?: MathBox;
  color?: string;
  placeholder?: string;
  hasError?: boolean;
  /** A button at the right end. */
  accessory?: ReactNode;
  onChange(text: string): void;
}

const FONT_SIZE = 21;
const DIGITS_THAT_FIT = 7;

/** The box of a formula or number field, typed on the formula keyboard. It shares a Row evenly. */
export function FormulaInput(props: FormulaInputProps): ReactNode {
  const { kind, value, prefix, color = colors.cyan, hasError, onChange } = props;
  const { keyboard } = useStores();
  const box = useRef<View>(null);
  const input = useRef<TextInput>(null);
  // A plain number reads the same as typed, and a slider changes it every frame.
  const isPlainNumber =
    kind === 'constant' && value.length <= DIGITS_THAT_FIT && /^−?\d+(\.\d+)?$/.test(value);
  const parsed = useParsed(isPlainNumber ? '' : value, kind);
  const [isEditing, inputProps] = useFieldEditor(input, { kind, text: value, parsed, onChange });
  const reveal = useContext(RevealContext);
  const borderRadius = prefix ? radius.lg : radius.md;

  useEffect(() => {
    if (!isEditing) return;
    reveal(box.current);
    return () => reveal(null);
  }, [isEditing, reveal]);

  return (
    <View
      ref={box}
      collapsable={false}
      style={[
        styles.box,
        prefix ? styles.wideBox : styles.numberBox,
        { borderRadius },
        isEditing && { borderColor: hasError ? colors.red : color },
        isEditing && kind === 'complex' && styles.widened,
      ]}
    >
      {prefix && (
        <View>
          <Typeset box={prefix} size={FONT_SIZE} color={color} />
        </View>
      )}
      <View style={styles.text}>
        <TextInput
          ref={input}
          testID={props.testID}
          aria-label={props.label}
          aria-invalid={hasError}
          placeholder={props.placeholder}
          placeholderTextColor={colors.muted}
          inputMode="none"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          disableFullscreenUI
          disableKeyboardShortcuts
          selectTextOnFocus={kind === 'constant'}
          {...getSelectionColors(color)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, prefix ? styles.formulaText : styles.numberText]}
          {...inputProps}
        />
        {!isEditing && parsed.tree && (
          <FittedFormula
            tree={parsed.tree}
            size={prefix ? FONT_SIZE : 17}
            style={[styles.cover, prefix ? styles.formulaCover : styles.numberCover]}
          />
        )}
      </View>
      {isEditing && value !== '' && kind !== 'constant' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          size={18}
          color={colors.muted}
          onPress={() => keyboard.getState().editor?.press({ type: 'clear' })}
        />
      )}
      {props.accessory}
      {hasError && <View style={[styles.underline, { borderRadius }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  wideBox: {
    flexShrink: 1,
    width: '100%',
    height: 52,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  numberBox: {
    width: 76,
    height: TOUCH_TARGET,
    paddingHorizontal: space.xs,
  },
  // The field being edited takes most of a shared row.
  widened: { minWidth: '64%' },
  // An overlay: resizing a focused input with selectTextOnFocus makes Android select all its text.
  underline: {
    position: 'absolute',
    inset: -1,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: 'transparent',
    borderBottomColor: colors.red,
    pointerEvents: 'none',
  },
  text: { flex: 1, alignSelf: 'stretch' },
  // The box's border shows focus.
  input: {
    flex: 1,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
    includeFontPadding: false,
  },
  formulaText: { paddingLeft: 6, fontFamily: fonts.math, fontSize: FONT_SIZE },
  numberText: {
    textAlign: 'center',
    fontFamily: fonts.medium,
    fontSize: 15,
    fontVariant: ['tabular-nums'],
  },
  cover: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    borderRadius: radius.sm,
    backgroundColor: colors.panel,
  },
  formulaCover: { paddingLeft: space.xs },
  numberCover: { alignItems: 'center' },
});
