import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getWrittenBarNumber } from '@/lib/score/written-bars';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

/** A shorter wait is not worth another count-in. */
const MIN_REST_BAR_COUNT = 4;

type SkipAction = { label: string; onPress: () => void };

/** Returns the action that skips a long intro or outro, if any. The run still covers every note, so it can set a best. */
export function useSkipAction(session: PracticeSession): SkipAction | null {
  const entryBarIndex = session.notes.at(0)?.bar ?? 0;
  const isOutro = useSessionState(session, (state) => state.isOutro);
  const isIntro = useSessionState(
    session,
    ({ barIndex, loop }) => loop === null && entryBarIndex - barIndex >= MIN_REST_BAR_COUNT,
  );
  if (isOutro) return { label: 'Skip to results', onPress: () => session.finishRun() };
  if (!isIntro) return null;
  return {
    label: `Skip to the drums at bar ${getWrittenBarNumber(session.score.bars, entryBarIndex)}`,
    onPress: () => session.seekToBar(entryBarIndex - 1),
  };
}

export function SkipChip({ action: { label, onPress } }: { action: SkipAction }): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  return (
    <Chip
      icon="play-forward"
      iconColor={colors.primary}
      label={isTablet ? label : 'Skip'}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}
