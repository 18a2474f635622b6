import { yieldToEventLoop } from './event-loop';

/** A long computation that yields its progress, 0 to 1, after every few milliseconds of work. */
export type Task<Result> = Generator<number, Result, void>;

export type TaskOptions = { onProgress?: (progress: number) => void; signal?: AbortSignal };

/** A scan's slice, a parser's slice within it and one step of 30 ms together stay within 50 ms. */
const SLICE_DURATION_MS = 10;

/** Throws an error named `AbortError` when `signal` is aborted. React Native lacks `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw Object.assign(new Error('signal is aborted'), { name: 'AbortError' });
}

export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Returns a function to await between the steps of a long loop. Once per time slice it reports `progress` and yields. */
export function createTimeSlicer({ onProgress, signal }: TaskOptions = {}): (progress?: number) => Promise<void> {
  let sliceStartMs = performance.now();
  return async function yieldWhenDue(progress = 0) {
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) return;
    onProgress?.(progress);
    await yieldToEventLoop();
    assertNotAborted(signal);
    sliceStartMs = performance.now();
  };
}

/** Runs `task` in time slices, so that the screen stays responsive. */
export async function runTaskInSlices<Result>(task: Task<Result>, options?: TaskOptions): Promise<Result> {
  const yieldWhenDue = createTimeSlicer(options);
  let step = task.next();
  while (!step.done) {
    await yieldWhenDue(step.value);
    step = task.next();
  }
  return step.value;
}
