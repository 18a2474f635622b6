import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { clamp } from '@/lib/math';

import type { ListedLogEntry } from './use-log-entries';

const LEVEL_BADGES = {
  info: { label: 'Info', colorName: 'labelMuted' },
  warn: { label: 'Warn', colorName: 'good' },
  error: { label: 'Error', colorName: 'miss' },
} as const;

/** Within this distance of the top, the list follows new entries. */
const FOLLOW_DISTANCE = 24;

type ColumnWidths = { time: number; level: number; source: number };

function useColumnWidths(): ColumnWidths {
  const scale = clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  return { time: 136 * scale, level: 56 * scale, source: 80 * scale };
}

/** On a narrow screen each message goes below the other columns. */
export function LogTable({ entries }: { entries: readonly ListedLogEntry[] }): ReactElement {
  const colors = useColors();
  const { insets, isWide } = useWindowLayout();
  const widths = useColumnWidths();
  return (
    <Card flex={1} padding={0} marginBottom={insets.bottom + SPACING.md} borderRadius={RADIUS.lg}>
      <View aria-hidden style={[styles.row, { borderColor: colors.border, backgroundColor: colors.surfaceRaised }]}>
        <Text variant="label" style={{ width: widths.time }}>
          Time
        </Text>
        <Text variant="label" style={{ width: widths.level }}>
          Level
        </Text>
        <Text variant="label" style={{ width: widths.source }}>
          Source
        </Text>
        {isWide && <Text variant="label">Message</Text>}
      </View>
      <VirtualList
        data={entries}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <LogRow entry={item} widths={widths} isWide={isWide} />}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: FOLLOW_DISTANCE }}
      />
    </Card>
  );
}

type LogRowProps = { entry: ListedLogEntry; widths: ColumnWidths; isWide: boolean };

function LogRow({ entry, widths, isWide }: LogRowProps): ReactElement {
  const colors = useColors();
  const { label, colorName } = LEVEL_BADGES[entry.level];
  return (
    <View accessible style={[styles.row, { borderColor: colors.border }]}>
      <View style={[styles.time, { width: widths.time }]}>
        <Text variant="label" isNumeric>
          {format(entry.ts, 'HH:mm:ss.SSS')}
        </Text>
        <Text variant="label" weight="medium" isMuted>
          {format(entry.ts, 'd MMM')}
        </Text>
      </View>
      <View style={[styles.level, { width: widths.level }]}>
        <Badge label={label} color={colors[colorName]} />
      </View>
      <Text variant="caption" isMuted style={{ width: widths.source }}>
        {entry.source}
      </Text>
      <Text variant="caption" style={isWide ? styles.messageColumn : styles.messageLine}>
        {entry.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
  },
  time: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  level: { alignItems: 'flex-start' },
  messageColumn: { flex: 1 },
  messageLine: { width: '100%' },
});
