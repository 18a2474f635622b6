import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Lesson } from '@/lib/lessons/lessons';
import { CountInOverlay } from '@/player/count-in-overlay';
import { NotationSheet } from '@/player/notation/notation-sheet';
import { NotationStrip } from '@/player/notation/notation-strip';
import type { PracticeSession } from '@/player/session/practice-session';

import { LessonInstruction } from './lesson-instruction';
import { LessonScoreboard } from './lesson-scoreboard';

/** The drummer reads from behind the kit, so the staff is larger than in the sheet player. */
const ZOOMS = { tablet: 1.35, phone: 1.15 };

type LessonKitStageProps = {
  lesson: Lesson;
  session: PracticeSession;
  kitControl: ReactNode;
  /** Shown below the instruction on a phone in portrait, whose header has no room for it. */
  listenFirstChip: ReactNode;
};

/** The lesson while a kit is connected: a page of music takes the space of the pads. */
export function LessonKitStage({ lesson, session, kitControl, listenFirstChip }: LessonKitStageProps): ReactElement {
  const colors = useColors();
  const { isTablet, isShort } = useWindowLayout();
  const labels = lesson.hasCounts ? 'counts' : undefined;

  if (isShort) {
    return (
      <>
        <Card flex={1} gap={SPACING.sm} paddingVertical={SPACING.sm}>
          <LessonInstruction lesson={lesson} isRow />
          <NotationStrip session={session} labels={labels} style={styles.music} />
          <CountInOverlay session={session} />
        </Card>
        <XStack alignItems="center" gap={SPACING.sm}>
          <YStack flex={1} flexBasis={0} minWidth="48%">
            <LessonScoreboard session={session} />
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
          <LessonInstruction lesson={lesson} isRow={isTablet} />
          {!isTablet && listenFirstChip}
        </YStack>
        <NotationSheet
          session={session}
          labels={labels}
          scrollMode="scroll"
          zoom={isTablet ? ZOOMS.tablet : ZOOMS.phone}
          style={styles.music}
        />
        <View style={styles.kitControl}>{kitControl}</View>
        <CountInOverlay session={session} />
      </Card>
      <LessonScoreboard session={session} />
    </>
  );
}

const styles = StyleSheet.create({
  // A lesson is scored from its first bar to its last, so the page accepts no seek or loop gesture.
  music: { flex: 1, pointerEvents: 'none' },
  kitControl: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
});
