import { createNanoEvents } from 'nanoevents';

import { splitAudioFile } from '@/lib/audio/audio-sections';
import { assertNotAborted, runTask } from '@/lib/task';
import { MAX_RECORDING_DURATION_MS } from '@/services/audio/audio-output';

import { createFakePlaybackOutput } from './fake-playback-output';

const FAKE_AUDIO_PATTERN = /^fake audio (\d+) ms$/;
const READER_SAMPLE_RATE = 8000;

/** Returns a file that the fake decodes to `durationMs` of silence. */
export function createFakeAudioBytes(durationMs) {
  return new Uint8Array(Buffer.from(`fake audio ${Math.round(durationMs)} ms`));
}

/** Accepts the fake format and real audio headers; returns 0 for undecodable bytes. */
function readDurationMs(bytes) {
  const match = FAKE_AUDIO_PATTERN.exec(Buffer.from(bytes.subarray(0, 32)).toString());
  return match ? Number(match[1]) : (runTask(splitAudioFile(bytes)).at(-1)?.endMs ?? 0);
}

function createFakeRecordingLoader() {
  const spanOutput = createFakePlaybackOutput(() => performance.now());
  let loadedRecording = null;
  let loadController = new AbortController();

  function createRecording(files, durationMs) {
    const state = { durationMs, volume: 1, gains: Object.fromEntries(files.map(({ name, gain }) => [name, gain])) };
    loadedRecording = state;
    return {
      durationMs,
      setGains(gains) {
        gains.forEach((gain, index) => (state.gains[files[index].name] = gain));
      },
      setVolume(volume) {
        state.volume = volume;
      },
      scheduleSpan(span) {
        if (loadedRecording === state) spanOutput.scheduleRecording(span);
      },
      endSpans(timeMs) {
        if (loadedRecording === state) spanOutput.cancelScheduledSounds(timeMs);
      },
      createReader: () => ({
        sampleRate: READER_SAMPLE_RATE,
        channelCount: 1,
        frameCount: Math.round((durationMs * READER_SAMPLE_RATE) / 1000),
        loadFrames: async () => undefined,
        readFrames: (_channelIndex, _startFrame, frameCount) => new Float32Array(frameCount),
      }),
      releaseBuffers() {
        if (loadedRecording !== state) return;
        spanOutput.stopScheduledSounds();
        loadedRecording = null;
      },
    };
  }

  async function loadRecording(files, { signal, onProgress } = {}) {
    loadController.abort();
    loadController = new AbortController();
    loadedRecording = null;
    const signals = [signal, loadController.signal];
    const durationsMs = [];
    for (const file of files) {
      const durationMs = await file.readBytes().then(readDurationMs, () => 0);
      signals.forEach(assertNotAborted);
      if (durationMs > MAX_RECORDING_DURATION_MS) return { status: 'tooLong' };
      durationsMs.push(durationMs);
      onProgress?.(durationsMs.length / files.length);
    }
    const undecodableNames = files.filter((_, index) => durationsMs[index] === 0).map((file) => file.name);
    if (undecodableNames.length === files.length) return { status: 'undecodable', undecodableNames };
    return { status: 'loaded', recording: createRecording(files, Math.max(...durationsMs)), undecodableNames };
  }

  return {
    loadRecording: jest.fn(loadRecording),
    /** Returns `{ durationMs, volume, gains }` with gains by file name, or null when nothing is loaded. */
    getLoadedRecording: () => loadedRecording,
    /** Returns what would be heard of the spans passed to `Recording.scheduleSpan`. */
    getRecordingSpans: () => spanOutput.getSounds('recording'),
  };
}

/** A silent `AudioOutput` whose clock is `performance.now()`. */
export function createFakeAudioOutput() {
  const events = createNanoEvents();
  return {
    ...createFakePlaybackOutput(() => performance.now()),
    ...createFakeRecordingLoader(),
    preparePlayback: jest.fn(async () => undefined),
    playDrum: jest.fn(),
    chokeCymbal: jest.fn(),
    stopLiveDrums: jest.fn(),
    setMasterVolume: jest.fn(),
    setMetronomeVolume: jest.fn(),
    setBackingVolumes: jest.fn(),
    setSoundPack: jest.fn(async () => undefined),
    setMixingWithOthers: jest.fn(),
    subscribeToInterruptions: (listener) => events.on('interruption', listener),
    subscribeToWarnings: (listener) => events.on('warning', listener),
    emitInterruption: () => events.emit('interruption'),
    emitWarning: (message) => events.emit('warning', message),
  };
}
