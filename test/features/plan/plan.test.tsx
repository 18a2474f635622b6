import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { recordRun } from '@/stores/progress/record-run';

import { createLessonActivity } from '../../support/activities';
import { buildPatternMidi } from '../../support/build-pattern-midi';
import { playKitGesture, renderAppWithKit, startKitReplay, waitForRunEnd } from '../../support/kit';
import { addLibraryFiles } from '../../support/library';
import { getActiveSession, playAllNotes } from '../../support/play-pads';
import { createRunResult } from '../../support/progress-state';
import {
  advanceTime,
  PHONE_WINDOW,
  pressButton,
  renderApp,
  restartApp,
  revealControls,
  SCREEN_TRANSITION_MS,
} from '../../support/render-app';
import { renderSheetPlayer, SHEET_PATH } from '../../support/sheet';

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
  const services = await renderSheetPlayer(SONG_BYTES);
  await pressButton('Passages');
  await advanceTime(100);
  await pressButton(/^Loop Fill 1/);
  await playAllNotes();
  await advanceTime(500);
  return services;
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

test('a phone in landscape skips a step from the player', async () => {
  await renderApp('/', { window: { ...PHONE_WINDOW, width: 844, height: 390 } });
  await passLessons(8);
  await pressButton('Start plan');
  await pressButton('Skip this step');
  expect(screen.getByRole('heading', { name: 'Double Stroke Open Roll' })).toBeOnTheScreen();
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

test('a passage step ends by itself once its minutes have passed', async () => {
  const services = await playFillOnce();
  await passLessons(1);
  await restartApp(services, '/plan');
  await pressButton(/Groove 1/);
  await advanceTime(500);
  await startKitReplay(services);
  await waitForRunEnd();
  await advanceTime(1500);
  expect(screen.getByRole('button', { name: 'Next step' })).toBeOnTheScreen();
});

test('a deleted song has no step in the plan', async () => {
  const services = await playFillOnce();
  await passLessons(1);
  await services.fileStore.libraryDirectory.deleteFile(SHEET_PATH);
  await addLibraryFiles(services, {});
  await restartApp(services, '/plan');
  expect(screen.getByRole('button', { name: /Start plan/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Groove 1/ })).toBeNull();
});

test('a kit gesture on Home starts the plan', async () => {
  const services = await renderAppWithKit('/');
  await passLessons(8);
  await playKitGesture(services, 'continue');
  expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
});

test('a kit gesture on Home opens a new student’s first lesson', async () => {
  const services = await renderAppWithKit('/');
  await playKitGesture(services, 'continue');
  expect(screen.getByRole('heading', { name: 'Meet the staff' })).toBeOnTheScreen();
});

test('a kit gesture in the results moves on to the next step', async () => {
  const services = await renderAppWithKit('/plan');
  await passLessons(8);
  await pressButton(/^Meet the snare/);
  await startKitReplay(services);
  await pressButton('Play');
  await waitForRunEnd();
  await playKitGesture(services, 'continue');
  expect(screen.getByText(/^Step 4 of/)).toBeOnTheScreen();
});

test('a short piece that was played through with mistakes joins the plan', async () => {
  await renderSheetPlayer(SONG_BYTES);
  await pressButton('Play');
  await playAllNotes(() => 50);
  await passLessons(1);
  await act(async () => router.replace('/plan'));
  expect(screen.getByText('Hardest passage · Tricky last time')).toBeOnTheScreen();
});

test('the next day starts a new plan', async () => {
  const services = await renderApp();
  await passLessons(8);
  await pressButton('Start plan');
  await pressButton('Skip this step');
  jest.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  await restartApp(services, '/');
  await pressButton('Start plan');
  expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
});
