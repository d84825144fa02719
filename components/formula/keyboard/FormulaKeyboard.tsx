import { createContext, type MouseEvent, type ReactNode, useContext, useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '@/stores/hooks';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { colors, space } from '../../ui/theme';
import { Keys } from './Keys';
import { ReadAs } from './ReadAs';

/** Names the screen or sheet around a field, whose keyboard is the one that opens for it. */
export const KeyboardHostContext = createContext('');

/** In a browser, a pressed key would otherwise take the focus from the field. */
const keepFocus = { onMouseDown: (event: MouseEvent) => event.preventDefault() };

export function FormulaKeyboard(): ReactNode {
  const hostId = useContext(KeyboardHostContext);
  const { editor, close } = useStore(useStores().keyboard);
  const insets = useSafeAreaInsets();
  const isOpen = editor?.hostId === hostId;

  useEffect(() => {
    if (!isOpen || process.env.EXPO_OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, close]);

  if (!isOpen) return null;
  return (
    <View
      role="group"
      aria-label="Formula keyboard"
      style={[styles.keyboard, { paddingBottom: insets.bottom + space.xs }]}
      {...keepFocus}
    >
      <Row style={styles.bar}>
        <ReadAs kind={editor.kind} parsed={editor.parsed} />
        <Button label="Done" variant="primary" onPress={close} />
      </Row>
      <Keys kind={editor.kind} />
    </View>
  );
}

const styles = StyleSheet.create({
  keyboard: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.panel },
  bar: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.xs },
});
