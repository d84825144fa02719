import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/stores/hooks';
import type { Toast } from '@/stores/toastStore';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { colors, radius, space, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

function ToastRow({ id, message, isError, action }: Toast): ReactNode {
  const { toasts } = useStores();
  useAnnouncement(message);

  function act(): void {
    toasts.getState().dismiss(id);
    action?.run();
  }

  return (
    <Row role="alert" style={[styles.toast, action ? styles.offer : styles.notice]}>
      <Row style={styles.words}>
        {isError && <Icon name="alert-circle-outline" color={colors.red} size={20} />}
        <Text variant="label" numberOfLines={action && 1} style={styles.message}>
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="strong" color={colors.cyan}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/**
 * Where a screen or sheet shows toasts, over an edge of the parent view that holds no controls.
 * Only the outlet mounted last shows them.
 */
export function ToastOutlet({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const id = useId();
  const { toasts, outlets, addOutlet } = useStore(useStores().toasts);

  useEffect(() => addOutlet(id), [addOutlet, id]);

  if (outlets[outlets.length - 1] !== id) return null;
  return (
    <View style={[styles.outlet, styles[edge]]}>
      {toasts.map((toast) => (
        <ToastRow key={toast.id} {...toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  // The oldest is farthest from the edge, so that no Undo moves under a finger when it goes.
  top: { top: space.sm, flexDirection: 'column-reverse' },
  bottom: { bottom: space.sm },
  toast: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    gap: 0,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.axis,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  notice: { pointerEvents: 'none' },
  // Offers share a width, so that their buttons line up, and catch a tap that just misses one.
  offer: { width: 360, justifyContent: 'space-between' },
  words: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  message: { flexShrink: 1 },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: space.sm,
    paddingRight: space.lg,
  },
});
