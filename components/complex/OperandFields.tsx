import type { ReactNode } from 'react';
import { View } from 'react-native';

import { degreesSuggestion } from '@/services/complex/writing/typedForms';
import { layoutPhrase } from '@/services/formula/typeset/phrase';

import { FieldMessage } from '../formula/FieldMessage';
import { FormulaInput } from '../formula/FormulaInput';
import { Row } from '../ui/Row';
import type { Operand } from './useOperand';

function offersFor({ text, onChange }: Operand): { label: string; run(): void }[] {
  const suggestion = degreesSuggestion(text);
  return suggestion ? [{ label: suggestion.label, run: () => onChange(suggestion.text) }] : [];
}

export function OperandFields({ operands }: { operands: Operand[] }): ReactNode {
  const faulty = operands.find(({ error }) => error);
  return (
    <View>
      <Row>
        {operands.map(({ id, name, color, text, error, fault, onChange }) => (
          <FormulaInput
            key={id}
            testID={`field-${id}`}
            label={name}
            kind="complex"
            prefix={layoutPhrase([name])}
            color={color}
            placeholder="a + bi"
            value={text}
            hasError={error !== null || fault !== null}
            onChange={onChange}
          />
        ))}
      </Row>
      <FieldMessage
        isCompact
        error={faulty?.error ?? null}
        typed={faulty?.text}
        offer={faulty ? null : operands.flatMap(offersFor)[0]}
      />
    </View>
  );
}
