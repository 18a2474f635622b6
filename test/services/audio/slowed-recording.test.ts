import { START_DELAY_MS } from '@/lib/engine/practice-engine';
import { attachSpeedTrainer } from '@/lib/practice/attach-speed-trainer';

import { buildWavFile } from '../../../dev/build-wav-file';
import { createStemFile } from '../../support/audio-signals';
import { createScore } from '../../support/engine-simulation';
import { createOfflineAudio } from '../../support/offline-audio';
import {
  createBurstSignal,
  findBurstTimesMs,
  getChordValue,
  getTimingErrorsMs,
  getToneValue,
} from '../../support/stretch-signals';

/** Four bars of quarter notes at 120 BPM. */
const BEAT_TIMES_MS = Array.from({ length: 16 }, (_, index) => 500 * index);
const SCORE = createScore(
  BEAT_TIMES_MS.map((timeMs) => ({ timeMs })),
  4,
);
const STEM_FILES = [
  createStemFile('drums.wav', buildWavFile(8000, createBurstSignal(BEAT_TIMES_MS))),
  createStemFile('song.wav', buildWavFile(8000, getChordValue)),
];

/** Returns an engine with the recording. Its clicks are collected instead of sounded, so that only drums are onsets. */
async function loadSong(durationMs) {
  const audio = createOfflineAudio({ durationMs });
  await audio.output.loadRecording(STEM_FILES);
  let clickTimesMs = [];
  const { cancelScheduledSounds } = audio.output;
  audio.output.scheduleClick = (_, timeMs) => clickTimesMs.push(timeMs);
  audio.output.cancelScheduledSounds = (fromTimeMs) => {
    clickTimesMs = clickTimesMs.filter((timeMs) => timeMs < fromTimeMs);
    cancelScheduledSounds(fromTimeMs);
  };
  const engine = audio.createEngine(SCORE, { recordingDurationMs: 8000 });
  return { ...audio, engine, getClickTimesMs: () => clickTimesMs.filter((timeMs) => timeMs < durationMs) };
}

async function expectOnsetsAtClicks({ renderSignal, getClickTimesMs }, countInClickCount) {
  const { samples } = await renderSignal();
  const onsetTimesMs = findBurstTimesMs({ sampleRate: 48_000, channels: [samples] });
  const clickTimesMs = getClickTimesMs().slice(countInClickCount);
  expect(onsetTimesMs).toHaveLength(clickTimesMs.length);
  expect(Math.max(...getTimingErrorsMs(onsetTimesMs, clickTimesMs))).toBeLessThan(5);
}

test('a loop at 70 %, stepped up by the trainer, keeps every drum onset within 5 ms of its click', async () => {
  const song = await loadSong(27_000);
  const { engine } = song;
  const tempos = new Set();
  engine.setLoop({ startBar: 2, endBar: 4 });
  attachSpeedTrainer({
    playback: engine,
    plan: { startTempo: 70, targetTempo: 100, tempoStep: 10 },
    writtenTempo: 100,
    onChange: (state) => tempos.add(state.tempo),
    onBestCleanTempo: () => undefined,
  });
  engine.startPlayback();
  await song.playTo(20);
  for (let clickIndex = 4; clickIndex < 36; clickIndex++) {
    while (!(song.getClickTimesMs()[clickIndex] <= Date.now())) await song.playTo(Date.now() + 20);
    engine.handleHit({ lane: 'snare', timestampMs: song.getClickTimesMs()[clickIndex], latencyMs: 0 });
  }
  await expectOnsetsAtClicks(song, 4);
  expect([...tempos]).toEqual([70, 80, 90, 100]);
});

test('every drum onset stays with its click through tempo changes', async () => {
  const song = await loadSong(9000);
  song.engine.setRate(0.5);
  song.engine.startPlayback({ countInBeatCount: 0 });
  for (const [timeMs, rate] of [
    [1700, 2],
    [3300, 1],
    [4400, 0.25],
  ]) {
    await song.playTo(timeMs);
    song.engine.setRate(rate);
  }
  await expectOnsetsAtClicks(song, 0);
});

test('a slowed recording is silent in the count-in after a seek, and then on time', async () => {
  const song = await loadSong(8000);
  song.engine.setRate(0.6);
  song.engine.startPlayback({ countInBeatCount: 0 });
  await song.playTo(1200);
  song.engine.seekToBar(2);
  const { samples } = await song.renderSignal();
  const onsetTimesMs = findBurstTimesMs({ sampleRate: 48_000, channels: [samples] });
  const getBeatTimesMs = (startMs, beatIndices) =>
    beatIndices.map((index) => startMs + START_DELAY_MS + (index * 500) / 0.6);
  // Beats 0 to 3 after the seek count in.
  const expectedTimesMs = [...getBeatTimesMs(0, [0, 1]), ...getBeatTimesMs(1200, [4, 5, 6, 7, 8])];
  expect(onsetTimesMs).toHaveLength(expectedTimesMs.length);
  expect(Math.max(...getTimingErrorsMs(onsetTimesMs, expectedTimesMs))).toBeLessThan(5);
});

test('a slowed recording continues in time after a stall longer than the lookahead', async () => {
  const { output, stallFor, renderSignal } = createOfflineAudio({ durationMs: 6000 });
  await output.loadRecording(STEM_FILES.slice(0, 1));
  output.scheduleRecording({ timeMs: 100, positionMs: 0, durationMs: Infinity, rate: 0.5 });
  stallFor(2500);
  const onsetTimesMs = findBurstTimesMs({ sampleRate: 48_000, channels: [(await renderSignal()).samples] });
  expect(Math.max(...getTimingErrorsMs(onsetTimesMs, [3100, 4100, 5100]))).toBeLessThan(5);
});

test('a slowed tone keeps its pitch and level across windows and sections', async () => {
  const { output, renderSignal } = createOfflineAudio({ durationMs: 7000 });
  const bytes = buildWavFile(8000, (timeMs) => getToneValue(440, timeMs));
  await output.loadRecording([createStemFile('song.wav', bytes)]);
  output.scheduleRecording({ timeMs: 100, positionMs: 2500, durationMs: Infinity, rate: 0.6 });
  const signal = await renderSignal();
  expect(signal.getFrequencyHz(200, 7000)).toBeCloseTo(440, 0);
  expect(signal.getMaxStep(200)).toBeLessThan(1.05 * signal.getMaxStep(200, 210));
});
