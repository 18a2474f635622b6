import { BACKUP_PATH, buildBackupText } from '../../test/support/backup-files';
import { readCurrentFixtures } from '../../test/support/storage-fixtures';
import { copyToLibraryDirectory } from '../support/library';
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
  await getButton(page, 'Backup').scrollIntoViewIfNeeded();
  await captureScreen('backup-settings');
  await getButton(page, 'Backup').click();
  await page.getByText('Choose the app folder first').waitFor();
  await captureScreen('backup-no-folder');
});
