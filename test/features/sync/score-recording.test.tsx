import { act, fireEvent, screen } from '@testing-library/react-native';

import { getItemId } from '@/lib/library/library-item';
import { refreshLibrary } from '@/stores/library/refresh-library';
import { updateSettings } from '@/stores/settings-store';

import { createFakeAudioBytes } from '../../support/fake-audio-output';
import { buildGuitarProWithAudio } from '../../support/guitar-pro/build-audio-file';
import { createRockTab } from '../../support/guitar-pro/tab';
import { renderAppWithFiles } from '../../support/library';
import { getActiveSession, playAllNotes } from '../../support/play-pads';
import { advanceTime, pressButton, pressControl, SCREEN_TRANSITION_MS } from '../../support/render-app';
import { buildBackbeatMidi, SHEET_PATH, SHEET_URL } from '../../support/sheet';

const AUDIO_BYTES = createFakeAudioBytes(15_000);

/** The band starts at 1,000 ms and takes 2,400 ms for a bar that is written as 2,000 ms. */
async function openEmbeddedScore(audioBytes) {
  const syncPoints = [{ barIndex: 1, frameOffset: 105_840 }];
  const bytes = buildGuitarProWithAudio(createRockTab(), { audioBytes, syncPoints });
  const services = await renderAppWithFiles(`/play/sheet/${getItemId('Rock.gp')}`, { 'Rock.gp': bytes });
  await advanceTime(100);
  return services;
}

async function playFirstBars() {
  await pressButton('Play');
  await advanceTime(6000);
}

async function attachSuggestedAudio() {
  const files = { [SHEET_PATH]: buildBackbeatMidi(), 'backbeat.mp3': AUDIO_BYTES };
  const services = await renderAppWithFiles(SHEET_URL, files);
  await pressButton('Attach');
  await advanceTime(SCREEN_TRANSITION_MS);
  return services;
}

async function tapAtRecordingTime({ audioOutput }, recordingMs) {
  const { timeMs, positionMs } = audioOutput.getRecordingSpans().at(-1);
  const timestamp = timeMs - positionMs + recordingMs;
  await advanceTime(Math.ceil(timestamp - performance.now()));
  const changedTouches = [{ locationX: 0, locationY: 0, target: 1, timestamp }];
  fireEvent(screen.getByLabelText('Playing surface'), 'touchStart', { nativeEvent: { target: 1, changedTouches } });
  await advanceTime(0);
}

async function attachSyncedAudio(...recordingTimesMs) {
  const services = await attachSuggestedAudio();
  await pressButton('Play');
  for (const recordingMs of recordingTimesMs) await tapAtRecordingTime(services, recordingMs);
  await pressButton('Pause');
  return services;
}

async function closeSyncScreen() {
  await pressButton('Close player');
  await advanceTime(SCREEN_TRANSITION_MS);
}

/** Time must advance: within one fake millisecond, Reanimated's Jest timers can run its UI jobs out of order. */
async function rescanLibrary({ fileStore }) {
  act(() => void refreshLibrary(fileStore));
  await advanceTime(100);
}

test('an embedded recording plays unchanged in place of the instruments', async () => {
  const { audioOutput } = await openEmbeddedScore(AUDIO_BYTES);
  await playFirstBars();
  expect(audioOutput.getSounds('recording')).toMatchObject([{ positionMs: 1000, rate: 1 }]);
  expect([...audioOutput.getSounds('backing'), ...audioOutput.getSounds('drum')]).toEqual([]);
  expect(getActiveSession().score.bars[1].startMs).toBeCloseTo(2400);
});

test('Instruments returns to the written timing', async () => {
  const { audioOutput } = await openEmbeddedScore(AUDIO_BYTES);
  await pressButton('Options');
  await pressControl('radio', 'Instruments');
  expect(audioOutput.getLoadedRecording()).toBeNull();
  expect(getActiveSession().score).toMatchObject({ bars: { 1: { startMs: 2000 } }, backingTracks: [{ name: 'Bass' }] });
});

test.each([
  ['undecodable', new Uint8Array(64)],
  ['missing', undefined],
])('the instruments replace an embedded recording that is %s', async (_, audioBytes) => {
  const { audioOutput } = await openEmbeddedScore(audioBytes);
  expect(screen.getByText(/^Can’t play the recording in Rock\.gp\..*instruments instead\.$/)).toBeOnTheScreen();
  await playFirstBars();
  expect(audioOutput.getSounds('backing')).not.toEqual([]);
});

test('Drumless says that it cannot change a mixed recording', async () => {
  await openEmbeddedScore(AUDIO_BYTES);
  await pressControl('switch', 'Drumless');
  expect(screen.getByText('Drumless can’t remove the drums from a single mixed recording.')).toBeOnTheScreen();
});

test('Review plays a take with the recording that it was played to', async () => {
  const { audioOutput } = await openEmbeddedScore(createFakeAudioBytes(10_600));
  await pressButton('Play');
  await playAllNotes();
  await advanceTime(3000);
  await pressButton(/^Review/);
  await advanceTime(SCREEN_TRANSITION_MS);
  await playFirstBars();
  expect(audioOutput.getSounds('recording')).toMatchObject([{ positionMs: 1000 }, { positionMs: 1000 }]);
  expect(audioOutput.getSounds('backing')).toEqual([]);
});

test('the player follows tapped downbeats', async () => {
  await attachSyncedAudio(1000, 3200, 5300);
  await closeSyncScreen();
  const { offsetMs, bars } = getActiveSession().score;
  expect(bars.slice(0, 3).map(({ startMs }) => Math.round(startMs + offsetMs))).toEqual([1000, 3200, 5300]);
});

test('Done returns to the score with the sync points', async () => {
  await attachSyncedAudio(1000);
  await pressButton('Done');
  await advanceTime(SCREEN_TRANSITION_MS);
  expect(screen.queryByText('Sync points')).toBeNull();
  expect(getActiveSession().score.offsetMs).toBeCloseTo(1000, 0);
});

test('a tap is placed earlier by the calibrated latency', async () => {
  const services = await attachSuggestedAudio();
  act(() => updateSettings({ touchLatencyMs: 150 }));
  await pressButton('Play');
  await tapAtRecordingTime(services, 1150);
  expect(screen.getByText('Synced at 1.00 s')).toBeOnTheScreen();
});

test('Undo reverts a nudge', async () => {
  await attachSyncedAudio(1000);
  await pressButton('Nudge 10 ms later');
  expect(screen.getByText('Synced at 1.01 s')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(screen.getByText('Synced at 1.00 s')).toBeOnTheScreen();
});

describe('a deleted recording', () => {
  async function deleteSyncedRecording() {
    const services = await attachSyncedAudio(1000);
    await closeSyncScreen();
    await services.fileStore.libraryDirectory.deleteFile('backbeat.mp3');
    await rescanLibrary(services);
    return services;
  }

  test('is reported as missing', async () => {
    await deleteSyncedRecording();
    expect(screen.getByText(/^The attached recording is no longer in your library/)).toBeOnTheScreen();
  });

  test('keeps its sync points when it is added under a new name', async () => {
    const services = await deleteSyncedRecording();
    await services.fileStore.addFiles({ 'Live/Encore.mp3': AUDIO_BYTES });
    await rescanLibrary(services);
    await playFirstBars();
    expect(services.audioOutput.getSounds('recording')).toMatchObject([{ positionMs: 1000 }]);
  });
});
