import { type ReactNode, useEffect, useId } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTyping, useStores } from '@/stores/hooks';

import { FormulaKeyboard, KeyboardHostContext } from '../formula/keyboard/FormulaKeyboard';
import { ControlScroll } from './ControlScroll';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { colors, space } from './theme';
import { ToastOutlet } from './ToastOutlet';
import { useLayout } from './useLayout';

interface Props {
  title: string;
  /** Controls, which scroll if they must. */
  children?: ReactNode;
  /** A list that does its own scrolling, after the controls. */
  list?: ReactNode;
  /** Buttons that stay in view. */
  footer?: ReactNode;
  onClose(): void;
}

/** A sheet at the foot of a phone, or a dialog on a tablet. It is open while it is mounted. */
export function Sheet({ title, children, list, footer, onClose }: Props): ReactNode {
  const hostId = useId();
  const isTyping = useIsTyping(hostId);
  const closeKeyboard = useStores().keyboard.getState().close;
  const { isLarge, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const animation = useReducedMotion() ? 'none' : 'fade';
  const isKeyboardBeside = isTyping && isWide && !isLarge;

  useEffect(() => closeKeyboard(), [closeKeyboard]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={animation}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={isTyping ? closeKeyboard : onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          isLarge && styles.centred,
          { paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardHostContext value={hostId}>
          <View
            style={[
              styles.sheet,
              isLarge ? styles.dialog : { paddingBottom: isTyping ? 0 : insets.bottom },
              isKeyboardBeside && styles.sideBySide,
              { marginTop: insets.top + space.sm },
            ]}
          >
            <View style={isKeyboardBeside ? styles.half : styles.body}>
              <Row style={styles.header}>
                <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" color={colors.muted} onPress={onClose} />
              </Row>
              {children && (
                <ControlScroll flexShrink={list ? 0 : 1} contentStyle={styles.controls}>
                  {children}
                </ControlScroll>
              )}
              {list}
              {footer && <Row style={styles.footer}>{footer}</Row>}
            </View>
            <View style={isKeyboardBeside && [styles.half, styles.keyboardSide]}>
              <FormulaKeyboard />
            </View>
          </View>
        </KeyboardHostContext>
        <View style={[styles.toasts, { top: insets.top }]}>
          <ToastOutlet edge="top" />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const CORNER = 22;

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    overflow: 'hidden',
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  dialog: { marginBottom: space.xl, borderRadius: CORNER, borderBottomWidth: 1 },
  sideBySide: { flexDirection: 'row', maxWidth: 720 },
  half: { flex: 1, justifyContent: 'flex-end' },
  toasts: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  keyboardSide: { backgroundColor: colors.panel },
  body: { flexShrink: 1 },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  title: { flex: 1 },
  controls: { paddingBottom: space.md },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
