import type { ReactElement } from 'react';

import { Stat } from '@/components/ui/stat';
import { getNoteCount } from '@/lib/engine/run-result';
import { formatInteger, formatPercent } from '@/lib/format-text';

import type { PracticeSession } from './session/practice-session';
import { useSessionState } from './session/use-practice-session';

export type LiveStat = { label: string; value: string };

/** Returns the accuracy so far, or that of the last pass of a loop. */
export function useLiveAccuracy(session: PracticeSession): LiveStat {
  const hasPass = useSessionState(session, (state) => state.lastPass !== null);
  const value = useSessionState(session, ({ lastPass, stats }) => {
    const { counts, accuracy } = lastPass ?? stats;
    return getNoteCount(counts) === 0 ? '–' : formatPercent(accuracy);
  });
  return { label: hasPass ? 'Last pass' : 'Accuracy', value };
}

export function useLiveCombo(session: PracticeSession): LiveStat {
  return { label: 'Combo', value: formatInteger(useSessionState(session, (state) => state.stats.combo)) };
}

export function AccuracyStat({ session }: { session: PracticeSession }): ReactElement {
  return <Stat isCompact {...useLiveAccuracy(session)} />;
}
