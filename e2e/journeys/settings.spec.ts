import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import appConfig from '../../app.json';
import { hitKit, plugKit, setKitSwitch } from '../support/kit';
import { getButton, test } from '../support/preview-test';
import { selectDownloadFault } from '../support/settings';

test('the sound pack installs after an offline attempt, survives a reload and can be deleted', async ({ page }) => {
  await page.goto('/settings');
  await setKitSwitch(page, 'Offline', true);
  await getButton(page, 'Download sound pack').click();
  await expect(page.getByText('Needs internet')).toBeVisible();

  await setKitSwitch(page, 'Offline', false);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Installed', { exact: true })).toBeVisible();

  await page.reload();
  await getButton(page, 'Delete sound pack').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Download sound pack')).toBeVisible();
});

test('a reload during the download offers a retry', async ({ page }) => {
  await page.goto('/settings');
  await selectDownloadFault(page, 'Stall the transfer');
  await getButton(page, 'Download sound pack').click();
  await expect(page.getByRole('progressbar', { name: 'Downloading' })).toHaveAttribute('aria-valuenow', '40');

  await page.reload();
  await expect(page.getByText('The app closed before the download finished.')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('a kit hit appears in the log viewer and in the shared file', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Logging' }).click();
  await getButton(page, 'View log').click();
  await plugKit(page);
  await hitKit(page, 'snare');
  await expect(page.getByText(/note=38/)).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share log').click()]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/Input: TD-17[^]*note=38/);
});

test('Credits copies the community link', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/settings');
  await getButton(page, 'Credits').click();
  await getButton(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(appConfig.expo.extra.communityUrl);
});
