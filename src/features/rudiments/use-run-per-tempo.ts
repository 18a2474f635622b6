import { useEffect } from 'react';

import type { SpeedTrainer } from '@/features/player/tools/use-speed-trainer';

/**
 * Starts a new run at the first loop point after a tempo change, so that each RudimentSession has one tempo.
 * The speed trainer changes the tempo on every pass and keeps its own record, so its run stays whole.
 */
export function useRunPerTempo({ session: { engine }, state }: SpeedTrainer): void {
  const isTraining = state !== null;
  useEffect(() => {
    if (isTraining) return undefined;
    return engine.events.on('pass', () => {
      const { minRate, maxRate } = engine.getResult();
      if (minRate !== maxRate) engine.splitRun();
    });
  }, [engine, isTraining]);
}
