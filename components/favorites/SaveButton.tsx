import { memo, type ReactNode, useCallback, useState } from 'react';

import { isSamePlot } from '@/services/expression/equality';
import type { Plot } from '@/services/expression/expression';
import { useToast } from '@/stores/hooks';

import { ActionButton } from '../ui/ActionBar';
import { IconButton } from '../ui/IconButton';
import { colors } from '../ui/theme';
import { SaveSheet } from './SaveSheet';
import { useFavorites } from './useFavorites';

interface Props {
  plot: Plot;
  /** What the user must do before the plot can be saved, if anything. */
  needs?: string | null;
  /** In an ActionBar it is captioned; elsewhere it is the star alone. */
  isInBar?: boolean;
}

// The plot changes on every frame of a drag, and the star seldom does.
const CaptionedStar = memo(ActionButton);
const LoneStar = memo(IconButton);

/** The ☆ of a plot, filled while that very plot is among the favorites. */
export function SaveButton({ plot, needs, isInBar }: Props): ReactNode {
  const toast = useToast();
  const [isAsking, setIsAsking] = useState(false);
  const saved = useFavorites().find((favorite) => isSamePlot(favorite, plot));
  const Star = isInBar ? CaptionedStar : LoneStar;

  const ask = useCallback(() => {
    if (needs) toast({ message: needs });
    else setIsAsking(true);
  }, [needs, toast]);

  return (
    <>
      <Star
        icon={saved ? 'star' : 'star-outline'}
        color={saved ? colors.amber : colors.text}
        label="Save"
        isSelected={saved !== undefined}
        onPress={ask}
      />
      {isAsking && (
        <SaveSheet plot={plot} savedAs={saved?.name} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
