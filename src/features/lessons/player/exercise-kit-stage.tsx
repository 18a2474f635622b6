import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Exercise } from '@/lib/lessons/exercise';
import { CountInOverlay } from '@/player/count-in-overlay';
import type { PracticeSession } from '@/player/session/practice-session';

import { ExerciseInstruction } from './exercise-instruction';
import { ExerciseNotation } from './exercise-notation';
import { ExerciseScoreboard } from './exercise-scoreboard';

/** The drummer reads from behind the kit, so the staff is larger than in the sheet player. */
const ZOOMS = { tablet: 1.35, phone: 1.15 };

type ExerciseKitStageProps = {
  exercise: Exercise;
  session: PracticeSession;
  kitControl: ReactNode;
  /** Shown below the instruction on a phone in portrait, whose header has no room for it. */
  chip: ReactNode;
};

/** The exercise while a kit is connected: a page of music takes the space of the pads. */
export function ExerciseKitStage({ exercise, session, kitControl, chip }: ExerciseKitStageProps): ReactElement {
  const colors = useColors();
  const { isTablet, isShort } = useWindowLayout();

  if (isShort) {
    return (
      <>
        <Card flex={1} gap={SPACING.sm} paddingVertical={SPACING.sm}>
          <ExerciseInstruction exercise={exercise} isRow />
          <ExerciseNotation exercise={exercise} session={session} style={styles.music} />
          <CountInOverlay session={session} />
        </Card>
        <XStack alignItems="center" gap={SPACING.sm}>
          <YStack flex={1} flexBasis={0} minWidth="48%">
            <ExerciseScoreboard session={session} />
          </YStack>
          <YStack flexShrink={1}>{kitControl}</YStack>
        </XStack>
      </>
    );
  }
  return (
    <>
      <Card flex={1} padding={0}>
        <YStack
          gap={SPACING.sm}
          paddingHorizontal={isTablet ? SPACING.xl : SPACING.lg}
          paddingVertical={isTablet ? SPACING.lg : SPACING.md}
          borderBottomWidth={1}
          borderColor={colors.border}
        >
          <ExerciseInstruction exercise={exercise} isRow={isTablet} />
          {!isTablet && chip}
        </YStack>
        <ExerciseNotation
          exercise={exercise}
          session={session}
          pageZoom={isTablet ? ZOOMS.tablet : ZOOMS.phone}
          style={styles.music}
        />
        <CountInOverlay session={session} />
      </Card>
      {kitControl}
      <ExerciseScoreboard session={session} />
    </>
  );
}

const styles = StyleSheet.create({
  music: { flex: 1 },
});
