import { expect } from '@playwright/test';

import { buildPatternMidi } from '../../test/support/build-pattern-midi';
import { addLibraryFiles, openLibraryItem } from '../support/library';
import { getButton, test } from '../support/preview-test';

test('a piece that is paused when the page reloads is listed as a partial run and can be resumed', async ({ page }) => {
  const rows = { snare: '-x', kick: 'x-' };
  await addLibraryFiles(page, { 'Groove.mid': buildPatternMidi({ title: 'Groove', bpm: 120, rows }) });
  await openLibraryItem(page, 'sheet', 'Groove');
  await page.getByRole('switch', { name: 'Step mode' }).click();
  await page.getByText('The music waits until you play each note.').waitFor();
  await getButton(page, 'Kick pad').click({ force: true });
  await getButton(page, 'Pause').click();
  await page.goto('/progress');
  await expect(getButton(page, 'Groove')).toContainText('Partial run · Step mode');
  await expect(page.getByText('You’ve played 1 min today.')).toBeVisible();
  await getButton(page, 'Resume Groove').click();
  await expect(page.getByLabel('Sheet music', { exact: true })).toBeVisible();
});
