import fc from 'fast-check';

import { describePlot, KIND_NAMES, kindOf } from '@/services/expression/describe';
import { plotPhrase } from '@/services/expression/plotPhrase';
import { DEFAULT_VIEW_STATE } from '@/services/expression/viewState';
import { DEFAULT_WORKSPACE } from '@/services/expression/workspace';
import { dayOf } from '@/services/favorites/dayOf';

import format1 from '../../cases/storedFormat1.json';
import { MemoryStorage } from '../../support/MemoryStorage';
import { curve, namesOf, startRun, storedFavorites } from '../../support/runs';
import { SAMPLE_FAVORITES, storedText } from '../../support/sampleFavorites';

jest.useFakeTimers();

const KEPT_ASIDE = 'Some saved data could not be read. A copy of it has been kept.';

function storageOf(values: object) {
  const storage = new MemoryStorage();
  for (const [key, value] of Object.entries(values)) {
    storage.items.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return storage;
}

const contentsOf = (run) => ({
  favorites: run.list(),
  viewState: run.view.getState().data,
  lastExpressionByTab: run.workspace.getState().data,
});

async function changeEveryKey(run) {
  run.view.getState().change({ activeTab: '2d' });
  run.workspace.getState().edit('explicit2d', { source: 'x' });
  await run.save('Line', curve('x'));
}

// Devices hold data in this format, so the sample is never edited to make this pass.
test('the frozen sample of format 1 holds every kind, and is read whole', async () => {
  const run = await startRun(storageOf(format1));
  expect(run.told()).toEqual([]);
  expect(new Set(run.list().map(kindOf))).toEqual(new Set(Object.keys(KIND_NAMES)));
  expect(contentsOf(run)).toMatchObject({
    favorites: format1.favorites.data,
    viewState: format1.viewState.data,
    lastExpressionByTab: format1.lastExpressionByTab.data,
  });
});

describe.each(Object.entries(format1))('unreadable text under %s', (key, sample) => {
  test.each([
    ['cut short', JSON.stringify(sample).slice(0, 90)],
    ['of a newer format', JSON.stringify({ ...sample, version: 2 })],
    ['of the wrong shape', storedText(7)],
    ['nested without end', '['.repeat(100_000)],
    ['null', 'null'],
  ])('%s is kept aside, and the app starts on defaults', async (_what, text) => {
    const storage = storageOf({ [key]: text });
    const run = await startRun(storage);
    expect(run.told()).toEqual([KEPT_ASIDE]);
    expect(contentsOf(run)).toEqual({
      favorites: [],
      viewState: DEFAULT_VIEW_STATE,
      lastExpressionByTab: DEFAULT_WORKSPACE,
    });

    expect((await startRun(storage)).told()).toEqual([]);
    expect(storage.items.get(key)).toBe(text);
    await changeEveryKey(run);
    expect(storage.items.get(key)).not.toBe(text);
    expect(storage.items.get(`${key}.unreadable.1`)).toBe(text);
  });
});

test('text that cannot be kept aside is not overwritten, nor is an earlier copy', async () => {
  const storage = storageOf({ favorites: 'new damage', 'favorites.unreadable.1': 'old damage' });
  const write = storage.setItem.bind(storage);
  storage.setItem = (key, value) => (key in format1 ? write(key, value) : Promise.reject());
  const run = await startRun(storage);
  await run.save('Line', curve('x'));
  expect(run.told().at(-1)).toBe('Could not save');
  expect(storage.items.get('favorites')).toBe('new damage');

  storage.setItem = write;
  await run.flush();
  expect(namesOf(storedFavorites(storage))).toEqual(['Line']);
  expect(storage.items.get('favorites.unreadable.1')).toBe('old damage');
  expect(storage.items.get('favorites.unreadable.2')).toBe('new damage');
});

const [bowl, wave, ...rest] = SAMPLE_FAVORITES;

test.each([
  ['null', null],
  ['an unknown kind', { ...bowl, expression: { ...bowl.expression, kind: 'polar' } }],
  ['a pair of two kinds', { ...bowl, compareWith: wave.expression }],
  ['a time that is no date', { ...bowl, lastUsedAt: '2026-01-01T00:00:00+01' }],
  ['an id that every object has', { ...bowl, id: '__proto__' }],
  ['an id used twice', { ...bowl, id: wave.id }],
])('one bad favorite (%s) costs no others', async (_what, record) => {
  const text = storedText([record, wave, ...rest]);
  const storage = storageOf({ favorites: text });
  const run = await startRun(storage);
  expect(run.list()).toEqual([wave, ...rest]);
  expect(run.told()).toEqual([KEPT_ASIDE]);
  expect(storage.items.get('favorites.unreadable.1')).toBe(text);
});

test('one bad setting costs no others', async () => {
  const { data } = format1.viewState;
  const run = await startRun(storageOf({ viewState: storedText({ ...data, camera: null }) }));
  expect(contentsOf(run).viewState).toMatchObject({ ...data, camera: DEFAULT_VIEW_STATE.camera });
});

test('damage while the app runs is mended from memory by the next write', async () => {
  const storage = storageOf(format1);
  const run = await startRun(storage);
  for (const key of Object.keys(format1)) storage.items.set(key, '{');
  await changeEveryKey(run);
  expect(run.list()).toHaveLength(SAMPLE_FAVORITES.length + 1);
  expect(contentsOf(await startRun(storage))).toEqual(contentsOf(run));
});

function placesIn(parent: object): [object, string][] {
  return Object.entries(parent).flatMap(([name, child]) => [
    [parent, name],
    ...(child && typeof child === 'object' ? placesIn(child) : []),
  ]);
}

test('any value in any place leaves a launch whose list can be shown', async () => {
  const place = fc.nat(placesIn(format1).length - 1);
  const property = fc.asyncProperty(place, fc.jsonValue({ maxDepth: 1 }), async (index, value) => {
    const values = JSON.parse(JSON.stringify(format1));
    const [parent, name] = placesIn(values)[index];
    const isInEnvelope = parent === values || parent === values.favorites;
    parent[name] = value;
    const favorites = (await startRun(storageOf(values))).list();
    expect(favorites.length).toBeGreaterThanOrEqual(isInEnvelope ? 0 : SAMPLE_FAVORITES.length - 1);
    for (const favorite of favorites) {
      expect(plotPhrase(favorite) ?? describePlot(favorite)).not.toHaveLength(0);
      expect(dayOf(favorite.lastUsedAt)).not.toBe('');
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
