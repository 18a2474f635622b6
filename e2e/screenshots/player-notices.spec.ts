import { plugKit, setKitSwitch, unplugKit } from '../support/kit';
import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';
import { openGame } from '../support/stage';

defineScreenshotTour(
  'silent pads',
  async (page, captureScreen) => {
    await page.goto('/play/lesson/hihat-1');
    await getButton(page, 'Turn off own kit sounds').waitFor();
    await captureScreen('player-silent-pads');

    await plugKit(page);
    await setKitSwitch(page, 'Second USB kit', true);
    await getButton(page, 'Play').click();
    await unplugKit(page);
    await captureScreen('player-kit-lost-with-second-device');

    await page.goto('/');
    await setKitSwitch(page, 'Second USB kit', true);
    await captureScreen('home-kit-name');
  },
  { useKitSounds: true },
);

defineScreenshotTour('long outro', async (page, captureScreen) => {
  await openGame(page, { noteCount: 8, hasKit: true });
  await getButton(page, 'Skip to results').waitFor();
  await captureScreen('game-outro');
  await getButton(page, 'Skip to results').click();
  await getButton(page, 'Done').click();
});
