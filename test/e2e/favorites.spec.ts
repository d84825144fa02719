import { manyFavorites, SAMPLE_FAVORITES, storedText } from '../support/sampleFavorites';
import { seriousFaults } from './support/axe';
import { expectListed, expectStar, listedNames, saveAs, storeFavorites } from './support/favorites';
import { centreOf } from './support/Fingers';
import { pixelsOf } from './support/plots';
import { expect, test } from './support/test';

const EMPTY = 'No favorites yet. Tap ☆ on any plot.';
const THREE = SAMPLE_FAVORITES.slice(0, 3);

async function openWith(app, favorites) {
  await storeFavorites(app, storedText(favorites));
  await app.page.goto('/favorites');
}

async function swipe(app, name: string) {
  const { x, y } = await centreOf(app.control(`Options for ${name}`));
  await app.fingers.drag({ x: x - 40, y }, { x: x - 220, y });
}

test('check 10: a favorite outlives a restart, loads, and is deleted @tablet', async ({
  app,
  page,
}) => {
  await app.open('favorites');
  await expect(app.text(EMPTY)).toBeVisible();
  await app.goTo('3d');
  await app.enter('field-formula', 'x^2+y^2');
  await saveAs(app, 'Bowl');
  await expect(app.text('Saved to Favorites')).toBeVisible();
  await expectStar(app, 'filled');
  await app.enter('field-formula', '');
  await expectStar(app, 'empty');

  await app.open('favorites');
  await expect(app.text('Surface · Today')).toBeVisible();
  await app.text('Bowl').tap();
  await expect(app.id('field-formula')).toHaveValue('x^2+y^2');
  await expect.poll(async () => (await pixelsOf(app.id('plot-3d'))).length).toBeGreaterThan(20_000);

  await app.goTo('favorites');
  await swipe(app, 'Bowl');
  await app.tap('Delete');
  await expect(page.getByRole('dialog')).toContainText('“Bowl” will be removed');
  await app.tap('Delete');
  await expect(app.control('Undo')).toBeVisible();
  await expect(app.text(EMPTY)).toBeVisible();
  await app.open();
  await expect(app.text(EMPTY)).toBeVisible();
});

test('a mouse renames from the row menu, and names stay plain text', async ({ app, page }) => {
  await openWith(app, THREE);
  await app.control('Options for Damped wave').click();
  await app.control('Rename').click();
  await expect(app.id('field-name')).toBeFocused();
  await app.enter('field-name', 'n'.repeat(41));
  await expect(app.text('A name can have at most 40 characters')).toBeVisible();
  await expect(app.control('Save')).toBeDisabled();
  await app.enter('field-name', 'Bowl');

  // A swipe with the mouse is no click on the row.
  const { x, y } = await centreOf(app.text('Lemniscate ∞'));
  await page.mouse.move(x + 150, y);
  await page.mouse.down();
  await page.mouse.move(x - 20, y, { steps: 8 });
  await page.mouse.up();
  await app.control('Rename').click();
  await app.enter('field-name', '<b>&amp;</b>');
  await expectListed(app, 'Bowl', 'Bowl (2)', '<b>&amp;</b>');
  await expect(app.text('<b>&amp;</b>')).toBeVisible();
});

test('one row at a time stays swiped, and a tap on it only closes it', async ({ app, page }) => {
  const deleteButtons = page.getByRole('button', { name: 'Delete' });
  await openWith(app, THREE);
  await swipe(app, 'Bowl');
  await swipe(app, 'Damped wave');
  await expect(deleteButtons).toHaveCount(1);
  await page.touchscreen.tap(60, (await centreOf(deleteButtons)).y);
  await expect(deleteButtons).toHaveCount(0);
  await expectListed(app, 'Bowl', 'Damped wave', 'Lemniscate ∞');
});

test('deletes in a row each keep their Undo, clear of the next question', async ({ app, page }) => {
  await page.clock.install();
  await openWith(app, THREE);
  await app.tap('Options for Bowl', 'Delete', 'Cancel');
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.tap('Options for Bowl', 'Delete', 'Delete');
  await page.clock.fastForward(2000);
  await app.tap('Options for Damped wave', 'Delete');
  await app.text('Delete this favorite?').tap({ trial: true });
  await app.tap('Delete', 'Options for Lemniscate ∞', 'Delete', 'Delete');
  await expect(app.text(EMPTY)).toBeVisible();

  const undo = page.getByRole('alert').filter({ hasText: 'Damped wave' }).getByRole('button');
  const place = await centreOf(undo);
  await page.clock.fastForward(3000);
  await expect(app.text('Deleted “Bowl”')).toBeHidden();
  await page.touchscreen.tap(place.x, place.y);
  await page.clock.resume();
  await expectListed(app, 'Damped wave');
});

test('a full list is searched and scrolled, and refuses more before a name is typed', async ({
  app,
  page,
}) => {
  const favorites = manyFavorites(500);
  await openWith(app, favorites);
  await app.text('Bowl 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 60_000);
    await expect(app.text(favorites[499].name)).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect((await listedNames(app)).length).toBeLessThan(100);

  await page.getByRole('searchbox').fill('CALCULO 499');
  await expectListed(app, 'Cálculo, tarea 3 499');
  expect(await seriousFaults(page)).toEqual([]);
  await page.getByRole('searchbox').fill('torus');
  await expect(app.text('No matches')).toBeVisible();

  await app.tap('Clear search', /^Parabola and line 6,/, 'Save');
  await expect(app.text('Favorites are full at 500. Delete one to make room.')).toBeVisible();
  await expect(app.id('field-name')).toBeHidden();
  await app.tap('Open Favorites');
  await expect(app.text('500 saved. The list is full.')).toBeVisible();
  await expect(page.getByTestId('tab-favorites')).toHaveCount(1);
});
