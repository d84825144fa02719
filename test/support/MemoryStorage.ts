import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';

/** Stands in for the device's storage, with switches that make it fail. */
export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  failsWrites = false;
  failsReads = false;

  async getItem(key: string) {
    if (this.failsReads) throw new Error('Read failed');
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.failsWrites) throw new Error('Write failed');
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}
