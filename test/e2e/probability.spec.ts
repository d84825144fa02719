import type { App } from './support/App';
import { seriousFaults } from './support/axe';
import { centreOf } from './support/Fingers';
import { drawnCurve, pixelsOf, spotOf, windowOf } from './support/plots';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.open('probability'));

const slider = (app: App, name: string) => app.page.getByRole('slider', { name, exact: true });

async function fill(app: App, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) await app.enter(`field-${name}`, text);
}

/** The points of the chart that are painted in a colour, from the top down. */
async function painted(app: App, colour: 'cyan' | 'magenta') {
  const pixels = await pixelsOf(
    app.id('plot-2d'),
    (red, green) => (colour === 'cyan' ? green - red : red - green) > 45,
  );
  const { xMin, xMax, yMin, yMax, box } = await windowOf(app);
  return pixels.map(({ x, y }) => ({
    x: xMin + ((xMax - xMin) * x) / box.width,
    y: yMax - ((yMax - yMin) * y) / box.height,
  }));
}

async function peakOf(app: App) {
  const [curve] = await drawnCurve(app);
  return curve.reduce((peak, point) => (point.y > peak.y ? point : peak));
}

test('check 8: binomial statistics @tablet', async ({ app }) => {
  await fill(app, { n: '10', p: '0.5' });
  await expect(app.id('summary')).toContainText('Mean5Variance2.5Std dev1.581');
  await expect(app.id('callout')).toHaveText('P(X = 5) = 0.2461');
  await expect(async () => {
    const [top] = await painted(app, 'cyan');
    expect(Math.round(top.x)).toBe(5);
    expect(top.y).toBeCloseTo(252 / 1024, 2);
  }).toPass();

  const aboveBar = await spotOf(app, 2, 0.2);
  await app.page.touchscreen.tap(aboveBar.x, aboveBar.y);
  await expect(app.id('callout')).toHaveText('P(X = 2) = 0.04395');
  await app.id('plot-2d').press('ArrowRight');
  await expect(app.id('callout')).toHaveText('P(X = 3) = 0.1172');
});

test('check 9: normal range probability @tablet', async ({ app }) => {
  await app.tap('Normal');
  await fill(app, { from: '-1', to: '1' });
  await expect(app.id('probability')).toHaveText('0.6827');
  await expect(app.id('summary')).toContainText('z of a−1z of b1');
  await expect.poll(async () => (await peakOf(app)).y).toBeCloseTo(1 / Math.sqrt(2 * Math.PI), 2);

  const shaded = (await painted(app, 'magenta')).filter(({ y }) => y > 0.15 && y < 0.16);
  expect(Math.min(...shaded.map(({ x }) => x))).toBeCloseTo(-1, 0.7);
  expect(Math.max(...shaded.map(({ x }) => x))).toBeCloseTo(1, 0.7);
  expect(shaded.some(({ x }) => Math.abs(x) < 0.1)).toBe(true);

  expect(await seriousFaults(app.page)).toEqual([]);
});

test('the axes hold still under a slider, and refit afterwards only if they must', async ({
  app,
}) => {
  await app.tap('Normal');
  const before = await windowOf(app);
  const thumb = await centreOf(slider(app, 'μ'));
  const nudged = { ...thumb, x: thumb.x + 20 };
  await app.fingers.drag(thumb, nudged);
  await expect(app.id('field-mu')).not.toHaveValue('0');

  await app.fingers.down(nudged);
  await app.fingers.moveTo([{ ...thumb, x: thumb.x + 48 }]);
  await expect.poll(async () => (await peakOf(app)).x).toBeGreaterThan(4);
  expect(await windowOf(app)).toEqual(before);

  await app.fingers.up();
  await expect.poll(async () => (await windowOf(app)).xMax).toBeGreaterThan(8);
});

test('sliders take keys and say their value, also one typed beyond their range', async ({
  app,
}) => {
  await slider(app, 'p').press('ArrowRight');
  await expect(app.id('field-p')).toHaveValue('0.41');
  await expect(slider(app, 'p')).toHaveAttribute('aria-valuetext', '0.41');
  await slider(app, 'p').press('Home');
  await expect(app.id('callout')).toHaveText('P(X = 0) = 1');
  await slider(app, 'p').press('End');
  await fill(app, { n: '1000' });
  await expect(app.id('callout')).toHaveText('P(X = 1000) = 1');
  await expect(slider(app, 'n')).toHaveAttribute('aria-valuetext', '1000');
});

test('typed values give tails, and an impossible one leaves the last good chart', async ({
  app,
}) => {
  await fill(app, { n: '60', p: '1/6', from: '15' });
  await expect(app.id('summary')).toContainText('P(X ≥ 15)0.06478');
  await fill(app, { from: '60' });
  await expect(app.id('probability')).toHaveAccessibleName('2.046×10^-47');

  await fill(app, { p: '1.5' });
  await expect(app.text('p must be a number from 0 to 1')).toBeVisible();
  await expect(app.id('callout')).toContainText('P(X = 10)');
  await app.tap('Save');
  await expect(app.text('Correct the underlined value first')).toBeVisible();
});

test('a finger sweeps out a normal range and moves its ends', async ({ app }) => {
  await app.tap('Normal');
  await app.fingers.drag(await spotOf(app, 1, 0.2), await spotOf(app, -2, 0.2));
  await expect(app.id('summary')).toContainText('P(−2 ≤ X ≤ 1)0.8186');
  await app.fingers.drag(await spotOf(app, 1, 0.1), await spotOf(app, 2, 0.1));
  await expect(app.id('field-to')).toHaveValue('2');
  await expect(app.id('probability')).toHaveText('0.9545');
});
