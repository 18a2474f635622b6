import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import type { Size } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { type Cell, findNote } from '@/lib/groove/edit-groove';
import type { GridColumn } from '@/lib/groove/grid-pages';
import { getBarTicks, getMsPerTick, type Groove, GROOVE_ROWS, type GrooveRow } from '@/lib/groove/groove';
import { clamp } from '@/lib/math';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

import { BeatHeader } from './beat-header';
import { getGridLayout, getRowHeight, PHONE_ROWS } from './grid-layout';
import { GridPlayhead } from './grid-playhead';
import { StepRow } from './step-row';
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
        <BeatHeader columns={columns} onPress={onOpenBeat} />
      </View>
      <ScrollView bounces={false} overScrollMode="never">
        <GestureDetector gesture={paintGesture} touchAction="pan-y">
          <View collapsable={false}>
            {rows.map((row) => (
              <StepRow
                key={row}
                row={row}
                barIndex={barIndex}
                columns={columns}
                notes={columns.map(({ beatIndex, tick }) => findNote(groove, { barIndex, beatIndex, tick, row }))}
                height={rowHeight}
                labelWidth={labelWidth}
                onPress={toggleCell}
                onLongPress={onOpenCell}
              />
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
