import type { ReactElement, ReactNode } from 'react';

import { formatPartName } from '@/lib/score/format-part-name';
import type { DrumPart, Score } from '@/lib/score/score';
import { getTempoAtTick } from '@/lib/score/tempo-map';
import { PlayerHeader } from '@/player/player-header';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

function describeBar(score: Score, barIndex: number): string {
  const { numerator, denominator, startTick } = score.bars[barIndex];
  return `${numerator}/${denominator} · ${Math.round(getTempoAtTick(score, startTick).bpm)} BPM`;
}

type SheetHeaderProps = { session: PracticeSession; title: string; part: DrumPart; children: ReactNode };

/** Names the part, and the written meter and tempo of the bar at the playhead. */
export function SheetHeader({ session, title, part, children }: SheetHeaderProps): ReactElement {
  const barText = useSessionState(session, ({ score, barIndex }) => describeBar(score, barIndex));
  return (
    <PlayerHeader title={title} subtitle={`${formatPartName(part)} · ${barText}`}>
      {children}
    </PlayerHeader>
  );
}
