import fc from 'fast-check';

import { seriousFaults } from './support/axe';
import { expect, test } from './support/test';
import { tour } from './support/tour';

test('axe finds nothing serious on any screen', async ({ app, page }) => {
  test.slow();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open();
  await tour(app, async (place) => {
    expect.soft(await seriousFaults(page), place).toEqual([]);
  });
});

test('once loaded, it needs no network and asks no other origin', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const foreignOrFailed: string[] = [];
  page.on('requestfailed', (request) => foreignOrFailed.push(request.url()));
  page.on('request', (request) => {
    if (new URL(request.url()).origin !== baseURL) foreignOrFailed.push(request.url());
  });
  await app.open();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await tour(app, async (place) => expect(foreignOrFailed, place).toEqual([]));
});

test('a seeded run of random taps, keys and gestures ends with no error', async ({ app, page }) => {
  test.slow();
  const share = fc.noBias(fc.integer({ min: 0, max: 999 })).map((value) => value / 1000);
  const moves = fc.sample(fc.tuple(share, share, share), { seed: 7, numRuns: 180 });
  const keys = [...'xyi120+-/^(.', 'sin', 'ln', '√', 'e9'];
  const starts = [
    '3d',
    '2d',
    'complex',
    'probability',
    'gallery',
    'favorites',
    'slice',
    'revolve',
    'compare',
  ];
  const movesPerStart = moves.length / starts.length;

  for (const [index, [kind, first, second]] of moves.entries()) {
    if (index % movesPerStart === 0) {
      await page.goto(`/${starts[index / movesPerStart]}`);
      await page.getByRole('main').waitFor();
    }
    const spot = { x: 70 + 250 * first, y: 60 + 700 * second };
    if (kind < 0.55) {
      const controls = page.locator('input, [role=button], [role=radio]').filter({ visible: true });
      const boxes = await controls.evaluateAll((all) =>
        all.map((each) => each.getBoundingClientRect().toJSON()),
      );
      const box = boxes[Math.floor(first * boxes.length)] ?? { ...spot, width: 0, height: 0 };
      await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
    } else if (kind < 0.8) {
      await page.keyboard.insertText(keys[Math.floor(first * keys.length)]);
    } else if (kind < 0.94) {
      await app.fingers.drag(spot, { x: 390 * second, y: 844 * first });
    } else {
      await app.fingers.pinch(spot, 20 + 100 * second, 20 + 100 * first);
    }
    expect(await app.text('Something went wrong').count()).toBe(0);
  }
});

test('an unexpected error shows a way back, with favorites intact', async ({ app, page }) => {
  app.expectComplaint(/Broken for the test/);
  await app.open('complex');
  await app.tap('Save');
  await app.enter('field-name', 'Kept');
  await page.evaluate(() => {
    Math.atan2 = () => {
      throw new Error('Broken for the test');
    };
  });
  await app.tap('Power');
  await expect(app.text('Something went wrong')).toBeVisible();
  await app.tap('Clear open plots');
  await app.goTo('favorites');
  await expect(app.text('Kept')).toBeVisible();
});
