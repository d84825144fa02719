import type { ReactNode } from 'react';

import type { DistributionType } from '@/services/expression/distribution';
import { hasFaultyField } from '@/services/probability/fields';
import { useViewSetting } from '@/stores/hooks';

import { SaveButton } from '../favorites/SaveButton';
import { HeaderRow } from '../ui/Row';
import { type Segment, Segmented } from '../ui/Segmented';
import { useThrottledExpression } from './useThrottledExpression';

const TYPES: Segment<DistributionType>[] = [
  { value: 'binomial', label: 'Binomial' },
  { value: 'normal', label: 'Normal' },
];

function SaveDistribution(): ReactNode {
  const expression = useThrottledExpression();
  return (
    <SaveButton
      plot={{ expression, compareWith: null }}
      needs={hasFaultyField(expression.params.dist) ? 'Correct the underlined value first' : null}
    />
  );
}

export function DistributionHeader(): ReactNode {
  const [type, setType] = useViewSetting('distributionType');
  return (
    <HeaderRow>
      <Segmented label="Distribution" segments={TYPES} value={type} onChange={setType} />
      <SaveDistribution />
    </HeaderRow>
  );
}
