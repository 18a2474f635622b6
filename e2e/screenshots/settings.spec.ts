import { plugKit, sendKitBytes, setKitSwitch } from '../support/kit';
import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';
import { selectDownloadFault } from '../support/settings';

/** Mapped notes, an unmapped note, crosstalk and a double trigger. */
const LOGGED_BYTES = '99 24 70 2A 58 26 7A 26 1E 30 09 1B 64 31 6E 33 50';

defineScreenshotTour('settings', async (page, captureScreen) => {
  await page.goto('/settings');
  await getButton(page, 'Download sound pack').waitFor();
  await captureScreen('settings');
  const packHeading = page.getByRole('heading', { name: 'Sound pack' });

  await setKitSwitch(page, 'Offline', true);
  await getButton(page, 'Download sound pack').click();
  await captureScreen('settings-pack-offline', packHeading);

  await setKitSwitch(page, 'Offline', false);
  await selectDownloadFault(page, 'Stall the transfer');
  await getButton(page, 'Retry').click();
  await page.getByText('This is taking a while').waitFor();
  await captureScreen('settings-pack-stalled', packHeading);

  await selectDownloadFault(page, 'Drop the connection');
  await captureScreen('settings-pack-failed', packHeading);

  await selectDownloadFault(page, 'Stall the transfer');
  await getButton(page, 'Retry').click();
  await page.getByText('This is taking a while').waitFor();
  await page.reload();
  await page.getByText('The app closed before the download finished.').waitFor();
  await captureScreen('settings-pack-interrupted', packHeading);

  await selectDownloadFault(page, 'Serve a valid archive');
  await getButton(page, 'Retry').click();
  await getButton(page, 'Delete sound pack').waitFor();
  await captureScreen('settings-pack-installed', packHeading);
  await getButton(page, 'Delete sound pack').click();
  await captureScreen('settings-pack-delete');
  await getButton(page, 'Keep it').click();

  await captureScreen('settings-playing', page.getByRole('heading', { name: 'Playing' }));
  await captureScreen('settings-scrolled', page.getByRole('heading', { name: 'Appearance' }));
});

defineScreenshotTour(
  'purged sound pack',
  async (page, captureScreen) => {
    await page.goto('/settings');
    await page.getByText('Your device removed these sounds').waitFor();
    await captureScreen('settings-pack-purged', page.getByRole('heading', { name: 'Sound pack' }));
  },
  { soundPackState: 'installed' },
);

defineScreenshotTour('log', async (page, captureScreen) => {
  await page.goto('/settings/log');
  await getButton(page, 'Turn on logging').waitFor();
  await captureScreen('log-off');

  await getButton(page, 'Turn on logging').click();
  await plugKit(page);
  await sendKitBytes(page, LOGGED_BYTES);
  await page
    .getByText(/note=51/)
    .first()
    .waitFor();
  await captureScreen('log');

  await page.getByRole('radio', { name: 'Errors' }).click();
  await captureScreen('log-no-match');

  await getButton(page, 'Clear log').click();
  await getButton(page, 'Clear').click();
  await captureScreen('log-empty');
});

defineScreenshotTour('credits', async (page, captureScreen) => {
  await page.goto('/settings/credits');
  await getButton(page, 'Copy link').waitFor();
  await captureScreen('credits');

  await getButton(page, 'AVL Drumkits').click();
  await captureScreen('credits-licence');
  await getButton(page, 'Close').click();

  await getButton(page, 'Open-source libraries').click();
  await captureScreen('credits-libraries');
});
