import type { StoreApi } from 'zustand';

import type { Entries } from '@/services/storage/format';
import { applyChanges } from '@/services/storage/merge';
import type { StoredValue } from '@/services/storage/StoredValue';

export interface Persistence {
  /** Resolves once the store holds what was stored. */
  loaded: Promise<void>;
  /** Writes any unsaved change now, after earlier writes. Resolves to whether all is stored. */
  flush(): Promise<boolean>;
}

interface Options {
  /** How long changes must pause before they are written. */
  settleMs: number;
  onWrite(succeeded: boolean): void;
}

/**
 * Keeps a store's `data` in storage. Only the entries changed here are written over what storage
 * holds, so entries that this run has not seen survive, and join the store.
 */
export function persist<Data extends Entries>(
  store: Pick<StoreApi<{ data: Data }>, 'getState' | 'subscribe'> & {
    setState(state: { data: Data }): void;
  },
  stored: StoredValue<Data>,
  { settleMs, onWrite }: Options,
): Persistence {
  let saved = store.getState().data;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function adopt(fromStorage: Data, dataWhenAsked: Data): void {
    const { data } = store.getState();
    saved = fromStorage;
    store.setState({
      data: data === dataWhenAsked ? saved : applyChanges(dataWhenAsked, data, saved),
    });
  }

  async function write(): Promise<boolean> {
    const { data } = store.getState();
    if (data === saved) return true;
    const written = await stored
      .update((theirs) => applyChanges(saved, data, theirs))
      .catch(() => null);
    if (written) adopt(written, data);
    onWrite(written !== null);
    return written !== null;
  }

  const loaded = stored.load().then((data) => adopt(data, saved));
  let lastWrite = loaded.then(() => true);

  function flush(): Promise<boolean> {
    clearTimeout(timer);
    lastWrite = lastWrite.then(write);
    return lastWrite;
  }

  store.subscribe(({ data }) => {
    clearTimeout(timer);
    if (data !== saved) timer = setTimeout(flush, settleMs);
  });
  return { loaded, flush };
}
