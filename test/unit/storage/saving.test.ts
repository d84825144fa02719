import { MemoryStorage } from '../../support/MemoryStorage';
import { curve, namesOf, startRun, storedFavorites } from '../../support/runs';

jest.useFakeTimers();

const aSecondPasses = () => jest.advanceTimersByTimeAsync(1000);
const surfaceOf = (run) => run.workspace.getState().data.surface3d.source;
const type = (run, source) => run.workspace.getState().edit('surface3d', { source });

let storage: MemoryStorage;
beforeEach(() => {
  jest.clearAllTimers();
  storage = new MemoryStorage();
});

test('a long drag is stored as it goes, but not on every frame', async () => {
  const run = await startRun(storage);
  const writes = jest.spyOn(storage, 'setItem');
  for (let frame = 1; frame <= 125; frame++) {
    type(run, `x+${frame}`);
    await jest.advanceTimersByTimeAsync(16);
  }
  expect(writes.mock.calls.length).toBeGreaterThan(3);
  expect(writes.mock.calls.length).toBeLessThan(10);
  await aSecondPasses();
  expect(surfaceOf(await startRun(storage))).toBe('x+125');
});

test('leaving the app stores an edit at once', async () => {
  const run = await startRun(storage);
  type(run, 'xy');
  await run.flush();
  expect(surfaceOf(await startRun(storage))).toBe('xy');
});

test('failing writes are reported once, and the next good write stores everything', async () => {
  const run = await startRun(storage);
  storage.failsWrites = true;
  for (const source of ['x', 'x+', 'x+y']) {
    type(run, source);
    await aSecondPasses();
  }
  expect(run.told()).toEqual(['Could not save']);
  expect(surfaceOf(run)).toBe('x+y');

  storage.failsWrites = false;
  run.view.getState().change({ activeTab: '2d' });
  await aSecondPasses();
  expect(surfaceOf(await startRun(storage))).toBe('x+y');

  storage.failsWrites = true;
  type(run, 'y');
  await aSecondPasses();
  expect(run.told()).toEqual(['Could not save', 'Could not save']);
});

test('each favorite that cannot be saved gets one answer, and stays in the list', async () => {
  const run = await startRun(storage);
  storage.failsWrites = true;
  for (const name of ['First', 'Second']) {
    await run.save(name, curve('sin(x)'));
    expect(run.toasts.getState().toasts).toMatchObject([{ message: 'Could not save' }]);
    await jest.advanceTimersByTimeAsync(60_000);
  }
  expect(namesOf(run.list())).toEqual(['First', 'Second']);
});

test('changes made while a slow write is under way are all stored', async () => {
  const run = await startRun(storage);
  const write = storage.setItem.bind(storage);
  storage.setItem = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 50));
    await write(key, value);
  };
  for (const source of ['1', '2', '3', '4']) {
    void run.save('Line', curve(source));
    type(run, source);
    await jest.advanceTimersByTimeAsync(20);
  }
  await aSecondPasses();
  const next = await startRun(storage);
  expect(namesOf(next.list())).toEqual(['Line', 'Line (2)', 'Line (3)', 'Line (4)']);
  expect(surfaceOf(next)).toBe('4');
});

test('a failed read at launch starts empty, and later writes keep what was there', async () => {
  const first = await startRun(storage);
  type(first, 'xy');
  await first.save('Wave', curve('sin(x)'));

  storage.failsReads = true;
  const run = await startRun(storage);
  expect([run.list(), surfaceOf(run)]).toEqual([[], '']);
  expect(run.told()).toEqual(['Saved data could not be read. It has been left as it was.']);
  await run.save('Wave', curve('cos(x)'));
  run.workspace.getState().edit('explicit2d', { source: 'x' });

  storage.failsReads = false;
  await run.flush();
  expect(storedFavorites(storage)).toMatchObject([
    { name: 'Wave', expression: { source: 'sin(x)' } },
    { name: 'Wave (2)', expression: { source: 'cos(x)' } },
  ]);
  expect(namesOf(run.list())).toEqual(['Wave', 'Wave (2)']);
  expect(surfaceOf(await startRun(storage))).toBe('xy');
});

test('a second tab shares its favorites, and leaves the plot in this one alone', async () => {
  const [one, two] = [await startRun(storage), await startRun(storage)];
  type(two, 'xy');
  two.view.getState().change({ curveKind: 'implicit2d' });
  await two.save('Wave', curve('sin(x)'));

  one.workspace.getState().edit('explicit2d', { source: 'x' });
  one.view.getState().change({ activeTab: '2d' });
  await one.flush();
  expect(namesOf(one.list())).toEqual(['Wave']);
  expect([surfaceOf(one), one.view.getState().data.curveKind]).toEqual(['', 'explicit2d']);
  expect(surfaceOf(await startRun(storage))).toBe('xy');
});

test('a huge paste does not fill the storage', async () => {
  const run = await startRun(storage);
  type(run, 'x+'.repeat(2_000_000));
  await run.flush();
  expect(storage.items.get('lastExpressionByTab')!.length).toBeLessThan(10_000);
});
