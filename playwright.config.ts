import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 4317);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Helsinki',
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'bench', testDir: 'test/bench', testMatch: '*.bench.ts', timeout: 0 },
  ],
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --etag --quiet`, port: PORT },
});
