import { drawnCurve, pixelsOf, spotOf, windowOf } from './support/plots';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.open('2d'));

test('check 2: sin(x) crosses the origin and peaks at 1 @tablet', async ({ app }) => {
  await app.id('field-formula').tap();
  await app.press('sin', 'x', ')');
  await expect(app.id('field-formula')).toHaveValue('sin(x)');
  const [wave, ...others] = await drawnCurve(app);
  expect(others).toEqual([]);
  expect(wave.filter(({ x, y }) => Math.abs(y - Math.sin(x)) > 0.02)).toEqual([]);
  expect(Math.max(...wave.map(({ y }) => y))).toBeCloseTo(1, 1);
  expect((await pixelsOf(app.id('plot-2d'))).length).toBeGreaterThan(900);
});

test('check 3: an implicit circle of radius 2 @tablet', async ({ app }) => {
  await app.tap('Implicit');
  await app.id('field-formula').tap();
  await app.press(...'x^2+y^2-4');
  await expect(app.id('plot-2d')).toHaveAccessibleName(/^Graph of 0 = x\^2\+y\^2-4,/);
  const [circle, ...others] = await drawnCurve(app);
  expect(others).toEqual([]);
  expect(circle.filter(({ x, y }) => Math.abs(Math.hypot(x, y) - 2) > 0.02)).toEqual([]);
  expect(circle.length).toBeGreaterThan(30);
  expect(circle.at(-1)).toEqual(circle[0]);
});

test('check 4: an unknown symbol is underlined in red, with no curve @tablet', async ({
  app,
  page,
}) => {
  await app.id('field-formula').tap();
  await app.press('x');
  await expect(app.id('curve-a')).toBeVisible();
  await app.press('+', 'abc', 'q');
  await expect(app.text("Unknown symbol 'q'")).toBeVisible();
  await expect(page.getByTestId('curve-a')).toHaveCount(0);
  const red = await pixelsOf(
    app.id('field-formula').locator('../..'),
    (r, g, b) => r > 220 && g < 130 && b < 150,
  );
  expect(red.length).toBeGreaterThan(500);
});

test('a drag pans and a pinch zooms about the fingers', async ({ app }) => {
  await app.fingers.drag(await spotOf(app, 0, 0), await spotOf(app, 2, 1));
  await expect.poll(async () => (await windowOf(app)).xMin).toBeCloseTo(-7, 1);
  await app.fingers.pinch(await spotOf(app, -3, 2), 80, 160);
  await expect
    .poll(() => windowOf(app))
    .toMatchObject({ xMin: expect.closeTo(-5, 1), xMax: expect.closeTo(0, 1) });
  await app.tap('Reset view');
  await expect.poll(() => windowOf(app)).toMatchObject({ xMin: -5, xMax: 5 });
});

test('each mode keeps its formula, and a restart keeps the tab and window', async ({
  app,
  page,
}) => {
  await app.enter('field-formula', 'tan x');
  await app.tap('Implicit');
  await app.enter('field-formula', 'xy=1');
  await app.tap('Domain');
  await app.enter(page.getByLabel('y max'), '100');
  await app.tap('Apply');
  await page.waitForTimeout(800);
  await app.open();
  await expect(app.id('field-formula')).toHaveValue('xy=1');
  expect(await windowOf(app)).toMatchObject({ xMin: -5, xMax: 5, yMax: 100 });
  await app.tap('Explicit');
  await expect(app.id('field-formula')).toHaveValue('tan x');
});

test('an equation in Explicit mode is one tap from its curve, which can be read', async ({
  app,
  page,
}) => {
  await app.enter('field-formula', 'x²+y²=25');
  await app.tap('Plot as implicit');
  await expect(app.id('curve-a')).toBeVisible();
  await expect(async () => {
    const { x, y } = await spotOf(app, 3.1, 4.13);
    await page.touchscreen.tap(x, y);
    await expect(app.id('callout')).toHaveText('(3, 4)', { timeout: 1000 });
  }).toPass();
});

test('a curve out of view offers Fit on the plot', async ({ app, page }) => {
  await app.enter('field-formula', 'x+100');
  await expect(app.text('The curve is out of view')).toBeVisible();
  await page.getByRole('button', { name: 'Fit' }).first().tap();
  await expect(app.id('curve-a')).toBeVisible();
  await expect(app.text('The curve is out of view')).toBeHidden();
});
