import { memo, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import type { Preset } from '@/services/presets/presets';

import { useOpenPlot } from '../navigation/useOpenPlot';
import { space } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import { PresetCard } from './PresetCard';

interface Props {
  /** Memoise it: a new array starts the grid from its top. */
  presets: Preset[];
  width: number;
}

const MARGIN = space.lg;
const GAP = space.md;
const NARROWEST_CARD = { phone: 156, tablet: 200 };
const FEWEST_COLUMNS = 2;

export const PresetGrid = memo(function PresetGrid({ presets, width }: Props): ReactNode {
  const list = useRef<FlatList<Preset>>(null);
  const openPlot = useOpenPlot();
  const narrowest = useLayout().isLarge ? NARROWEST_CARD.tablet : NARROWEST_CARD.phone;
  const room = width - 2 * MARGIN + GAP;
  const columns = Math.max(Math.floor(room / (narrowest + GAP)), FEWEST_COLUMNS);
  const cardWidth = room / columns - GAP;

  const open = useCallback(
    ({ expression }: Preset) => {
      Keyboard.dismiss();
      openPlot({ expression, compareWith: null });
    },
    [openPlot],
  );

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [presets]);

  return (
    <FlatList
      // A FlatList cannot change its number of columns.
      key={columns}
      ref={list}
      data={presets}
      numColumns={columns}
      renderItem={({ item }) => <PresetCard preset={item} width={cardWidth} onOpen={open} />}
      initialNumToRender={4}
      maxToRenderPerBatch={1}
      // In a browser, keyboardDismissMode would also end a search whose results scroll to the top.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: MARGIN, paddingTop: 2, paddingBottom: MARGIN - GAP },
  row: { gap: GAP, paddingBottom: GAP },
});
