import { expect, type Locator, type Page } from '@playwright/test';

import { buildWavFile } from '../../dev/build-wav-file';
import { addLibraryFiles } from '../support/library';
import { getButton, test } from '../support/preview-test';

async function getCircle(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2, diameter: width };
}

async function dragBy(page: Page, locator: Locator, deltaX: number, deltaY: number) {
  const { x, y } = await getCircle(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 12 });
  await page.mouse.up();
}

test('a moved and resized pad is in the same position after a reload', async ({ page }) => {
  await page.goto('/play/jam');
  await getButton(page, 'Edit kit').click();
  const editablePad = page.getByRole('radio', { name: 'Snare pad' });
  const initial = await getCircle(editablePad);
  await dragBy(page, editablePad, 80, 50);
  await dragBy(page, page.getByLabel('Resize Snare pad'), -30, 30);
  await getButton(page, 'Done').click();

  const edited = await getCircle(getButton(page, 'Snare pad'));
  expect(edited.x).toBeGreaterThan(initial.x + 60);
  expect(edited.y).toBeGreaterThan(initial.y + 30);
  expect(edited.diameter).toBeLessThan(initial.diameter - 60);

  await page.reload();
  await expect.poll(() => getCircle(getButton(page, 'Snare pad'))).toEqual(edited);
});

test('a backing track keeps playing when the metronome stops', async ({ page }) => {
  await addLibraryFiles(page, { 'Blues.wav': buildWavFile(50_000, Math.sin, 8000) });
  await page.goto('/play/jam');
  await getButton(page, 'Backing').click();
  await page.getByRole('radio', { name: 'Local audio file' }).click();
  await page.getByRole('radio', { name: 'Blues' }).click();
  await page.getByRole('switch', { name: 'Metronome' }).click();
  await getButton(page, 'Play track').click();
  await page.getByRole('switch', { name: 'Metronome' }).click();
  await expect(page.getByText(/^0:(0[5-9]|[1-4]\d) \/ 0:50$/)).toBeVisible();
});

test('a video needs internet, and loads above the pads after Retry', async ({ page, context }) => {
  await page.goto('/play/jam');
  await getButton(page, 'Backing').click();
  await page.waitForLoadState('networkidle');
  await page.getByRole('radio', { name: 'Video link' }).click();
  await page.getByLabel('Link to a video').fill(' video.example/watch ');
  await context.setOffline(true);
  await getButton(page, 'Load video').click();
  await expect(page.getByText('Needs internet')).toBeVisible();

  await context.setOffline(false);
  await getButton(page, 'Retry').click();
  const video = page.getByTitle('Video page');
  await expect(video.contentFrame().getByText('https://video.example/watch')).toBeVisible();
  const videoBox = await video.boundingBox();
  const surfaceBox = await page.getByLabel('Playing surface').boundingBox();
  expect(videoBox.y + videoBox.height).toBeLessThan(surfaceBox.y);
});
