import { buildWavFile } from '../../dev/build-wav-file';
import { addLibraryFiles } from '../support/library';
import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';

function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

defineScreenshotTour('jam kit', async (page, captureScreen) => {
  await page.goto('/play/jam');
  await page.getByRole('switch', { name: 'Metronome' }).click();
  await captureScreen('jam');
  await page.getByRole('switch', { name: 'Metronome' }).click();

  await getButton(page, 'Record').click();
  await captureScreen('jam-recording');
  await getButton(page, 'Stop recording').click();

  await getButton(page, 'Metronome options').click();
  await captureScreen('jam-metronome');
  await getButton(page, 'Close').click();

  await getButton(page, 'Edit kit').click();
  await chooseOption(page, 'Snare pad');
  await captureScreen('jam-edit');
  await getButton(page, 'Sound').click();
  await captureScreen('jam-voices');
  await chooseOption(page, 'Side stick');
  await captureScreen('jam-edited');
  await getButton(page, 'Presets').click();
  await captureScreen('jam-presets');
  await chooseOption(page, 'Compact');
  await getButton(page, 'Done').click();
  await captureScreen('jam-compact');
});

defineScreenshotTour('jam track', async (page, captureScreen) => {
  await page.goto('/play/jam');
  await getButton(page, 'Backing').click();
  await chooseOption(page, 'Local audio file');
  await captureScreen('jam-tracks-empty');

  await addLibraryFiles(page, {
    'Slow blues in A without drums.wav': buildWavFile(95_000, () => 0, 8000),
    'Damaged.mp3': 'not audio',
  });
  await page.goto('/play/jam');
  await getButton(page, 'Backing').click();
  await chooseOption(page, 'Local audio file');
  await captureScreen('jam-tracks');
  await chooseOption(page, 'Damaged');
  await getButton(page, 'Retry').waitFor();
  await captureScreen('jam-track-undecodable');
  await getButton(page, 'Choose another track').click();
  await chooseOption(page, 'Slow blues in A without drums');
  await getButton(page, 'Play track').click();
  await captureScreen('jam-track');
});

defineScreenshotTour('jam video', async (page, captureScreen) => {
  await page.goto('/play/jam');
  await getButton(page, 'Backing').click();
  await chooseOption(page, 'Video link');
  await page.getByLabel('Link to a video').fill('my favourite song');
  await getButton(page, 'Load video').click();
  await captureScreen('jam-video-link');

  await page.context().setOffline(true);
  await page.getByLabel('Link to a video').fill('video.example/watch?v=groove');
  await getButton(page, 'Load video').click();
  await captureScreen('jam-video-offline');
  await page.context().setOffline(false);
  await getButton(page, 'Retry').click();
  await captureScreen('jam-video');
  await getButton(page, 'Enlarge video').click();
  await captureScreen('jam-video-enlarged');
});

defineScreenshotTour('jam song', async (page, captureScreen) => {
  await page.goto('/play/jam');
  await getButton(page, 'Backing').click();
  await chooseOption(page, 'Local audio file');
  await getButton(page, 'Add starter songs').click();
  await page.getByRole('radio', { name: 'Night Drive' }).waitFor();
  await captureScreen('jam-songs');
  await chooseOption(page, 'Night Drive');
  await getButton(page, 'Play track').waitFor();
  const position = page.getByRole('slider', { name: 'Track position' });
  await position.click({ position: { x: 90, y: 22 } });
  await page.getByRole('switch', { name: 'A–B loop' }).click();
  await position.click({ position: { x: 170, y: 22 } });
  await page.getByRole('switch', { name: /^Set B/ }).click();
  await getButton(page, 'Speed: 100 %').click();
  await getButton(page, 'Decrease speed').click();
  await captureScreen('jam-speed');
  await getButton(page, 'Close').click();
  await getButton(page, 'Play track').click();
  await captureScreen('jam-song');
});
