import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/layout';
import { NotationStrip } from '@/features/player/notation/notation-strip';
import type { PracticeSession } from '@/features/player/session/practice-session';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Lesson } from '@/lib/lessons/lessons';

import { InstructionText, NewSymbols } from './lesson-instruction';
import { LessonStatus } from './lesson-status';

/** The share of a phone's height that the instruction may take before it scrolls. */
const MAX_INSTRUCTION_HEIGHT_RATIO = 0.21;

type LessonMusicCardProps = {
  lesson: Lesson;
  session: PracticeSession;
  /** The card takes the height of the collapsed pads. */
  isExpanded: boolean;
  /** Shown beside the meter on a phone in portrait, whose header has no room for it. */
  listenFirstChip: ReactNode;
};

/** The instruction, the new symbols and the notation strip. */
export function LessonMusicCard({ lesson, session, isExpanded, listenFirstChip }: LessonMusicCardProps): ReactElement {
  const { width, height, isTablet, isShort } = useWindowLayout();
  const { text, newSymbols, hasCounts } = lesson;
  const flexGrow = isExpanded ? 1 : 0;
  const stripStyle = { flexGrow: 1, height: isTablet ? 200 : 130 };
  const strip = <NotationStrip session={session} labels={hasCounts ? 'counts' : undefined} style={stripStyle} />;

  if (isTablet) {
    return (
      <Card flexGrow={flexGrow} gap={SPACING.sm} paddingHorizontal={SPACING.xl}>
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

  const instruction = (
    <ScrollView contentContainerStyle={{ gap: SPACING.sm }}>
      <InstructionText text={text} variant={isShort ? 'caption' : 'body'} />
      <NewSymbols symbols={newSymbols} height={isShort ? 56 : 64} />
    </ScrollView>
  );
  if (isShort) {
    return (
      <Card flexGrow={flexGrow} height={156} flexDirection="row" gap={SPACING.lg} paddingVertical={SPACING.sm}>
        <YStack width="44%">{instruction}</YStack>
        <YStack flex={1}>{strip}</YStack>
      </Card>
    );
  }
  return (
    <Card flexGrow={flexGrow} gap={SPACING.xs} paddingBottom={SPACING.md}>
      <YStack maxHeight={height * MAX_INSTRUCTION_HEIGHT_RATIO}>{instruction}</YStack>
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
