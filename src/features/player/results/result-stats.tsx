import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { ThemeColors } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { RunResult } from '@/lib/engine/run-result';
import { formatCount, formatDuration, formatInteger, formatPercent } from '@/lib/format-text';

export type ResultStat = { label: string; value: string; color?: string };

function getStepModeStats({ isComplete, durationMs }: RunResult, colors: ThemeColors): ResultStat[] {
  return [
    {
      label: 'Note by note',
      value: isComplete ? 'Completed' : 'Part played',
      color: isComplete ? colors.perfect : undefined,
    },
    { label: 'Time', value: formatDuration(durationMs) },
  ];
}

function getTimedStats(
  { accuracy, counts }: RunResult,
  extraStats: readonly ResultStat[],
  colors: ThemeColors,
): ResultStat[] {
  return [
    { label: 'Accuracy', value: formatPercent(accuracy) },
    ...extraStats,
    { label: 'Perfect', value: formatInteger(counts.perfect), color: colors.perfect },
    { label: 'Good', value: formatInteger(counts.good), color: colors.good },
    { label: 'Miss', value: formatInteger(counts.miss), color: colors.miss },
  ];
}

type ResultStatsProps = { result: RunResult; extraStats?: readonly ResultStat[] };

export function ResultStats({ result, extraStats = [] }: ResultStatsProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const stats = result.isStepMode ? getStepModeStats(result, colors) : getTimedStats(result, extraStats, colors);
  return (
    <YStack gap={SPACING.xs}>
      <XStack flexWrap="wrap" justifyContent="space-around" gap={SPACING.sm}>
        {stats.map((stat) => (
          <Stat key={stat.label} {...stat} align="center" isCompact={!isTablet} />
        ))}
      </XStack>
      {result.strayCount > 0 && (
        <Text variant="caption" isMuted align="center">
          Plus {formatCount(result.strayCount, 'extra hit')} that matched no note
        </Text>
      )}
    </YStack>
  );
}
