import { yieldToEventLoop } from '@/lib/task';

/** Short enough that a parser's own time slice can follow it within one 50 ms task. */
const SLICE_DURATION_MS = 10;

/** Returns a function to await between the steps of an asynchronous loop. It yields once per time slice. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async function yieldWhenDue() {
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) return;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  };
}
