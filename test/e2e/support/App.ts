import type { Locator, Page } from '@playwright/test';

import { Fingers } from './Fingers';

const KEY_FACES: Record<string, string> = { '-': '−', '/': '÷', '*': '×' };

/** Drives the app as a user does: by touch, through what is seen or spoken. */
export class App {
  readonly fingers: Fingers;
  private readonly complaints: string[] = [];
  // Chromium's software renderer reports its own slowness.
  private readonly expected = [/GPU stall due to ReadPixels/];

  constructor(readonly page: Page) {
    this.fingers = new Fingers(page);
    page.on('pageerror', (error) => this.complaints.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) this.complaints.push(message.text());
    });
  }

  expectComplaint(pattern: RegExp) {
    this.expected.push(pattern);
  }

  unexpectedComplaints() {
    return this.complaints.filter((text) => !this.expected.some((pattern) => pattern.test(text)));
  }

  /** Launches the app on the route of `tab`, or on the root route. */
  async open(tab = '') {
    await this.page.goto(`/${tab}`);
    await this.id('tab-3d').waitFor();
  }

  async goTo(tab: string) {
    await this.id(`tab-${tab}`).tap();
  }

  id(testID: string) {
    return this.page.getByTestId(testID).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The frontmost button or segment with this name. */
  control(name: string | RegExp) {
    const withRole = (role: 'button' | 'radio') => this.page.getByRole(role, { name, exact: true });
    return withRole('button').or(withRole('radio')).last();
  }

  /** Taps each control in turn. */
  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.control(name).tap();
  }

  /** Taps keys of the formula keyboard. */
  async press(...keys: string[]) {
    const keyboard = this.page.getByRole('group', { name: 'Formula keyboard' });
    for (const key of keys) {
      await keyboard.getByRole('button', { name: KEY_FACES[key] ?? key, exact: true }).tap();
    }
  }

  /** Replaces a field's text from a hardware keyboard, and presses Enter. */
  async enter(field: string | Locator, text: string) {
    await (typeof field === 'string' ? this.id(field) : field).tap();
    await this.page.keyboard.press('ControlOrMeta+a');
    if (text === '') await this.page.keyboard.press('Backspace');
    else await this.page.keyboard.insertText(text);
    await this.page.keyboard.press('Enter');
  }
}
