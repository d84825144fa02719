import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { nameError } from '@/services/favorites/names';

import { FieldMessage } from '../formula/FieldMessage';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { colors, fonts, MAX_FONT_SCALE, radius, space } from '../ui/theme';

interface Props {
  title: string;
  initialName: string;
  onSave(name: string): void;
  onClose(): void;
}

export function NameSheet({ title, initialName, onSave, onClose }: Props): ReactNode {
  const [name, setName] = useState(initialName);
  const error = nameError(name);

  function save(): void {
    if (error) return;
    onClose();
    onSave(name);
  }

  const buttons = (
    <>
      <Button label="Cancel" stretches onPress={onClose} />
      <Button label="Save" variant="primary" stretches disabled={error !== null} onPress={save} />
    </>
  );
  return (
    <Sheet title={title} footer={buttons} onClose={onClose}>
      <View>
        <TextInput
          testID="field-name"
          aria-label="Name"
          aria-invalid={error !== null}
          autoFocus
          selectTextOnFocus
          keyboardAppearance="dark"
          enterKeyHint="done"
          submitBehavior="submit"
          selectionColor={colors.cyan}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={name}
          onChangeText={setName}
          onSubmitEditing={save}
          style={[styles.input, error !== null && styles.invalid]}
        />
        <FieldMessage error={error} />
      </View>
    </Sheet>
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
