import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { type Filter, findPresets } from '@/services/presets/filters';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useAnnouncement } from '../ui/useAnnouncement';

interface Props {
  filter: Filter;
  query: string;
  onShowAllKinds(): void;
  onClearSearch(): void;
}

/** Sits at the top of its room, clear of the system keyboard. */
export function NoPresets({ filter, query, onShowAllKinds, onClearSearch }: Props): ReactNode {
  const isElsewhere = findPresets('All', query).length > 0;
  const title = isElsewhere ? `No match in ${filter}` : 'No match in the Gallery';
  const message = isElsewhere
    ? 'Plots of another kind match your search.'
    : 'Try a topic, such as “wave” or “limit”.';
  useAnnouncement(title);

  return (
    <ScrollView role="status" keyboardShouldPersistTaps="handled">
      <EmptyState icon="magnify" title={title} message={message}>
        {isElsewhere ? (
          <Button label="Show all kinds" onPress={onShowAllKinds} />
        ) : (
          <Button label="Back to browsing" onPress={onClearSearch} />
        )}
      </EmptyState>
    </ScrollView>
  );
}
