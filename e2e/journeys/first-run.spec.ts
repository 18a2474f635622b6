import { expect } from '@playwright/test';

import { buildLesson } from '@/lib/lessons/lessons';

import { getButton, test } from '../support/preview-test';
import { getFirstSoundTimeMs, installAudioProbe, sendTouches } from '../support/touch';

const COUNT_IN_BEAT_COUNT = 4;
/** The app judges a touch by its timestamp. Early delivery keeps a loaded machine from causing misses. */
const DELIVERY_LEAD_MS = 4000;

test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

test('a beginner passes the first lesson on the touch pads and reaches the second', async ({ page }) => {
  const { bpm, notation, score } = buildLesson('hihat-1');
  const countInMs = (COUNT_IN_BEAT_COUNT * 60_000) / bpm;
  await installAudioProbe(page);
  await page.goto('/');
  await getButton(page, 'Start lesson').tap();
  await getButton(page, 'Play').tap();

  for (const [barIndex, bar] of score.bars.entries()) {
    const lessonStartMs = (await getFirstSoundTimeMs(page)) + countInMs;
    const timestampsMs = notation.filter((note) => note.bar === barIndex).map((note) => lessonStartMs + note.timeMs);
    await sendTouches(getButton(page, 'Hi-hat pad'), timestampsMs);
    await page.waitForTimeout(Math.max(0, lessonStartMs + bar.endMs - DELIVERY_LEAD_MS - Date.now()));
  }

  await expect(page.getByRole('dialog').getByLabel(/^XP: \+[1-9]/)).toBeVisible();
  await getButton(page, 'Next').tap();
  await expect(page.getByRole('heading', { name: buildLesson('hihat-2').title })).toBeVisible();
});
