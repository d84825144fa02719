import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Favorite } from '@/services/favorites/favorite';
import { useStores } from '@/stores/hooks';

import { useOpenPlot } from '../navigation/useOpenPlot';
import { space, TOUCH_TARGET } from '../ui/theme';
import { useSize } from '../ui/useSize';
import { FavoriteRow, rowHeight } from './FavoriteRow';
import { FavoriteSheet } from './FavoriteSheet';
import type { Step } from './rowActions';

interface Props {
  favorites: Favorite[];
  /** A new search starts from the top. */
  query: string;
}

const GAP = space.sm;
const NARROWEST_COLUMN = 340;

/** Favorites in as many columns as fit. */
export function FavoriteList({ favorites, query }: Props): ReactNode {
  const { markUsed } = useStores().favoriteActions;
  const openPlot = useOpenPlot();
  const list = useRef<FlatList<Favorite>>(null);
  const [size, onLayout] = useSize();
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<{ favorite: Favorite; firstStep: Step } | null>(null);

  const height = rowHeight(useWindowDimensions().fontScale);
  const pitch = height + GAP;
  const rowsInView = Math.ceil((size?.height ?? 0) / pitch) + 1;
  const room = (size?.width ?? 0) - 2 * space.lg + GAP;
  const columns = Math.max(Math.floor(room / (NARROWEST_COLUMN + GAP)), 1);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const open = useCallback(
    (favorite: Favorite) => {
      openPlot(favorite);
      void markUsed(favorite.id);
    },
    [openPlot, markUsed],
  );

  const openSheet = useCallback((favorite: Favorite, firstStep: Step) => {
    // The search keyboard would hide the Undo that follows.
    Keyboard.dismiss();
    setSwipedId(null);
    setSheet({ favorite, firstStep });
  }, []);

  return (
    <View onLayout={onLayout} style={styles.list}>
      {size && (
        <FlatList
          ref={list}
          key={columns}
          data={favorites}
          numColumns={columns}
          initialNumToRender={rowsInView}
          maxToRenderPerBatch={rowsInView}
          windowSize={5}
          getItemLayout={(_rows, index) => ({ index, length: pitch, offset: pitch * index })}
          onScrollBeginDrag={() => Keyboard.dismiss()}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          columnWrapperStyle={columns > 1 && styles.columns}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <FavoriteRow
                favorite={item}
                width={room / columns - GAP}
                height={height}
                isSwiped={item.id === swipedId}
                onSwipe={setSwipedId}
                onOpen={open}
                onChoose={openSheet}
              />
            </View>
          )}
        />
      )}
      {sheet && <FavoriteSheet {...sheet} onClose={() => setSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // The last row can be scrolled clear of a toast.
  content: { paddingHorizontal: space.lg, paddingBottom: TOUCH_TARGET + space.lg },
  columns: { gap: GAP },
  cell: { paddingBottom: GAP },
});
