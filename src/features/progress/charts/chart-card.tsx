import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Period, TrendRange } from '@/lib/progress/trends';

import { PeriodLabels } from './period-labels';
import { RANGE_FORMATS } from './range-formats';

const CHART_HEIGHT = 148;
/** Half of an axis label's height, which centres each label on its grid line. */
const PLOT_INSET = 8;
/** As fractions of the axis, from the top. */
const GRID_LINES = [1, 0.5, 0];

type ChartCardProps = {
  title: string;
  caption: string;
  /** The figure for the whole range. */
  summary: string;
  /** The plotted values, for screen readers. */
  description: string;
  range: TrendRange;
  periods: readonly Period[];
  axisMaxMs: number;
  formatValue: (valueMs: number) => string;
  /** The series. It fills the plot, whose vertical axis runs from 0 to `axisMaxMs`. */
  children: ReactNode;
};

export function ChartCard(props: ChartCardProps): ReactElement {
  const { title, caption, summary, description, range, periods, axisMaxMs, formatValue, children } = props;
  const colors = useColors();
  const rangeFormat = RANGE_FORMATS[range];
  return (
    <Card flexGrow={1} justifyContent="space-between" gap={SPACING.md}>
      <XStack gap={SPACING.md}>
        <YStack flex={1}>
          <Text role="heading" variant="card">
            {title}
          </Text>
          <Text variant="caption" isMuted>
            {caption}
          </Text>
        </YStack>
        <Stat value={summary} label={rangeFormat.title} align="right" isCompact />
      </XStack>
      <XStack gap={SPACING.sm}>
        <YStack flex={1}>
          <View accessible role="img" aria-label={`${title}. ${description || caption}`} style={styles.plot}>
            {GRID_LINES.map((fraction) => (
              <View key={fraction} style={{ height: 1, backgroundColor: colors.border }} />
            ))}
            {children}
          </View>
          <PeriodLabels periods={periods} datePattern={rangeFormat.axisPattern} interval={rangeFormat.labelInterval} />
        </YStack>
        <YStack aria-hidden height={CHART_HEIGHT} justifyContent="space-between">
          {GRID_LINES.map((fraction) => (
            <Text key={fraction} variant="label" weight="medium" isMuted isNumeric align="right">
              {fraction === 0 ? '0' : formatValue(fraction * axisMaxMs)}
            </Text>
          ))}
        </YStack>
      </XStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT - 2 * PLOT_INSET, marginVertical: PLOT_INSET, justifyContent: 'space-between' },
});
