import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/text';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { type Cell, findNote } from '@/lib/groove/edit-groove';
import type { GridColumn } from '@/lib/groove/grid-pages';
import { getBarTicks, getMsPerTick, getRowLane, type Groove, GROOVE_ROWS, type GrooveRow } from '@/lib/groove/groove';
import { clamp } from '@/lib/math';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

import { ROW_LABELS } from '../labels';
import { BeatHeader } from './beat-header';
import { getGridLayout, getRowHeight, PHONE_ROWS, ROW_CAPTION_HEIGHT } from './grid-layout';
import { GridPlayhead } from './grid-playhead';
import { StepCell } from './step-cell';
import { useCellEditing } from './use-cell-editing';

type StepGridProps = {
  session: PracticeSession;
  groove: Groove;
  barIndex: number;
  columns: readonly GridColumn[];
  size: Size;
  onOpenBeat: (beatIndex: number) => void;
  onOpenCell: (cell: Cell) => void;
};

/** One page of one bar: a row for each drum and a column for each step. */
export function StepGrid({
  session,
  groove,
  barIndex,
  columns,
  size,
  onOpenBeat,
  onOpenCell,
}: StepGridProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const isPlaying = useSessionState(session, ({ status }) => status === 'playing');
  const rows: readonly GrooveRow[] = isTablet ? GROOVE_ROWS : PHONE_ROWS;
  const { labelWidth } = getGridLayout(size.width);
  const columnWidth = (size.width - labelWidth) / columns.length;
  const hasCaptions = labelWidth === 0;
  const rowHeight = getRowHeight(size.height - TOUCH_TARGET_SIZE, rows.length, hasCaptions);

  const { toggleCell, paintGesture } = useCellEditing((origin, x) => {
    const row = rows[clamp(Math.floor(origin.y / rowHeight), 0, rows.length - 1)];
    const [firstIndex, lastIndex] = [Math.min(origin.x, x), Math.max(origin.x, x)].map((edgeX) =>
      clamp(Math.floor((edgeX - labelWidth) / columnWidth), 0, columns.length - 1),
    );
    return columns.slice(firstIndex, lastIndex + 1).map(({ beatIndex, tick }) => ({ barIndex, beatIndex, tick, row }));
  });

  const lastColumn = columns[columns.length - 1];
  const boundariesMs = [...columns.map(({ barTick }) => barTick), lastColumn.barTick + lastColumn.tickCount].map(
    (barTick) => (barIndex * getBarTicks(groove.meter) + barTick) * getMsPerTick(groove),
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={{ marginLeft: labelWidth }}>
        <BeatHeader bar={groove.bars[barIndex]} columns={columns} onPress={onOpenBeat} />
      </View>
      <ScrollView bounces={false} overScrollMode="never">
        <GestureDetector gesture={paintGesture} touchAction="pan-y">
          <View collapsable={false}>
            {rows.map((row) => (
              <View key={row} style={[styles.row, { height: rowHeight }]}>
                <Text
                  variant={hasCaptions ? 'label' : 'body'}
                  weight="bold"
                  color={colors.lanes[getRowLane(row)]}
                  allowFontScaling={false}
                  style={hasCaptions ? styles.caption : [styles.label, { width: labelWidth }]}
                >
                  {ROW_LABELS[row]}
                </Text>
                {columns.map(({ beatIndex, tick, tickCount }, columnIndex) => {
                  const cell = { barIndex, beatIndex, tick, row };
                  return (
                    <StepCell
                      key={columnIndex}
                      {...cell}
                      stepNumber={tick / tickCount + 1}
                      note={findNote(groove, cell)}
                      topInset={hasCaptions ? ROW_CAPTION_HEIGHT : 0}
                      onPress={toggleCell}
                      onLongPress={onOpenCell}
                    />
                  );
                })}
              </View>
            ))}
            {isPlaying && (
              <GridPlayhead
                position={session.position}
                boundariesMs={boundariesMs}
                left={labelWidth}
                columnWidth={columnWidth}
              />
            )}
          </View>
        </GestureDetector>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', width: '100%' },
  label: { alignSelf: 'center', userSelect: 'none' },
  caption: { position: 'absolute', top: 5, left: 6, lineHeight: 12, userSelect: 'none' },
});
