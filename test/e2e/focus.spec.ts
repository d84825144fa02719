import { expect, test } from './support/test';

test('Space and the arrow keys select a segment', async ({ app, page }) => {
  await app.open('complex');
  await app.control('divide').press('Space');
  await expect(app.control('divide')).toBeChecked();
  await page.keyboard.press('ArrowRight');
  await expect(app.control('add')).toBeChecked();
  await expect(app.control('add')).toBeFocused();
});

test('Tab moves focus from a field to the plot and closes the keyboard', async ({ app, page }) => {
  await app.open('2d');
  await app.id('field-formula').tap();
  await page.keyboard.press('x');
  await page.keyboard.press('Tab');
  await expect(app.id('plot-2d')).toBeFocused();
  await expect(app.control('Done')).toBeHidden();
});

test('Tab skips the hidden Gallery', async ({ app }) => {
  await app.open('gallery');
  await app.tap('Monkey saddle');
  await app.control('Reset view').press('Tab');
  await expect(app.id('tab-3d')).toBeFocused();
});
