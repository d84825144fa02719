import { MemoryStorage } from '../../support/MemoryStorage';
import { curve, startRun, storedFavorites } from '../../support/runs';
import { manyFavorites, storedText } from '../../support/sampleFavorites';

jest.useFakeTimers({ now: new Date('2027-01-01') });

const FULL = 'Favorites are full at 500. Delete one to make room.';

let storage: MemoryStorage;
beforeEach(() => {
  storage = new MemoryStorage();
});

function startWith(count: number) {
  storage.items.set('favorites', storedText(manyFavorites(count)));
  return startRun(storage);
}

test('save, rename and Undo each number a name that is taken', async () => {
  const run = await startRun(storage);
  const withSource = (source) => run.list().find(({ expression }) => expression.source === source)!;
  await run.save('Bowl', curve('1'));
  await run.save(' Bowl ', curve('2'));
  await run.save('Wave', curve('3'));
  await run.rename(withSource('3').id, 'Bowl');
  await run.rename(withSource('1').id, 'Bowl');
  await run.remove(withSource('1').id);
  await run.save('Bowl', curve('4'));
  await run.undos()[0]();
  expect([...'1234'].map((source) => withSource(source).name)).toEqual([
    'Bowl (4)',
    'Bowl (2)',
    'Bowl (3)',
    'Bowl',
  ]);
});

test('each delete has its own Undo for 5 s, which brings the favorite back as it was', async () => {
  const run = await startWith(3);
  const [first, second, third] = manyFavorites(3);
  await run.remove(first.id);
  await jest.advanceTimersByTimeAsync(2000);
  await run.remove(second.id);
  await jest.advanceTimersByTimeAsync(2999);
  expect(run.undos()).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(run.undos()).toHaveLength(1);
  await run.undos()[0]();
  expect((await startRun(storage)).list()).toEqual([second, third]);
});

test('opening a favorite puts it first, and renaming does not', async () => {
  const run = await startWith(3);
  await run.markUsed('many-3');
  await run.rename('many-2', 'Renamed');
  const ids = (await startRun(storage)).list().map(({ id }) => id);
  expect(ids).toEqual(['many-3', 'many-1', 'many-2']);
});

test('the 501st is refused, from a second tab too, and nothing is pushed out', async () => {
  const [one, two] = [await startWith(499), await startRun(storage)];
  await one.save('Last', curve('x'));
  await two.save('One too many', curve('x'));
  expect([one.told(), two.told()]).toEqual([['Saved to Favorites'], [FULL]]);
  expect(storedFavorites(storage)).toMatchObject([...manyFavorites(499), { name: 'Last' }]);
});

test('Undo is refused once its place has been filled', async () => {
  const run = await startWith(500);
  await run.remove('many-1');
  await run.save('New', curve('x'));
  await run.undos()[0]();
  expect(run.told().at(-1)).toBe(FULL);
  expect(storedFavorites(storage)).toHaveLength(500);
});
