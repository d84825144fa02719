import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type Favorite, MAX_FAVORITES } from '@/services/favorites/favorite';
import { searchFavorites } from '@/services/favorites/searchFavorites';
import { useStores } from '@/stores/hooks';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from '../ui/ListScreen';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { colors, space } from '../ui/theme';
import { useAnnouncement } from '../ui/useAnnouncement';
import { FavoriteList } from './FavoriteList';
import { useFavorites } from './useFavorites';

function Results({ favorites, query }: { favorites: Favorite[]; query: string }): ReactNode {
  const found = useMemo(() => searchFavorites(favorites, query), [favorites, query]);
  const isFull = !query && favorites.length >= MAX_FAVORITES;
  const count = `${found.length} ${query ? 'found' : 'saved'}`;
  useAnnouncement(query && count);

  return (
    <>
      <Text
        role="status"
        variant="caption"
        color={isFull ? colors.amber : colors.muted}
        style={styles.count}
      >
        {isFull ? `${count}. The list is full.` : count}
      </Text>
      {found.length > 0 ? (
        <FavoriteList favorites={found} query={query} />
      ) : (
        <EmptyState icon="magnify" title="No matches" message="Search by name, kind or formula." />
      )}
    </>
  );
}

export function FavoritesScreen(): ReactNode {
  const { refresh } = useStores().favoriteActions;
  const favorites = useFavorites();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  useEffect(() => void refresh(), [refresh]);

  if (favorites.length === 0) {
    return (
      <ListScreen title="Favorites">
        <EmptyState icon="star-outline" message="No favorites yet. Tap ☆ on any plot.">
          <Button label="Browse the Gallery" onPress={() => router.navigate('/gallery')} />
        </EmptyState>
      </ListScreen>
    );
  }
  return (
    <ListScreen
      title="Favorites"
      accessory={<SearchField label="Search" value={typed} onChange={setTyped} />}
    >
      <Results favorites={favorites} query={query} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
