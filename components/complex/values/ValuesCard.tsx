import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Outcome } from '@/services/complex/evaluate';
import type { Fault } from '@/services/complex/NoValue';
import type { Style } from '@/services/complex/writing/writeValue';

import { Card } from '../../ui/Card';
import { colors, space } from '../../ui/theme';
import { useIsCramped } from '../../ui/useIsCramped';
import type { Operand } from '../useOperand';
import { type Absence, NoResult } from './NoResult';
import { ValueRow } from './ValueRow';

interface Props {
  operands: Operand[];
  resultName: string;
  outcome: Outcome;
  /** A field other than the operands whose error prevents a result. */
  invalidFieldName?: string;
  style: Style;
}

const HINTS: Record<Fault, string> = {
  'Division by zero': 'Move z₂ off the origin to get a result.',
  Undefined: 'Zero can only be raised to a positive power.',
  'Too large': 'The result is beyond 10³⁰⁸.',
  'Too small': 'A part of the result is below 10⁻³⁰⁷, but is not zero.',
};

function absenceOf({ name, error, fault }: Operand): Absence {
  if (fault) return { fault, hint: `This happens inside ${name}.` };
  return { fault, hint: `${error ? 'Fix' : 'Type'} ${name} to get a result.` };
}

function explainMissingResult({ operands, outcome, invalidFieldName }: Props): Absence | null {
  const invalidOperand = operands.find(({ value }) => !value);
  if (invalidOperand) return absenceOf(invalidOperand);
  if (invalidFieldName) return { fault: null, hint: `Fix ${invalidFieldName} to get a result.` };
  return outcome.fault && { fault: outcome.fault, hint: HINTS[outcome.fault] };
}

export function ValuesCard(props: Props): ReactNode {
  const { operands, resultName, style } = props;
  const result = props.outcome.value;
  const isCramped = useIsCramped();
  const reason = explainMissingResult(props);
  return (
    <Card style={styles.card}>
      {!isCramped && operands.length > 0 && (
        <View style={styles.operands}>
          {operands.map(({ name, color, value }) => (
            <ValueRow key={name} name={name} color={color} value={value} style={style} />
          ))}
        </View>
      )}
      {result && (
        <ValueRow isResult name={resultName} color={colors.lime} value={result} style={style} />
      )}
      {!result && reason && <NoResult {...reason} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  operands: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.raised },
});
