import { expect, type Locator, type Page } from '@playwright/test';

import { buildGrooveChart } from '../../test/support/library-files';
import { hitKit, plugKit, unplugKit } from '../support/kit';
import { addLibraryFiles, openLibraryItem } from '../support/library';
import { getButton, test } from '../support/preview-test';

const PHONE_PORTRAIT = { width: 360, height: 640 };
const PHONE_LANDSCAPE = { width: 844, height: 390 };

async function getEdges(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { left: x, right: x + width, top: y, bottom: y + height };
}

async function showJamToast(page: Page) {
  await page.goto('/play/jam');
  await plugKit(page);
  await unplugKit(page);
  return page.getByText(/^Kit disconnected/);
}

async function showGameToast(page: Page) {
  await addLibraryFiles(page, { 'Silent/notes.chart': buildGrooveChart({ noteCount: 64 }) });
  await openLibraryItem(page, 'chart', 'Silent');
  await getButton(page, 'Play now').click();
  await getButton(page, 'Pause').waitFor();
  return page.getByRole('alert').filter({ hasText: /^This song has no audio/ });
}

test('a toast on a page lies between the title and the tabs', async ({ page }) => {
  await page.setViewportSize(PHONE_PORTRAIT);
  await page.goto('/library');
  await getButton(page, 'Refresh').click();
  const toast = await getEdges(page.getByText('Your library is up to date.'));
  expect(toast.top).toBeGreaterThan(
    (await getEdges(page.getByRole('heading', { name: 'Library', exact: true }))).bottom,
  );
  expect(toast.bottom).toBeLessThan((await getEdges(page.getByRole('tablist'))).top);
});

/** Returns the name of each heading and button that `locator` intersects. */
async function findCoveredElements(locator: Locator) {
  const page = locator.page();
  return page
    .getByRole('heading')
    .or(page.getByRole('button', { name: /^(?!Open developer panel)/ }))
    .evaluateAll(
      (elements, { left, right, top, bottom }) =>
        elements
          .filter((element) => {
            const box = element.getBoundingClientRect();
            return box.left < right && box.right > left && box.top < bottom && box.bottom > top;
          })
          .map((element) => element.ariaLabel ?? element.textContent),
      await getEdges(locator),
    );
}

for (const viewport of [PHONE_PORTRAIT, PHONE_LANDSCAPE]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test('a toast in Jam lies above the pads', async ({ page }) => {
      const toast = await getEdges(await showJamToast(page));
      expect(toast.bottom).toBeLessThanOrEqual((await getEdges(page.getByLabel('Playing surface'))).top);
    });

    test('a toast in Jam moves the snare by less than a quarter of its diameter', async ({ page }) => {
      const toast = await showJamToast(page);
      await toast.waitFor();
      const during = await getButton(page, 'Snare pad').boundingBox();
      await toast.waitFor({ state: 'hidden' });
      await expect
        .poll(async () => (await getButton(page, 'Snare pad').boundingBox()).width)
        .toBeGreaterThan(during.width);
      const after = await getButton(page, 'Snare pad').boundingBox();
      expect(Math.hypot(during.x - after.x, during.y - after.y)).toBeLessThan(after.width / 4);
    });

    test('a toast in Jam covers no title or button', async ({ page }) => {
      expect(await findCoveredElements(await showJamToast(page))).toEqual([]);
    });

    test('a toast in the game covers no title or button', async ({ page }) => {
      expect(await findCoveredElements(await showGameToast(page))).toEqual([]);
    });

    test('a toast in the game lies above the highway', async ({ page }) => {
      const toast = await getEdges(await showGameToast(page));
      expect(toast.bottom).toBeLessThanOrEqual((await getEdges(page.getByLabel('Note highway'))).top);
    });
  });
}

test('a toast on a page lies below its scrolling content', async ({ page }) => {
  await page.setViewportSize(PHONE_PORTRAIT);
  await page.goto('/kit');
  await plugKit(page);
  await unplugKit(page);
  await getButton(page, /^Forget/).click();
  const toast = await getEdges(page.getByText(/forgotten$/));
  const contentBottom = await page.getByText('MIDI inputs').evaluate((element) => {
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    return element.getBoundingClientRect().bottom;
  });
  expect(toast.top).toBeGreaterThanOrEqual(contentBottom);
});

test('the tabs lie beside the content of Home on a phone in landscape', async ({ page }) => {
  await page.setViewportSize(PHONE_LANDSCAPE);
  await page.goto('/');
  const tabs = await getEdges(page.getByRole('tablist'));
  expect(tabs.right).toBeLessThan((await getEdges(getButton(page, 'Lessons'))).left);
});

test('Skip is visible under the question of the pad check on a phone in landscape', async ({ page }) => {
  await page.setViewportSize(PHONE_LANDSCAPE);
  await page.goto('/kit/check');
  await plugKit(page);
  await getButton(page, 'Skip').click();
  await page.getByText('Hit the snare').waitFor();
  await hitKit(page, 'tom1');
  await expect(getButton(page, 'Assign note 48')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Skip')).toBeInViewport({ ratio: 1 });
});

test('the list of rudiments keeps its position through a rotation', async ({ page }) => {
  await page.setViewportSize(PHONE_PORTRAIT);
  await page.goto('/rudiments');
  await page.getByRole('radio', { name: 'By number' }).click();
  await page.getByText('Single Stroke Roll').hover();
  await page.mouse.wheel(0, 4000);
  await expect(page.getByText('Single Stroke Roll')).toBeHidden();
  await page.setViewportSize(PHONE_LANDSCAPE);
  await expect(page.getByText(/Paradiddle|Flam/).first()).toBeAttached();
  await expect(page.getByText('Single Stroke Roll')).not.toBeInViewport();
});
