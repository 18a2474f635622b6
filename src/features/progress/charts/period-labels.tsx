import { XStack } from '@tamagui/stacks';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Period } from '@/lib/progress/trends';
import { splitIntoChunks } from '@/lib/split-into-chunks';

type PeriodLabelsProps = {
  periods: readonly Period[];
  /** A date-fns pattern. */
  datePattern: string;
  /** Labels the middle one of every `interval` periods. Must divide the period count. */
  interval?: number;
};

/** The horizontal axis of a chart. */
export function PeriodLabels({ periods, datePattern, interval = 1 }: PeriodLabelsProps): ReactElement {
  const labelledPeriods = splitIntoChunks(periods, interval).map((chunk) => chunk[Math.floor(chunk.length / 2)]);
  return (
    <XStack aria-hidden>
      {labelledPeriods.map(({ startDate, isCurrent }) => (
        <Text
          key={startDate.getTime()}
          variant="label"
          isMuted={!isCurrent}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={styles.label}
        >
          {format(startDate, datePattern)}
        </Text>
      ))}
    </XStack>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
