import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { PlanStep } from '@/lib/plan/plan';

import { useActiveSessionStore } from '../session/active-session';

/** Finishes the endless loop of a rudiment or passage step after the first pass that ends past the step's minutes. */
export function useStepTimeout({ assignment: { kind, minutes } }: PlanStep): void {
  const isFocused = useIsFocused();
  const session = useActiveSessionStore((state) => state.session);
  useEffect(() => {
    if (!isFocused || !session || (kind !== 'rudiment' && kind !== 'passage')) return undefined;
    return session.events.on('pass', () => {
      if (session.getResult().durationMs < minutes * millisecondsInMinute) return;
      // The speed trainer must receive this pass before the run ends.
      queueMicrotask(() => session.finishRun());
    });
  }, [isFocused, session, kind, minutes]);
}
