import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { FinishRunChip } from '@/player/finish-run-chip';
import { AccuracyStat } from '@/player/live-stats';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { CountInBeat } from '@/player/stage/count-in-beat';
import { PieceOverview } from '@/player/stage/piece-overview';
import { SkipChip } from '@/player/stage/skip-chip';
import { STEP_MODE_MESSAGE } from '@/player/stage/stage-bar';

import { useSkipAction } from './use-skip-action';

const HEIGHT = 54;

/** The overview and the actions of the current run. A phone in landscape has them in the transport's row. */
export function OverviewRow({ session }: { session: PracticeSession }): ReactElement {
  const colors = useColors();
  const { isTablet, isShort } = useWindowLayout();
  const skipAction = useSkipAction(session);
  const isStepping = useSessionState(session, ({ status, isStepMode }) => isStepMode && status === 'playing');
  const hasAccuracy = useSessionState(session, ({ stats, isStepMode }) => !isStepMode && stats.maxCombo > 0);
  const layoutProps = isShort
    ? { flex: 1, gap: SPACING.sm }
    : {
        minHeight: HEIGHT,
        gap: isTablet ? SPACING.lg : SPACING.sm,
        paddingHorizontal: isTablet ? SPACING.xl : SPACING.md,
        borderBottomWidth: 1,
      };
  return (
    <XStack alignItems="center" borderColor={colors.border} {...layoutProps}>
      {isStepping && !isShort ? (
        <Text isMuted align="center" style={{ flex: 1 }}>
          {STEP_MODE_MESSAGE}
        </Text>
      ) : (
        <PieceOverview session={session} style={{ flex: 1 }} />
      )}
      {!isShort && <CountInBeat session={session} />}
      {hasAccuracy && !isShort && <AccuracyStat session={session} />}
      <FinishRunChip
        session={session}
        fallback={skipAction && <SkipChip action={skipAction} isCompact={!isTablet} />}
      />
    </XStack>
  );
}
