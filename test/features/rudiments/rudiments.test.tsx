import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { RUDIMENT_SCORE_BPM } from '@/lib/rudiments/build-rudiment-score';
import { updatePlayerOptions } from '@/stores/player-options-store';
import { useRudimentProgressStore } from '@/stores/progress/progress-stores';

import { startKitReplay } from '../../support/kit';
import { createPadTapper, getActiveSession, playAllNotes, tapPads, waitForPlaySegment } from '../../support/play-pads';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  revealControls,
} from '../../support/render-app';

async function playFirstStroke(padName) {
  await pressButton('Play');
  const { audioStartMs } = await waitForPlaySegment();
  await advanceTime(audioStartMs - performance.now());
  tapPads(padName);
}

function setTempo(bpm) {
  act(() => getActiveSession().setRate(bpm / RUDIMENT_SCORE_BPM));
}

/** Taps `strokeCount` sixteenths at `bpm` on the snare pad, from the end of the count-in, then pauses. */
async function playStrokes(strokeCount, bpm, getErrorMs = () => 0) {
  await pressButton('Play');
  const { audioStartMs } = await waitForPlaySegment();
  const tapPad = createPadTapper();
  for (let index = 0; index < strokeCount; index++) {
    await advanceTime(Math.round(audioStartMs + (index * 15_000) / bpm + getErrorMs(index) - performance.now()));
    tapPad('Snare');
  }
  await advanceTime(50);
  await pressButton('Pause');
}

async function openSnarePad(bpm) {
  await renderApp('/play/rudiment/1');
  await pressControl('radio', 'Snare Pad');
  setTempo(bpm);
}

test('a search result opens its player', async () => {
  await renderApp('/rudiments');
  fireEvent.changeText(screen.getByLabelText('Search rudiments'), 'swiss');
  await pressButton('Swiss Army Triplet');
  expect(screen.getByText('Rudiment 28 · Flams')).toBeOnTheScreen();
});

test('a search without matches offers the whole list', async () => {
  await renderApp('/rudiments');
  fireEvent.changeText(screen.getByLabelText('Search rudiments'), 'polka');
  await pressButton('Show all 40');
  expect(screen.getByRole('button', { name: 'Single Stroke Roll' })).toBeOnTheScreen();
});

test.each([
  ['Right stick', '100 %'],
  ['Left stick', '0 %'],
])('a first stroke on the %s is %s on time', async (padName, expected) => {
  await renderApp('/play/rudiment/1');
  await playFirstStroke(padName);
  expect(screen.getByLabelText(`On time: ${expected}`)).toBeOnTheScreen();
});

test('the left-handed setting expects the left stick first', async () => {
  await renderApp('/play/rudiment/1');
  act(() => updatePlayerOptions({ isLeftHanded: true }));
  await playFirstStroke('Left stick');
  expect(screen.getByLabelText('Streak: 1')).toBeOnTheScreen();
});

test('a restart clears the marks of the timing meter', async () => {
  await renderApp('/play/rudiment/1');
  // The scale holds its track, the Perfect band and one view per mark.
  const getMarkCount = () => screen.getByLabelText('Timing meter').children[0].children[0].children.length - 2;
  await playFirstStroke('Right stick');
  const playedMarkCount = getMarkCount();
  act(() => getActiveSession().resetPlayback());
  expect([playedMarkCount, getMarkCount()]).toEqual([1, 0]);
});

test('swapped hands expect the left stick first', async () => {
  await renderApp('/play/rudiment/1');
  await pressButton('Options');
  await pressControl('switch', 'Swap hands');
  await pressButton('Close');
  await playFirstStroke('Left stick');
  expect(screen.getByLabelText('Streak: 1')).toBeOnTheScreen();
});

test('closing the player stores a RudimentSession', async () => {
  await renderApp('/play/rudiment/16');
  await pressControl('radio', 'Snare Pad');
  await playFirstStroke('Snare');
  await pressButton('Close player');
  expect(useRudimentProgressStore.getState().sessions).toMatchObject([
    { rudimentId: 16, bpm: 70, hits: 1, onTimePct: 100, bestStreak: 1 },
  ]);
});

test('the snare pad counts every hit of a pass', async () => {
  await renderApp('/play/rudiment/16');
  await pressControl('radio', 'Snare Pad');
  await pressButton('Play');
  await playAllNotes();
  expect(screen.getByLabelText('Hits: 16')).toBeOnTheScreen();
});

test('the tempo of a rudiment persists after a restart', async () => {
  const services = await renderApp('/play/rudiment/5');
  await pressButton('Increase tempo');
  await restartApp(services, '/play/rudiment/5');
  expect(screen.getByText('71 BPM')).toBeOnTheScreen();
});

test('a clean practice shows its tempo in the list', async () => {
  await startKitReplay(await renderApp('/rudiments'));
  await pressButton('Single Stroke Roll');
  await pressButton('Play');
  await advanceTime(12_000);
  for (const name of ['Pause', 'Finish', 'Done']) await pressButton(name);
  expect(within(screen.getByRole('button', { name: 'Single Stroke Roll' })).getByText('70 BPM')).toBeOnTheScreen();
});

test('each tempo of one practice is stored as its own session', async () => {
  await startKitReplay(await renderApp('/play/rudiment/1'));
  await pressButton('Play');
  await advanceTime(8000);
  await revealControls();
  await pressButton('Increase tempo');
  await advanceTime(8000);
  await revealControls();
  await pressButton('Close player');
  expect(new Set(useRudimentProgressStore.getState().sessions.map(({ bpm }) => bpm))).toEqual(new Set([70, 71]));
});

test('slowing down keeps the best tempo that was played before', async () => {
  await startKitReplay(await renderApp('/play/rudiment/1'));
  await pressButton('Play');
  await advanceTime(12_000);
  await revealControls();
  await pressButton('Decrease tempo');
  await advanceTime(2000);
  await revealControls();
  await pressButton('Close player');
  expect(useRudimentProgressStore.getState().tempos[1].bestBpm).toBe(70);
});

test('resuming at another tempo starts a new count', async () => {
  await openSnarePad(140);
  await playStrokes(15, 140, () => 45);
  setTempo(80);
  await playStrokes(64, 80);
  await pressButton('Finish');
  expect(useRudimentProgressStore.getState()).toMatchObject({
    sessions: [{ bpm: 80, hits: 64, onTimePct: 100 }, { bpm: 140 }],
    tempos: { 1: { bestBpm: 80 } },
  });
});

test('a run can be finished after a tempo change in its pause', async () => {
  await openSnarePad(100);
  await playStrokes(32, 100);
  await pressButton('Decrease tempo');
  await pressButton('Finish');
  expect(screen.getByText('100 % on time at 100 BPM')).toBeOnTheScreen();
});

test('equalling the best tempo is reported as such', async () => {
  await openSnarePad(100);
  await playStrokes(32, 100);
  for (const name of ['Finish', 'Close']) await pressButton(name);
  await playStrokes(32, 100);
  await pressButton('Finish');
  expect(screen.getByText('That equals your best tempo.')).toBeOnTheScreen();
});

test('clean training from 70 to 100 BPM shows and stores 100', async () => {
  await startKitReplay(await renderApp('/play/rudiment/1'));
  for (const name of ['Speed trainer', 'Start training']) await pressButton(name);
  await advanceTime(32_000);
  for (const name of ['Pause', 'Finish']) await pressButton(name);
  expect(screen.getByRole('heading', { name: 'Clean at 100 BPM' })).toBeOnTheScreen();
  expect(useRudimentProgressStore.getState().tempos[1].bestBpm).toBe(100);
});

test('a phone in landscape switches the view from the options', async () => {
  await renderApp('/play/rudiment/1', { window: { width: 844, height: 390, scale: 3, fontScale: 1 } });
  await pressButton('Options');
  await pressControl('radio', 'Snare Pad');
  await pressButton('Close');
  expect(screen.getByLabelText('Snare pad')).toBeOnTheScreen();
});
