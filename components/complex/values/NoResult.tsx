import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useRowHeight } from './ValueRow';

export interface Absence {
  fault: string | null;
  hint: string;
}

/** Takes the result's place, to say why there is none and what to do. */
export function NoResult({ fault, hint }: Absence): ReactNode {
  const minHeight = useRowHeight(true);
  useAnnouncement(fault);
  return (
    <View role="alert" style={[styles.place, { minHeight }]}>
      {fault !== null && (
        <Text variant="strong" color={colors.red}>
          {fault}
        </Text>
      )}
      <Text variant="caption" color={colors.muted}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'center', gap: 2 },
});
