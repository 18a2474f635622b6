import path from 'node:path';

import { expect } from '@playwright/test';
import { zipSync } from 'fflate';

import { buildGrooveMidi, buildSongDirectory } from '../../test/support/library-files';
import { addLibraryFiles, addStarterSongs, chooseFiles, writeTemporaryFiles } from '../support/library';
import { getButton, runInDeveloperPanel, test } from '../support/preview-test';

test('an imported song directory is listed and survives a reload', async ({ page }) => {
  const directory = await writeTemporaryFiles(buildSongDirectory('Pack/Drive'));
  await page.goto('/library?kind=sheet');
  await getButton(page, 'Add music').click();
  await chooseFiles(page, 'Import folder', [path.join(directory, 'Pack')]);
  await expect(page.getByText('Added 1 song.')).toBeVisible();
  await page.goto('/library?kind=chart');
  await expect(getButton(page, 'Night Drive')).toBeVisible();
});

test('the grooves of an imported ZIP archive are browsed by folder', async ({ page }) => {
  const archive = zipSync({ 'Rock/Straight.mid': buildGrooveMidi(), 'Fill.mid': buildGrooveMidi('', { bpm: 90 }) });
  const directory = await writeTemporaryFiles({ 'Pack.zip': archive });
  await page.goto('/library?kind=sheet');
  await chooseFiles(page, 'Import files', [path.join(directory, 'Pack.zip')]);
  await expect(page.getByText('Added 2 scores.')).toBeVisible();
  await page.getByRole('switch', { name: 'Folders' }).click();
  await getButton(page, 'Folder: Pack').click();
  await getButton(page, 'Folder: Rock').click();
  await expect(getButton(page, 'Straight')).toBeVisible();
});

test('a file that the file manager removes vanishes on Refresh', async ({ page }) => {
  await addLibraryFiles(page, { 'Rock Beat.mid': buildGrooveMidi('Rock Beat') });
  await runInDeveloperPanel(page, async () => {
    await getButton(page, 'Remove files').click();
    await getButton(page, 'Remove Rock Beat.mid').click();
  });
  await expect(getButton(page, 'Rock Beat')).toBeVisible();
  await getButton(page, 'Refresh').click();
  await expect(page.getByText('Add files with the Files app into the app folder, then tap Refresh.')).toBeVisible();
});

test('the starter songs are listed with their cover art', async ({ page }) => {
  await addStarterSongs(page);
  await expect(getButton(page, 'First Light (Easy rock)')).toBeVisible();
  await page.getByRole('radio', { name: 'Songs' }).click();
  await expect(getButton(page, 'Night Drive').locator('img')).toBeVisible();
  await expect(page.getByText('Can’t open')).toHaveCount(0);
});

test('an import that starts while the search is being cleared raises no error', async ({ page }) => {
  const names = Array.from({ length: 60 }, (_, index) => `Groove ${index}`);
  await addLibraryFiles(page, Object.fromEntries(names.map((name) => [`${name}.mid`, buildGrooveMidi()])));
  await page.getByRole('textbox', { name: 'Search' }).fill('Groove 59');
  await expect(getButton(page, 'Groove 0')).toBeHidden();
  await getButton(page, 'Add music').click();
  await getButton(page, 'Add starter songs').waitFor();
  // On a slow device, the second tap interrupts any concurrent render of the list.
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 3 });
  await page.evaluate(() => {
    document.querySelector('[aria-label="Clear text"]').click();
    setTimeout(() => document.querySelector('[aria-label="Add starter songs"]').click(), 10);
  });
  await expect(page.getByText(/^Added 6 scores/)).toBeVisible();
});

test('the search field keeps the focus when its results scroll the list to the top', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  const files = Array.from({ length: 20 }, (_, index) => [`Groove ${index + 1}.mid`, buildGrooveMidi()]);
  await addLibraryFiles(page, Object.fromEntries(files));
  await page.goto('/library?kind=sheet');
  await getButton(page, 'Groove 1').hover();
  await page.mouse.wheel(0, 2000);
  await expect(getButton(page, 'Groove 20')).toBeInViewport();
  const searchField = page.getByLabel('Search', { exact: true });
  await searchField.pressSequentially('groove', { delay: 300 });
  await expect(searchField).toHaveValue('groove');
});
