import format1 from '../cases/storedFormat1.json';
import { storedText } from '../support/sampleFavorites';
import type { App } from './support/App';
import { expectStar, saveAs } from './support/favorites';
import { expect, test } from './support/test';

/** For each kind: its tab, the controls that lead to it, and what is then typed. */
const KINDS: Record<string, [string, string[], Record<string, string>]> = {
  surface: ['3d', [], { formula: 'xy' }],
  slice: ['3d', ['Slice', 'y = c'], { c: '3/2' }],
  surfaces: ['3d', ['Compare'], { b: 'x+y' }],
  implicit: ['2d', ['Implicit'], { formula: 'x^2+y^2=4' }],
  explicit: ['2d', ['Explicit'], { formula: 'x^3' }],
  curves: ['2d', ['Compare'], { b: '2x' }],
  solid: ['2d', ['Revolve'], { to: '√2' }],
  locus: ['complex', ['Locus'], { r: '3' }],
  arithmetic: ['complex', ['Arithmetic'], { z2: '2∠30°' }],
  power: ['complex', ['Power'], { k: '5' }],
  roots: ['complex', ['Roots of Unity'], { n: '7' }],
  binomial: ['probability', ['Binomial'], { p: '1/3' }],
  normal: ['probability', ['Normal'], { to: '130' }],
};

const OPEN_PLOTS = {
  lastExpressionByTab: storedText(format1.lastExpressionByTab.data),
  viewState: storedText({ viewport: format1.viewState.data.viewport }),
};

/** The screen, the text of its fields, its choices, and what its plots say that they show. */
function shown({ page }: App) {
  return page.evaluate(() => {
    const all = (selector: string) => [...document.querySelectorAll<HTMLInputElement>(selector)];
    return {
      screen: location.pathname,
      fields: all('[data-testid^=field-]').map(({ value }) => value),
      choices: all('[aria-checked=true]').map(({ textContent }) => textContent),
      plots: all('[data-testid^=plot-]').map(({ ariaLabel }) => ariaLabel),
    };
  });
}

async function returnToTabs(app: App) {
  if (await app.control('Back').isVisible()) await app.tap('Back');
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('every kind survives save, restart and load', async ({ app, page }) => {
  test.slow();
  // The first run starts from the sample, whose domains and choices are not the defaults. The
  // second starts from the defaults, so that whatever it shows has come from a favorite.
  await page.addInitScript((openPlots) => {
    for (const [key, text] of Object.entries(openPlots)) {
      if (localStorage.getItem('favorites')) localStorage.removeItem(key);
      else localStorage.setItem(key, text);
    }
  }, OPEN_PLOTS);

  const saved = new Map();
  await app.open();
  for (const [name, [tab, controls, fields]] of Object.entries(KINDS)) {
    await app.goTo(tab);
    await app.tap(...controls);
    for (const [field, text] of Object.entries(fields)) await app.enter(`field-${field}`, text);
    await saveAs(app, name);
    const { plots, ...inputs } = await shown(app);
    // Complex and probability plots fit themselves to their values, and have no domain to keep.
    saved.set(name, ['3d', '2d'].includes(tab) ? { ...inputs, plots } : inputs);
    await returnToTabs(app);
  }

  await app.open();
  for (const [name, expected] of saved) {
    await app.goTo('favorites');
    await app.text(name).tap();
    await expect.poll(() => shown(app), name).toMatchObject(expected);
    await expectStar(app, 'filled');
    await returnToTabs(app);
  }
});

test('loading over what was typed offers Undo, unless it is the same', async ({ app, page }) => {
  await page.goto('/2d');
  await app.enter('field-formula', 'x^2');
  await saveAs(app, 'Parabola');
  await app.goTo('favorites');
  await app.text('Parabola').tap();
  await expect(app.id('field-formula')).toHaveValue('x^2');
  expect(await app.control('Undo').count()).toBe(0);

  await app.enter('field-formula', 'x^3');
  await app.goTo('favorites');
  await app.text('Parabola').tap();
  await expect(app.id('field-formula')).toHaveValue('x^2');
  await app.tap('Undo');
  await expect(app.id('field-formula')).toHaveValue('x^3');
});
