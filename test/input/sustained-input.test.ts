import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { inputEvents } from '@/input/input-events';

import { advanceClock, startKitSimulation } from '../support/kit-simulation';

const LANE_NOTES = [49, 42, 38, 36, 48, 45, 43, 51];
/** Retaining as little as one pointer per hit would add more than 2 MB. */
const MAX_HEAP_GROWTH_BYTES = 1_000_000;

function measureHeapBytes() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  return process.memoryUsage().heapUsed;
}

/** Sends one message per millisecond: a note-on and a note-off for each lane in turn. */
async function sendMessages(midiInput, secondCount) {
  for (let second = 0; second < secondCount; second++) {
    const startMs = performance.now();
    for (let timestampMs = startMs; timestampMs < startMs + 1000; timestampMs++) {
      const status = timestampMs % 2 === 0 ? 0x99 : 0x89;
      midiInput.sendBytes([status, LANE_NOTES[(timestampMs >> 1) % LANE_NOTES.length], 100], { timestampMs });
    }
    await advanceClock(1000);
  }
}

test('1,000 messages a second for ten minutes lose no hit and retain no memory', async () => {
  const { midiInput } = await startKitSimulation();
  let hitCount = 0;
  inputEvents.on('hit', () => hitCount++);

  // The first minute fills the log's ring buffer.
  await sendMessages(midiInput, 60);
  const initialHeapBytes = measureHeapBytes();
  await sendMessages(midiInput, 540);

  expect(hitCount).toBe(300_000);
  expect(measureHeapBytes() - initialHeapBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
});
