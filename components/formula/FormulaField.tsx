import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { FormulaInput, type FormulaInputProps } from './FormulaInput';

type Props = Omit<FormulaInputProps, 'hasError'> & Omit<FieldMessageProps, 'typed'>;

/** An input on a line of its own, with its message below. */
export function FormulaField({ error, offer, ...input }: Props): ReactNode {
  return (
    <View>
      <FormulaInput {...input} hasError={error !== null} />
      <FieldMessage error={error} typed={input.value} offer={offer} />
    </View>
  );
}
