import { expect, type Locator } from '@playwright/test';

import { hitKit, plugKit, unplugKit } from '../support/kit';
import { getButton, test } from '../support/preview-test';

const PHONE_PORTRAIT = { width: 360, height: 640 };
const PHONE_LANDSCAPE = { width: 844, height: 390 };

async function getEdges(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { left: x, right: x + width, top: y, bottom: y + height };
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

for (const viewport of [PHONE_PORTRAIT, PHONE_LANDSCAPE]) {
  test(`a toast in Jam lies above the pads at ${viewport.width}×${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await page.goto('/play/jam');
    await plugKit(page);
    await unplugKit(page);
    const toast = await getEdges(page.getByText(/^Kit disconnected/));
    expect(toast.bottom).toBeLessThanOrEqual((await getEdges(page.getByLabel('Playing surface'))).top);
  });
}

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
