import { act, fireEvent, screen } from '@testing-library/react-native';

import { inputEvents } from '@/input/input-events';
import { VOICE_LANES } from '@/lib/score/voices';
import { useActiveSessionStore } from '@/player/session/active-session';
import { useGrooveDraftStore } from '@/stores/grooves/groove-draft-store';

import { listRowTicks } from '../../support/grooves';
import { playAllNotes } from '../../support/play-pads';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  revealControls,
} from '../../support/render-app';

const START_DELAY_MS = 100;
const EDITOR_BEAT_MS = 60_000 / 90;
const JAM_BEAT_MS = 600;

function getDraftTicks(row) {
  return listRowTicks(useGrooveDraftStore.getState().groove, row);
}

/** Plays one stroke now, from an input that reports it `latencyMs` late, and waits for `intervalMs` in total. */
async function playStroke(voice, intervalMs, latencyMs = 0) {
  await advanceTime(latencyMs);
  const hit = {
    voice,
    lane: VOICE_LANES[voice],
    velocity: 90,
    source: 'kit',
    timestampMs: performance.now(),
    latencyMs,
  };
  act(() => inputEvents.emit('hit', hit));
  await advanceTime(intervalMs - latencyMs);
}

test('an edit reaches the loop without stopping it', async () => {
  await renderApp('/play/editor');
  await pressButton('Play');
  await advanceTime(500);
  await pressControl('checkbox', 'Snare, beat 4, step 1');
  const { session } = useActiveSessionStore.getState();
  expect(session.getState().status).toBe('playing');
  expect(session.notes).toMatchObject([{ lane: 'snare', timeMs: 2000 }]);
});

describe('after Undo of a duplicated bar', () => {
  beforeEach(async () => {
    await renderApp('/play/editor');
    await pressControl('checkbox', 'Kick, beat 1, step 1');
    await pressButton('Duplicate bar');
    await pressButton('Undo');
  });

  test('the previous edit remains', () => {
    expect(getDraftTicks('kick')).toEqual([0]);
  });

  test('Redo restores the bar', async () => {
    await pressButton('Redo');
    expect(getDraftTicks('kick')).toEqual([0, 96]);
  });
});

test('New groove asks before it replaces a draft that was stored before a restart', async () => {
  const services = await renderApp('/play/editor');
  await pressControl('checkbox', 'Kick, beat 2, step 2');
  await restartApp(services, '/library');
  await pressButton(/^Add( music)?$/);
  await pressButton(/^New groove/);
  await pressButton('Keep it');
  expect(getDraftTicks('kick')).toEqual([36]);
});

test.each(['Title', 'Note for the student'])(
  'a draft with only the field %s is not replaced without confirmation',
  async (label) => {
    await renderApp('/play/editor');
    await pressButton('Groove menu');
    await pressButton(/^Title and note/);
    fireEvent.changeText(screen.getByLabelText(label), 'Week 1');
    await pressButton('Close');
    await pressButton('Groove menu');
    await pressButton('Blank groove');
    await pressButton('Keep it');
    expect(Object.values(useGrooveDraftStore.getState().groove)).toContain('Week 1');
  },
);

describe('a saved groove in the sheet player', () => {
  beforeEach(async () => {
    await renderApp('/play/editor');
    await pressControl('checkbox', 'Kick, beat 1, step 1');
    await pressButton('Save');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Week 1');
    fireEvent.changeText(screen.getByLabelText('Note for the student'), 'Heel down.');
    await pressButton('Save in My Grooves');
    await advanceTime(200);
    await pressButton('Practise');
    await advanceTime(500);
  });

  test('shows its note for the student', () => {
    expect(screen.getByText('Heel down.')).toBeOnTheScreen();
  });

  test('opens in the editor again', async () => {
    await pressButton('Options');
    await pressButton('Edit groove');
    expect(screen.getByText('Saved · 1 bar')).toBeOnTheScreen();
  });
});

describe('a recording of two passes with 150 ms of latency', () => {
  beforeEach(async () => {
    await renderApp('/play/editor');
    await pressButton('Record');
    await advanceTime(START_DELAY_MS);
    for (let beat = 0; beat < 4; beat++) await playStroke('tom1', EDITOR_BEAT_MS);
    for (let beat = 0; beat < 4; beat++) await playStroke('hihatClosed', EDITOR_BEAT_MS, 150);
    for (let beat = 0; beat < 2; beat++) await playStroke('kick', 2 * EDITOR_BEAT_MS, 150);
    await pressButton('Stop recording');
  });

  test('holds each stroke after the count-in on the step where it was played', () => {
    expect(['tom1', 'hihat', 'kick'].map(getDraftTicks)).toEqual([[], [0, 24, 48, 72], [0, 48]]);
  });

  test('is one undo step', async () => {
    await pressButton('Undo');
    expect(['hihat', 'kick'].map(getDraftTicks)).toEqual([[], []]);
  });
});

test('closing the editor during a recording keeps its last stroke in the draft', async () => {
  await renderApp('/play/editor');
  await pressButton('Record');
  await advanceTime(START_DELAY_MS + 5 * EDITOR_BEAT_MS);
  await playStroke('snare', 10);
  await pressButton('Close player');
  await advanceTime(500);
  expect(getDraftTicks('snare')).toEqual([24]);
});

test('closing Jam during a recording saves it', async () => {
  const { fileStore } = await renderApp('/play/jam');
  await pressButton('Record');
  await advanceTime(START_DELAY_MS + 5 * JAM_BEAT_MS);
  await playStroke('snare', 10);
  await pressButton('Close player');
  await advanceTime(500);
  expect(fileStore.libraryDirectory.listFilePaths()).toHaveLength(1);
});

test('a starter groove can be practised as it is', async () => {
  await renderApp('/play/editor');
  await pressButton('Starter grooves');
  await pressButton('Practise Garage Door');
  await advanceTime(500);
  expect(screen.getByRole('heading', { name: 'Garage Door' })).toBeOnTheScreen();
  expect(useActiveSessionStore.getState().session.notes).toHaveLength(13);
});

test('a groove that is practised loops', async () => {
  await renderApp('/play/editor');
  await pressControl('checkbox', 'Kick, beat 1, step 1');
  await pressButton('Duplicate bar');
  await pressButton('Groove menu');
  await pressButton(/^Practise/);
  await advanceTime(500);
  expect(screen.getByRole('button', { name: 'Clear loop' })).toBeOnTheScreen();
  expect(useActiveSessionStore.getState().session.getState().loop).toEqual({ startBar: 0, endBar: 2 });
});

test('a run of a saved groove has a take', async () => {
  await renderApp('/play/editor');
  await pressButton('Starter grooves');
  await pressButton('Practise Garage Door');
  await advanceTime(500);
  await pressButton('Play');
  await playAllNotes();
  await pressButton('Pause');
  await revealControls();
  await pressButton('Finish');
  await advanceTime(1500);
  await pressButton('Review this take');
  await advanceTime(500);
  expect(screen.getByText('Review · 100 % accuracy')).toBeOnTheScreen();
});

test('a recording in Jam opens in the editor', async () => {
  await renderApp('/play/jam');
  await pressButton('Record');
  await advanceTime(START_DELAY_MS + 4 * JAM_BEAT_MS);
  for (let stroke = 0; stroke < 4; stroke++) await playStroke('snare', 2 * JAM_BEAT_MS);
  await pressButton('Stop recording');
  await advanceTime(200);
  expect(screen.getByText('Saved · 2 bars')).toBeOnTheScreen();
  expect(getDraftTicks('snare')).toEqual([0, 48, 96, 144]);
});

test('Keep that saves the last four whole bars while the metronome runs on', async () => {
  const { fileStore } = await renderApp('/play/jam');
  await pressControl('switch', 'Metronome');
  await advanceTime(START_DELAY_MS);
  for (let stroke = 0; stroke < 11; stroke++) await playStroke('snare', 2 * JAM_BEAT_MS);
  await pressButton('Keep that');
  expect(screen.getByText('Kept 4 bars in My Grooves')).toBeOnTheScreen();
  expect(fileStore.libraryDirectory.listFilePaths()).toEqual([expect.stringMatching(/^My Grooves\/Jam .*\.musicxml$/)]);
  expect(screen.getByRole('switch', { name: 'Metronome' })).toBeChecked();
});
