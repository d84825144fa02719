import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, radius, space, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  variant?: 'plain' | 'primary' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  stretches?: boolean;
  /** Takes little room of its own, and a share of what is left in its row. */
  isSnug?: boolean;
  onPress(): void;
}

export function Button({
  label,
  variant = 'plain',
  icon,
  disabled,
  stretches,
  isSnug,
  onPress,
}: Props): ReactNode {
  const isPlain = variant === 'plain';
  const color = isPlain ? colors.text : colors.background;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], stretches && styles.stretched, isSnug && styles.snug]}
    >
      <Text variant={isPlain ? 'label' : 'strong'} color={color} numberOfLines={1}>
        {label}
      </Text>
      {icon && <Icon name={icon} color={color} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg - 1,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  plain: { backgroundColor: colors.raised, borderColor: colors.line },
  primary: { backgroundColor: colors.cyan, borderColor: colors.cyan },
  danger: { backgroundColor: colors.red, borderColor: colors.red },
  snug: { flexGrow: 1, maxWidth: 180, gap: 0, paddingHorizontal: space.sm },
  stretched: { flex: 1 },
});
