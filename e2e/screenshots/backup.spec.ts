import path from 'node:path';

import type { Page } from '@playwright/test';

import { BACKUP_PATH, buildBackupText } from '../../test/support/backup-files';
import { readCurrentFixtures } from '../../test/support/storage-fixtures';
import { chooseFiles, copyToLibraryDirectory, writeTemporaryFiles } from '../support/library';
import { getButton, runInDeveloperPanel } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';

defineScreenshotTour('backup', async (page, captureScreen) => {
  await page.goto('/settings/backup');
  await page.getByText('No backups found').waitFor();
  await captureScreen('backup-empty');

  // The fixture's settings would replace the theme of the tour.
  const settings = await page.evaluate(() => JSON.parse(localStorage.getItem('store/settings')));
  await copyToLibraryDirectory(page, {
    [BACKUP_PATH]: buildBackupText({ stores: { ...readCurrentFixtures(), settings } }),
    'Stickwork Backups/Stickwork backup copy.json': '{',
  });
  await page.goto('/');
  await getButton(page, 'Restore my progress').waitFor();
  await captureScreen('backup-offer');

  await getButton(page, 'Restore my progress').click();
  await captureScreen('backup-restore');
  await getButton(page, 'Restore').click();
  await page.getByText('Backup restored').first().waitFor();

  await page.goto('/settings/backup');
  await page.getByText(/^Backed up/).waitFor();
  await captureScreen('backup');

  await page.goto('/library');
  await runInDeveloperPanel(page, () => page.getByRole('switch', { name: 'Simulate Android' }).click());
  await getButton(page, 'Refresh').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, /^Settings/).click();
  await captureScreen('backup-settings', page.getByRole('heading', { name: 'Your progress' }));
  await getButton(page, 'Backup').click();
  await page.getByText('Choose the app folder first').waitFor();
  await captureScreen('backup-no-folder');
});

/** Makes every later write of the preview's file store fail. */
function breakFileWrites(page: Page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('quota is exceeded', 'QuotaExceededError');
    };
  });
}

defineScreenshotTour('backup errors', async (page, captureScreen) => {
  await page.goto('/settings/backup');
  await copyToLibraryDirectory(page, {
    'Stickwork Backups/Stickwork backup damaged.json': '{',
    'Stickwork Backups/Stickwork backup newer.json': buildBackupText({ version: 99 }),
  });
  await page.reload();
  await page.getByText(/^This backup is from a newer/).waitFor();
  await captureScreen('backup-unusable');

  const directory = await writeTemporaryFiles({ 'Notes.txt': 'Paradiddles', 'Backup.json': buildBackupText() });
  await chooseFiles(page, 'Add a backup file', [
    path.join(directory, 'Backup.json'),
    path.join(directory, 'Notes.txt'),
  ]);
  await page.getByText(/^That isn’t a backup/).waitFor();
  await captureScreen('backup-wrong-file');

  await getButton(page, 'Back up now').click();
  await page.getByText(/^Last backup/).waitFor();
  await runInDeveloperPanel(page, async () => {
    await getButton(page, 'Remove files').click();
    await getButton(page, 'Remove Stickwork Backups').click();
  });
  await copyToLibraryDirectory(page, { [BACKUP_PATH]: buildBackupText() });
  await page.reload();
  await page.getByText('Time for a new backup').waitFor();
  await captureScreen('backup-missing');

  await breakFileWrites(page);
  await getButton(page, '9 Jan 2027, 19:02').click();
  await getButton(page, 'Restore').click();
  await page.getByText(/^The backup couldn’t be restored/).waitFor();
  await captureScreen('backup-restore-failed');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back up now').click();
  await page.getByText('Couldn’t back up', { exact: true }).waitFor();
  await captureScreen('backup-failed');

  await page.goto('/settings/backup');
  await runInDeveloperPanel(page, async () => {
    await page.getByRole('switch', { name: 'Simulate Android' }).click();
    await getButton(page, 'Revoke directory access').click();
  });
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await getButton(page, 'Refresh').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Backup').click();
  await page.getByText('Nothing is being backed up.').waitFor();
  await captureScreen('backup-access-lost');
});
