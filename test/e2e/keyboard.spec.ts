import { centreOf } from './support/Fingers';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.open('2d');
  await app.id('field-formula').tap();
});

test('function keys bring their brackets, and backspace takes a name whole', async ({ app }) => {
  await app.press('2', 'more', 'atan', 'x', ')', '+', 'cos');
  await expect(app.id('field-formula')).toHaveValue('2atan(x)+cos()');
  await app.press('Backspace', '1');
  await expect(app.id('field-formula')).toHaveValue('2atan(x)+1');
});

test('keys and a hardware keyboard share the caret and selection', async ({ app, page }) => {
  await page.keyboard.type('x+12');
  await app.press('Cursor left', '0');
  await page.keyboard.type('5');
  await expect(app.id('field-formula')).toHaveValue('x+1052');
  await page.keyboard.press('Shift+Home');
  await app.press('7');
  await expect(app.id('field-formula')).toHaveValue('72');
  await app.tap('Clear');
  await app.press('x');
  await expect(app.id('field-formula')).toHaveValue('x');
});

test('a held backspace repeats', async ({ app, page }) => {
  await page.keyboard.type('1+2+3+4+5');
  await app.fingers.down(await centreOf(app.control('Backspace')));
  await expect(app.id('field-formula')).toHaveValue('');
  await app.fingers.up();
});

test('"Read as" shows how the text was understood', async ({ app }) => {
  await app.press(...'1/2x');
  await expect(app.id('read-as')).toHaveAccessibleName('(1/2)x');
});

test('text past the limit is refused and kept whole', async ({ app }) => {
  const text = `${'x+'.repeat(100)}1`;
  await app.enter('field-formula', text);
  await expect(app.text('Too long: 201 characters, and the limit is 200')).toBeVisible();
  await expect(app.id('field-formula')).toHaveValue(text);
});
