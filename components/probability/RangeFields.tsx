import type { ReactNode } from 'react';
import { View } from 'react-native';

import { italic } from '@/services/formula/typeset/box';
import { layoutPhrase } from '@/services/formula/typeset/phrase';

import { FieldMessage } from '../formula/FieldMessage';
import { FormulaInput, type FormulaInputProps } from '../formula/FormulaInput';
import { Typeset } from '../formula/Typeset';
import { Row } from '../ui/Row';
import { colors } from '../ui/theme';
import { type Field, useField } from './useField';

const BETWEEN = layoutPhrase(['≤ X ≤']);

function inputFor({ typed, error, onChange }: Field): Omit<FormulaInputProps, 'label'> {
  return {
    kind: 'constant',
    color: colors.magenta,
    value: typed,
    hasError: error !== null,
    onChange,
  };
}

export function RangeFields(): ReactNode {
  const a = useField('a');
  const b = useField('b');
  return (
    <View>
      <Row>
        <FormulaInput
          {...inputFor(a)}
          testID="field-from"
          label="From a"
          prefix={italic('a')}
          placeholder="−∞"
        />
        <View>
          <Typeset box={BETWEEN} />
        </View>
        <FormulaInput
          {...inputFor(b)}
          testID="field-to"
          label="To b"
          prefix={italic('b')}
          placeholder="∞"
        />
      </Row>
      <FieldMessage isCompact error={a.error ?? b.error} />
    </View>
  );
}
