import { getWrittenBarNumber } from '@/lib/score/written-bars';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { type SkipAction, useOutroSkip } from '@/player/stage/skip-chip';

/** A skip restarts the count-in, so it saves little time over fewer bars. */
const MIN_REST_BAR_COUNT = 4;

/** Returns the action that skips a long intro or outro, if any. The run still covers every note, so it can set a best. */
export function useSkipAction(session: PracticeSession): SkipAction | null {
  const entryBarIndex = session.notes.at(0)?.bar ?? 0;
  const outroSkip = useOutroSkip(session);
  const isIntro = useSessionState(
    session,
    ({ barIndex, loop }) => loop === null && entryBarIndex - barIndex >= MIN_REST_BAR_COUNT,
  );
  if (outroSkip) return outroSkip;
  if (!isIntro) return null;
  return {
    label: `Skip to the drums at bar ${getWrittenBarNumber(session.score.bars, entryBarIndex)}`,
    onPress: () => session.seekToBar(entryBarIndex - 1),
  };
}
