import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useEffect, useState } from 'react';

import { Card } from '@/components/ui/card';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getNoteCount } from '@/lib/engine/run-result';
import { formatInteger, formatPercent } from '@/lib/format-text';
import { describeHandBalance } from '@/lib/practice/timing-text';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { TimingMeter } from '@/player/timing-meter';

type CountersCardProps = { session: PracticeSession; isBesideNotation: boolean };

export function CountersCard({ session, isBesideNotation }: CountersCardProps): ReactElement {
  const { isTablet, isShort } = useWindowLayout();
  if (isTablet && !isBesideNotation) {
    return (
      <Card flexDirection="row" alignItems="center" gap={2 * SPACING.xl} paddingHorizontal={SPACING.xl}>
        <YStack width="40%">
          <LiveCounters session={session} isCompact={false} />
        </YStack>
        <YStack flex={1}>
          <HandBalance session={session} />
          <TimingMeter session={session} />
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
      <TimingMeter session={session} />
    </Card>
  );
}

function LiveCounters({ session, isCompact }: { session: PracticeSession; isCompact: boolean }): ReactElement {
  const colors = useColors();
  const { counts, combo } = useSessionState(session, (state) => state.stats);
  const dueCount = getNoteCount(counts);
  return (
    <XStack justifyContent="space-between">
      <Stat isCompact={isCompact} label="Hits" value={formatInteger(counts.perfect + counts.good)} />
      <Stat
        isCompact={isCompact}
        align="center"
        label="On time"
        color={colors.perfect}
        value={dueCount === 0 ? '–' : formatPercent(counts.perfect / dueCount)}
      />
      <Stat isCompact={isCompact} align="right" label="Streak" value={formatInteger(combo)} />
    </XStack>
  );
}

/** Compares the hands after each pass. */
function HandBalance({ session }: { session: PracticeSession }): ReactElement {
  const hasHits = useSessionState(session, (state) => state.stats.maxCombo > 0);
  const [description, setDescription] = useState<string | null>(null);
  useEffect(
    () =>
      session.events.on('pass', () => setDescription(describeHandBalance(session.getResult().performance.judgements))),
    [session],
  );
  return (
    <Text variant="caption" isMuted numberOfLines={1}>
      {hasHits ? (description ?? 'Keep going to compare your hands') : 'Counting starts with your first hit'}
    </Text>
  );
}
