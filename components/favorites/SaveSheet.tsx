import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { describePlot } from '@/services/expression/describe';
import type { Plot } from '@/services/expression/expression';
import { FULL_MESSAGE, isFull } from '@/services/favorites/favorite';
import { asName } from '@/services/favorites/names';
import { useStores } from '@/stores/hooks';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { colors } from '../ui/theme';
import { NameForm } from './NameForm';
import { Question } from './Question';

interface Props {
  plot: Plot;
  /** The name of a favorite that already holds this plot. */
  savedAs?: string;
  onClose(): void;
}

/** Asks for a plot's name, or says that there is no room for it. */
export function SaveSheet({ plot, savedAs, onClose }: Props): ReactNode {
  const { favorites, favoriteActions } = useStores();
  const hasRoom = useStore(favorites, ({ data }) => !isFull(data));

  useEffect(() => void favoriteActions.refresh(), [favoriteActions]);

  function openFavorites(): void {
    onClose();
    // From a pushed screen, navigating alone would stack a second set of tabs on it.
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/favorites');
  }

  if (!hasRoom) {
    return (
      <Sheet title="No room for another" onClose={onClose}>
        <Question message={FULL_MESSAGE} onCancel={onClose}>
          <Button label="Open Favorites" variant="primary" stretches onPress={openFavorites} />
        </Question>
      </Sheet>
    );
  }
  return (
    <Sheet title="Name this favorite" onClose={onClose}>
      {savedAs !== undefined && (
        <Text variant="caption" color={colors.amber} numberOfLines={2}>
          Already saved as “{savedAs}”
        </Text>
      )}
      <NameForm
        initialName={asName(describePlot(plot))}
        onSave={(name) => favoriteActions.save(name, plot)}
        onClose={onClose}
      />
    </Sheet>
  );
}
