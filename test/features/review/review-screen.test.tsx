import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useSettingsStore } from '@/stores/settings-store';
import { deleteTakeFile, writeTakeFile } from '@/stores/takes/take-files';
import { useLatestTakeStore, useTakesStore } from '@/stores/takes/takes-store';

import { GAME_URL, renderSong } from '../../support/game';
import { addLibraryFiles } from '../../support/library';
import { convertToViewPoint, getSheetDrawing } from '../../support/notation-gestures';
import { getActiveSession, playAllNotes, waitForPlaySegment } from '../../support/play-pads';
import { advanceTime, pressButton, pressControl, renderApp, restartApp } from '../../support/render-app';
import { buildBackbeatMidi, renderSheetPlayer, SHEET_PATH } from '../../support/sheet';

/** Plays two bars with every snare 50 ms late, and opens Review from the results. */
async function openReview() {
  const services = await renderSheetPlayer(buildBackbeatMidi(2));
  await pressButton('Play');
  await playAllNotes(({ lane }) => (lane === 'snare' ? 50 : 0));
  await pressButton('Review this take');
  await advanceTime(500);
  return services;
}

async function restartAtProgress(services) {
  act(() => useLatestTakeStore.setState({ latest: null }));
  await restartApp(services, '/progress');
  await advanceTime(100);
}

async function pressAndWait(name) {
  await pressButton(name);
  await advanceTime(500);
}

async function tapSecondNote() {
  const [{ gradedGlyphs, frame }] = getSheetDrawing().scene.systems;
  const point = convertToViewPoint({ x: gradedGlyphs[1].x, y: frame.staffY + gradedGlyphs[1].y });
  act(() => fireGestureHandler(getByGestureTestId('sheet-tap'), [point]));
  await advanceTime(100);
}

function spyOnSnares({ audioOutput }) {
  const spy = jest.spyOn(audioOutput, 'scheduleDrum');
  return (startMs) => [
    ...new Set(spy.mock.calls.filter(([voice]) => voice === 'snare').map((call) => Math.round(call[2] - startMs))),
  ];
}

test('a stored take shows the same result after a restart', async () => {
  await restartAtProgress(await openReview());
  await pressAndWait('Review Backbeat');
  await tapSecondNote();
  expect(screen.getByText('Review · 75 % accuracy')).toBeOnTheScreen();
  expect(screen.getByText('Snare · Good · 50 ms late')).toBeOnTheScreen();
});

test('playback switches from Mine to Written while it runs', async () => {
  const getSnareTimesMs = spyOnSnares(await openReview());
  await pressButton('Play');
  const { audioStartMs } = await waitForPlaySegment();
  await advanceTime(1800);
  await pressControl('radio', 'Written');
  await advanceTime(2500);
  expect(getSnareTimesMs(audioStartMs)).toEqual([550, 1550, 2500, 3500]);
});

test('with own kit sounds, playback is silent until the app’s drums are accepted', async () => {
  const getSnareTimesMs = spyOnSnares(await openReview());
  act(() => useSettingsStore.setState({ useKitSounds: true }));
  await pressButton('Play');
  const { audioStartMs } = await waitForPlaySegment();
  await advanceTime(1800);
  await pressButton('Use them here');
  await advanceTime(2500);
  expect(getSnareTimesMs(audioStartMs)).toEqual([2550, 3550]);
});

test('one tap loops the bars in view in the player', async () => {
  await openReview();
  await pressAndWait('Practise bars 1–2');
  expect(getActiveSession().getState()).toMatchObject({ status: 'countIn', loop: { startBar: 0, endBar: 2 } });
});

test('a take from Progress opens the sheet player on its loop', async () => {
  await restartAtProgress(await openReview());
  await pressAndWait('Review Backbeat');
  await pressAndWait('Practise bars 1–2');
  expect(screen.getByRole('button', { name: 'Clear loop' })).toBeOnTheScreen();
});

test('only a starred take is listed after the private directory is purged', async () => {
  const services = await openReview();
  await pressControl('switch', 'Star this take');
  await pressAndWait('Close player');
  await pressButton('Play again');
  await playAllNotes();
  await services.fileStore.privateDirectory.deleteEntry('takes');
  await restartAtProgress(services);
  expect(screen.queryByRole('button', { name: /^(Review|Best:) Backbeat/ })).toBeNull();
  await pressAndWait('Starred: Backbeat');
  expect(screen.getByText('Review · 75 % accuracy')).toBeOnTheScreen();
});

test('a take whose score has changed shows a notice', async () => {
  const services = await openReview();
  await restartAtProgress(services);
  await addLibraryFiles(services, { [SHEET_PATH]: buildBackbeatMidi(3) });
  await pressAndWait('Review Backbeat');
  expect(screen.getByText(/^This piece has changed since this take/)).toBeOnTheScreen();
});

test('a song’s take plays over its recording without the drum stem', async () => {
  const { audioOutput } = await renderSong(GAME_URL);
  await advanceTime(100);
  await playAllNotes();
  await advanceTime(2000);
  await pressAndWait('Review this take');
  const scheduleRecording = jest.spyOn(audioOutput, 'scheduleRecording');
  await pressAndWait('Play');
  expect(scheduleRecording).toHaveBeenCalled();
  expect(audioOutput.getLoadedRecording().gains).toEqual({ 'song.ogg': 1, 'drums.ogg': 0 });
});

test('a lesson’s take leads to a loop in the lesson', async () => {
  await renderApp('/play/lesson/hihat-1');
  await pressButton('Play');
  await playAllNotes();
  await pressAndWait('Review this take');
  expect(screen.queryByText(/has changed/)).toBeNull();
  await pressAndWait(/^Practise bars 1–/);
  expect(getActiveSession().getState()).toMatchObject({ status: 'countIn', loop: { startBar: 0 } });
});

test('a lesson’s take from Progress opens the lesson on its loop', async () => {
  const services = await renderApp('/play/lesson/hihat-1');
  await pressButton('Play');
  await playAllNotes();
  await restartAtProgress(services);
  await pressAndWait(/^Review /);
  await pressAndWait(/^Practise bars 1–/);
  expect(screen.getByText(/^Practice · loop/)).toBeOnTheScreen();
});

async function finishRudiment() {
  const services = await renderApp('/play/rudiment/1?bpm=90');
  await pressControl('radio', 'Snare Pad');
  await pressButton('Play');
  await playAllNotes();
  for (const name of ['Pause', 'Finish']) await pressAndWait(name);
  return services;
}

function decreaseTempo() {
  fireEvent(screen.getByLabelText('Tempo'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
}

test('a rudiment’s take leads to a new run at the tempo of the review', async () => {
  await finishRudiment();
  await pressAndWait('Review this take');
  decreaseTempo();
  await pressAndWait('Practise at 85 BPM');
  expect(getActiveSession().getState()).toMatchObject({ status: 'countIn', rate: 85 / 120 });
});

test('a rudiment’s take from Progress opens the rudiment at the tempo of the review', async () => {
  await restartAtProgress(await finishRudiment());
  await pressAndWait(/^Review /);
  decreaseTempo();
  await pressAndWait('Practise at 85 BPM');
  expect(getActiveSession().getState()).toMatchObject({ status: 'ready', rate: 85 / 120 });
});

test('a drill’s take from Progress opens the same line on its loop', async () => {
  const services = await renderApp('/play/drill?level=5');
  const listTicks = () => getActiveSession().notes.map(({ tick }) => tick);
  const playedTicks = listTicks();
  await pressButton('Play');
  await playAllNotes();
  await restartAtProgress(services);
  await pressAndWait(/^Review /);
  await pressAndWait(/^Practise bars 1–/);
  expect(screen.getByText(/^Practice · loop/)).toBeOnTheScreen();
  expect(listTicks()).toEqual(playedTicks);
});

describe('with 100 starred takes', () => {
  async function openReviewAtLimit() {
    const services = await openReview();
    const [take] = useTakesStore.getState().takes;
    const starredTakes = Array.from({ length: 100 }, (_, index) => ({ ...take, id: String(index), isStarred: true }));
    for (const starredTake of starredTakes) await writeTakeFile(services.fileStore, starredTake, new Uint8Array(1));
    act(() => useTakesStore.setState({ takes: [take, ...starredTakes] }));
    await advanceTime(100);
    return { ...services, starredTakes };
  }

  test('another star is refused', async () => {
    await openReviewAtLimit();
    await pressControl('switch', 'Star this take');
    expect(screen.getByText('You can star 100 takes. Remove a star from another one first.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Star this take' })).not.toBeChecked();
  });

  test('another star replaces a take whose file was deleted', async () => {
    const { fileStore, starredTakes } = await openReviewAtLimit();
    await deleteTakeFile(fileStore, starredTakes[0]);
    await pressAndWait('Close player');
    await pressAndWait('Review this take');
    await pressControl('switch', 'Star this take');
    await advanceTime(100);
    expect(screen.getByRole('switch', { name: 'Star this take' })).toBeChecked();
    expect(useTakesStore.getState().takes).toHaveLength(100);
  });
});

test('an unknown take says what to do', async () => {
  await renderSheetPlayer();
  act(() => router.navigate('/play/review/1'));
  await advanceTime(100);
  expect(screen.getByText('Can’t open this take')).toBeOnTheScreen();
});
