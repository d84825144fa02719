import type { ReactNode } from 'react';
import { View } from 'react-native';

import { readWholeNumber } from '@/services/formula/readNumber';
import { italic } from '@/services/formula/typeset/box';

import { FieldMessage } from '../formula/FieldMessage';
import { SliderField } from '../formula/SliderField';
import type { SliderProps } from '../ui/Slider';

interface Props extends Pick<SliderProps, 'onSlidingChange'> {
  name: string;
  min: number;
  max: number;
  value: number;
  typed: string;
  /** Gets the text with its value, or with the last good value if it has none. */
  onChange(typed: string, value: number): void;
}

export function WholeNumberField({ name, onChange, ...field }: Props): ReactNode {
  const read = (text: string): ReturnType<typeof readWholeNumber> =>
    readWholeNumber(text, name, field.min, field.max);
  const { error } = read(field.typed);
  return (
    <View>
      <SliderField
        {...field}
        testID={`field-${name}`}
        label={name}
        symbol={italic(name)}
        step={1}
        hasError={error !== null}
        onChange={(text) => onChange(text, read(text).value ?? field.value)}
      />
      <FieldMessage isCompact error={error} />
    </View>
  );
}
