import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Exercise } from '@/lib/lessons/exercise';
import type { PracticeSession } from '@/player/session/practice-session';

import { InstructionText, ExerciseInstruction, NewSymbols } from './exercise-instruction';
import { ExerciseNotation } from './exercise-notation';
import { ExerciseStatus } from './exercise-status';

/** Three lines of caption text. */
const SHORT_INSTRUCTION_HEIGHT = 54;
const CHART_HEIGHT_RATIO = 0.33;
const CHART_ZOOM = 0.8;

type ExerciseMusicCardProps = {
  exercise: Exercise;
  session: PracticeSession;
  /** Shown beside the meter on a phone in portrait, whose header has no room for it. */
  chip: ReactNode;
};

/** The instruction, the new symbols and the notation above the touch pads. */
export function ExerciseMusicCard({ exercise, session, chip }: ExerciseMusicCardProps): ReactElement {
  const { width, height, isTablet, isShort } = useWindowLayout();
  const { text, newSymbols, isChart } = exercise;
  // A repeat jumps between bars that a strip cannot show together.
  const isPage = isChart && !isShort;
  const stripHeight = isTablet ? 200 : 130;
  const notation = (
    <ExerciseNotation
      exercise={exercise}
      session={session}
      pageZoom={isPage ? CHART_ZOOM : undefined}
      style={isShort ? { flex: 1 } : { height: isPage ? height * CHART_HEIGHT_RATIO : stripHeight }}
    />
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
        {notation}
      </Card>
    );
  }

  if (isShort) {
    return (
      <Card height={172} paddingTop={SPACING.sm} paddingBottom={0}>
        <ExerciseInstruction exercise={exercise} isRow maxHeight={SHORT_INSTRUCTION_HEIGHT} />
        {notation}
      </Card>
    );
  }
  return (
    <Card gap={SPACING.xs} paddingBottom={SPACING.md}>
      <ExerciseInstruction exercise={exercise} />
      {notation}
      <XStack alignItems="center" gap={SPACING.lg}>
        <YStack flex={1}>
          <ExerciseStatus session={session} />
        </YStack>
        {chip}
      </XStack>
    </Card>
  );
}
