import type { ReactNode } from 'react';

import { FavoritesScreen } from '@/components/favorites/FavoritesScreen';
import { WhileFocused } from '@/components/navigation/WhileFocused';

export default function FavoritesRoute(): ReactNode {
  return (
    <WhileFocused>
      <FavoritesScreen />
    </WhileFocused>
  );
}
