import type { Locator, Page } from '@playwright/test';

import { createDeviceEmulator, DEVICES, SMALL_PHONES } from './devices';
import { seedStore, test } from './preview-test';

const CAPTURED_DEVICES = process.env.INCLUDE_SMALL_PHONES ? [...SMALL_PHONES, ...DEVICES] : DEVICES;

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

/** `anchor` is scrolled to the top at each size, because a resize changes what a scroll offset shows. */
type CaptureScreen = (name: string, anchor?: Locator) => Promise<void>;

/**
 * Runs `visitScreens` once per theme. Its `captureScreen` writes the current state at the four sizes to
 * `screenshots/<name>.<theme>.<size>.png`. `INCLUDE_SMALL_PHONES=1` adds three sizes.
 */
export function defineScreenshotTour(
  title: string,
  visitScreens: (page: Page, captureScreen: CaptureScreen) => Promise<void>,
  settingsOverrides: Partial<typeof SETTINGS> = {},
) {
  for (const theme of ['dark', 'paper']) {
    test(`${title} (${theme})`, async ({ page }) => {
      await seedStore(page, 'settings', { ...SETTINGS, ...settingsOverrides, theme });
      const emulateDevice = await createDeviceEmulator(page);
      await visitScreens(page, async (screenName, anchor) => {
        test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
        for (const device of CAPTURED_DEVICES) {
          await emulateDevice(device);
          await waitForIdlePage(page);
          if (anchor) await scrollToTop(anchor);
          await page.screenshot({
            path: `screenshots/${screenName}.${theme}.${device.name}.png`,
            timeout: CAPTURE_TIMEOUT_MS,
            style: '[aria-label="Open developer panel"] { visibility: hidden }',
          });
        }
      });
    });
  }
}

async function scrollToTop(anchor: Locator) {
  await anchor.evaluate((element) => element.scrollIntoView());
  await waitForIdlePage(anchor.page());
}

async function waitForIdlePage(page: Page) {
  await page.waitForTimeout(SETTLE_MS);
  await page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
}
