import { type ReactNode, useState } from 'react';

import { describePlot } from '@/services/expression/describe';
import type { Plot } from '@/services/expression/expression';
import { MAX_FAVORITES } from '@/services/favorites/favorite';
import { shortened } from '@/services/favorites/names';
import { useStores, useToast } from '@/stores/hooks';

import { ActionButton } from '../ui/ActionBar';
import { IconButton } from '../ui/IconButton';
import { NameSheet } from './NameSheet';

interface Props {
  plot: Plot;
  /** What the user must do before the plot can be saved, if anything. */
  needs?: string | null;
  /** In an ActionBar it is captioned; elsewhere it is the star alone. */
  isInBar?: boolean;
}

/** The ☆ of a plot. */
export function SaveButton({ plot, needs, isInBar }: Props): ReactNode {
  const { favorites, flush } = useStores();
  const toast = useToast();
  const [isNaming, setIsNaming] = useState(false);
  const Star = isInBar ? ActionButton : IconButton;

  function ask(): void {
    if (needs) toast({ message: needs });
    else setIsNaming(true);
  }

  async function save(name: string): Promise<void> {
    const favorite = favorites.getState().add(name, plot);
    if (!favorite) {
      toast({
        message: `Favorites are full at ${MAX_FAVORITES}. Delete one to make room.`,
        isError: true,
      });
    } else if (await flush()) {
      toast({ message: 'Saved to Favorites' });
    }
  }

  return (
    <>
      <Star icon="star-outline" label="Save" onPress={ask} />
      {isNaming && (
        <NameSheet
          title="Name this favorite"
          initialName={shortened(describePlot(plot))}
          onSave={save}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
