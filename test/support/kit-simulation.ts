import { useActiveKitStore } from '@/input/active-kit-store';
import { inputEvents } from '@/input/input-events';
import { kitEvents } from '@/input/kit/kit-events';
import { startKit } from '@/input/kit/start-kit';
import { PracticeEngine, START_DELAY_MS } from '@/lib/engine/practice-engine';
import { startLogger } from '@/logging/logger';
import { loadPersistentStores } from '@/storage/persistent-store';
import { useSettingsStore } from '@/stores/settings-store';

import { createFakePlaybackOutput } from './fake-playback-output';
import { createMemoryKeyValueStore } from './memory-key-value-store';
import { createFakeMidiInput, USB_KIT_NAME } from '../../dev/kit/fake-midi-input';
import { parseHexBytes } from '../../dev/kit/parse-hex-bytes';

const stopFunctions = [];

function stopSimulation() {
  for (const stop of stopFunctions.splice(0).reverse()) stop();
}

beforeEach(() => jest.useFakeTimers());
afterEach(stopSimulation);

export function advanceClock(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns a list that receives the first argument of each `eventName` until the test ends. */
function recordEvents(emitter, eventName) {
  const events = [];
  stopFunctions.push(emitter.on(eventName, (event) => events.push(event)));
  return events;
}

export function recordInputEvents(eventName) {
  return recordEvents(inputEvents, eventName);
}

export function recordKitNotes() {
  return recordEvents(kitEvents, 'note');
}

/** Starts the kit feature without React, with logging on and `deviceNames` plugged in. A second call restarts it. */
export async function startKitSimulation({
  deviceNames = [USB_KIT_NAME],
  midiInput = createFakeMidiInput(),
  keyValueStore = createMemoryKeyValueStore(),
} = {}) {
  await advanceClock();
  stopSimulation();
  await loadPersistentStores(keyValueStore);
  stopFunctions.push(startLogger(keyValueStore, () => true));
  stopFunctions.push(await startKit({ midiInput }));
  for (const deviceName of deviceNames) midiInput.plugDevice(deviceName);
  await advanceClock();
  let originMs = performance.now();

  /** Times count from the start of the simulation or, after `startEngine`, of the score. */
  function advanceTo(timeMs) {
    jest.advanceTimersByTime(Math.max(0, originMs + timeMs - performance.now()));
  }

  /** Sends `hexText` with the timestamp `timeMs`, delivered at `deliveryMs`. */
  function sendAt(timeMs, hexText, { deviceName, deliveryMs = timeMs } = {}) {
    advanceTo(deliveryMs);
    const times = { timestampMs: originMs + timeMs, receivedAtMs: originMs + deliveryMs };
    midiInput.sendBytes(parseHexBytes(hexText), { deviceName, ...times });
  }

  /** Plays `score` without a count-in and judges the kit's hits. */
  function startEngine(score, { isStepMode = false, loop = null, updateIntervalMs = 25 } = {}) {
    const engine = new PracticeEngine({
      score,
      notes: score.drumParts[0].notes,
      output: createFakePlaybackOutput(() => performance.now()),
      getSystemTimeMs: () => performance.now(),
      initialPlayback: { isStepMode, loop },
      settings: {
        displayLatencyMs: useSettingsStore.getState().latencyMs,
        laneSubstitutions: useActiveKitStore.getState().laneSubstitutions,
      },
    });
    const interval = setInterval(() => engine.updatePlayback(), updateIntervalMs);
    stopFunctions.push(() => clearInterval(interval));
    stopFunctions.push(engine.connectHitSource(inputEvents));
    engine.startPlayback({ countInBeatCount: 0 });
    originMs = performance.now() + START_DELAY_MS;
    return engine;
  }

  return { midiInput, keyValueStore, advanceTo, sendAt, startEngine };
}
