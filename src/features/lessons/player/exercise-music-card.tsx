import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Exercise } from '@/lib/lessons/exercise';
import { NotationStrip } from '@/player/notation/notation-strip';
import type { PracticeSession } from '@/player/session/practice-session';

import { InstructionText, ExerciseInstruction, NewSymbols } from './exercise-instruction';
import { ExerciseStatus } from './exercise-status';

/** Three lines of caption text. */
const SHORT_INSTRUCTION_HEIGHT = 54;

type ExerciseMusicCardProps = {
  exercise: Exercise;
  session: PracticeSession;
  /** Shown beside the meter on a phone in portrait, whose header has no room for it. */
  chip: ReactNode;
};

/** The instruction, the new symbols and the notation strip above the touch pads. */
export function ExerciseMusicCard({ exercise, session, chip }: ExerciseMusicCardProps): ReactElement {
  const { width, height, isTablet, isShort } = useWindowLayout();
  const { text, newSymbols, hasCounts, isChart } = exercise;
  const stripStyle = isShort ? { flex: 1 } : { flexGrow: 1, height: isTablet ? 200 : 130 };
  const strip = (
    <NotationStrip session={session} labels={hasCounts ? 'counts' : undefined} isChart={isChart} style={stripStyle} />
  );

  if (isTablet) {
    return (
      <Card gap={SPACING.sm} paddingHorizontal={SPACING.xl}>
        <XStack
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap={SPACING.xl}
          rowGap={SPACING.md}
        >
          <YStack flexGrow={1} flexBasis={width > height || newSymbols.length === 0 ? 0 : '100%'}>
            <InstructionText text={text} variant="card" />
          </YStack>
          <NewSymbols symbols={newSymbols} height={76} />
          <YStack width={220}>
            <ExerciseStatus session={session} />
          </YStack>
        </XStack>
        {strip}
      </Card>
    );
  }

  if (isShort) {
    return (
      <Card height={172} paddingTop={SPACING.sm} paddingBottom={0}>
        <ExerciseInstruction exercise={exercise} isRow maxHeight={SHORT_INSTRUCTION_HEIGHT} />
        {strip}
      </Card>
    );
  }
  return (
    <Card gap={SPACING.xs} paddingBottom={SPACING.md}>
      <ExerciseInstruction exercise={exercise} />
      {strip}
      <XStack alignItems="center" gap={SPACING.lg}>
        <YStack flex={1}>
          <ExerciseStatus session={session} />
        </YStack>
        {chip}
      </XStack>
    </Card>
  );
}
