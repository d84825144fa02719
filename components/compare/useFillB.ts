import { EDITED_ID } from '@/services/expression/workspace';
import { useStores, useToast } from '@/stores/hooks';

import { createReplacedToast } from '../navigation/replacedToast';

/** Puts a formula in B, and offers Undo if that replaces the user's own. */
export function useFillB(): (source: string) => void {
  const { workspace, keyboard } = useStores();
  const toast = useToast();
  return (source) => {
    const { data, fill } = workspace.getState();
    const before = data.compareB;
    keyboard.getState().close();
    if (before.source === source) return;
    fill({ compareB: { ...before, id: 'filled', source } });

    function undo(): void {
      const isSameKind = workspace.getState().data.compareA.kind === before.kind;
      fill(isSameKind ? { compareB: before } : { compareA: data.compareA, compareB: before });
    }
    if (before.id === EDITED_ID && before.source.trim() !== '') {
      toast(createReplacedToast(before, undo));
    }
  };
}
