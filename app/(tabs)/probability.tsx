import type { ReactNode } from 'react';

import { WhileFocused } from '@/components/navigation/WhileFocused';
import { ProbabilityScreen } from '@/components/probability/ProbabilityScreen';

export default function ProbabilityRoute(): ReactNode {
  return (
    <WhileFocused>
      <ProbabilityScreen />
    </WhileFocused>
  );
}
