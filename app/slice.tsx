import type { ReactNode } from 'react';

import { WhileFocused } from '@/components/navigation/WhileFocused';
import { SliceScreen } from '@/components/slice/SliceScreen';

export default function SliceRoute(): ReactNode {
  return (
    <WhileFocused>
      <SliceScreen />
    </WhileFocused>
  );
}
