import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { summaryOf } from '@/services/probability/summary';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { colors } from '../ui/theme';
import { useDistribution } from './useDistribution';

export function SummaryCard(): ReactNode {
  const { statistics, probability } = summaryOf(useDistribution());
  return (
    <Card style={styles.card}>
      {statistics.map(({ name, text }) => (
        <View key={name} style={styles.figure}>
          <Text variant="caption" color={colors.muted}>
            {name}
          </Text>
          <Text variant="title">{text ?? '–'}</Text>
        </View>
      ))}
      <View style={styles.figure}>
        <Text variant="caption" color={colors.muted}>
          {probability.name}
        </Text>
        <Text testID="probability" variant="title" color={colors.magenta}>
          {probability.text ?? '–'}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1 },
});
