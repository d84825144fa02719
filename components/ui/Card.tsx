import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Text } from './Text';
import { colors, radius, space } from './theme';

interface Props extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...rest }: Props): ReactNode {
  return (
    <View style={[styles.card, style]} {...rest}>
      {title !== undefined && (
        <Text variant="label" color={colors.muted}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
});
