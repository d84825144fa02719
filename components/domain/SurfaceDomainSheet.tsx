import { type ReactNode, useState } from 'react';

import { readWholeNumber } from '@/services/formula/readNumber';
import { MAX_RESOLUTION, MIN_RESOLUTION } from '@/services/geometry/limits';
import type { Bounds } from '@/services/geometry/types';

import { FieldMessage } from '../formula/FieldMessage';
import { SliderField } from '../formula/SliderField';
import { Text } from '../ui/Text';
import { colors } from '../ui/theme';
import { DomainSheet } from './DomainSheet';

interface Settings {
  domain: Bounds;
  resolution: number;
}

interface Props extends Settings {
  onApply(settings: Settings): void;
  onClose(): void;
}

export function SurfaceDomainSheet({ domain, resolution, onApply, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState(String(resolution));
  const { value, error } = readWholeNumber(typed, 'Resolution', MIN_RESOLUTION, MAX_RESOLUTION);
  return (
    <DomainSheet
      bounds={domain}
      hasOtherError={value === null}
      onApply={(bounds) => onApply({ domain: bounds, resolution: value ?? resolution })}
      onClose={onClose}
    >
      <Text variant="label" color={colors.muted}>
        Resolution
      </Text>
      <SliderField
        testID="field-resolution"
        label="Resolution"
        min={MIN_RESOLUTION}
        max={MAX_RESOLUTION}
        step={2}
        value={value ?? resolution}
        typed={typed}
        hasError={error !== null}
        onChange={setTyped}
      />
      <FieldMessage error={error} />
    </DomainSheet>
  );
}
