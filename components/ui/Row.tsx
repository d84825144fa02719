import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from './theme';

interface Props extends ViewProps {
  wraps?: boolean;
}

/** Controls side by side. */
export function Row({ wraps, style, ...rest }: Props): ReactNode {
  return <View style={[styles.row, wraps && styles.wrapping, style]} {...rest} />;
}

/** A header that ends in an icon button, whose own padding stands for part of the margin. */
export function HeaderRow({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.header}>{children}</Row>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  header: { gap: 0, marginRight: -space.sm },
  wrapping: { flexWrap: 'wrap' },
});
