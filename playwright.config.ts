import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 4317);
/** A second built preview, which the benchmark alternates with this one. */
const BASELINE_DIRECTORY = process.env.BENCH_BASELINE;
const BASELINE_PORT = PORT + 1;

function createWebServer(directory: string, port: number): { command: string; port: number } {
  return {
    command: `sirv ${JSON.stringify(directory)} --host 127.0.0.1 --port ${port} --etag --quiet`,
    port,
  };
}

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
    {
      name: 'bench',
      testDir: 'test/bench',
      testMatch: '*.bench.ts',
      timeout: 0,
      workers: 1,
      metadata: { baselineUrl: BASELINE_DIRECTORY && `http://127.0.0.1:${BASELINE_PORT}` },
    },
  ],
  webServer: [
    createWebServer('dev/dist', PORT),
    ...(BASELINE_DIRECTORY ? [createWebServer(BASELINE_DIRECTORY, BASELINE_PORT)] : []),
  ],
});
