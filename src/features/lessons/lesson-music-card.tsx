import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Lesson } from '@/lib/lessons/lessons';
import { NotationStrip } from '@/player/notation/notation-strip';
import type { PracticeSession } from '@/player/session/practice-session';

import { InstructionText, LessonInstruction, NewSymbols } from './lesson-instruction';
import { LessonStatus } from './lesson-status';

type LessonMusicCardProps = {
  lesson: Lesson;
  session: PracticeSession;
  /** Shown beside the meter on a phone in portrait, whose header has no room for it. */
  listenFirstChip: ReactNode;
};

/** The instruction, the new symbols and the notation strip above the touch pads. */
export function LessonMusicCard({ lesson, session, listenFirstChip }: LessonMusicCardProps): ReactElement {
  const { width, height, isTablet, isShort } = useWindowLayout();
  const { text, newSymbols, hasCounts } = lesson;
  const stripStyle = { flexGrow: 1, height: isTablet ? 200 : 130 };
  const strip = <NotationStrip session={session} labels={hasCounts ? 'counts' : undefined} style={stripStyle} />;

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
            <LessonStatus session={session} />
          </YStack>
        </XStack>
        {strip}
      </Card>
    );
  }

  if (isShort) {
    return (
      <Card height={156} flexDirection="row" gap={SPACING.lg} paddingVertical={SPACING.sm}>
        <YStack width="44%">
          <LessonInstruction lesson={lesson} maxHeight="100%" />
        </YStack>
        <YStack flex={1}>{strip}</YStack>
      </Card>
    );
  }
  return (
    <Card gap={SPACING.xs} paddingBottom={SPACING.md}>
      <LessonInstruction lesson={lesson} />
      {strip}
      <XStack alignItems="center" gap={SPACING.lg}>
        <YStack flex={1}>
          <LessonStatus session={session} />
        </YStack>
        {listenFirstChip}
      </XStack>
    </Card>
  );
}
