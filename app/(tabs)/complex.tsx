import type { ReactNode } from 'react';

import { ComplexScreen } from '@/components/complex/ComplexScreen';
import { WhileFocused } from '@/components/navigation/WhileFocused';

export default function ComplexRoute(): ReactNode {
  return (
    <WhileFocused>
      <ComplexScreen />
    </WhileFocused>
  );
}
