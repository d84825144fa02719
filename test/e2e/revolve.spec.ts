import { seriousFaults } from './support/axe';
import { centreOf } from './support/Fingers';
import { pixelsOf } from './support/plots';
import { expect, test } from './support/test';

const isBrighterThanGrid = (...channels: number[]) => Math.max(...channels) > 110;

/** How tall the solid looks in each column of pixels. Short runs are labels or the bare axis. */
async function columnsOf(app): Promise<number[]> {
  const runs: { top: number; bottom: number }[] = [];
  const heights: number[] = [];
  for (const { x, y } of await pixelsOf(app.id('plot-3d'), isBrighterThanGrid)) {
    runs[x] = { top: runs[x]?.bottom === y - 1 ? runs[x].top : y, bottom: y };
    heights[x] = Math.max(heights[x] ?? 0, y - runs[x].top + 1);
  }
  return heights.filter((height) => height > 24);
}

async function revolve(app, formula: string, from: string, to: string) {
  await app.open('2d');
  await app.enter('field-formula', formula);
  await app.tap('Revolve', 'x-axis');
  await app.enter('field-from', from);
  await app.enter('field-to', to);
}

test('check 6: y = x on [0, 2] turns into a cone @tablet', async ({ app, page }) => {
  await revolve(app, 'x', '0', '2');
  const view = app.id('plot-3d');
  await expect(view).toHaveAccessibleName(/x from 0 to 2, y from −2 to 2, z from −2 to 2$/);
  await expect(app.id('volume')).toHaveAccessibleName('≈8.37758');

  // Turned until its base is edge on, it is a triangle twice as tall as it is long.
  const centre = await centreOf(view);
  await app.fingers.drag(centre, { x: centre.x + 28, y: centre.y - 40 });
  await expect(async () => {
    const columns = await columnsOf(app);
    const side = columns.slice(0, columns.indexOf(Math.max(...columns)) - 4);
    expect(side.length).toBeGreaterThan(Math.max(80, 0.85 * columns.length));
    const misfits = side.map((height, x) => Math.abs(height - side[0] - 2 * x));
    expect(Math.max(...misfits)).toBeLessThan(0.06 * Math.max(...columns));
  }).toPass({ timeout: 15_000 });

  expect(await seriousFaults(page)).toEqual([]);
});

test('a sphere is round, and is still there after a reload', async ({ app, page }) => {
  await revolve(app, 'sqrt(4-x^2)', '-2', '2');
  await page.waitForTimeout(800);
  await page.reload();
  await expect(app.id('volume')).toHaveAccessibleName('≈33.5103');
  await expect(async () => {
    const columns = await columnsOf(app);
    const area = columns.reduce((sum, height) => sum + height);
    expect(Math.max(...columns) / columns.length).toBeCloseTo(1, 1);
    expect(area / columns.length ** 2).toBeCloseTo(Math.PI / 4, 1);
  }).toPass({ timeout: 15_000 });
  await app.tap('Back');
  await expect(app.id('plot-2d')).toHaveAccessibleName(/y = sqrt\(4-x\^2\)/);
});

test('the interval applies as it is typed, and a bad one shows no volume', async ({ app }) => {
  await revolve(app, 'sin(x)', '0', '2');
  await app.tap('y-axis');
  await app.id('field-to').tap();
  await app.press('π');
  await expect(app.id('volume')).toHaveAccessibleName('≈19.7392');
  await app.press('Done');
  await expect(app.id('volume-integral')).toHaveAccessibleName(
    'V = 2π times the integral from 0 to π of x·sin(x) dx',
  );
  for (const [to, message] of [
    ['-1', 'a must be less than b'],
    ['1001', 'The span must be between 0.01 and 1000'],
    ['', 'Type a value for b'],
  ]) {
    await app.enter('field-to', to);
    await expect(app.text(message)).toBeVisible();
    await expect(app.id('volume')).toBeHidden();
  }
});

test('a direct visit asks for a curve, and one with no volume gets no number', async ({
  app,
  page,
}) => {
  await page.goto('/revolve');
  await expect(app.text('No curve to revolve')).toBeVisible();
  await app.enter('field-from', '-1');
  for (const [formula, reason] of [
    ['1/x', 'The integral diverges'],
    ['sqrt(x)', 'The curve is undefined on part of the interval'],
  ]) {
    await app.enter('field-formula', formula);
    await expect(app.id('volume')).toContainText(reason);
    await expect(app.id('volume')).not.toContainText(/\d/);
  }
});
