import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { Cell } from '@/lib/groove/edit-groove';
import type { GridColumn } from '@/lib/groove/grid-pages';
import { getRowLane, type GrooveRow, type NoteMarks } from '@/lib/groove/groove';

import { ROW_LABELS } from '../labels';
import { ROW_CAPTION_HEIGHT } from './grid-layout';
import { StepCell } from './step-cell';

type StepRowProps = {
  row: GrooveRow;
  barIndex: number;
  columns: readonly GridColumn[];
  /** One element per column. */
  notes: readonly (NoteMarks | undefined)[];
  height: number;
  /** At 0 the label is a caption above the cells. */
  labelWidth: number;
  onPress: (cell: Cell) => void;
  onLongPress: (cell: Cell) => void;
};

function arePropsEqual({ notes, ...props }: StepRowProps, { notes: nextNotes, ...nextProps }: StepRowProps): boolean {
  return shallow(props, nextProps) && shallow(notes, nextNotes);
}

/** Memoised on the elements of `notes`, so that an edit renders only its own row. */
export const StepRow = memo(function StepRow(props: StepRowProps): ReactElement {
  const { row, barIndex, columns, notes, height, labelWidth, onPress, onLongPress } = props;
  const colors = useColors();
  const hasCaption = labelWidth === 0;
  return (
    <View style={[styles.row, { height }]}>
      <Text
        variant={hasCaption ? 'label' : 'body'}
        weight="bold"
        color={colors.lanes[getRowLane(row)]}
        allowFontScaling={false}
        style={hasCaption ? styles.caption : [styles.label, { width: labelWidth }]}
      >
        {ROW_LABELS[row]}
      </Text>
      {columns.map(({ beatIndex, tick, tickCount }, columnIndex) => (
        <StepCell
          key={columnIndex}
          barIndex={barIndex}
          beatIndex={beatIndex}
          tick={tick}
          row={row}
          stepNumber={tick / tickCount + 1}
          note={notes[columnIndex]}
          topInset={hasCaption ? ROW_CAPTION_HEIGHT : 0}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      ))}
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', width: '100%' },
  label: { alignSelf: 'center', userSelect: 'none' },
  caption: { position: 'absolute', top: 5, left: 6, lineHeight: 12, userSelect: 'none' },
});
