import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { DistributionType } from '@/services/expression/distribution';
import { italic, type MathBox } from '@/services/formula/typeset/box';
import type { ParameterName } from '@/services/probability/fields';
import { getSliderRange } from '@/services/probability/sliderRange';
import { useViewSetting } from '@/stores/hooks';

import { FieldMessage } from '../formula/FieldMessage';
import { SliderField } from '../formula/SliderField';
import type { SliderProps } from '../ui/Slider';
import { useField } from './useField';

type Props = Pick<SliderProps, 'onSlidingChange'>;

interface Parameter {
  name: ParameterName;
  label: string;
  symbol: MathBox;
}

const PARAMETERS: Record<DistributionType, Parameter[]> = {
  binomial: [
    { name: 'n', label: 'n', symbol: italic('n') },
    { name: 'p', label: 'p', symbol: italic('p') },
  ],
  normal: [
    { name: 'mu', label: 'μ', symbol: italic('μ') },
    { name: 'sigma', label: 'σ', symbol: italic('σ') },
  ],
};

function ParameterField({ name, onSlidingChange, ...slider }: Parameter & Props): ReactNode {
  const { value, error, ...field } = useField(name);
  // The range stays fixed for the duration of a drag.
  const [valueAtDragStart, setValueAtDragStart] = useState<number | null>(null);
  const range = getSliderRange(name, valueAtDragStart ?? value ?? 0);

  function setSliding(isSliding: boolean): void {
    setValueAtDragStart(isSliding ? value : null);
    onSlidingChange?.(isSliding);
  }

  return (
    <View>
      <SliderField
        {...slider}
        {...range}
        {...field}
        testID={`field-${name}`}
        value={value ?? range.min}
        hasError={error !== null}
        onSlidingChange={setSliding}
      />
      <FieldMessage isCompact error={error} />
    </View>
  );
}

export function ParameterFields({ onSlidingChange }: Props): ReactNode {
  const [type] = useViewSetting('distributionType');
  // A second finger can switch distribution, and the slider that it removes is never let go.
  useEffect(() => onSlidingChange?.(false), [type, onSlidingChange]);
  return PARAMETERS[type].map((parameter) => (
    <ParameterField key={parameter.name} {...parameter} onSlidingChange={onSlidingChange} />
  ));
}
