import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/card';
import { Stat } from '@/components/ui/stat';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { formatCount } from '@/lib/format-text';
import { mergeSummaries } from '@/lib/progress/history';

import { PeriodLabels } from './charts/period-labels';
import { PracticeBars } from './charts/practice-bars';
import { formatPracticeTime } from './format-progress';
import { useCurrentWeek } from './use-current-week';

type WeeklyCardProps = { style?: StyleProp<ViewStyle> };

/** This week's practice time and the streak. Opens the Progress tab. */
export function WeeklyCard({ style }: WeeklyCardProps): ReactElement {
  const colors = useColors();
  const { weekDays, streak } = useCurrentWeek();
  const timeText = formatPracticeTime(mergeSummaries(weekDays).practiceMs);
  const streakText = formatCount(streak, 'day');
  return (
    <Touchable
      aria-label={`This week: ${timeText}. Streak: ${streakText}`}
      onPress={() => router.navigate('/progress')}
      style={style}
    >
      <Card flexGrow={1} gap={SPACING.sm} padding={20}>
        <XStack flexWrap="wrap">
          <YStack minWidth="50%" paddingRight={SPACING.md}>
            <Stat value={timeText} label="This week" />
          </YStack>
          <YStack minWidth="50%">
            <Stat value={streakText} label="Streak" color={streak > 0 ? colors.lanes.kick : undefined} />
          </YStack>
        </XStack>
        <View style={styles.bars}>
          <PracticeBars periods={weekDays} />
        </View>
        <PeriodLabels periods={weekDays} datePattern="EEEEE" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ bars: { flexGrow: 1, minHeight: 64 } });
