import type { Page } from '@playwright/test';

import { plugKit } from './kit';
import { addLibraryFiles, openLibraryItem } from './library';
import { getButton } from './preview-test';
import { buildWavFile } from '../../dev/build-wav-file';
import { buildScoreMidi } from '../../src/lib/formats/midi/build-score-midi';
import { buildPatternScore } from '../../src/lib/score/pattern';
import { buildGrooveChart } from '../../test/support/library-files';

const INTRO_BAR_COUNT = 8;
const SECTION_NAMES = ['Verse', 'Chorus', 'Verse 2', 'Bridge', 'Outro'];
const SECTION_BAR_COUNT = 32;
const TITLE = 'Midnight on the Coast Road';

/** Opens a piece with an intro of rests and five sections, which outlasts any test. */
export async function openLongPiece(page: Page) {
  const phraseCount = (SECTION_NAMES.length * SECTION_BAR_COUNT) / 4;
  const repeatPhrase = (phrase: string) => '-|'.repeat(INTRO_BAR_COUNT) + Array(phraseCount).fill(phrase).join('|');
  const rows = {
    hihat: repeatPhrase('xxxxxxxx|xxxxxxxx|xxxxxxxx|xxxx----'),
    snare: repeatPhrase('-x-x|-x-x|-x-x|----x---xxxx----'),
    tom2: repeatPhrase('-|-|-|------------xxxx'),
    kick: repeatPhrase('x---xx--|x-x-|x--xx---|x---'),
  };
  const score = buildPatternScore({ title: TITLE, bpm: 80, rows });
  SECTION_NAMES.forEach((name, index) => (score.bars[INTRO_BAR_COUNT + index * SECTION_BAR_COUNT].section = name));
  await addLibraryFiles(page, { [`${TITLE}.mid`]: buildScoreMidi(score) });
  await openLibraryItem(page, 'sheet', TITLE);
  await getButton(page, 'Play').waitFor();
}

/** Opens the first lesson as a loop, which outlasts any test. */
export async function openLoopedLesson(page: Page) {
  await page.goto('/play/lesson/hihat-1');
  await getButton(page, 'Practice options').click();
  await page.getByRole('switch', { name: 'Loop' }).click();
  await getButton(page, 'Close').click();
}

/** Starts the game with a chart of `noteCount` eighths and a recording that outlasts any test. */
export async function openGame(page: Page, { noteCount, hasKit }: { noteCount: number; hasKit: boolean }) {
  await addLibraryFiles(page, {
    'Fade Out/notes.chart': buildGrooveChart({ noteCount }),
    'Fade Out/song.wav': buildWavFile(300_000, Math.sin, 8000),
  });
  await openLibraryItem(page, 'chart', 'Fade Out');
  if (hasKit) await plugKit(page);
  await getButton(page, 'Play now').click();
}
