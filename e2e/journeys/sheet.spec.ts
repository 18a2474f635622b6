import { expect, type Page } from '@playwright/test';

import { buildPatternMidi } from '../../test/support/build-pattern-midi';
import { startKitReplay } from '../support/kit';
import { addLibraryFiles, openLibraryItem } from '../support/library';
import { getButton, test } from '../support/preview-test';

async function openPattern(page: Page, rows) {
  await addLibraryFiles(page, { 'Groove.mid': buildPatternMidi({ title: 'Groove', bpm: 120, rows }) });
  await openLibraryItem(page, 'sheet', 'Groove');
  await page.getByLabel('Sheet music', { exact: true }).waitFor();
}

for (const { offsetMs, expectedStats } of [
  { offsetMs: 0, expectedStats: ['Accuracy: 100 %', 'Perfect: 24'] },
  { offsetMs: 50, expectedStats: ['Accuracy: 50 %', 'Good: 24'] },
]) {
  test(`a .mid played by the kit ${offsetMs} ms late gives ${expectedStats.join(', ')}`, async ({ page }) => {
    await openPattern(page, { hihat: 'xxxxxxxx|xxxxxxxx', snare: '-x-x', kick: 'x-x-' });
    await startKitReplay(page, { offsetMs });
    await getButton(page, 'Play').click();
    for (const label of expectedStats) await expect(page.getByRole('dialog').getByLabel(label)).toBeVisible();
  });
}

test('clicks on the pads complete a piece in step mode', async ({ page }) => {
  await openPattern(page, { snare: '-x', kick: 'x-' });
  await page.getByRole('switch', { name: 'Step mode' }).click();
  await page.getByText('The music waits until you play each note.').waitFor();
  for (const name of ['Kick pad', 'Snare pad']) await getButton(page, name).click({ force: true });
  await expect(page.getByText('You made it through')).toBeVisible();
});
