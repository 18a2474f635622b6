import { expect, type Page } from '@playwright/test';

import { addStarterSongs, openLibraryItem } from '../support/library';
import { getButton, test } from '../support/preview-test';

const WINDOW_SECONDS = 0.25;

/** Records the start time of each window of a recording that is not silent. */
function recordAudibleWindows(windowSeconds: number) {
  const { start } = AudioBufferSourceNode.prototype;
  globalThis.windowStartTimes = [];
  AudioBufferSourceNode.prototype.start = function (when, ...parameters) {
    const isWindow = this.buffer?.duration === windowSeconds;
    if (isWindow && this.buffer.getChannelData(0).some((sample) => Math.abs(sample) > 0.01)) {
      globalThis.windowStartTimes.push(when);
    }
    start.call(this, when, ...parameters);
  };
}

function getAudibleSeconds(page: Page) {
  return page.evaluate(() => globalThis.windowStartTimes.at(-1) - globalThis.windowStartTimes[0]);
}

test('a starter song plays its recording at a lower speed, which the pause menu changes', async ({ page }) => {
  await page.addInitScript(recordAudibleWindows, WINDOW_SECONDS);
  await addStarterSongs(page);
  await openLibraryItem(page, 'chart', 'Night Drive');
  for (let stepCount = 0; stepCount < 4; stepCount++) await getButton(page, 'Decrease speed').click();
  await getButton(page, 'Play').click();
  await expect(page.getByText(/80 % speed/)).toBeVisible();
  // Loading decodes the first six seconds, so this needs a section that is decoded during play.
  await expect.poll(() => getAudibleSeconds(page), { timeout: 60_000 }).toBeGreaterThan(9);

  await getButton(page, 'Pause').click();
  await getButton(page, 'Decrease speed').last().click();
  await page.evaluate(() => (globalThis.windowStartTimes = []));
  await getButton(page, 'Resume').click();
  await expect(page.getByText(/75 % speed/)).toBeVisible();
  await expect.poll(() => getAudibleSeconds(page), { timeout: 60_000 }).toBeGreaterThan(1);
});
