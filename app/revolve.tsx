import type { ReactNode } from 'react';

import { WhileFocused } from '@/components/navigation/WhileFocused';
import { RevolveScreen } from '@/components/revolve/RevolveScreen';

export default function RevolveRoute(): ReactNode {
  return (
    <WhileFocused>
      <RevolveScreen />
    </WhileFocused>
  );
}
