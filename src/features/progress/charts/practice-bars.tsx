import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import type { Period } from '@/lib/progress/trends';

/** With more periods than this, the bars are too narrow for the larger corner radius. */
const MAX_WIDE_BAR_COUNT = 12;

/** Returns a maximum at which both the top and the middle of the axis are round numbers. */
export function getPracticeAxisMaxMs(periods: readonly Period[]): number {
  const longestMs = Math.max(1, ...periods.map(({ practiceMs }) => practiceMs));
  const stepMs = longestMs > 90 * millisecondsInMinute ? 2 * millisecondsInHour : 10 * millisecondsInMinute;
  return Math.ceil(longestMs / stepMs) * stepMs;
}

/** Fills its parent with one bar per period. It uses views, so that Home needs no Skia. */
export function PracticeBars({ periods }: { periods: readonly Period[] }): ReactElement {
  const colors = useColors();
  const axisMaxMs = getPracticeAxisMaxMs(periods);
  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      {periods.map(({ startDate, practiceMs, isCurrent }) => {
        const practiceColor = isCurrent ? colors.primary : applyOpacity(colors.primary, 0.45);
        return (
          <View
            key={startDate.getTime()}
            style={[
              styles.bar,
              {
                width: `${76 / periods.length}%`,
                height: `${(100 * practiceMs) / axisMaxMs}%`,
                borderRadius: periods.length > MAX_WIDE_BAR_COUNT ? 3 : 7,
                backgroundColor: practiceMs > 0 ? practiceColor : colors.surfaceRaised,
              },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
  bar: { minHeight: 5, maxWidth: 44 },
});
