import { expect } from '@playwright/test';

import { getButton, test } from '../support/preview-test';
import { moveCursor, openScoreWithRecording } from '../support/sync';

test('a recording with the score’s name is attached, and the score takes its tempo', async ({ page }) => {
  await openScoreWithRecording(page);
  await getButton(page, 'Attach').click();

  await moveCursor(page, 940);
  await getButton(page, 'Place bar 1 here').click();
  await expect(page.getByText('Synced at 1.00 s')).toBeVisible();
  await moveCursor(page, 2030);
  await getButton(page, 'Place bar 2 here').click();
  await expect(page.getByText('Synced at 3.08 s')).toBeVisible();

  await getButton(page, 'Play').last().click();
  await expect(page.getByText('Tap on beat 1', { exact: true })).toBeVisible();
  await getButton(page, 'Close player').last().click();
  await expect(page.getByText(/4\/4 · 115 BPM/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/4\/4 · 115 BPM/)).toBeVisible();
});
