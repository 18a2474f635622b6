import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { FinishRunChip } from '@/player/finish-run-chip';
import type { PracticeSession } from '@/player/session/practice-session';
import { TimingMeter } from '@/player/timing-meter';

import { useHandBalance, useLiveCounters } from './live-counters';

type CountersCardProps = { session: PracticeSession; isBesideNotation: boolean };

export function CountersCard({ session, isBesideNotation }: CountersCardProps): ReactElement {
  const { isTablet, isShort } = useWindowLayout();
  if (isTablet && !isBesideNotation) {
    return (
      <Card flexDirection="row" alignItems="center" gap={2 * SPACING.xl} paddingHorizontal={SPACING.xl}>
        <YStack width="40%">
          <LiveCounters session={session} isCompact={false} />
        </YStack>
        <YStack flex={1} gap={SPACING.sm}>
          <HandBalance session={session} />
          <MeterSlot session={session} />
        </YStack>
      </Card>
    );
  }
  return (
    <Card
      width={isBesideNotation ? '31%' : undefined}
      justifyContent="space-between"
      gap={isShort ? 0 : SPACING.xs}
      paddingVertical={isTablet ? 20 : SPACING.sm}
      paddingHorizontal={isTablet ? 20 : SPACING.lg}
    >
      <LiveCounters session={session} isCompact={!isTablet} />
      {!isShort && <HandBalance session={session} />}
      <MeterSlot session={session} />
    </Card>
  );
}

/** The timing meter, which Finish replaces in a pause. Both fill one height, so the pads do not move. */
function MeterSlot({ session }: { session: PracticeSession }): ReactElement {
  return (
    <YStack minHeight={TOUCH_TARGET_SIZE} justifyContent="flex-end">
      <FinishRunChip session={session} fallback={<TimingMeter session={session} />} />
    </YStack>
  );
}

function LiveCounters({ session, isCompact }: { session: PracticeSession; isCompact: boolean }): ReactElement {
  const colors = useColors();
  const { hits, onTime, streak } = useLiveCounters(session);
  return (
    <XStack justifyContent="space-between">
      <Stat isCompact={isCompact} {...hits} />
      <Stat isCompact={isCompact} align="center" color={colors.perfect} {...onTime} />
      <Stat isCompact={isCompact} align="right" {...streak} />
    </XStack>
  );
}

function HandBalance({ session }: { session: PracticeSession }): ReactElement {
  return (
    <Text variant="caption" isMuted numberOfLines={1}>
      {useHandBalance(session)}
    </Text>
  );
}
