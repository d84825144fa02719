import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { nameError } from '@/services/favorites/names';

import { FieldMessage } from '../formula/FieldMessage';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { getSelectionColors } from '../ui/selectionColors';
import { colors, fonts, MAX_FONT_SCALE, radius, space } from '../ui/theme';

interface Props {
  initialName: string;
  onSave(name: string): void;
  onClose(): void;
}

/** Android opens the keyboard only after the Modal's window has gained focus. */
const FOCUS_DELAY_MS = 100;

/** The body of a sheet that asks for a name. */
export function NameForm({ initialName, onSave, onClose }: Props): ReactNode {
  const [name, setName] = useState(initialName);
  const error = nameError(name);
  const input = useRef<TextInput>(null);

  // iOS applies selectTextOnFocus on focus(), but not on autoFocus.
  useEffect(() => {
    const timeout = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  function save(): void {
    if (error) return;
    onClose();
    onSave(name);
  }

  return (
    <>
      <View>
        <TextInput
          ref={input}
          testID="field-name"
          aria-label="Name"
          aria-invalid={error !== null}
          autoComplete="off"
          selectTextOnFocus
          keyboardAppearance="dark"
          enterKeyHint="done"
          submitBehavior="submit"
          {...getSelectionColors(colors.cyan)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={name}
          onChangeText={setName}
          onSubmitEditing={save}
          style={[styles.input, error !== null && styles.invalid]}
        />
        <FieldMessage error={error} />
      </View>
      <Row>
        <Button label="Cancel" stretches onPress={onClose} />
        <Button label="Save" variant="primary" stretches disabled={error !== null} onPress={save} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.cyan,
    backgroundColor: colors.panel,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalid: { borderColor: colors.red },
});
