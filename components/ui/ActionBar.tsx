import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import type { IconButtonProps } from './IconButton';
import { Text } from './Text';
import { radius } from './theme';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

/** A plot's ActionButtons. On a phone they give their room to the keyboard. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const isCramped = useIsCramped();
  return <Card style={[styles.bar, isCramped && styles.hidden]}>{children}</Card>;
}

export function ActionButton(props: IconButtonProps): ReactNode {
  const { icon, label, color, isSelected, onPress } = props;
  return (
    <Touchable
      aria-label={label}
      isSelected={isSelected}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} color={color} />
      <Text variant="tiny" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 0, paddingHorizontal: 2, paddingVertical: 0 },
  hidden: { display: 'none' },
  action: {
    flexGrow: 1,
    minWidth: 36,
    paddingHorizontal: 3,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.md,
  },
});
