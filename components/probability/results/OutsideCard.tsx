import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasFaultyField } from '@/services/probability/fields';
import { outsideRange } from '@/services/probability/summary';

import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { colors } from '../../ui/theme';
import { useThrottledExpression } from '../useThrottledExpression';
import { FigureView } from './FigureView';

/** What the range leaves on either side. */
export function OutsideCard(): ReactNode {
  const { dist } = useThrottledExpression().params;
  const tails = outsideRange(dist);
  if (tails.length === 0) return null;
  const color = hasFaultyField(dist) ? colors.muted : colors.cyan;
  return (
    <Card testID="outside" title="Outside the range" style={styles.card}>
      <Row>
        {tails.map((tail, index) => (
          <FigureView key={index} {...tail} fontSize={22} color={color} style={styles.tail} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, width: '100%' },
  tail: { flex: 1 },
});
