import { useCallback, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

import { useServices } from '@/hooks/use-services';
import { type Cell, findNote, setNote } from '@/lib/groove/edit-groove';
import { getNoteVoice, type NoteMarks } from '@/lib/groove/groove';
import { useSettingsStore } from '@/stores/settings-store';

import { editGroove, getGroove } from '../editor-store';

const PAINT_THRESHOLD = 12;
const VELOCITIES = { ghost: 47, normal: 95, accent: 124 };

type Point = { x: number; y: number };

/** `isErasing` is null until the touch becomes a drag. */
type Drag = { origin: Point; isErasing: boolean | null };

/** Returns the function that writes a note and sounds it, or removes it when `marks` is null. */
export function useWriteNote(): (cell: Cell, marks: NoteMarks | null, mergeKey?: object) => void {
  const { audioOutput } = useServices();
  return useCallback(
    (cell, marks, mergeKey) => {
      if (marks && !useSettingsStore.getState().useKitSounds) {
        audioOutput.playDrum(getNoteVoice({ ...marks, row: cell.row }), VELOCITIES[marks.dynamic ?? 'normal']);
      }
      editGroove((groove) => setNote(groove, cell, marks), mergeKey);
    },
    [audioOutput],
  );
}

/**
 * A tap toggles a cell. A sideways drag paints its row, or erases when it starts on a note; a vertical one scrolls.
 * `getCells` returns the cells of the row at `origin`, from `origin` to `x`.
 */
export function useCellEditing(getCells: (origin: Point, x: number) => Cell[]): {
  toggleCell: (cell: Cell) => void;
  paintGesture: PanGesture;
} {
  const writeNote = useWriteNote();
  const [dragStore] = useState(() => createStore<Drag>(() => ({ origin: { x: 0, y: 0 }, isErasing: null })));

  const toggleCell = useCallback(
    (cell: Cell) => {
      // A short drag can end inside its first cell, which then also reports a press.
      if (dragStore.getState().isErasing === null) writeNote(cell, findNote(getGroove(), cell) ? null : {});
    },
    [dragStore, writeNote],
  );

  function paintCells({ x }: Point): void {
    const { origin } = dragStore.getState();
    const hasNote = (cell: Cell): boolean => findNote(getGroove(), cell) !== undefined;
    const isErasing = dragStore.getState().isErasing ?? hasNote(getCells(origin, origin.x)[0]);
    dragStore.setState({ isErasing });
    for (const cell of getCells(origin, x)) {
      if (hasNote(cell) === isErasing) writeNote(cell, isErasing ? null : {}, origin);
    }
  }

  const paintGesture = Gesture.Pan()
    .withTestId('grid-paint')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-PAINT_THRESHOLD, PAINT_THRESHOLD])
    .failOffsetY([-PAINT_THRESHOLD, PAINT_THRESHOLD])
    .onBegin(({ x, y }) => dragStore.setState({ origin: { x, y }, isErasing: null }))
    .onStart(paintCells)
    .onUpdate(paintCells)
    .onFinalize(() => setTimeout(() => dragStore.setState({ isErasing: null })));

  return { toggleCell, paintGesture };
}
