import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { useProfileStore } from '@/stores/progress/progress-stores';
import { recordRun } from '@/stores/progress/record-run';

import { createLessonActivity } from '../../support/activities';
import { bringAppToForeground, sendAppToBackground } from '../../support/app-state';
import { plugKit, startKitReplay, waitForRunEnd } from '../../support/kit';
import { getActiveSession, playAllNotes, tapPads, waitForPlaySegment } from '../../support/play-pads';
import { createRunResult } from '../../support/progress-state';
import { adjustSlider, advanceTime, pressButton, pressControl, renderApp } from '../../support/render-app';

async function passLessons(count) {
  act(() => COURSE_OUTLINE.slice(0, count).forEach(({ id }) => recordRun(createLessonActivity(id), createRunResult())));
  await advanceTime(0);
}

test('a deep link does not open a locked lesson', async () => {
  await renderApp('/play/lesson/snare-3');
  expect(screen.getByText('This lesson is locked')).toBeOnTheScreen();
});

test('a locked card says how to unlock it', async () => {
  await renderApp('/lessons');
  await pressButton('Feel the pulse, locked');
  expect(screen.getByRole('alert')).toHaveTextContent(/Earn a star/);
});

test('Listen first sounds the pattern once', async () => {
  const { audioOutput } = await renderApp('/play/lesson/hihat-1');
  await pressControl('switch', 'Listen first');
  await pressButton('Play');
  await advanceTime(12_000);
  expect(audioOutput.getSounds('drum')).toHaveLength(4);
});

test('hits during Listen first change nothing', async () => {
  await renderApp('/play/lesson/hihat-1');
  const initialStats = getActiveSession().store.getState().stats;
  await pressControl('switch', 'Listen first');
  await pressButton('Play');
  for (const delayMs of [100, 400, 600]) {
    await advanceTime(delayMs);
    tapPads('Hi-hat');
  }
  expect(getActiveSession().store.getState().stats).toEqual(initialStats);
});

test('a lesson in 3/4 still counts in four', async () => {
  const { audioOutput } = await renderApp('/play/lesson/grooves-13');
  await passLessons(36);
  await pressButton('Play');
  const { audioStartMs } = await waitForPlaySegment();
  expect(audioOutput.getSounds('click').filter(({ timeMs }) => timeMs < audioStartMs)).toHaveLength(4);
});

test('a slower run earns no XP', async () => {
  await renderApp('/play/lesson/hihat-1');
  await pressButton('Practice options');
  await adjustSlider('Tempo', -1);
  await pressButton('Close');
  await pressButton('Play');
  await playAllNotes();
  expect(screen.getByRole('button', { name: 'Play for stars' })).toBeOnTheScreen();
  expect(useProfileStore.getState().xp).toBe(0);
});

test('after step mode, "Play for stars" starts a timed run', async () => {
  await renderApp('/play/lesson/hihat-1');
  await pressButton('Practice options');
  await pressControl('switch', 'Step mode');
  await pressButton('Close');
  await pressButton('Play');
  for (let noteCount = 0; noteCount < 24; noteCount++) tapPads('Hi-hat');
  await pressButton('Play for stars');
  expect(getActiveSession().getState()).toMatchObject({ status: 'countIn', isStepMode: false, barIndex: 0 });
});

test('a run without a star offers no Next', async () => {
  await renderApp('/play/lesson/hihat-1');
  await pressButton('Play');
  await playAllNotes(() => 50);
  expect(screen.getByText('Reach 60 % for the first star.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
});

test('a worse replay of a three-star lesson asks for no star', async () => {
  await renderApp('/play/lesson/hihat-1');
  await passLessons(1);
  await pressButton('Play');
  await playAllNotes((_, index) => (index % 2 === 0 ? 50 : 0));
  expect(screen.getByText('You keep the three stars you earned before.')).toBeOnTheScreen();
});

test('Listen first is off in step mode, which has no demo', async () => {
  await renderApp('/play/lesson/hihat-1');
  await pressControl('switch', 'Listen first');
  act(() => getActiveSession().setStepMode(true));
  expect(screen.getByRole('switch', { name: 'Listen first' })).not.toBeChecked();
});

test('passing 100 XP announces level 2', async () => {
  await renderApp('/play/lesson/hihat-4');
  await passLessons(3);
  await pressButton('Play');
  await playAllNotes();
  expect(screen.getByText(/reached level 2/)).toBeOnTheScreen();
});

test('the pads collapse while a kit is connected', async () => {
  await plugKit(await renderApp('/play/lesson/hihat-1'));
  expect(screen.queryByLabelText('Hi-hat pad')).toBeNull();
});

test('a page of music replaces the strip while a kit is connected', async () => {
  await plugKit(await renderApp('/play/lesson/hihat-1'));
  expect(screen.getByLabelText('Sheet music')).toBeOnTheScreen();
});

test('the stage bar follows a run on a kit', async () => {
  await startKitReplay(await renderApp('/play/lesson/hihat-1'));
  await pressButton('Play');
  // At 60 BPM: four count-in beats, then five notes.
  await advanceTime(8600);
  for (const label of ['Accuracy: 100 %', 'Combo: 5']) expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a drum key symbol plays its voice', async () => {
  const { audioOutput } = await renderApp('/drum-key');
  await pressButton('Ride');
  expect(audioOutput.getSounds('drum')).toMatchObject([{ voice: 'ride' }]);
});

test('a lesson that is resumed on the next day still earns its stars', async () => {
  await startKitReplay(await renderApp('/play/lesson/hihat-1'));
  await pressButton('Play');
  await advanceTime(14_500);
  await sendAppToBackground();
  jest.setSystemTime(addDays(Date.now(), 1));
  await bringAppToForeground();
  await pressButton('Play');
  await waitForRunEnd();
  expect(screen.getByLabelText('3 of 3 stars')).toBeOnTheScreen();
});
