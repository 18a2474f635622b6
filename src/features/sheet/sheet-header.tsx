import type { ReactElement, ReactNode } from 'react';

import { getBeatBpm } from '@/lib/score/bars';
import { formatPartName } from '@/lib/score/format-part-name';
import type { DrumPart, Score } from '@/lib/score/score';
import { PlayerHeader } from '@/player/player-header';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

function describeBar(score: Score, barIndex: number): string {
  const bar = score.bars[barIndex];
  const { numerator, denominator } = bar;
  return `${numerator}/${denominator} · ${Math.round(getBeatBpm(score, bar))} BPM`;
}

type SheetHeaderProps = {
  session: PracticeSession;
  title: string;
  part: DrumPart;
  /** Replace the subtitle, for a layout that does not show the mode toggles. */
  modeNames: readonly string[];
  children: ReactNode;
};

/** Names the part, and the written meter and tempo of the bar at the playhead. */
export function SheetHeader({ session, title, part, modeNames, children }: SheetHeaderProps): ReactElement {
  const barText = useSessionState(session, ({ score, barIndex }) => describeBar(score, barIndex));
  const details = modeNames.length > 0 ? modeNames : [formatPartName(part), barText];
  return (
    <PlayerHeader title={title} subtitle={details.join(' · ')}>
      {children}
    </PlayerHeader>
  );
}
