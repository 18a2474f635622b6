import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Stat } from '@/components/ui/stat';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { AccuracyStat, ComboStat } from '@/player/live-stats';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

import { ExerciseStatus } from './exercise-status';

/** The live figures of a run. On a phone in landscape the header holds the meter. */
export function ExerciseScoreboard({ session }: { session: PracticeSession }): ReactElement {
  const { isTablet, isShort } = useWindowLayout();
  const barNumber = useSessionState(session, (state) => state.barIndex + 1);
  const hasStarted = useSessionState(session, (state) => state.status !== 'ready');
  const barCount = session.score.bars.length;
  const progressBar = <ProgressBar label="Lesson progress" progress={hasStarted ? barNumber / barCount : 0} />;
  return (
    <Card
      gap={isTablet ? SPACING.md : SPACING.sm}
      paddingHorizontal={isTablet ? SPACING.xl : SPACING.lg}
      paddingVertical={isShort ? SPACING.xs : SPACING.lg}
    >
      <XStack alignItems="center" gap={SPACING.md}>
        <XStack flex={1} flexBasis={0}>
          <AccuracyStat session={session} isCompact={!isTablet} />
        </XStack>
        <YStack flex={1.4} flexBasis={0}>
          {isShort ? progressBar : <ExerciseStatus session={session} />}
        </YStack>
        <XStack flex={1} flexBasis={0} justifyContent="flex-end" gap={SPACING.xxl}>
          <ComboStat session={session} isCompact={!isTablet} />
          {isTablet && <Stat align="right" label="Bar" value={`${barNumber}/${barCount}`} />}
        </XStack>
      </XStack>
      {!isShort && progressBar}
    </Card>
  );
}
