import { XStack, YStack } from '@tamagui/stacks';
import { format } from 'date-fns/format';
import { type ReactElement, useMemo } from 'react';

import { Card } from '@/components/ui/card';
import { Glow } from '@/components/ui/glow';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { applyOpacity } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { formatCount, formatInteger } from '@/lib/format-text';
import { getLongestStreak } from '@/lib/progress/calendar-days';
import type { Period } from '@/lib/progress/trends';
import { useHistoryStore } from '@/stores/progress/progress-stores';

import { PeriodLabels } from './charts/period-labels';
import { formatPracticeTime } from './format-progress';
import { useCurrentWeek } from './use-current-week';

function getStreakHint(streak: number, todayPracticeMs: number): string {
  if (todayPracticeMs > 0) return `You’ve played ${formatPracticeTime(todayPracticeMs)} today.`;
  return streak > 0 ? 'Play today to keep it going.' : 'Any practice today counts.';
}

export function StreakCard(): ReactElement {
  const colors = useColors();
  const { weekDays, streak, todayPracticeMs } = useCurrentWeek();
  const days = useHistoryStore((history) => history.days);
  const longestStreak = useMemo(() => getLongestStreak(Object.keys(days)), [days]);
  const color = streak > 0 ? colors.lanes.kick : colors.labelMuted;
  return (
    <Card flexGrow={1} justifyContent="space-between" gap={SPACING.lg}>
      <Glow color={color} opacity={colors.themeName === 'dark' ? 0.2 : 0.1} x={1} y={0} radius={0.8} />
      <XStack alignItems="center" gap={SPACING.lg}>
        <YStack
          width={72}
          height={72}
          alignItems="center"
          justifyContent="center"
          borderRadius={RADIUS.pill}
          backgroundColor={applyOpacity(color, 0.14)}
        >
          <Icon name="flame" size={36} color={color} />
        </YStack>
        <YStack flex={1} gap={2}>
          <Text variant="header">{streak > 0 ? `${formatInteger(streak)}-day streak` : 'Start a streak'}</Text>
          <Text variant="caption" isMuted>
            {getStreakHint(streak, todayPracticeMs)}
          </Text>
          {longestStreak > 1 && (
            <Text
              variant="caption"
              weight="semibold"
              color={color}
            >{`Best: ${formatCount(longestStreak, 'day')}`}</Text>
          )}
        </YStack>
      </XStack>
      <YStack gap={6}>
        <XStack justifyContent="space-around">
          {weekDays.map((day) => (
            <DayMarker key={day.startDate.getTime()} day={day} />
          ))}
        </XStack>
        <PeriodLabels periods={weekDays} datePattern="EEE" />
      </YStack>
    </Card>
  );
}

function DayMarker({ day }: { day: Period }): ReactElement {
  const colors = useColors();
  const hasPractice = day.practiceMs > 0;
  return (
    <YStack
      accessible
      role="img"
      aria-label={`${format(day.startDate, 'EEEE')}: ${hasPractice ? 'played' : 'not played'}`}
      width={34}
      height={34}
      alignItems="center"
      justifyContent="center"
      borderRadius={RADIUS.pill}
      borderWidth={day.isCurrent ? 2 : 0}
      borderColor={colors.lanes.kick}
      backgroundColor={hasPractice ? colors.lanes.kick : colors.surfaceRaised}
    >
      {hasPractice && <Icon name="checkmark-sharp" size={20} color={colors.onPrimary} />}
    </YStack>
  );
}
