import { useCallback } from 'react';
import { shallow } from 'zustand/shallow';

import type { ComplexMode, ComplexParams } from '@/services/expression/complex';
import { useStores } from '@/stores/hooks';
import type { Edit } from '@/stores/workspaceStore';

/** Records new text for some of a mode's fields. A drag that snaps to the same text changes nothing. */
export function useTyped<Mode extends ComplexMode>(
  mode: Mode,
): (changes: Partial<ComplexParams<Mode>['typed']>) => void {
  const { workspace } = useStores();
  return useCallback(
    (changes) => {
      const { data, edit } = workspace.getState();
      const before = data[mode].params.typed;
      const typed = { ...before, ...changes };
      if (!shallow(before, typed)) edit(mode, { params: { typed } } as Edit<Mode>);
    },
    [workspace, mode],
  );
}
