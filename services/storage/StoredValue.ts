import { decode, encode, type StoredFormat } from './format';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Entries } from './merge';

/**
 * The value under one storage key. It never overwrites text that it has not read or kept aside.
 * Calls must not overlap.
 */
export class StoredValue<Data extends Entries> {
  readonly format: StoredFormat<Data>;
  /** What storage held when it was last read or written, with defaults for the rest. */
  data: Data;
  private readonly storage: KeyValueStorage;
  private readonly onKeptAside: () => void;
  /** The last text seen that may be overwritten. */
  private text: string | null = null;

  constructor(storage: KeyValueStorage, format: StoredFormat<Data>, onKeptAside: () => void) {
    this.storage = storage;
    this.format = format;
    this.onKeptAside = onKeptAside;
    this.data = format.defaults;
  }

  /** Brings `data` up to date. Rejects if storage does, though `data` has what could be read. */
  async read(): Promise<void> {
    const text = await this.storage.getItem(this.format.key);
    if (text === null || text === this.text) return;
    const { readable, isWhole } = decode(this.format, text);
    // Damage is no deletion, so entries known from before it stay.
    this.data = { ...(isWhole ? this.format.defaults : this.data), ...readable };
    if (!isWhole) await this.keepAside(text);
    this.text = text;
  }

  /** Adds what changed between `before` and `after` to what storage holds now. */
  async write(before: Data, after: Data): Promise<void> {
    await this.read();
    const data = this.format.merge(before, after, this.data);
    const text = encode(this.format, data);
    await this.storage.setItem(this.format.key, text);
    this.data = data;
    this.text = text;
  }

  private async keepAside(text: string): Promise<void> {
    for (let copy = 1; ; copy++) {
      const key = `${this.format.key}.unreadable.${copy}`;
      const kept = await this.storage.getItem(key);
      if (kept === text) return;
      if (kept === null) {
        await this.storage.setItem(key, text);
        return this.onKeptAside();
      }
    }
  }
}
