import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type Favorite, newestFirst } from '@/services/favorites/favorite';
import { useStores } from '@/stores/hooks';

/** All favorites, the last used first. */
export function useFavorites(): Favorite[] {
  const favorites = useStore(useStores().favorites, ({ data }) => data);
  return useMemo(() => newestFirst(favorites), [favorites]);
}
