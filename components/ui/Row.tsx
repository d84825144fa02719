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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
});
