import { shallow } from 'zustand/shallow';

import type { Entries } from '@/services/storage/merge';
import type { StoredValue } from '@/services/storage/StoredValue';

/** Ties one store to one storage key. Calls must not overlap, and resolve to whether they worked. */
export interface Persistence {
  /** Brings what storage holds into the store, under any unsaved changes. */
  read(): Promise<boolean>;
  /** Writes the store's unsaved changes, if it has any. */
  write(): Promise<boolean>;
  subscribe(onChange: () => void): void;
}

interface DataStore<Data> {
  getState(): { data: Data };
  setState(state: { data: Data }): void;
  subscribe(onChange: () => void): void;
}

function succeeds(attempt: Promise<void>): Promise<boolean> {
  return attempt.then(
    () => true,
    () => false,
  );
}

/** Only the entries changed here are written, so those that this run has not seen survive. */
export function persist<Data extends Entries>(
  store: DataStore<Data>,
  stored: StoredValue<Data>,
): Persistence {
  let saved = store.getState().data;

  async function read(): Promise<boolean> {
    const wasRead = await succeeds(stored.read());
    const { data } = store.getState();
    const merged = stored.format.merge(saved, data, stored.data);
    saved = stored.data;
    if (!shallow(merged, data)) store.setState({ data: merged });
    return wasRead;
  }

  async function write(): Promise<boolean> {
    const { data } = store.getState();
    const isStored = shallow(saved, data) || (await succeeds(stored.write(saved, data)));
    if (isStored) saved = data;
    return isStored;
  }

  return { read, write, subscribe: store.subscribe };
}
