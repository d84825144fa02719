import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutPhrase } from '@/services/formula/typeset/phrase';
import type { Ends } from '@/services/geometry/solid/readInterval';

import { FieldMessage } from '../formula/FieldMessage';
import { FormulaInput } from '../formula/FormulaInput';
import { Row } from '../ui/Row';

interface Props {
  typed: Ends<string>;
  errors: Ends<string | null>;
  onChange(typed: Ends<string>): void;
}

const FIELDS = [
  { end: 'a', testID: 'field-from', label: 'From x = a', prefix: layoutPhrase(['a =']) },
  { end: 'b', testID: 'field-to', label: 'To x = b', prefix: layoutPhrase(['b =']) },
] as const;

export function IntervalFields({ typed, errors, onChange }: Props): ReactNode {
  return (
    <View>
      <Row>
        {FIELDS.map(({ end, ...field }) => (
          <FormulaInput
            key={end}
            {...field}
            kind="constant"
            value={typed[end]}
            hasError={errors[end] !== null}
            onChange={(text) => onChange({ ...typed, [end]: text })}
          />
        ))}
      </Row>
      <FieldMessage isCompact error={errors.a ?? errors.b} />
    </View>
  );
}
