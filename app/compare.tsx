import type { ReactNode } from 'react';

import { CompareScreen } from '@/components/compare/CompareScreen';
import { WhileFocused } from '@/components/navigation/WhileFocused';

export default function CompareRoute(): ReactNode {
  return (
    <WhileFocused>
      <CompareScreen />
    </WhileFocused>
  );
}
