import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  // Journeys play in real time, and software rendering needs the cores.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 1180, height: 820 },
    actionTimeout: 30_000,
    permissions: ['screen-wake-lock'],
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: {
    command: `sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
  },
});
