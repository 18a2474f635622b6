import { expect } from '@playwright/test';

import { buildPatternMidi } from '../../test/support/build-pattern-midi';
import { startKitReplay } from '../support/kit';
import { addLibraryFiles, openLibraryItem } from '../support/library';
import { getButton, test } from '../support/preview-test';

test('a starred take reopens after a reload with its result and leads to a loop', async ({ page }) => {
  const rows = { hihat: 'xxxxxxxx|xxxxxxxx', snare: '-x-x', kick: 'x-x-' };
  await addLibraryFiles(page, { 'Groove.mid': buildPatternMidi({ title: 'Groove', bpm: 120, rows }) });
  await openLibraryItem(page, 'sheet', 'Groove');
  await startKitReplay(page, { offsetMs: 50 });
  await getButton(page, 'Play').click();
  await getButton(page, 'Review this take').click();
  await page.getByRole('switch', { name: 'Star this take' }).click();
  await page.getByText(/^Starred\./).waitFor();

  await page.goto('/progress');
  await getButton(page, 'Starred: Groove').click();
  await expect(page.getByText('Review · 50 % accuracy')).toBeVisible();
  await getButton(page, 'Practise bars 1–2').click();
  await expect(getButton(page, 'Clear loop')).toBeVisible();
});
