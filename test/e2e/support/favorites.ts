import { expect } from '@playwright/test';

import type { App } from './App';

/** Leaves text under the `favorites` key, as an earlier run of the app would have. */
export async function storeFavorites(app: App, text: string) {
  await app.page.addInitScript((stored) => {
    if (localStorage.getItem('favorites') === null) localStorage.setItem('favorites', stored);
  }, text);
}

export async function saveAs(app: App, name: string) {
  await app.tap('Save');
  await app.enter('field-name', name);
  await expect(app.id('field-name')).toBeHidden();
}

/** The names of the rows that are drawn, in order. */
export async function listedNames(app: App) {
  const menus = app.page.getByLabel(/^Options for /);
  const labels = await menus.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel!));
  return labels.map((label) => label.replace('Options for ', ''));
}

export async function expectListed(app: App, ...names: string[]) {
  await expect.poll(() => listedNames(app)).toEqual(names);
}

export async function expectStar(app: App, state: 'filled' | 'empty') {
  const colour = state === 'filled' ? 'rgb(255, 200, 87)' : 'rgb(238, 242, 255)';
  await expect(app.control('Save').locator('[aria-hidden]')).toHaveCSS('color', colour);
}
