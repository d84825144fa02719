import type { App } from './support/App';
import { seriousFaults } from './support/axe';
import { drawnCurve, pixelsOf, spotOf, windowOf } from './support/plots';
import { expect, test } from './support/test';

const isCyan = (red: number, green: number, blue: number) => Math.min(green, blue) > red + 70;
const isMagenta = (red: number, green: number, blue: number) => Math.min(red, blue) > green + 30;

async function compare(app: App, a: string, b?: string, tab = '2d') {
  await app.open(tab);
  await app.enter('field-formula', a);
  await app.tap('Compare');
  await expect(app.id('field-a')).toHaveValue(a);
  if (b) await app.enter('field-b', b);
}

async function expectTapToRead(app: App, x: number, y: number, reading: string) {
  await expect(async () => {
    const spot = await spotOf(app, x, y);
    await app.page.touchscreen.tap(spot.x, spot.y);
    await expect(app.id('callout')).toHaveText(reading, { timeout: 1000, useInnerText: true });
  }).toPass({ timeout: 15_000 });
}

test('check 11: x^2 and x have two colours and a legend, and meet at 0 and 1 @tablet', async ({
  app,
  page,
}) => {
  await compare(app, 'x^2');
  await app.id('field-b').tap();
  await app.press('x', 'Done');
  await expect(page.getByRole('radio', { name: 'Intersection' })).toHaveText(['(0, 0)', '(1, 1)']);

  await expect(async () => {
    const [[parabola], [line]] = [await drawnCurve(app), await drawnCurve(app, 'curve-b')];
    expect(parabola.length).toBeGreaterThan(15);
    expect(parabola.filter(({ x, y }) => Math.abs(y - x * x) > 0.08)).toEqual([]);
    expect(line.filter(({ x, y }) => Math.abs(y - x) > 0.03)).toEqual([]);
    expect(line.at(-1)!.x - line[0].x).toBeGreaterThan(9);
    const rings = (await drawnCurve(app, 'marks')).map(([centre]) => centre);
    expect(rings).toEqual(
      [0, 1].map((at) => ({ x: expect.closeTo(at, 1), y: expect.closeTo(at, 1) })),
    );
  }).toPass({ timeout: 15_000 });

  const legend = page.getByRole('group', { name: 'Legend' });
  for (const [name, hasColour] of [
    ['x^2', isCyan],
    ['x', isMagenta],
  ] as const) {
    await expect(legend.getByRole('img', { name, exact: true })).toBeVisible();
    expect((await pixelsOf(legend, hasColour)).length).toBeGreaterThan(30);
    expect((await pixelsOf(app.id('plot-2d'), hasColour)).length).toBeGreaterThan(700);
  }
  await app.tap('Intersection (0, 0)');
  await expect(app.id('callout')).toContainText('(0, 0)');
  await expectTapToRead(app, 1.15, 0.9, 'Intersection (1, 1)');
  expect(await seriousFaults(page)).toEqual([]);
});

test('an error in one formula, or hiding it, leaves the other drawn', async ({ app, page }) => {
  await compare(app, 'sin(2x)', 'x+q');
  await expect(app.text("Unknown symbol 'q'")).toBeVisible();
  await expect(app.id('curve-a')).toBeVisible();
  await expect(page.getByTestId('curve-b')).toHaveCount(0);
  await app.enter('field-b', '2 sin x cos x');
  await expect(app.text('The curves are identical')).toBeVisible();
  await page.getByRole('switch', { name: 'Show A', checked: true }).tap();
  await expect(page.getByTestId('curve-a')).toHaveCount(0);
  await expect(app.id('curve-b')).toBeVisible();
  await app.enter('field-b', 'sqrt(x-20)');
  await expect(app.text('B: Function undefined on this domain')).toBeVisible();
});

test('the derivative fills B, with Undo for what was typed there', async ({ app }) => {
  await compare(app, 'x^(1/3)', 'cos x');
  await app.tap('B = derivative of A');
  await expect(app.id('field-b')).toHaveValue('1/(3x^(2/3))');
  const points = (await drawnCurve(app, 'curve-b')).flat();
  for (const end of [points[0], points.at(-1)!]) {
    expect(Math.abs(end.x)).toBeGreaterThan(4.9);
    expect(end.y).toBeCloseTo(1 / (3 * Math.cbrt(end.x ** 2)), 1);
  }
  await app.tap('Undo');
  await expect(app.id('field-b')).toHaveValue('cos x');
  await app.enter('field-a', 'floor(x)');
  await app.tap('B = derivative of A');
  await expect(app.text('There is no derivative to give, because floor jumps')).toBeVisible();
  await expect(app.id('field-b')).toHaveValue('cos x');
});

test('Compare keeps its own window through a reload, and Back finds the tab as it was', async ({
  app,
  page,
}) => {
  await compare(app, 'x^2', 'x');
  await expect(app.control('Fit')).toBeVisible();
  await app.fingers.drag(await spotOf(app, 0, 0), await spotOf(app, 2, 0));
  await app.enter('field-a', 'x^3');
  await page.waitForTimeout(800);
  await page.reload();
  await expect(app.control('Intersection (−1, −1)')).toBeVisible();
  expect((await windowOf(app)).xMin).toBeCloseTo(-7, 0);
  await app.tap('Back');
  await expect(app.id('field-formula')).toHaveValue('x^2');
  await expect.poll(() => windowOf(app)).toMatchObject({ xMin: -5, xMax: 5 });
});

test('Load into B takes a preset or favorite of the same kind only', async ({ app, page }) => {
  await compare(app, '2+sin x', undefined, '3d');
  await app.tap('Load into B');
  await page.getByRole('searchbox').fill('lemniscate');
  await app.tap(/^Lemniscate/);
  await expect(app.text('B must be the same kind as A: a surface')).toBeVisible();
  await page.getByRole('searchbox').fill('monkey');
  await app.tap(/^Monkey saddle/);
  await expect(app.id('field-b')).toHaveValue('x^3-3xy^2');
  await expect(app.id('plot-3d')).toHaveAccessibleName(/z from −250 to 250$/);

  await app.tap('Save');
  await app.enter('field-name', 'Ripple');
  await app.tap('Load into B', 'Favorites', /^Ripple/);
  await expect(app.id('field-b')).toHaveValue('2+sin x');
});

test('in 3D, A shows through B', async ({ app, page }) => {
  await compare(app, '-x^2-y^2', '1-x^2-y^2', '3d');
  const countOf = async (hasColour) => (await pixelsOf(app.id('plot-3d'), hasColour)).length;
  const isBlend = (red: number, green: number, blue: number) =>
    blue > 130 && !isCyan(red, green, blue) && !isMagenta(red, green, blue);
  await expect.poll(() => countOf(isBlend)).toBeGreaterThan(8000);
  await page.getByRole('switch', { name: 'Show A' }).tap();
  await expect.poll(() => countOf(isMagenta)).toBeGreaterThan(8000);
  expect(await countOf(isBlend)).toBeLessThan(2000);
});

test('on the 2D tab, a tap snaps to a zero, a turning point or the intercept @tablet', async ({
  app,
  page,
}) => {
  await app.open('2d');
  await app.enter('field-formula', 'x^2-2x-1');
  await expectTapToRead(app, 2.5, 0.1, 'Zero (2.4142, 0)');
  await expectTapToRead(app, 1.12, -1.95, 'Local minimum (1, −2)');
  await expectTapToRead(app, -0.1, -0.9, 'y-intercept (0, −1)');
  await expectTapToRead(app, 3, 2, '(3, 2)');
  if (page.viewportSize()!.width > 1000) {
    await app.tap('Zero (−0.4142, 0)');
    await expect(app.id('callout')).toContainText('(−0.4142, 0)');
  }
});
