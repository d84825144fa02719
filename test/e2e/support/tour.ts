import type { App } from './App';

/** Visits every screen and sheet of a launched app, pausing at each. */
export async function tour(app: App, pause: (place: string) => Promise<void>) {
  async function visit(button: string, back?: string) {
    await app.tap(button);
    if (back) await app.control(back).waitFor();
    await pause(button);
    if (back) await app.tap(back);
  }

  await pause('First launch');
  await app.id('field-formula').tap();
  await app.press(...'xy');
  await pause('Keyboard');
  await app.tap('Done');
  await visit('Domain', 'Cancel');
  await visit('Slice', 'Back');
  await visit('Compare', 'Back');
  await app.tap('Save');
  await pause('Save');
  await app.enter('field-name', 'Saddle');

  await app.goTo('2d');
  await app.enter('field-formula', 'sin(x)+2');
  await pause('2D');
  await visit('Revolve', 'Back');
  await app.tap('Compare');
  await visit('B = derivative of A', 'Back');

  await app.goTo('complex');
  for (const mode of ['Arithmetic', 'Locus', 'Power', 'Roots of Unity']) await visit(mode);
  await app.goTo('probability');
  for (const distribution of ['Binomial', 'Normal']) await visit(distribution);
  await app.goTo('gallery');
  await pause('Gallery');
  await app.goTo('favorites');
  await pause('Favorites');
}
