import { buildWavFile } from '../../../dev/build-wav-file';
import { createStemFile } from '../../support/audio-signals';
import { createOfflineAudio, FULL_SCALE } from '../../support/offline-audio';

const MAX_ERROR = 0.001;
const LEVEL = 0.5;

async function loadConstantSignal(durationMs) {
  const audio = createOfflineAudio();
  await audio.output.preparePlayback([]);
  const { recording } = await audio.output.loadRecording([
    createStemFile(
      'track.wav',
      buildWavFile(durationMs, () => LEVEL),
    ),
  ]);
  return { ...audio, recording };
}

test('stopping the scheduled sounds does not end an independent span', async () => {
  const { output, recording, advanceTo, renderSignal } = await loadConstantSignal(1500);
  recording.scheduleSpan({ rate: 1, timeMs: 100, positionMs: 0, durationMs: 1500 });
  advanceTo(500);
  output.cancelScheduledSounds(600);
  output.stopScheduledSounds();
  expect((await renderSignal()).getMaxError(120, 1590, () => FULL_SCALE * LEVEL)).toBeLessThan(MAX_ERROR);
});

test('ending the independent spans does not cancel a click', async () => {
  const { output, recording, renderSignal } = await loadConstantSignal(1500);
  recording.scheduleSpan({ rate: 1, timeMs: 100, positionMs: 0, durationMs: 1500 });
  output.scheduleClick('beat', 800);
  recording.endSpans(500);
  const signal = await renderSignal();
  expect(signal.getPeak(520, 790)).toBeLessThan(MAX_ERROR);
  expect(signal.getPeak(800, 850)).toBeGreaterThan(0.05);
});

test('the volume applies to independent spans', async () => {
  const { recording, renderSignal } = await loadConstantSignal(1500);
  recording.setVolume(0.5);
  recording.scheduleSpan({ rate: 1, timeMs: 100, positionMs: 0, durationMs: 1500 });
  expect((await renderSignal()).getPeak(300, 1500)).toBeCloseTo(FULL_SCALE * LEVEL * 0.5);
});

test('a looped track is back at full level 10 ms after each loop point', async () => {
  const { recording, renderSignal } = await loadConstantSignal(500);
  recording.scheduleSpan({
    rate: 1,
    timeMs: 100,
    positionMs: 0,
    durationMs: Infinity,
    loop: { startMs: 0, endMs: 500 },
  });
  const signal = await renderSignal();
  for (const startMs of [600, 1100, 1600]) {
    expect(signal.getMaxError(startMs + 10, Math.min(2000, startMs + 499), () => FULL_SCALE * LEVEL)).toBeLessThan(
      MAX_ERROR,
    );
  }
});

test('ending a loop cancels its later passes', async () => {
  const { recording, renderSignal } = await loadConstantSignal(500);
  recording.scheduleSpan({
    rate: 1,
    timeMs: 100,
    positionMs: 0,
    durationMs: Infinity,
    loop: { startMs: 0, endMs: 500 },
  });
  recording.endSpans(1300);
  const signal = await renderSignal();
  expect(signal.getValue(1290)).toBeCloseTo(FULL_SCALE * LEVEL);
  expect(signal.getPeak(1320)).toBeLessThan(MAX_ERROR);
});

test('releasing the buffers and stopping the live drums silences the output', async () => {
  const { output, recording, advanceTo, renderSignal } = await loadConstantSignal(1500);
  recording.scheduleSpan({ rate: 1, timeMs: 100, positionMs: 0, durationMs: 1500 });
  output.playDrum('crash', 127);
  advanceTo(300);
  recording.releaseBuffers();
  output.stopLiveDrums();
  expect((await renderSignal()).getPeak(450)).toBeLessThan(MAX_ERROR);
});

test('a reader that decodes the whole recording does not interrupt a span', async () => {
  const { recording, renderSignal } = await loadConstantSignal(20_000);
  recording.scheduleSpan({ rate: 1, timeMs: 100, positionMs: 0, durationMs: 1500 });
  const reader = recording.createReader();
  for (let frame = 0; frame < reader.frameCount; frame += 96_000) await reader.loadFrames(frame, frame + 96_000);
  expect(reader.readFrames(0, 19 * 48_000, 1)[0]).toBeCloseTo(LEVEL);
  expect((await renderSignal()).getMaxError(120, 1590, () => FULL_SCALE * LEVEL)).toBeLessThan(MAX_ERROR);
});
