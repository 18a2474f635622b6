import { unstable_NormalPriority, unstable_scheduleCallback } from 'scheduler';

/**
 * Lets input, timers and rendering run. In React Native, `setTimeout(0)` waits for the next frame
 * and `setImmediate` is a microtask; `scheduler` queues a task on the native event loop.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => unstable_scheduleCallback(unstable_NormalPriority, () => resolve()));
}
