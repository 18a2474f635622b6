import type { Page } from '@playwright/test';

import { seedStore, test } from './preview-test';

const VIEWPORTS = {
  'tablet-landscape': { width: 1180, height: 820 },
  'tablet-portrait': { width: 820, height: 1180 },
  'phone-portrait': { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
};

/** Time for layout, canvases and springs to settle after a resize. */
const SETTLE_MS = 700;

const SETTINGS = {
  id: 'singleton',
  accent: 'blue',
  latencyMs: 0,
  touchLatencyMs: 0,
  useKitSounds: false,
  metronomeVolume: 0.7,
  masterVolume: 0.9,
  soundPackState: 'none',
  loggingEnabled: false,
  setupDismissed: false,
};

type CaptureScreen = (name: string) => Promise<void>;

/**
 * Runs `visitScreens` once per theme. Its `captureScreen` writes the current state at the four sizes to
 * `screenshots/<name>.<theme>.<size>.png`.
 */
export function defineScreenshotTour(
  title: string,
  visitScreens: (page: Page, captureScreen: CaptureScreen) => Promise<void>,
) {
  for (const theme of ['dark', 'paper']) {
    test(`${title} (${theme})`, async ({ page }) => {
      await seedStore(page, 'settings', { ...SETTINGS, theme });
      await visitScreens(page, async (name) => {
        for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
          await page.setViewportSize(viewport);
          await waitForIdlePage(page);
          await page.screenshot({
            path: `screenshots/${name}.${theme}.${sizeName}.png`,
            style: '[aria-label="Open developer panel"] { visibility: hidden }',
          });
        }
        await page.setViewportSize(VIEWPORTS['tablet-landscape']);
        await waitForIdlePage(page);
      });
    });
  }
}

async function waitForIdlePage(page: Page) {
  await page.waitForTimeout(SETTLE_MS);
  await page.evaluate(async () => {
    for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
  });
}
