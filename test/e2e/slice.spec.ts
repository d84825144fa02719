import { seriousFaults } from './support/axe';
import { centreOf } from './support/Fingers';
import { difference, drawnCurve, pixelsOf, windowOf } from './support/plots';
import { expect, test } from './support/test';

const isLime = (red, green, blue) => green > 220 && green > red + 30 && blue < 150;
const sectionOf = async (app) => (await drawnCurve(app)).flat();
const worst = (values: number[]) => Math.max(...values.map(Math.abs));

async function slice(app, formula: string) {
  await app.open();
  await app.enter('field-formula', formula);
  await app.tap('Slice');
}

test('check 5: z = 4 cuts the bowl in a circle of radius 2 @tablet', async ({ app, page }) => {
  await slice(app, 'x^2+y^2');
  await app.tap('z = c');
  await app.enter('field-c', '4');
  await expect(app.id('section-equation')).toHaveAccessibleName('x^2 + y^2 = 4');

  await expect
    .poll(async () => worst((await sectionOf(app)).map(({ x, y }) => Math.hypot(x, y) - 2)))
    .toBeLessThan(0.02);
  const circle = await sectionOf(app);
  const sectors = circle.map(({ x, y }) => Math.round((Math.atan2(y, x) * 18) / Math.PI + 36) % 36);
  expect(new Set(sectors).size).toBe(36);
  const { xMin, xMax, yMin, yMax, box } = await windowOf(app);
  expect((xMax - xMin) / (yMax - yMin)).toBeCloseTo(box.width / box.height, 2);

  const scene = (await app.id('plot-3d').boundingBox())!;
  const isWide = page.viewportSize()!.width > page.viewportSize()!.height;
  if (isWide) expect(box.x).toBeGreaterThanOrEqual(scene.x + scene.width);
  else expect(box.y).toBeGreaterThanOrEqual(scene.y + scene.height);

  expect(await seriousFaults(page)).toEqual([]);
});

test('both views follow a held slider, in a window that holds still', async ({ app, page }) => {
  await slice(app, 'x+y^2/4');
  const firstWindow = await windowOf(app);
  await expect(app.id('plot-2d')).toHaveAccessibleName(/y from \S+ to \S+, z from/);
  await expect
    .poll(async () => (await pixelsOf(app.id('plot-3d'), isLime)).length)
    .toBeGreaterThan(100);
  const glowBefore = await pixelsOf(app.id('plot-3d'), isLime);

  const thumb = await centreOf(page.getByRole('slider'));
  await app.fingers.down(thumb);
  await app.fingers.moveTo([{ x: thumb.x + 80, y: thumb.y }]);
  await expect(async () => {
    const c = Number(await app.id('field-c').inputValue());
    expect(c).toBeGreaterThan(2);
    const parabola = await sectionOf(app);
    expect(worst(parabola.map(({ x, y }) => c + (x * x) / 4 - y))).toBeLessThan(0.05);
  }).toPass();
  expect(await windowOf(app)).toEqual(firstWindow);
  expect(difference(glowBefore, await pixelsOf(app.id('plot-3d'), isLime))).toBeGreaterThan(0.8);
  await app.fingers.up();
});

test('a miss says so, a touch shows its point, and a reload keeps the plane', async ({
  app,
  page,
}) => {
  await slice(app, '(x-1)^2+y^2');
  await app.tap('z = c');
  await app.enter('field-c', '-π/4');
  await expect(app.text('The plane misses the surface')).toBeVisible();
  await app.enter('field-c', 'q');
  await expect(app.text("Unknown symbol 'q'")).toBeVisible();
  await app.enter('field-c', '0');
  await page.waitForTimeout(800);
  await page.reload();
  await expect(app.control('z = c')).toBeChecked();
  const point = await sectionOf(app);
  expect(worst(point.map(({ x, y }) => Math.hypot(x - 1, y)))).toBeLessThan(0.05);
  await app.tap('Back');
  await expect(app.id('field-formula')).toHaveValue('(x-1)^2+y^2');
});

test('with no surface it leads to the 3D tab, whose camera it leaves alone', async ({
  app,
  page,
}) => {
  await page.goto('/slice');
  await expect(app.text('No surface to slice')).toBeVisible();
  await app.tap('Plot a surface', 'Try x^2-y^2');
  const view = app.id('plot-3d');
  async function turn() {
    const centre = await centreOf(view);
    await app.fingers.drag(centre, { x: centre.x + 80, y: centre.y + 30 });
  }
  await turn();
  await page.waitForTimeout(500);
  const before = await pixelsOf(view);
  await app.tap('Slice');
  await expect(app.id('curve-a')).toBeVisible();
  await turn();
  await app.tap('Back');
  await expect.poll(async () => difference(before, await pixelsOf(view))).toBeLessThan(0.02);
});
