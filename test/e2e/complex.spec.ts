import { centreOf } from './support/Fingers';
import { drawnCurve, spotOf, windowOf } from './support/plots';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.open('complex');
  await expect(app.id('result-rect')).toHaveAccessibleName('−1 + 7i');
});

async function expectResult(app, rect: string, polar: string) {
  await expect(app.id('result-rect')).toHaveAccessibleName(rect);
  await expect(app.id('result-polar')).toHaveAccessibleName(polar);
}

async function expectClearLabels(app, count: number) {
  await expect(app.id('plane-label')).toHaveCount(count);
  const { box } = await windowOf(app);
  const labels = await app
    .id('plane-label')
    .evaluateAll((all) => all.map((label) => label.getBoundingClientRect().toJSON()));
  const touch = (a, b) =>
    a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  const isOutside = ({ left, right, top, bottom }) =>
    left < box.x || right > box.x + box.width || top < box.y || bottom > box.y + box.height;
  expect(labels.filter((a) => isOutside(a) || labels.some((b) => touch(a, b)))).toEqual([]);
}

test('all four operators give both forms @tablet', async ({ app }) => {
  for (const [operator, rect, polar] of [
    ['add', '3 + 4i', '5 ∠ ≈0.9273'],
    ['subtract', '1 − 2i', '√5 ∠ ≈−1.107'],
    ['divide', '1/2 − (1/2)i', '√2/2 ∠ −π/4'],
    ['multiply', '−1 + 7i', '5√2 ∠ ≈1.713'],
  ]) {
    await app.id(`op-${operator}`).tap();
    await expectResult(app, rect, polar);
    await expectClearLabels(app, 3);
  }
});

test('z₂ dragged through zero and out again @tablet', async ({ app, page }) => {
  await app.id('op-divide').tap();
  await expectResult(app, '1/2 − (1/2)i', '√2/2 ∠ −π/4');
  const before = await windowOf(app);
  await app.fingers.down(await spotOf(app, 1, 3));
  await app.fingers.moveTo([await spotOf(app, 0, 0)]);
  await expect(app.text('Division by zero')).toBeVisible();
  await expect(app.id('field-z2')).toHaveValue('0');
  for (const gone of ['result-rect', 'arrow-result', 'working'])
    await expect(page.getByTestId(gone)).toHaveCount(0);
  for (const kept of ['handle-z1', 'handle-z2']) await expect(app.id(kept)).toBeVisible();

  await app.fingers.moveTo([await spotOf(app, 0, 1)]);
  await expect(app.id('result-rect')).toHaveAccessibleName('1 − 2i');
  expect(await windowOf(app)).toEqual(before);
  await app.fingers.up();
  await expect.poll(async () => (await windowOf(app)).yMin).toBeLessThan(-2);
});

test('a polar operand is offered degrees, and stays polar when dragged', async ({ app }) => {
  await app.id('field-z1').tap();
  await app.tap('Clear');
  await app.press(...'2∠60');
  await expect(app.text('in radians')).toBeVisible();
  for (const shown of ['field-z1', 'plot-2d', 'result-rect'])
    await expect(app.id(shown)).toBeInViewport({ ratio: 1 });
  await app.tap('Did you mean 60°?', 'Done');
  await app.enter('field-z2', 'i');
  await expectResult(app, '−√3 + i', '2 ∠ 5π/6');
  await app.fingers.drag(await spotOf(app, 1, Math.sqrt(3)), await spotOf(app, 0.71, 0.71));
  await expect(app.id('field-z1')).toHaveValue('1∠45°');
});

test('working, Use as z₁ and Swap', async ({ app, page }) => {
  await app.tap('Working');
  await expect(page.getByLabel('= 2 + 6i + i + 3i^2')).toBeVisible();
  await app.tap('Close', 'Use as z₁', 'divide');
  await expect(app.id('result-rect')).toHaveAccessibleName('2 + i');
  await app.tap('Swap');
  await expect(app.id('result-rect')).toHaveAccessibleName('2/5 − (1/5)i');
});

test('a bad operand leaves the other drawn, and extreme ones still fit', async ({ app }) => {
  await app.enter('field-z1', 'x+i');
  await expect(app.text("Unknown symbol 'x'")).toBeVisible();
  await expect(app.id('result-rect')).toHaveCount(0);
  await expectClearLabels(app, 1);
  await app.tap('divide');
  for (const size of ['10^307', '10^-305']) {
    await app.enter('field-z1', `${size}(1+i)`);
    await app.enter('field-z2', `${size}(1+i)`);
    await expectResult(app, '1 + 0i', '1 ∠ 0');
    await expectClearLabels(app, 2);
  }
});

test('Locus draws its circle, and its centre can be dragged', async ({ app, page }) => {
  await app.tap('Locus');
  await app.fingers.drag(await centreOf(app.id('handle-centre')), await spotOf(app, -1, 0));
  await expect(page.getByLabel('(x + 1)^2 + y^2 = 4')).toBeVisible();
  const strays = async () =>
    (await drawnCurve(app)).flat().filter(({ x, y }) => Math.abs(Math.hypot(x + 1, y) - 2) > 0.02);
  await expect.poll(strays).toEqual([]);
  await app.enter('field-r', '-1');
  await expect(app.text('r is a distance, so it cannot be negative')).toBeVisible();
});

test('Power is exact, and inputs and switches survive a restart', async ({ app, page }) => {
  await app.tap('Radians', 'Degrees', '[0°, 360°)', 'Close', 'Power');
  await app.enter('field-k', '7');
  await expectResult(app, '8 − 8i', '8√2 ∠ 315°');
  await page.waitForTimeout(800);
  await app.open();
  await expectResult(app, '8 − 8i', '8√2 ∠ 315°');
  await app.enter('field-z', '0');
  await app.enter('field-k', '-1');
  await expect(app.text('Undefined')).toBeVisible();
});

test('check 7: six roots of unity make a hexagon @tablet', async ({ app, page }) => {
  await app.tap('Roots of Unity');
  await app.id('field-n').tap();
  await app.press('6', 'Done');
  const hexagon = [0, 1, 2, 3, 4, 5, 6].map((k) => ({
    x: expect.closeTo(Math.cos((k * Math.PI) / 3), 2),
    y: expect.closeTo(Math.sin((k * Math.PI) / 3), 2),
  }));
  await expect.poll(() => drawnCurve(app)).toEqual([hexagon]);
  await expectResult(app, '1 + 0i', '1 ∠ 0');
  const { x, y } = await spotOf(app, -0.5, 0.87);
  await page.touchscreen.tap(x, y);
  await expectResult(app, '−1/2 + (√3/2)i', '1 ∠ 2π/3');
  await app.enter('field-n', '48');
  await expectClearLabels(app, 48);
  await app.id('root-12').tap();
  await expectResult(app, '0 + i', '1 ∠ π/2');
});
