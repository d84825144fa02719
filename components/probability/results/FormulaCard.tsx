import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FORMULAS } from '@/services/probability/formulas';
import { useViewSetting } from '@/stores/hooks';

import { Typeset } from '../../formula/Typeset';
import { Card } from '../../ui/Card';

export function FormulaCard(): ReactNode {
  const [type] = useViewSetting('distributionType');
  return (
    <Card title="Formulas" style={styles.card}>
      {FORMULAS[type].map((formula) => (
        <Typeset key={formula.label} {...formula} size={21} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, width: '100%' },
});
