import { act, screen } from '@testing-library/react-native';

import { useHistoryStore, useProfileStore } from '@/stores/progress/progress-stores';
import { recordRun } from '@/stores/progress/record-run';

import { createLessonActivity } from '../../support/activities';
import { getActiveSession, playAllNotes } from '../../support/play-pads';
import { createRunResult } from '../../support/progress-state';
import { advanceTime, pressButton, pressControl, renderApp } from '../../support/render-app';

async function playWholeRun(buttonName = 'Play') {
  await pressButton(buttonName);
  await playAllNotes();
}

test('the results of a passed lesson start a run for its silver medal', async () => {
  await renderApp('/play/lesson/hihat-1');
  await playWholeRun();
  await pressControl('radio', 'Silver, 69 BPM');
  await playAllNotes();
  expect(screen.getByRole('heading', { name: 'Silver medal' })).toBeOnTheScreen();
});

test('a link to a faster tempo opens a lesson without a star at its written tempo', async () => {
  await renderApp('/play/lesson/hihat-1?tempoLevel=3');
  expect(screen.getByText('Hi-hat · Lesson 1 · 60 BPM')).toBeOnTheScreen();
});

test('Next after a gold run opens the following lesson at its written tempo', async () => {
  await renderApp('/play/lesson/hihat-1');
  act(() => ['hihat-1', 'hihat-2'].forEach((id) => recordRun(createLessonActivity(id), createRunResult())));
  await pressButton('Practice options');
  await pressControl('radio', 'Gold, 78 BPM');
  await pressButton('Close');
  await playWholeRun();
  await pressButton('Next');
  expect(screen.getByText('Hi-hat · Lesson 2 · 66 BPM')).toBeOnTheScreen();
});

test('a looped lesson plays on past its last bar', async () => {
  await renderApp('/play/lesson/hihat-1');
  await pressButton('Practice options');
  await pressControl('switch', 'Loop');
  await pressButton('Close');
  await pressButton('Play');
  // At 60 BPM: four count-in beats, 24 beats, and half a bar of the second pass.
  await advanceTime(30_000);
  expect(getActiveSession().getState()).toMatchObject({ status: 'playing', barIndex: 0 });
});

test('the last card of a locked unit tests out of it', async () => {
  await renderApp('/lessons');
  await pressButton('Kick unit');
  await pressButton('Syncopation, test out');
  await playWholeRun();
  await pressButton('Next');
  expect(screen.getByRole('heading', { name: 'Three drums together' })).toBeOnTheScreen();
});

test('a drill opened from the Lessons screen is recorded', async () => {
  await renderApp('/lessons');
  await pressButton('Reading drill');
  await playWholeRun();
  expect(useHistoryStore.getState().recentRuns).toMatchObject([{ activity: { kind: 'drill', level: 1 }, accuracy: 1 }]);
});

test('three clean drill lines open the next level', async () => {
  await renderApp('/play/drill');
  for (let lineIndex = 0; lineIndex < 3; lineIndex++) {
    await playWholeRun();
    await pressButton('Next line');
  }
  expect(screen.getByText('Drill level 2 · 70 BPM')).toBeOnTheScreen();
});

test('a retried drill line is not a second clean line', async () => {
  await renderApp('/play/drill');
  await playWholeRun();
  await playWholeRun('Retry');
  expect(useProfileStore.getState().drills.cleanLineCount).toBe(1);
});

test('a drill counts stray hits as misses', async () => {
  await renderApp('/play/drill?level=5');
  expect(getActiveSession().getResult().performance.settings.countsStraysAsMisses).toBe(true);
});
