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
  onPress(): void;
}

export function Button({
  label,
  variant = 'plain',
  icon,
  disabled,
  stretches,
  onPress,
}: Props): ReactNode {
  const isPlain = variant === 'plain';
  const color = isPlain ? colors.text : colors.background;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], stretches && styles.stretched]}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text variant={isPlain ? 'label' : 'strong'} color={color} numberOfLines={1}>
        {label}
      </Text>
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
  stretched: { flex: 1 },
});
