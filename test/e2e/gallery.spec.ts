import { AxeBuilder } from '@axe-core/playwright';

import { centreOf } from './support/Fingers';
import { drawnCurve, pixelsOf, windowOf } from './support/plots';
import { expect, test } from './support/test';

const cardsOf = (page) => page.getByRole('button').filter({ has: page.locator('img') });
const namesOf = (page) => cardsOf(page).evaluateAll((cards) => cards.map((card) => card.ariaLabel));

test('check 12: the monkey saddle card opens on the 3D tab @tablet', async ({ app, page }) => {
  await app.open('gallery');
  const card = app.control('Monkey saddle');
  await expect(card).toBeInViewport({ ratio: 1 });
  await expect(card).toContainText('Surface');
  await expect.poll(async () => (await pixelsOf(card)).length).toBeGreaterThan(3000);

  const tops = await cardsOf(page).evaluateAll((cards) =>
    cards.map((each) => each.getBoundingClientRect().top),
  );
  expect(tops.filter((top) => top === tops[0])).toHaveLength(
    page.viewportSize().width > 1000 ? 5 : 2,
  );

  await card.tap();
  await expect(app.id('tab-3d')).toHaveAttribute('aria-selected', 'true');
  await expect(app.id('field-formula')).toHaveValue('x^3-3xy^2');
  await expect(app.id('plot-3d')).toHaveAttribute('aria-label', /x from −1 to 1.*z from −2 to 2/);
  await expect.poll(async () => (await pixelsOf(app.id('plot-3d'))).length).toBeGreaterThan(10_000);
});

test('filters and search narrow the cards, and no match offers a way on', async ({ app, page }) => {
  await app.open('gallery');
  await app.control('Heart').scrollIntoViewIfNeeded();
  await page.getByRole('searchbox').tap();
  await page.keyboard.type(' SOAP  film', { delay: 30 });
  await expect.poll(() => namesOf(page)).toEqual(['Catenoid', 'Scherk’s surface']);
  expect((await new AxeBuilder({ page }).include('main').analyze()).violations).toEqual([]);

  await app.tap('Solids');
  await expect.poll(() => namesOf(page)).toEqual(['Catenoid']);
  await app.tap('Curves');
  await expect(app.text('No match in Curves')).toBeVisible();
  await app.tap('Show all kinds');
  await expect(cardsOf(page)).toHaveCount(2);

  await page.getByRole('searchbox').fill('zebra');
  await expect(app.text('No match in the Gallery')).toBeVisible();
  await app.tap('Clear search');
  await expect(app.control('Monkey saddle')).toBeInViewport();
});

test('the Gallery keeps its place, and a preset always opens in a fresh view', async ({
  app,
  page,
}) => {
  await app.open('gallery');
  await app.tap('Curves');
  await page.getByRole('searchbox').fill('implicit');
  await expect(app.control('Wave packet')).toBeHidden();
  const card = app.control('Trifolium');
  await card.scrollIntoViewIfNeeded();
  await expect(app.control('Lemniscate')).not.toBeInViewport();
  const place = await card.boundingBox();
  await card.tap();

  const fresh = await windowOf(app);
  const heights = (await drawnCurve(app)).flat().map(({ y }) => y);
  expect(Math.max(...heights)).toBeCloseTo(1, 1);
  const centre = await centreOf(app.id('plot-2d'));
  await app.fingers.drag(centre, { x: centre.x + 100, y: centre.y });
  await expect.poll(() => windowOf(app)).not.toEqual(fresh);

  await app.goTo('gallery');
  await expect(page.getByRole('searchbox')).toHaveValue('implicit');
  await expect(app.control('Curves')).toBeChecked();
  await expect.poll(() => card.boundingBox()).toEqual(place);
  await card.tap();
  await expect.poll(() => windowOf(app)).toEqual(fresh);
});

test('solids, complex figures and distributions open in their own screens', async ({ app }) => {
  await app.open('gallery');
  await app.tap('Solids', 'Sphere');
  await expect(app.id('volume')).toHaveAttribute('aria-label', /4π\/3|4\.18/);
  await app.tap('Back', 'Complex', 'Quarter turn');
  await expect(app.id('result-rect')).toHaveAttribute('aria-label', '−1 + 2i');
  await app.goTo('gallery');
  await app.tap('Probability', 'Bell curve');
  await expect(app.id('probability')).toHaveText('0.6827');
});

test('a preset over a typed formula can be undone', async ({ app }) => {
  await app.open();
  await app.enter('field-formula', 'x+2y');
  await app.goTo('gallery');
  await app.tap('Monkey saddle', 'Undo');
  await expect(app.id('field-formula')).toHaveValue('x+2y');
  await expect(app.id('plot-3d')).toHaveAttribute('aria-label', /x from −5 to 5/);
});
