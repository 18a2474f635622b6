import { hitKit, plugKit, sendKitBytes, setKitSwitch, startKitReplay, stopKitReplay, unplugKit } from '../support/kit';
import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';

/** A pedal note, a kick, a hi-hat with crosstalk, and a snare with a double trigger. */
const MONITOR_BYTES = '99 2C 50 24 70 2A 58 30 09 26 7A 26 1E';

defineScreenshotTour('kit inputs', async (page, captureScreen) => {
  await page.goto('/kit');
  await page.getByText('No MIDI devices').waitFor();
  await captureScreen('kit-no-devices');

  await plugKit(page);
  await sendKitBytes(page, MONITOR_BYTES);
  await captureScreen('kit-connected');

  await getButton(page, 'Scan for Bluetooth kits').click();
  await getButton(page, 'Connect EFNOTE 5').waitFor();
  await setKitSwitch(page, 'Fail connections and scans', true);
  await getButton(page, 'Connect EFNOTE 5').click();
  await captureScreen('kit-scanning-and-failed');

  await setKitSwitch(page, 'Fail connections and scans', false);
  await setKitSwitch(page, 'Second USB kit', true);
  await setKitSwitch(page, 'Bluetooth state denied', true);
  await captureScreen('kit-two-devices-and-denied');
  await getButton(page, 'Forget Alesis Nitro').click();
  await captureScreen('kit-forgotten');
});

defineScreenshotTour('kit mapping', async (page, captureScreen) => {
  await page.goto('/kit/module');
  await getButton(page, 'Show MIDI inputs').waitFor();
  await captureScreen('kit-required');
  await plugKit(page);
  await captureScreen('kit-module');
  await page.getByRole('radio', { name: 'Custom', exact: true }).click();
  await captureScreen('kit-module-custom');
  await getButton(page, 'Rename this profile').click();
  await captureScreen('kit-rename-profile');

  await page.goto('/kit/mapping');
  await plugKit(page);
  await sendKitBytes(page, '99 1B 64');
  await captureScreen('kit-mapping');
  await getButton(page, 'Assign note 27').click();
  await captureScreen('kit-assign');
  await getButton(page, 'Close').click();
  await getButton(page, 'Learn Snare').click();
  await captureScreen('kit-learn');
});

defineScreenshotTour('kit triggers and sounds', async (page, captureScreen) => {
  await page.goto('/kit/triggers');
  await plugKit(page);
  await page.getByRole('radio', { name: 'Hi-hat' }).click();
  await sendKitBytes(page, MONITOR_BYTES);
  await captureScreen('kit-triggers');

  await page.goto('/kit/sounds');
  await getButton(page, 'Play test sound').waitFor();
  await captureScreen('kit-sounds');
});

defineScreenshotTour('pad check', async (page, captureScreen) => {
  await page.goto('/kit/check');
  await plugKit(page);
  await page.getByText('Play the kick').waitFor();
  await hitKit(page, 'kick');
  await page.getByText('Hit the snare').waitFor();
  await hitKit(page, 'tom1');
  await captureScreen('kit-check');

  await hitKit(page, 'snare');
  await page.getByText('Hit the rim of the snare').waitFor();
  while (await getButton(page, 'Skip').isVisible()) {
    const missingButton = getButton(page, 'I have no tom 2');
    await ((await missingButton.isVisible()) ? missingButton : getButton(page, 'Skip')).click();
  }
  await captureScreen('kit-check-done');
});

defineScreenshotTour('calibration', async (page, captureScreen) => {
  await page.goto('/play/calibration');
  await getButton(page, 'Start').waitFor();
  await captureScreen('calibration-ready');

  await startKitReplay(page, { offsetMs: 40, jitterMs: 18 });
  await getButton(page, 'Start').click();
  await page.getByRole('heading', { name: 'Calibrated' }).waitFor();
  await captureScreen('calibration-measured');

  await page.getByRole('radio', { name: 'Try it' }).click();
  await getButton(page, 'Start').click();
  await page.getByLabel('Clicks: 16/16').waitFor();
  await captureScreen('calibration-try');

  await stopKitReplay(page);
  await page.getByRole('radio', { name: 'Measure' }).click();
  await getButton(page, 'Start').click();
  await page.getByText('Not enough hits').waitFor();
  await captureScreen('calibration-retry');

  await getButton(page, 'Again').click();
  await unplugKit(page);
  await captureScreen('calibration-kit-lost');
});
