import { test as base, expect } from '@playwright/test';

import { App } from './App';

/** Hands each test the app, and fails it on any console error or warning that it did not expect. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, run) => {
    const app = new App(page);
    await run(app);
    expect(app.unexpectedComplaints()).toEqual([]);
  },
});

export { expect };
