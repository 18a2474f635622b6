import { useEffect } from 'react';

import { BEST_TEMPO_MIN_HITS } from '@/lib/progress/rudiment-progress';
import type { SpeedTrainer } from '@/player/tools/use-speed-trainer';

/**
 * A RudimentSession has the slowest tempo of its run, so a tempo change starts a new run: before a slower tempo
 * applies, or at the first loop point after a faster one. The speed trainer changes the tempo on every pass and
 * keeps its own record, so its run stays whole.
 */
export function useRunPerTempo({ session, state }: SpeedTrainer): void {
  const isTraining = state !== null;
  useEffect(() => {
    if (isTraining) return undefined;
    const subscriptions = [
      session.store.subscribe(({ rate, stats: { counts } }, previous) => {
        // A run that is too short for a best tempo continues, so that dragging the slider stores one session.
        if (rate < previous.rate && counts.perfect + counts.good >= BEST_TEMPO_MIN_HITS) session.splitRun();
      }),
      session.events.on('pass', () => {
        const { minRate, maxRate } = session.getResult();
        if (Math.min(maxRate, session.getState().rate) > minRate) session.splitRun();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [session, isTraining]);
}
