import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { colors, radius, space } from './theme';

interface Props {
  icon: IconName;
  title?: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} color={colors.amber} size={32} />
      </View>
      {title !== undefined && (
        <Text role="heading" variant="title" style={styles.text}>
          {title}
        </Text>
      )}
      <Text color={colors.muted} style={styles.text}>
        {message}
      </Text>
      <Row wraps style={styles.buttons}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  badge: {
    padding: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  buttons: { justifyContent: 'center' },
});
