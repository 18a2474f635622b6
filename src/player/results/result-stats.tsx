import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { RunResult } from '@/lib/engine/run-result';
import { formatCount, formatDuration, formatInteger, formatPercent } from '@/lib/format-text';

const MAX_PHONE_STAT_COUNT = 5;

export type ResultStat = { label: string; value: string; color?: string };

type ResultStatsProps = { result: RunResult; extraStats?: readonly ResultStat[] };

export function ResultStats({ result, extraStats = [] }: ResultStatsProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  if (result.isStepMode) {
    const completion = result.isComplete ? { value: 'Completed', color: colors.perfect } : { value: 'Part played' };
    const duration = { label: 'Time', value: formatDuration(result.durationMs) };
    return <StatRow stats={[{ label: 'Note by note', ...completion }, duration]} />;
  }

  const mainStats = [{ label: 'Accuracy', value: formatPercent(result.accuracy) }, ...extraStats];
  const gradeStats = [
    { label: 'Perfect', value: formatInteger(result.counts.perfect), color: colors.perfect },
    { label: 'Good', value: formatInteger(result.counts.good), color: colors.good },
    { label: 'Miss', value: formatInteger(result.counts.miss), color: colors.miss },
  ];
  const fitsOneRow = isTablet || mainStats.length + gradeStats.length <= MAX_PHONE_STAT_COUNT;
  return (
    <YStack gap={SPACING.sm}>
      <StatRow stats={fitsOneRow ? [...mainStats, ...gradeStats] : mainStats} />
      {!fitsOneRow && (
        <XStack flexWrap="wrap" justifyContent="center" gap={SPACING.sm}>
          {gradeStats.map(({ label, value, color }) => (
            <Badge key={label} label={`${value} ${label}`} color={color} />
          ))}
        </XStack>
      )}
      {result.strayCount > 0 && (
        <Text variant="caption" isMuted align="center">
          Plus {formatCount(result.strayCount, 'extra hit')} that matched no note
        </Text>
      )}
    </YStack>
  );
}

function StatRow({ stats }: { stats: readonly ResultStat[] }): ReactElement {
  const { isTablet } = useWindowLayout();
  return (
    <XStack flexWrap="wrap" justifyContent="space-around" gap={SPACING.sm}>
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} align="center" isCompact={!isTablet} />
      ))}
    </XStack>
  );
}
