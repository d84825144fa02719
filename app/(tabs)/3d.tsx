import type { ReactNode } from 'react';

import { WhileFocused } from '@/components/navigation/WhileFocused';
import { SurfaceScreen } from '@/components/surface/SurfaceScreen';

export default function SurfaceRoute(): ReactNode {
  return (
    <WhileFocused>
      <SurfaceScreen />
    </WhileFocused>
  );
}
