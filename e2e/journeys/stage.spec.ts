import { expect, type Page } from '@playwright/test';

import { plugKit } from '../support/kit';
import { getButton, test } from '../support/preview-test';
import { openLongPiece } from '../support/stage';

const VIEWPORTS = [
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 667, height: 375 },
];
const MIN_MUSIC_SHARE = 0.85;
const MIN_TITLE_WIDTH = 160;

/** Returns the music's share of the window, and the name of each control or figure that overlaps it. */
function measureStage(page: Page) {
  return page.getByLabel('Sheet music', { exact: true }).evaluate((music) => {
    const staff = music.getBoundingClientRect();
    const overlaps = [...document.querySelectorAll('[role][aria-label]')]
      .filter((element) => element !== music && element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => {
        const { left, right, top, bottom } = element.getBoundingClientRect();
        const width = Math.min(right, staff.right) - Math.max(left, staff.left);
        return width > 0.5 && Math.min(bottom, staff.bottom) - Math.max(top, staff.top) > 0.5;
      })
      .map((element) => element.getAttribute('aria-label'))
      .filter((label) => label !== 'Open developer panel');
    return { share: (staff.width * staff.height) / (innerWidth * innerHeight), overlaps };
  });
}

async function checkEachViewport(page: Page, checkLayout: () => Promise<void>) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await expect(checkLayout, `${viewport.width}×${viewport.height}`).toPass({ timeout: 20_000 });
  }
}

async function expectNoOverlap(page: Page) {
  expect((await measureStage(page)).overlaps).toEqual([]);
}

test('no control overlaps the staff of a stopped player', async ({ page }) => {
  await openLongPiece(page);
  await checkEachViewport(page, () => expectNoOverlap(page));
  await plugKit(page);
  await page.getByLabel(/^Start: play/).waitFor();
  await checkEachViewport(page, () => expectNoOverlap(page));
});

test('the title keeps its width beside the controls', async ({ page }) => {
  await openLongPiece(page);
  await checkEachViewport(page, async () => {
    const { width } = await page.getByRole('heading', { name: /^Midnight/ }).boundingBox();
    expect(width).toBeGreaterThanOrEqual(MIN_TITLE_WIDTH);
  });
});

test('during playback with a kit the music fills 85 % of the window, with nothing over it', async ({ page }) => {
  await openLongPiece(page);
  await plugKit(page);
  await getButton(page, 'Play').click();
  await checkEachViewport(page, async () => {
    const { share, overlaps } = await measureStage(page);
    expect(share).toBeGreaterThanOrEqual(MIN_MUSIC_SHARE);
    expect(overlaps).toEqual([]);
  });
});

test('a touch on the music reveals the controls during playback', async ({ page }) => {
  await openLongPiece(page);
  await getButton(page, 'Play').click();
  await getButton(page, 'Show controls').waitFor();
  await page.getByLabel('Sheet music', { exact: true }).click();
  await expect(getButton(page, 'Options')).toBeVisible();
});
