import { type ReactNode, useState } from 'react';

import { Screen } from '../ui/Screen';
import { DistributionChart } from './chart/DistributionChart';
import { DistributionHeader } from './DistributionHeader';
import { ParameterFields } from './ParameterFields';
import { RangeFields } from './RangeFields';
import { SummaryCard } from './SummaryCard';

/** Each part reads the store itself, so that a moving slider redraws only what it changes. */
export function ProbabilityScreen(): ReactNode {
  const [isSliding, setIsSliding] = useState(false);
  return (
    <Screen
      header={<DistributionHeader />}
      plot={<DistributionChart isHeld={isSliding} />}
      below={
        <>
          <SummaryCard />
          <ParameterFields onSlidingChange={setIsSliding} />
          <RangeFields />
        </>
      }
    />
  );
}
