import type { App } from './support/App';
import { centreOf } from './support/Fingers';
import { expect, test } from './support/test';

/** Drags a plot on a device where every movement holds up its frame for 80 ms. */
async function dragSlowly(app: App, testID: string) {
  await app.page.evaluate(() =>
    addEventListener('pointermove', () => {
      const end = performance.now() + 80;
      while (performance.now() < end);
    }),
  );
  const { x, y } = await centreOf(app.id(testID));
  await app.fingers.drag({ x, y }, { x: x + 40, y: y + 40 });
}

test('a slow pan traces a curve coarsely, and rest restores it', async ({ app }) => {
  await app.open('2d');
  await app.tap('Implicit');
  await app.enter('field-formula', 'x^2+y^2=1');
  const pointCounts = await app.id('curve-a').evaluateHandle((curve) => {
    const count = () => curve.getAttribute('d')!.split('L').length;
    const counts = [count()];
    new MutationObserver(() => counts.push(count())).observe(curve, { attributes: true });
    return counts;
  });

  await dragSlowly(app, 'plot-2d');
  const [atRest, ...moving] = await pointCounts.jsonValue();
  expect(Math.min(...moving)).toBeLessThan(0.75 * atRest);
  await expect
    .poll(async () => (await pointCounts.jsonValue()).at(-1))
    .toBeGreaterThan(0.85 * atRest);
});

test('a slow turn draws a surface coarsely, and rest restores it', async ({ app, page }) => {
  await app.open();
  await app.enter('field-formula', 'x^2+y^2');
  const resolutions = await page.evaluateHandle(() => {
    const sides: number[] = [];
    const { drawElements } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.drawElements = function (mode, count, ...rest) {
      const side = Math.sqrt(count / 6);
      if (side >= 20) sides.push(side);
      drawElements.call(this, mode, count, ...rest);
    };
    return sides;
  });

  await dragSlowly(app, 'plot-3d');
  expect(Math.min(...(await resolutions.jsonValue()))).toBeLessThan(30);
  await expect.poll(async () => (await resolutions.jsonValue()).at(-1)).toBe(60);
});
