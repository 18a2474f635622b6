import { useEffect } from 'react';

import type { SpeedTrainer } from '@/player/tools/use-speed-trainer';

/** A shorter run continues at a slower tempo, so that dragging the slider does not store a session per step. */
const MIN_RUN_DURATION_MS = 1500;

/**
 * A RudimentSession has the slowest tempo of its run, so a tempo change starts a new run: before a slower tempo
 * applies, or at the first loop point after a faster one. A paused run can be finished until playback resumes.
 * The speed trainer changes the tempo on every pass and keeps its own record, so its run stays whole.
 */
export function useRunPerTempo({ session, state }: SpeedTrainer): void {
  const isTraining = state !== null;
  useEffect(() => {
    if (isTraining) return undefined;
    const subscriptions = [
      session.store.subscribe(({ status, rate, isStarting }, previous) => {
        if (status === 'paused') {
          // A seek, unlike a split, also counts the strokes of the bar that playback rewinds to.
          if (isStarting && !previous.isStarting && session.getResult().minRate !== rate) session.seekToBar(0);
        } else if (rate < previous.rate && session.getResult().durationMs >= MIN_RUN_DURATION_MS) {
          session.splitRun();
        }
      }),
      session.events.on('pass', () => {
        const { minRate, maxRate } = session.getResult();
        if (Math.min(maxRate, session.getState().rate) > minRate) session.splitRun();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [session, isTraining]);
}
