import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';

import type { PracticeSession } from './session/practice-session';
import { useSessionState } from './session/use-practice-session';

type FinishRunChipProps = {
  session: PracticeSession;
  /** Shown while there is no run to finish. */
  fallback?: ReactNode;
};

/** Offers the results of a paused run, which may be an endless loop. */
export function FinishRunChip({ session, fallback }: FinishRunChipProps): ReactNode {
  const canFinish = useSessionState(session, (state) => state.status === 'paused' && state.stats.maxCombo > 0);
  return canFinish ? <Chip icon="flag" label="Finish" onPress={() => session.finishRun()} /> : fallback;
}
