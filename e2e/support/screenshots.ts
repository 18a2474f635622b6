import type { Page } from '@playwright/test';

import { seedStore, test } from './preview-test';

const TABLET_INSETS = { top: 24, right: 0, bottom: 20, left: 0 };

/** The phone has a notch. The last entry is the viewport in which a tour navigates, which saves one resize. */
const DEVICES = [
  { name: 'tablet-portrait', viewport: { width: 820, height: 1180 }, insets: TABLET_INSETS },
  { name: 'phone-portrait', viewport: { width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  {
    name: 'phone-landscape',
    viewport: { width: 844, height: 390 },
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  { name: 'tablet-landscape', viewport: { width: 1180, height: 820 }, insets: TABLET_INSETS },
];

/** Software rendering of many canvases is slow. Each captured state also extends the test's timeout by this much. */
const CAPTURE_TIMEOUT_MS = 120_000;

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
  settingsOverrides: Partial<typeof SETTINGS> = {},
) {
  for (const theme of ['dark', 'paper']) {
    test(`${title} (${theme})`, async ({ page }) => {
      await seedStore(page, 'settings', { ...SETTINGS, ...settingsOverrides, theme });
      const cdpSession = await page.context().newCDPSession(page);
      await visitScreens(page, async (screenName) => {
        test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
        for (const { name, viewport, insets } of DEVICES) {
          await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await page.setViewportSize(viewport);
          await waitForIdlePage(page);
          await page.screenshot({
            path: `screenshots/${screenName}.${theme}.${name}.png`,
            timeout: CAPTURE_TIMEOUT_MS,
            style: '[aria-label="Open developer panel"] { visibility: hidden }',
          });
        }
      });
    });
  }
}

async function waitForIdlePage(page: Page) {
  await page.waitForTimeout(SETTLE_MS);
  await page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
}
