/** A long computation that yields its progress, 0 to 1, after every few milliseconds of work. */
export type Task<Result> = Generator<number, Result, void>;

export type TaskOptions = { onProgress?: (progress: number) => void; signal?: AbortSignal };

/** A slice ends after its next step, which can take 30 ms; together they stay under 50 ms. */
const SLICE_DURATION_MS = 16;

/** Throws an error named `AbortError` when `signal` is aborted. React Native lacks `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw Object.assign(new Error('signal is aborted'), { name: 'AbortError' });
}

/** Lets input, timers and rendering run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` in time slices, so that the screen stays responsive. */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  { onProgress, signal }: TaskOptions = {},
): Promise<Result> {
  let sliceStartMs = performance.now();
  let step = task.next();
  while (!step.done) {
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      assertNotAborted(signal);
      sliceStartMs = performance.now();
    }
    step = task.next();
  }
  return step.value;
}
