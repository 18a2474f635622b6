import { buildWavFile } from '../../dev/build-wav-file';
import { buildGrooveChart } from '../../test/support/library-files';
import { plugKit, setKitSwitch, startKitReplay, unplugKit } from '../support/kit';
import { addLibraryFiles, openLibraryItem } from '../support/library';
import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';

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
  await addLibraryFiles(page, {
    'Fade Out/notes.chart': buildGrooveChart({ noteCount: 8 }),
    'Fade Out/song.wav': buildWavFile(300_000, Math.sin, 8000),
  });
  await openLibraryItem(page, 'chart', 'Fade Out');
  await startKitReplay(page);
  await getButton(page, 'Play now').click();
  await getButton(page, 'Skip to results').waitFor();
  await captureScreen('game-outro');
  await getButton(page, 'Skip to results').click();
  await getButton(page, 'Done').click();
});
