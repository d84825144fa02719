import { sort } from 'd3-array';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { describeExpression } from '@/services/expression/describe';
import type { ComparableExpression } from '@/services/expression/plots';
import { PRESETS } from '@/services/presets/presets';
import { matchesSearch } from '@/services/search';
import { useToast } from '@/stores/hooks';

import { useFavorites } from '../favorites/useFavorites';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { type Segment, Segmented } from '../ui/Segmented';
import { Sheet } from '../ui/Sheet';
import { space } from '../ui/theme';
import { useSize } from '../ui/useSize';
import { type Choice, ChoiceRow, kindNameOf } from './ChoiceRow';

interface Props {
  kind: ComparableExpression['kind'];
  onLoad(source: string): void;
  onClose(): void;
}

type Shelf = 'presets' | 'favorites';

const SHELVES: Segment<Shelf>[] = [
  { value: 'presets', label: 'Presets' },
  { value: 'favorites', label: 'Favorites' },
];

const NEEDED = {
  surface3d: 'a surface',
  explicit2d: 'an explicit curve',
  implicit2d: 'an implicit curve',
};

/** Picks a preset or a favorite for B. Those of A's kind come first. */
export function LoadSheet({ kind, onLoad, onClose }: Props): ReactNode {
  const toast = useToast();
  const favorites = useFavorites();
  const [shelf, setShelf] = useState<Shelf>('presets');
  const [query, setQuery] = useState('');
  const [size, onLayout] = useSize();
  const all: Choice[] = shelf === 'presets' ? PRESETS : favorites;
  const choices = useMemo(() => {
    const matches = all.filter(({ name, expression, tags = [] }) =>
      matchesSearch(query, [name, kindNameOf(expression), describeExpression(expression), ...tags]),
    );
    return sort(matches, ({ expression }) => expression.kind !== kind);
  }, [all, query, kind]);

  function choose({ expression }: Choice): void {
    if (expression.kind !== kind) {
      return toast({ message: `B must be the same kind as A: ${NEEDED[kind]}`, isError: true });
    }
    onClose();
    onLoad(expression.source);
  }

  const list = (
    <FlatList
      key={shelf}
      data={choices}
      renderItem={({ item }) => (
        <ChoiceRow
          choice={item}
          fits={item.expression.kind === kind}
          width={(size?.width ?? Infinity) - 2 * space.lg}
          onPress={choose}
        />
      )}
      ListEmptyComponent={
        all.length === 0 ? (
          <EmptyState icon="star-outline" message="No favorites yet. Tap ☆ on any plot." />
        ) : (
          <EmptyState icon="magnify" message="Nothing matches. Try fewer words." />
        )
      }
      initialNumToRender={7}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      style={styles.list}
      contentContainerStyle={styles.rows}
    />
  );
  return (
    <Sheet title="Load into B" list={list} onClose={onClose}>
      <Segmented label="Load from" segments={SHELVES} value={shelf} onChange={setShelf} />
      <SearchField label={`Search ${shelf}`} value={query} onChange={setQuery} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // One height whatever it holds, so that the sheet stays put during a search.
  list: { height: 440, flexGrow: 0 },
  rows: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
