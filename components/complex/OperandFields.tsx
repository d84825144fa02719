import type { ReactNode } from 'react';
import { View } from 'react-native';

import { degreesSuggestion } from '@/services/complex/writing/typedForms';
import { layoutPhrase } from '@/services/formula/typeset/phrase';

import { FieldMessage } from '../formula/FieldMessage';
import { FormulaInput } from '../formula/FormulaInput';
import { Row } from '../ui/Row';
import type { Operand } from './useOperand';

interface Props {
  operands: Operand[];
  textById: Record<string, string>;
}

function getOffers({ onChange }: Operand, text: string): { label: string; run(): void }[] {
  const suggestion = degreesSuggestion(text);
  return suggestion ? [{ label: suggestion.label, run: () => onChange(suggestion.text) }] : [];
}

export function OperandFields({ operands, textById }: Props): ReactNode {
  const faulty = operands.find(({ error }) => error);
  const offers = operands.flatMap((operand) => getOffers(operand, textById[operand.id]));
  return (
    <View>
      <Row>
        {operands.map(({ id, name, color, error, fault, onChange }) => (
          <FormulaInput
            key={id}
            testID={`field-${id}`}
            label={name}
            kind="complex"
            prefix={layoutPhrase([name])}
            color={color}
            placeholder="a + bi"
            value={textById[id]}
            hasError={error !== null || fault !== null}
            onChange={onChange}
          />
        ))}
      </Row>
      <FieldMessage
        isCompact
        error={faulty?.error ?? null}
        typed={faulty && textById[faulty.id]}
        offer={faulty ? null : offers[0]}
      />
    </View>
  );
}
