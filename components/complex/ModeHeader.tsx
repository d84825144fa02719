import type { ReactNode } from 'react';

import type { ComplexExpression, ComplexMode } from '@/services/expression/complex';
import { useViewSetting } from '@/stores/hooks';

import { SaveButton } from '../favorites/SaveButton';
import { HeaderRow } from '../ui/Row';
import { type Segment, Segmented } from '../ui/Segmented';

interface Props {
  expression: ComplexExpression;
  /** Every field holds a good value. */
  isComplete: boolean;
}

const MODES: Segment<ComplexMode>[] = [
  { value: 'locus', label: 'Locus' },
  { value: 'arithmetic', label: 'Arithmetic' },
  { value: 'power', label: 'Power' },
  { value: 'roots', label: 'Roots of Unity' },
];

export function ModeHeader({ expression, isComplete }: Props): ReactNode {
  const [mode, setMode] = useViewSetting('complexMode');
  return (
    <HeaderRow>
      <Segmented label="Mode" segments={MODES} value={mode} onChange={setMode} />
      <SaveButton
        plot={{ expression, compareWith: null }}
        needs={isComplete ? null : 'Give every field a valid value first'}
      />
    </HeaderRow>
  );
}
