import type { ReactNode } from 'react';

import { CurveScreen } from '@/components/curve/CurveScreen';
import { WhileFocused } from '@/components/navigation/WhileFocused';

export default function CurveRoute(): ReactNode {
  return (
    <WhileFocused>
      <CurveScreen />
    </WhileFocused>
  );
}
