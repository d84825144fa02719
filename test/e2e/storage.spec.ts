import { App } from './support/App';
import { expectListed, saveAs, storeFavorites } from './support/favorites';
import { expect, test } from './support/test';

test('an edit made just before a reload or a close is kept', async ({ app, page, context }) => {
  // With timers stopped, only leaving the page can store it.
  async function typeWithTimersStopped(text: string) {
    await app.id('field-formula').tap();
    await page.evaluate(() => Object.assign(window, { setTimeout: () => 0 }) && null);
    await page.keyboard.press('End');
    await page.keyboard.insertText(text);
  }

  await page.goto('/2d');
  await typeWithTimersStopped('x^2');
  await page.reload();
  await expect(app.id('field-formula')).toHaveValue('x^2');

  const next = await context.newPage();
  await typeWithTimersStopped('+1');
  await page.close();
  await next.goto('/');
  await expect(next.getByTestId('field-formula')).toHaveValue('x^2+1');
});

test('two tabs keep each other’s favorites', async ({ app, page, context }) => {
  const second = new App(await context.newPage());
  await page.goto('/complex');
  await second.page.goto('/complex');
  await second.control('Save').waitFor();
  await saveAs(app, 'Product');
  await saveAs(second, 'Product');
  await app.goTo('favorites');
  await expectListed(app, 'Product (2)', 'Product');
});

test('with storage full a save says so, and is stored once there is room', async ({
  app,
  page,
}) => {
  await page.goto('/complex');
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // Too much: try half.
      }
    }
  });
  await saveAs(app, 'Product');
  await expect(app.text('Could not save')).toHaveCount(1);
  await expect(app.text('Saved to Favorites')).toBeHidden();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.goTo('favorites');
  await expectListed(app, 'Product');
  await page.reload();
  await expectListed(app, 'Product');
});

test('damaged data starts the app empty, and the user is told', async ({ app, page }) => {
  await storeFavorites(app, '{"version":1,"data":[{"na');
  await page.goto('/favorites');
  await expect(app.text(/could not be read. A copy of it has been kept/)).toBeVisible();
  await expect(app.text(/^No favorites yet/)).toBeVisible();
});
