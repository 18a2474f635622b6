import type { ReactElement } from 'react';

import { Stat } from '@/components/ui/stat';
import { getNoteCount } from '@/lib/engine/run-result';
import { formatInteger, formatPercent } from '@/lib/format-text';

import type { PracticeSession } from './session/practice-session';
import { useSessionState } from './session/use-practice-session';

type LiveStatProps = { session: PracticeSession; isCompact: boolean };

/** The accuracy so far, or that of the last pass of a loop. */
export function AccuracyStat({ session, isCompact }: LiveStatProps): ReactElement {
  const hasPass = useSessionState(session, (state) => state.lastPass !== null);
  const value = useSessionState(session, ({ lastPass, stats }) => {
    const { counts, accuracy } = lastPass ?? stats;
    return getNoteCount(counts) === 0 ? '–' : formatPercent(accuracy);
  });
  return <Stat isCompact={isCompact} label={hasPass ? 'Last pass' : 'Accuracy'} value={value} />;
}

export function ComboStat({ session, isCompact }: LiveStatProps): ReactElement {
  const combo = useSessionState(session, (state) => state.stats.combo);
  return <Stat isCompact={isCompact} align="right" label="Combo" value={formatInteger(combo)} />;
}
