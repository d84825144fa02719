import { decode, encode, type Entries, type StoredFormat } from './format';
import type { KeyValueStorage } from './KeyValueStorage';

/** The value under one storage key. It never overwrites text that it has not read or kept aside. */
export class StoredValue<Data extends Entries> {
  private readonly storage: KeyValueStorage;
  private readonly format: StoredFormat<Data>;
  private readonly onKeptAside: () => void;
  private known: { text: string | null; data: Data };

  constructor(storage: KeyValueStorage, format: StoredFormat<Data>, onKeptAside: () => void) {
    this.storage = storage;
    this.format = format;
    this.onKeptAside = onKeptAside;
    this.known = { text: null, data: format.defaults };
  }

  /** What can be read, with defaults for the rest. Never rejects. */
  async load(): Promise<Data> {
    let text: string | null = null;
    try {
      text = await this.storage.getItem(this.format.key);
      return await this.takeIn(text);
    } catch {
      // Nothing is lost by going on: an update reads again before it writes.
      return decode(this.format, text).data;
    }
  }

  /** Stores and returns `change` of what storage holds now. Calls must not overlap. */
  async update(change: (stored: Data) => Data): Promise<Data> {
    const data = change(await this.takeIn(await this.storage.getItem(this.format.key)));
    const text = encode(this.format, data);
    await this.storage.setItem(this.format.key, text);
    this.known = { text, data };
    return data;
  }

  private async takeIn(text: string | null): Promise<Data> {
    if (text === null || text === this.known.text) return this.known.data;
    const { data, isWhole } = decode(this.format, text);
    if (!isWhole) await this.keepAside(text);
    // Damage is no deletion, so entries known from before it stay.
    this.known = { text, data: isWhole ? data : { ...this.known.data, ...data } };
    return this.known.data;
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
