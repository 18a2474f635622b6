import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { recordRun } from '@/stores/progress/record-run';

import { createLessonActivity } from '../../support/activities';
import { buildPatternMidi } from '../../support/build-pattern-midi';
import { getActiveSession, playAllNotes } from '../../support/play-pads';
import { createRunResult } from '../../support/progress-state';
import { advanceTime, pressButton, renderApp, revealControls, SCREEN_TRANSITION_MS } from '../../support/render-app';
import { renderSheetPlayer } from '../../support/sheet';

/** Three bars of a groove, then a fill. */
const SONG_BYTES = buildPatternMidi({
  bpm: 120,
  rows: { hihat: 'xxxxxxxx|xxxxxxxx|xxxxxxxx|--------', snare: '-x-x|-x-x|-x-x|xxxxxxxxxxxx' },
});

async function passLessons(count) {
  await act(async () => {
    for (const { id } of COURSE_OUTLINE.slice(0, count)) recordRun(createLessonActivity(id), createRunResult());
  });
}

async function playFillOnce() {
  await renderSheetPlayer(SONG_BYTES);
  await pressButton('Passages');
  await advanceTime(100);
  await pressButton(/^Loop Fill 1/);
  await playAllNotes();
  await advanceTime(500);
}

test('a new student’s card opens lesson 1', async () => {
  await renderApp();
  await pressButton('Start lesson');
  expect(screen.getByRole('heading', { name: 'Meet the staff' })).toBeOnTheScreen();
});

test('the plan opens its warm-up at the planned tempo', async () => {
  await renderApp();
  await passLessons(8);
  await pressButton('Start plan');
  expect(getActiveSession().getState().rate).toBe(60 / 120);
});

test('skipping the warm-ups opens the next lesson', async () => {
  await renderApp();
  await passLessons(8);
  await pressButton('Start plan');
  await pressButton('Skip this step');
  await advanceTime(SCREEN_TRANSITION_MS);
  await pressButton('Skip this step');
  expect(screen.getByRole('heading', { name: 'Meet the snare' })).toBeOnTheScreen();
});

test('a clean pass of a passage is shown on its card', async () => {
  await playFillOnce();
  await pressButton('Pause');
  await revealControls();
  await pressButton('Finish');
  await advanceTime(1500);
  await pressButton('Close');
  await pressButton('Passages');
  await advanceTime(100);
  expect(screen.getByRole('button', { name: 'Loop Fill 1, Once: bar 4, Clean at 60 %' })).toBeOnTheScreen();
});

test('the plan loops the next passage of a practised song with its lead-in bar', async () => {
  await playFillOnce();
  await passLessons(1);
  await act(async () => router.replace('/plan'));
  await pressButton(/Groove 1/);
  await advanceTime(500);
  expect(getActiveSession().getState()).toMatchObject({ loop: { startBar: 0, endBar: 2 }, rate: 0.6 });
});
