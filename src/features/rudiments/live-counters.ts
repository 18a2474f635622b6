import { useEffect, useState } from 'react';

import { getNoteCount } from '@/lib/engine/run-result';
import { formatInteger, formatPercent } from '@/lib/format-text';
import { describeHandBalance } from '@/lib/practice/timing-text';
import type { LiveStat } from '@/player/live-stats';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

export function useLiveCounters(session: PracticeSession): Record<'hits' | 'onTime' | 'streak', LiveStat> {
  const { counts, combo } = useSessionState(session, (state) => state.stats);
  const dueCount = getNoteCount(counts);
  return {
    hits: { label: 'Hits', value: formatInteger(counts.perfect + counts.good) },
    onTime: { label: 'On time', value: dueCount === 0 ? '–' : formatPercent(counts.perfect / dueCount) },
    streak: { label: 'Streak', value: formatInteger(combo) },
  };
}

function describeRunBalance(session: PracticeSession): string | null {
  return describeHandBalance(session.getResult().performance.judgements);
}

/** Returns a sentence that compares the hands, which changes after each pass. */
export function useHandBalance(session: PracticeSession): string {
  const hasHits = useSessionState(session, (state) => state.stats.maxCombo > 0);
  const [description, setDescription] = useState(() => describeRunBalance(session));
  useEffect(() => session.events.on('pass', () => setDescription(describeRunBalance(session))), [session]);
  useEffect(() => session.events.on('reset', () => setDescription(null)), [session]);
  return hasHits ? (description ?? 'Keep going to compare your hands') : 'Counting starts with your first hit';
}
