import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import type { DistributionType } from '@/services/expression/distribution';
import { italic, type MathBox } from '@/services/formula/typeset/box';
import type { ParameterName } from '@/services/probability/fields';
import { useViewSetting } from '@/stores/hooks';

import { FieldMessage } from '../formula/FieldMessage';
import { SliderField } from '../formula/SliderField';
import type { SliderProps } from '../ui/Slider';
import { useField } from './useField';

type Props = Pick<SliderProps, 'onSlidingChange'>;

interface Parameter extends Pick<SliderProps, 'label' | 'min' | 'max' | 'step'> {
  name: ParameterName;
  symbol: MathBox;
}

const PARAMETERS: Record<DistributionType, Parameter[]> = {
  binomial: [
    { name: 'n', label: 'n', symbol: italic('n'), min: 1, max: 200, step: 1 },
    { name: 'p', label: 'p', symbol: italic('p'), min: 0, max: 1, step: 0.01 },
  ],
  normal: [
    { name: 'mu', label: 'μ', symbol: italic('μ'), min: -10, max: 10, step: 0.1 },
    { name: 'sigma', label: 'σ', symbol: italic('σ'), min: 0.1, max: 10, step: 0.1 },
  ],
};

function ParameterField({ name, ...slider }: Parameter & Props): ReactNode {
  const { value, error, ...field } = useField(name);
  return (
    <View>
      <SliderField
        {...slider}
        {...field}
        testID={`field-${name}`}
        value={value ?? slider.min}
        hasError={error !== null}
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
