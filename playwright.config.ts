import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE, TABLET } from './test/e2e/support/browser';

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    hasTouch: true,
    // Software compositing is faster than compositing on an emulated GPU.
    launchOptions: { ...launchOptions, args: [...launchOptions.args, '--disable-gpu-compositing'] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: PHONE } },
    { name: 'tablet', use: { viewport: TABLET }, grep: /@tablet/ },
  ],
  webServer: {
    command: `serve dist --single --no-clipboard --no-compression --no-request-logging --listen tcp://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
    port,
  },
});
