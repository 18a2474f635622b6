import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { loadSong } from '@/lib/formats/song/load-song';

import { openMemorySngSource } from '../../scripts/lib/song-sources';
import { startKitReplay } from '../support/kit';
import { addStarterSongs, openLibraryItem } from '../support/library';
import { getButton, test } from '../support/preview-test';

const SONG_PATH = 'assets/starters/night-drive-song.sng';
const SONG_TIMEOUT_MS = 150_000;

async function countExpertNotes() {
  const { score } = await loadSong(await openMemorySngSource('Night Drive', new Uint8Array(await readFile(SONG_PATH))));
  const { notes } = score.drumParts.find(({ name }) => name === 'expert');
  return notes.filter((note) => note.articulation !== 'doubleKick').length;
}

/** A Perfect scores 100 × (1 + floor(combo / 10)), with the multiplier capped at 4. */
function computeFullComboScore(noteCount: number) {
  let score = 0;
  for (let combo = 0; combo < noteCount; combo++) score += 100 * Math.min(4, 1 + Math.floor(combo / 10));
  return score;
}

test('the kit plays a whole starter song to a full combo', async ({ page }) => {
  const noteCount = await countExpertNotes();
  const expectedScore = computeFullComboScore(noteCount).toLocaleString('en-GB');
  await addStarterSongs(page);
  await openLibraryItem(page, 'chart', 'Night Drive');
  await page.getByRole('radio', { name: 'Expert' }).click();
  await getButton(page, 'Cancel loading audio').waitFor({ state: 'hidden' });
  await expect(page.getByText(/Can’t play|with the metronome/)).toHaveCount(0);
  await startKitReplay(page);
  await getButton(page, 'Play now').click();

  const results = page.getByRole('dialog');
  await results.waitFor({ timeout: SONG_TIMEOUT_MS });
  await expect(results.getByLabel(/^Score: /)).toHaveText(expectedScore);
  await expect(results.getByLabel(`Max combo: ${noteCount}`)).toBeVisible();
  await expect(results.getByText('Full combo')).toBeVisible();

  await getButton(page, 'Done').click();
  await expect(page.getByRole('radio', { name: 'Expert' })).toContainText(expectedScore);
});
