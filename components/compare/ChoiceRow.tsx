import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeExpression, KIND_NAMES } from '@/services/expression/describe';
import type { Expression } from '@/services/expression/expression';
import { homeSlotOf } from '@/services/expression/workspace';

import { PlotFormula } from '../favorites/PlotFormula';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { colors, radius, space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** A preset or a favorite. */
export interface Choice {
  id: string;
  name: string;
  expression: Expression;
  tags?: string[];
}

interface Props {
  choice: Choice;
  /** It is of the kind that is wanted. */
  fits: boolean;
  width: number;
  onPress(choice: Choice): void;
}

export function kindNameOf(expression: Expression): string {
  return KIND_NAMES[homeSlotOf(expression)];
}

export const ChoiceRow = memo(function ChoiceRow({
  choice,
  fits,
  width,
  onPress,
}: Props): ReactNode {
  const { name, expression } = choice;
  const kindName = kindNameOf(expression);
  return (
    <Touchable
      aria-label={`${name}, ${kindName}, ${describeExpression(expression)}`}
      onPress={() => onPress(choice)}
      style={[styles.row, fits && styles.fitting]}
    >
      <Row>
        <Text
          variant="strong"
          color={fits ? colors.text : colors.muted}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
        <Text variant="tiny" color={fits ? colors.magenta : colors.muted}>
          {kindName}
        </Text>
      </Row>
      <Row style={styles.formula}>
        <PlotFormula
          expression={expression}
          compareWith={null}
          width={width - 2 * space.md}
          size={16}
          color={colors.muted}
        />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingTop: 10,
    paddingBottom: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.grid,
  },
  fitting: { borderColor: colors.line, backgroundColor: colors.panel },
  name: { flex: 1 },
  formula: { height: 28 },
});
