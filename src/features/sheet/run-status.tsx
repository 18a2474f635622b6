import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { FinishRunChip } from '@/player/finish-run-chip';
import { AccuracyStat, ComboStat } from '@/player/live-stats';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { TimingMeter } from '@/player/timing-meter';

const HEIGHT = 54;
const SIDE_WIDTH = 72;

/** The live accuracy, early/late meter and combo above the music. */
export function RunStatus({ session }: { session: PracticeSession }): ReactElement {
  const colors = useColors();
  const isStepMode = useSessionState(session, (state) => state.isStepMode);
  const isPlaying = useSessionState(session, (state) => state.status === 'playing');
  return (
    <XStack
      minHeight={HEIGHT}
      alignItems="center"
      justifyContent={isStepMode ? 'center' : 'space-between'}
      gap={SPACING.md}
      paddingHorizontal={SPACING.lg}
      borderBottomWidth={1}
      borderColor={colors.border}
    >
      {isStepMode ? (
        <Text isMuted align="center">
          {isPlaying ? 'The music waits until you play each note.' : 'Press Play to go note by note.'}
        </Text>
      ) : (
        <>
          <YStack minWidth={SIDE_WIDTH}>
            <AccuracyStat session={session} isCompact />
          </YStack>
          <TimingMeter session={session} style={{ flex: 1, maxWidth: 240 }} />
          <YStack minWidth={SIDE_WIDTH} alignItems="flex-end">
            <FinishRunChip session={session} fallback={<ComboStat session={session} isCompact />} />
          </YStack>
        </>
      )}
    </XStack>
  );
}
