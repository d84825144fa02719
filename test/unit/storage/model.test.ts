import fc from 'fast-check';

import type { Favorite } from '@/services/favorites/favorite';

import { MemoryStorage } from '../../support/MemoryStorage';
import { curve, namesOf, type Run, startRun, storedFavorites } from '../../support/runs';
import { storedText } from '../../support/sampleFavorites';

jest.useFakeTimers();

/** Each favorite has a formula of its own. This maps it to a name as typed, or null if deleted. */
type Names = Map<string, string | null>;

interface Tab {
  run: Run;
  /** What the tab could not save yet. */
  unsaved: Names;
  /** The formulas whose favorites it has ever renamed, deleted or restored. */
  altered: Set<string>;
  undoable: { favorite: Favorite; undo(): void }[];
}

const asTyped = (name: string) => name.replace(/ \(\d+\)/g, '');

/** Two tabs on one storage, beside a plain record of what they have reported as saved. */
class World {
  readonly storage = new MemoryStorage();
  readonly tabs: Tab[] = [];
  private readonly reported: Names = new Map();
  private saves = 0;

  async restart(index: number) {
    const altered = this.tabs[index]?.altered ?? new Set();
    const run = await startRun(this.storage);
    this.tabs[index] = { run, altered, unsaved: new Map(), undoable: [] };
    if (!this.storage.failsReads) expect(namesOf(run.list())).toEqual(namesOf(this.stored()));
  }

  async save(tab: Tab, name: string) {
    const source = `x+${++this.saves}`;
    await tab.run.save(name, curve(source));
    expect(tab.run.told().at(-1)).toBe(this.works() ? 'Saved to Favorites' : 'Could not save');
    this.record(tab, source, name);
  }

  async rename(tab: Tab, favorite: Favorite, name: string) {
    await tab.run.rename(favorite.id, name);
    if (tab.run.list().some(({ id }) => id === favorite.id)) this.alter(tab, favorite, name);
  }

  async remove(tab: Tab, { id }: Favorite) {
    await tab.run.refresh();
    const favorite = tab.run.list().find((other) => other.id === id);
    if (!favorite) return;
    await tab.run.remove(id);
    tab.undoable.push({ favorite, undo: tab.run.undos().at(-1)! });
    this.alter(tab, favorite, null);
  }

  async undo(tab: Tab, pick: number) {
    const [offer] = tab.undoable.splice(pick % tab.undoable.length, 1);
    if (!offer) return;
    await offer.undo();
    this.alter(tab, offer.favorite, asTyped(offer.favorite.name));
  }

  async leave(tab: Tab) {
    await tab.run.flush();
    if (this.works()) this.settle(tab);
  }

  async restartWithBadRecord() {
    const data = [{ id: 'bad' }, ...this.stored()];
    this.storage.items.set('favorites', storedText(data));
    await this.restart(0);
    await this.restart(1);
  }

  check() {
    const kept = [...this.reported].filter(([, name]) => name !== null);
    expect(this.storedNames()).toEqual(new Map(kept));
    expect(new Set(namesOf(this.stored())).size).toBe(kept.length);
  }

  private works() {
    return !this.storage.failsReads && !this.storage.failsWrites;
  }

  private stored() {
    return storedFavorites(this.storage).filter(({ id }) => id !== 'bad');
  }

  private storedNames(): Names {
    return new Map(this.stored().map(({ expression, name }) => [expression.source, asTyped(name)]));
  }

  private alter(tab: Tab, { expression }: Favorite, name: string | null) {
    tab.altered.add(expression.source);
    this.record(tab, expression.source, name);
  }

  private record(tab: Tab, source: string, name: string | null) {
    tab.unsaved.set(source, name);
    if (!this.works()) return;
    this.settle(tab);
    this.reported.set(source, name);
  }

  /** A good write stores all that failed before, though the other tab's change to it may stand. */
  private settle(tab: Tab) {
    const other = this.tabs.find((each) => each !== tab)!;
    for (const [source, name] of tab.unsaved) {
      const isUnchanged = (this.storedNames().get(source) ?? null) === this.reported.get(source);
      if (!(isUnchanged && other.altered.has(source))) this.reported.set(source, name);
    }
    tab.unsaved.clear();
  }
}

const MOVES = {
  save: (world, { tab, name }) => world.save(tab, name),
  rename: (world, { tab, favorite, name }) => favorite && world.rename(tab, favorite, name),
  remove: (world, { tab, favorite }) => favorite && world.remove(tab, favorite),
  undo: (world, { tab, pick }) => world.undo(tab, pick),
  open: (_world, { tab, favorite }) => favorite && tab.run.markUsed(favorite.id),
  leave: (world, { tab }) => world.leave(tab),
  restart: (world, { tab, pick }) => pick % 3 === 0 && world.restart(world.tabs.indexOf(tab)),
  damage: (world, { pick }) => pick % 5 === 0 && world.restartWithBadRecord(),
  faults: ({ storage }, { pick }) => {
    storage.failsReads = pick % 4 === 0;
    storage.failsWrites = pick % 3 === 0;
  },
};

const steps = fc.array(
  fc.record({
    move: fc.constantFrom('save', ...Object.keys(MOVES)),
    index: fc.constantFrom(0, 1),
    pick: fc.nat(59),
    name: fc.constantFrom('Bowl', 'Wave', 'Ring'),
  }),
  { maxLength: 100, size: 'max' },
);

test('random use from two tabs, with faults and restarts, loses nothing reported as saved', async () => {
  const property = fc.asyncProperty(steps, async (script) => {
    const world = new World();
    await world.restart(0);
    await world.restart(1);
    for (const { move, index, pick, name } of script) {
      const tab = world.tabs[index];
      const list = tab.run.list();
      await MOVES[move](world, { tab, pick, name, favorite: list[pick % list.length] });
      world.check();
    }
    jest.clearAllTimers();
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
