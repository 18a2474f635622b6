import { create } from 'zustand';

import type { Groove } from '@/lib/groove/groove';
import { useGrooveDraftStore } from '@/stores/grooves/groove-draft-store';

const MAX_UNDO_COUNT = 200;

/** The grid shows the page of the bar that contains `barTick`. */
type Selection = { barIndex: number; barTick: number };

type Snapshot = { groove: Groove; selection: Selection };

type EditorState = {
  selection: Selection;
  undoStack: Snapshot[];
  redoStack: Snapshot[];
  /** The `mergeKey` of the latest edit. */
  mergeKey: object | string | null;
};

export const useEditorStore = create<EditorState>(() => ({
  selection: { barIndex: 0, barTick: 0 },
  undoStack: [],
  redoStack: [],
  mergeKey: null,
}));

export function resetEditor(): void {
  useEditorStore.setState(useEditorStore.getInitialState());
}

export function getGroove(): Groove {
  return useGrooveDraftStore.getState().groove;
}

function setGroove(groove: Groove): void {
  useGrooveDraftStore.setState({ groove, hasUnsavedChanges: true });
}

export function selectBar(barIndex: number, barTick = 0): void {
  useEditorStore.setState({ selection: { barIndex, barTick } });
}

/** Consecutive edits with the same `mergeKey`, such as those of one drag, are undone together. */
export function editGroove(applyEdit: (groove: Groove) => Groove, mergeKey: EditorState['mergeKey'] = null): void {
  const groove = getGroove();
  const editedGroove = applyEdit(groove);
  if (editedGroove === groove) return;
  useEditorStore.setState(({ undoStack, selection, mergeKey: previousKey }) => ({
    undoStack:
      mergeKey && mergeKey === previousKey ? undoStack : [...undoStack, { groove, selection }].slice(-MAX_UNDO_COUNT),
    redoStack: [],
    mergeKey,
  }));
  setGroove(editedGroove);
}

function restoreSnapshot(sourceName: 'undoStack' | 'redoStack', targetName: 'undoStack' | 'redoStack'): void {
  const state = useEditorStore.getState();
  const snapshot = state[sourceName].at(-1);
  if (!snapshot) return;
  useEditorStore.setState({
    [sourceName]: state[sourceName].slice(0, -1),
    [targetName]: [...state[targetName], { groove: getGroove(), selection: state.selection }],
    selection: snapshot.selection,
    mergeKey: null,
  });
  setGroove(snapshot.groove);
}

export function undoEdit(): void {
  restoreSnapshot('undoStack', 'redoStack');
}

export function redoEdit(): void {
  restoreSnapshot('redoStack', 'undoStack');
}
