import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { radius, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: string;
  size?: number;
  isSelected?: boolean;
  onPress(): void;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, color, size = 24, isSelected, onPress } = props;
  return (
    <Touchable
      aria-label={label}
      isSelected={isSelected}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
