import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { GridColumn } from '@/lib/groove/grid-pages';

import { GRID_LABELS } from '../labels';

type BeatHeaderProps = { columns: readonly GridColumn[]; onPress: (beatIndex: number) => void };

/** The count above each column. Each beat is a button that opens its options. */
export function BeatHeader({ columns, onPress }: BeatHeaderProps): ReactElement {
  const colors = useColors();
  const beatIndices = [...new Set(columns.map(({ beatIndex }) => beatIndex))];
  return (
    <View style={styles.row}>
      {beatIndices.map((beatIndex) => {
        const beatColumns = columns.filter((column) => column.beatIndex === beatIndex);
        const gridLabel = GRID_LABELS[beatColumns[0].grid];
        return (
          <Touchable
            key={beatIndex}
            aria-label={`Beat ${beatIndex + 1}, ${gridLabel}`}
            onPress={() => onPress(beatIndex)}
            style={[styles.beat, { flex: beatColumns.length }]}
          >
            <View style={[styles.gridLabel, { borderColor: colors.border }]}>
              <Text variant="label" isMuted allowFontScaling={false}>
                {gridLabel}
              </Text>
              <Icon name="chevron-down" size={12} color={colors.labelMuted} />
            </View>
            <View style={styles.row}>
              {beatColumns.map(({ tick, countLabel }) => (
                <Text
                  key={tick}
                  variant={tick === 0 ? 'body' : 'caption'}
                  weight={tick === 0 ? 'heavy' : 'medium'}
                  isMuted={tick > 0}
                  align="center"
                  allowFontScaling={false}
                  style={styles.count}
                >
                  {countLabel}
                </Text>
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', width: '100%' },
  beat: { height: TOUCH_TARGET_SIZE, justifyContent: 'space-between' },
  gridLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: 4,
    paddingBottom: 2,
    borderBottomWidth: 1,
  },
  count: { flex: 1 },
});
