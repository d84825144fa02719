import { router } from 'expo-router';
import { useCallback } from 'react';

import { destinationOf } from '@/services/expression/destination';
import type { Plot } from '@/services/expression/expression';
import { findOverwrittenExpression } from '@/services/expression/ownWork';
import { slotsOf } from '@/services/expression/workspace';
import { useStores } from '@/stores/hooks';

import { createReplacedToast } from './replacedToast';

/** The entries of `current` that `changes` would replace. */
function replacedBy<Data extends object>(changes: Partial<Data>, current: Data): Partial<Data> {
  return Object.fromEntries(
    Object.entries(current).filter(([name]) => name in changes),
  ) as Partial<Data>;
}

/** Loads a preset or favorite into its screen, and offers Undo if it replaces the user's own work. */
export function useOpenPlot(): (plot: Plot) => void {
  const { workspace, view, toasts } = useStores();
  return useCallback(
    (plot: Plot) => {
      const slots = slotsOf(plot);
      const destination = destinationOf(plot);
      const slotsBefore = replacedBy(slots, workspace.getState().data);
      const viewBefore = replacedBy(destination.view, view.getState().data);
      workspace.getState().fill(slots);
      view.getState().change(destination.view);
      router.navigate(`/${destination.screen}`);

      function undo(): void {
        workspace.getState().fill(slotsBefore);
        view.getState().change(viewBefore);
      }
      const overwritten = findOverwrittenExpression(slotsBefore, slots);
      if (overwritten) toasts.getState().show(createReplacedToast(overwritten, undo));
    },
    [workspace, view, toasts],
  );
}
