import { centreOf } from './support/Fingers';
import { difference, isNeon, pixelsOf } from './support/plots';
import { expect, test } from './support/test';

const inkOf = async (app) => (await pixelsOf(app.id('plot-3d'))).length;
const meanOf = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

async function plot(app, formula: string) {
  await app.enter('field-formula', formula);
  await expect(app.text('Sinelight')).toBeHidden();
  await expect.poll(() => inkOf(app)).toBeGreaterThan(1500);
}

test('check 1: a typed bowl appears, and a drag rotates it @tablet', async ({ app, page }) => {
  await app.open();
  await expect(page.getByPlaceholder('Type f(x, y)')).toHaveValue('');
  await expect(app.text('Sinelight')).toBeVisible();
  await app.id('field-formula').tap();
  await app.press(...'x^2+y^2', 'Done');
  await expect.poll(() => inkOf(app)).toBeGreaterThan(20_000);

  // A bowl's low, violet part is central and below its high, cyan corners.
  const view = app.id('plot-3d');
  const low = await pixelsOf(view, (red, green, blue) => isNeon(red, green, blue) && green < 60);
  const high = await pixelsOf(view, (red, green) => green > red + 70);
  const widthOf = (pixels) => new Set(pixels.map(({ x }) => x));
  expect(meanOf(low.map(({ y }) => y))).toBeGreaterThan(meanOf(high.map(({ y }) => y)) + 40);
  expect(Math.min(...widthOf(high))).toBeLessThan(Math.min(...widthOf(low)));
  expect(Math.max(...widthOf(high))).toBeGreaterThan(Math.max(...widthOf(low)));

  const before = await pixelsOf(view);
  const change = async () => difference(before, await pixelsOf(view));
  const centre = await centreOf(view);
  await app.fingers.drag(centre, { x: centre.x + 90, y: centre.y + 40 });
  await expect.poll(change).toBeGreaterThan(0.15);
  await app.fingers.doubleTap(centre);
  await expect.poll(change).toBeLessThan(0.02);
});

test('pinch and wheel zoom, and Reset view undoes them', async ({ app, page }) => {
  await app.open();
  await plot(app, 'sqrt(9-x^2-y^2)');
  const before = await inkOf(app);
  const growth = async () => (await inkOf(app)) / before;
  const centre = await centreOf(app.id('plot-3d'));
  await app.fingers.pinch(centre, 100, 150);
  await expect.poll(growth).toBeCloseTo(1.5 ** 2, 1);
  await app.tap('Reset view');
  await expect.poll(growth).toBeCloseTo(1, 1);
  await page.mouse.move(centre.x, centre.y);
  await page.mouse.wheel(0, 200);
  await expect.poll(growth).toBeLessThan(0.7);
});

test('the formula and camera survive a restart', async ({ app, page }) => {
  await app.open();
  await app.tap('Try x^2-y^2');
  const centre = await centreOf(app.id('plot-3d'));
  await app.fingers.drag(centre, { x: centre.x + 80, y: centre.y + 50 });
  await page.waitForTimeout(800);
  const before = await pixelsOf(app.id('plot-3d'));
  await app.open();
  await expect(app.id('field-formula')).toHaveValue('x^2-y^2');
  await expect
    .poll(async () => difference(before, await pixelsOf(app.id('plot-3d'))))
    .toBeLessThan(0.02);
});

test('the Domain sheet checks its values before it applies them', async ({ app, page }) => {
  await app.open();
  await plot(app, 'sin(x)');
  await app.tap('Domain');
  for (const [field, bad, message, good] of [
    ['x min', '5', 'x min must be less than x max', '-2π'],
    ['y max', '996', 'The span must be between 0.01 and 1000', '2,5'],
    ['Resolution, typed', '151', 'Resolution must be a whole number from 20 to 150', '20'],
  ]) {
    await app.enter(page.getByLabel(field), bad);
    await expect(app.text(message)).toBeVisible();
    await expect(app.control('Apply')).toBeDisabled();
    await app.enter(page.getByLabel(field), good);
  }
  await app.tap('Apply');
  await expect(app.id('plot-3d')).toHaveAccessibleName(/x from −6.283 to 5, y from −5 to 2.5/);
});

test('a mostly undefined surface is drawn, with an offer to fit it', async ({ app }) => {
  await app.open();
  await plot(app, 'sqrt(1-x^2-y^2)');
  await expect(app.text('Function undefined on this domain')).toBeVisible();
  await expect(app.text('About 3% of it is defined')).toBeVisible();
  await app.tap('Fit domain');
  await expect(app.text('Function undefined on this domain')).toBeHidden();
  await expect.poll(() => inkOf(app)).toBeGreaterThan(15_000);
});

test('without WebGL the plot says so, and 2D still works', async ({ app, page }) => {
  app.expectComplaint(/WebGL/);
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await app.open();
  await expect(app.text('3D graphics could not start')).toBeVisible();
  await app.goTo('2d');
  await app.enter('field-formula', 'x^2');
  await expect(app.id('curve-a')).toBeVisible();
});
