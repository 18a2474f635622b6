import { START_DELAY_MS } from '@/lib/engine/practice-engine';

import { buildWavFile } from '../../../dev/build-wav-file';
import { createStemFile, expectTimesWithin1Ms } from '../../support/audio-signals';
import { createScore } from '../../support/engine-simulation';
import { createOfflineAudio, FULL_SCALE } from '../../support/offline-audio';

/** An offset of one frame would give an error of 0.02. */
const MAX_ERROR = 0.001;

const getToneValue = (positionMs) => Math.sin(positionMs * 2);
const getExpectedTone = (offsetMs) => (timeMs) => FULL_SCALE * getToneValue(timeMs + offsetMs);

async function loadTone() {
  const audio = createOfflineAudio({ durationMs: 6000 });
  const { recording } = await audio.output.loadRecording([
    createStemFile('song.wav', buildWavFile(5000, getToneValue)),
  ]);
  return { ...audio, recording };
}

test('windows join without a gap or an overlap', async () => {
  const { output, renderSignal } = await loadTone();
  output.scheduleRecording({ rate: 1, timeMs: 123.456, positionMs: 23.456, durationMs: 4900 });
  expect((await renderSignal()).getMaxError(140, 5000, getExpectedTone(-100))).toBeLessThan(MAX_ERROR);
});

test('playback is unaffected by repeated 300 ms stalls', async () => {
  const { output, stallFor, renderSignal } = await loadTone();
  output.scheduleRecording({ rate: 1, timeMs: 100, positionMs: 0, durationMs: 5000 });
  setInterval(() => stallFor(300), 190);
  jest.advanceTimersByTime(2000);
  expect((await renderSignal()).getMaxError(120, 5090, getExpectedTone(-100))).toBeLessThan(MAX_ERROR);
});

test('playback continues in sync after a stall longer than the lookahead', async () => {
  const { output, stallFor, renderSignal } = await loadTone();
  output.scheduleRecording({ rate: 1, timeMs: 100, positionMs: 0, durationMs: 5000 });
  stallFor(3000);
  expect((await renderSignal()).getMaxError(3300, 5090, getExpectedTone(-100))).toBeLessThan(MAX_ERROR);
});

test('a span whose start has passed plays in sync', async () => {
  const { output, advanceTo, renderSignal } = await loadTone();
  advanceTo(150);
  output.scheduleRecording({ rate: 1, timeMs: 100, positionMs: 0, durationMs: 3000 });
  const signal = await renderSignal();
  expect(signal.getPeak(0, 150)).toBe(0);
  expect(signal.getMaxError(170, 3000, getExpectedTone(-100))).toBeLessThan(MAX_ERROR);
});

test('positions before and after the recording are silent', async () => {
  const { output, renderSignal } = await loadTone();
  output.scheduleRecording({ rate: 1, timeMs: 100, positionMs: -400, durationMs: Infinity });
  const signal = await renderSignal();
  expect([signal.getPeak(0, 500), signal.getPeak(5501)]).toEqual([0, 0]);
  expect(signal.getMaxError(500, 5500, getExpectedTone(-500))).toBeLessThan(MAX_ERROR);
});

test('consecutive 60 ms spans join without a seam', async () => {
  const { output, renderSignal } = await loadTone();
  for (let positionMs = 0; positionMs < 600; positionMs += 60) {
    output.scheduleRecording({ rate: 1, timeMs: 100 + positionMs, positionMs, durationMs: 60 });
  }
  expect((await renderSignal()).getMaxError(120, 700, getExpectedTone(-100))).toBeLessThan(MAX_ERROR);
});

test('stopping fades out without a discontinuity', async () => {
  const { output, advanceTo, renderSignal } = await loadTone();
  output.scheduleRecording({ rate: 1, timeMs: 100, positionMs: 0, durationMs: 1200 });
  output.scheduleRecording({ rate: 1, timeMs: 1300, positionMs: 0, durationMs: 1200 });
  advanceTo(1001);
  output.stopScheduledSounds();
  const signal = await renderSignal();
  expect(signal.getMaxStep(900)).toBeLessThan(1.2 * signal.getMaxStep(200, 900));
  expect(signal.getPeak(1020)).toBeLessThan(1e-6);
});

test('a seek copies a quarter of a second per source, up to one second ahead', async () => {
  const { output, host } = await loadTone();
  output.scheduleRecording({ rate: 1, timeMs: 100, positionMs: 1000, durationMs: 4000 });
  const buffers = host.context.createBufferSource.mock.results.flatMap(({ value }) => value.buffer ?? []);
  expect(buffers.map((buffer) => buffer.duration)).toEqual(Array(4).fill(0.25));
});

test('setVolume scales the playing recording', async () => {
  const { output, recording, advanceTo, renderSignal } = await loadTone();
  output.scheduleRecording({ rate: 1, timeMs: 100, positionMs: 0, durationMs: 3000 });
  advanceTo(1000);
  recording.setVolume(0.4);
  expect((await renderSignal()).getPeak(1100)).toBeCloseTo(0.4 * FULL_SCALE);
});

test('releaseBuffers ends playback and its timer', async () => {
  const { output, recording, advanceTo, renderSignal } = await loadTone();
  output.scheduleRecording({ rate: 1, timeMs: 100, positionMs: 0, durationMs: 5000 });
  advanceTo(1000);
  recording.releaseBuffers();
  output.scheduleRecording({ rate: 1, timeMs: 2000, positionMs: 0, durationMs: 5000 });
  expect((await renderSignal()).getPeak(1020)).toBeLessThan(1e-6);
  expect(jest.getTimerCount()).toBe(0);
});

describe('with the engine', () => {
  const settings = { recordingDurationMs: 5000, isMetronomeEnabled: false };

  test('a loop restarts the recording at its first bar', async () => {
    const audio = await loadTone();
    const engine = audio.createEngine(createScore([]), settings);
    engine.setLoop({ startBar: 1, endBar: 2 });
    engine.startPlayback({ countInBeatCount: 0 });
    const signal = await audio.renderSignal();
    expect(signal.getMaxError(120, 2100, getExpectedTone(2000 - START_DELAY_MS))).toBeLessThan(MAX_ERROR);
    expect(signal.getMaxError(2120, 4100, getExpectedTone(-START_DELAY_MS))).toBeLessThan(MAX_ERROR);
  });

  test('a change of settings is inaudible', async () => {
    const audio = await loadTone();
    const engine = audio.createEngine(createScore([]), settings);
    engine.startPlayback({ countInBeatCount: 0 });
    audio.advanceTo(1017);
    engine.updateSettings({ acceptsAnyCymbal: true });
    expect((await audio.renderSignal()).getMaxError(120, 4000, getExpectedTone(-START_DELAY_MS))).toBeLessThan(
      MAX_ERROR,
    );
  });

  test('step mode holds the recording at a note until it is hit', async () => {
    const audio = await loadTone();
    const engine = audio.createEngine(createScore([{ timeMs: 500 }, { timeMs: 625 }]), settings);
    engine.setStepMode(true);
    engine.startPlayback();
    audio.advanceTo(2000);
    engine.handleHit({ lane: 'snare', timestampMs: 2000, latencyMs: 0 });
    const signal = await audio.renderSignal();
    expect([signal.getPeak(620, 2000), signal.getPeak(2150)]).toEqual([0, 0]);
    expect(signal.getMaxError(2020, 2135, getExpectedTone(500 - 2010))).toBeLessThan(MAX_ERROR);
  });

  test('the last note of an eight-minute song is within 1 ms of its click after two pauses', async () => {
    const sampleRate = 8000;
    const durationMs = 8 * 60_000;
    const notes = Array.from({ length: durationMs / 500 }, (_, index) => ({ timeMs: index * 500 }));
    const clickTrack = buildWavFile(durationMs, (timeMs) => (timeMs % 500 < 5 ? 1 : 0), sampleRate);
    const audio = createOfflineAudio({ durationMs: durationMs + 20_000, sampleRate });
    await audio.output.loadRecording([createStemFile('song.wav', clickTrack)]);
    const engine = audio.createEngine(createScore(notes, 240), { ...settings, recordingDurationMs: durationMs });
    engine.startPlayback();
    for (const pauseTimeMs of [100_123, 300_456]) {
      await audio.playTo(pauseTimeMs);
      engine.pausePlayback();
      await audio.playTo(pauseTimeMs + 1789);
      engine.startPlayback();
    }
    await audio.playTo(durationMs);
    const lastNoteTimeMs = durationMs + notes.at(-1).timeMs - engine.getPosition().timeMs;
    expectTimesWithin1Ms((await audio.renderSignal()).findOnsetsMs().slice(-1), [lastNoteTimeMs]);
  });
});
