import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Filter, findPresets } from '@/services/presets/filters';

import { ListScreen } from '../ui/ListScreen';
import { SearchField } from '../ui/SearchField';
import { useSize } from '../ui/useSize';
import { FilterChips } from './FilterChips';
import { NoPresets } from './NoPresets';
import { PresetGrid } from './PresetGrid';

export function GalleryScreen(): ReactNode {
  const [filter, setFilter] = useState<Filter>('All');
  const [typed, setTyped] = useState('');
  const [size, onLayout] = useSize();
  const query = useDeferredValue(typed);
  const presets = useMemo(() => findPresets(filter, query), [filter, query]);

  return (
    <ListScreen
      title="Gallery"
      accessory={<SearchField label="Search" value={typed} onChange={setTyped} />}
    >
      <FilterChips value={filter} onChange={setFilter} />
      <View onLayout={onLayout} style={styles.results}>
        {size && <PresetGrid shown={presets} width={size.width} />}
        {presets.length === 0 && (
          <NoPresets
            filter={filter}
            query={query}
            onShowAllKinds={() => setFilter('All')}
            onClearSearch={() => setTyped('')}
          />
        )}
      </View>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
});
