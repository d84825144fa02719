/** Stored data is a set of named entries, each of which is read, changed and merged on its own. */
export type Entries = Record<string, unknown>;

/** `onto`, with each entry that was added, replaced or removed between `before` and `after`. */
export function applyChanges<Data extends Entries>(before: Data, after: Data, onto: Data): Data {
  const merged = new Map(Object.entries(onto));
  const earlier = new Map(Object.entries(before));
  for (const [name, entry] of Object.entries(after)) {
    if (entry !== earlier.get(name)) merged.set(name, entry);
    earlier.delete(name);
  }
  for (const removed of earlier.keys()) merged.delete(removed);
  return Object.fromEntries(merged) as Data;
}
