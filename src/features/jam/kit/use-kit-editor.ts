import { useMemo, useState } from 'react';

import type { JamLayout, PresetId } from '@/lib/jam/jam-layout';
import { convertToRelativePad, type PlacedPad, type StageSize } from '@/lib/jam/pad-geometry';
import { placeNewPad } from '@/lib/jam/place-new-pad';
import { placeLayout } from '@/lib/jam/presets';
import type { DrumVoice } from '@/lib/score/voices';

import { updateJamLayout, useJamLayoutStore } from '../jam-stores';

type KitSnapshot = Pick<JamLayout, 'id' | 'pads'>;

export type KitEditor = {
  stage: StageSize;
  pads: readonly PlacedPad[];
  presetId: PresetId;
  isEdited: boolean;
  canUndo: boolean;
  selectedIndex: number | null;
  selectPad: (index: number) => void;
  updatePad: (index: number, changes: Partial<PlacedPad>) => void;
  addPad: (voice: DrumVoice) => void;
  removePad: (index: number) => void;
  applyPreset: (presetId: PresetId) => void;
  undoEdit: () => void;
};

/** Places the stored layout on `stage` and edits it. Each edit is saved at once. Null until `stage` is measured. */
export function useKitEditor(stage: StageSize | null): KitEditor | null {
  const { id, pads: storedPads } = useJamLayoutStore();
  const [undoStack, setUndoStack] = useState<KitSnapshot[]>([]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const pads = useMemo(() => stage && placeLayout({ id, pads: storedPads }, stage), [id, storedPads, stage]);
  if (!stage || !pads) return null;

  const commitSnapshot = (snapshot: KitSnapshot): void => {
    setUndoStack((stack) => [...stack, { id, pads: storedPads }]);
    updateJamLayout(snapshot);
  };

  // Two fingers can end their drags before the next render, so the current pads come from the store.
  const editPads = (edit: (currentPads: PlacedPad[]) => PlacedPad[]): void => {
    const editedPads = edit(placeLayout(useJamLayoutStore.getState(), stage));
    commitSnapshot({ id, pads: editedPads.map((pad) => convertToRelativePad(pad, stage)) });
  };

  return {
    stage,
    pads,
    presetId: id,
    isEdited: storedPads.length > 0,
    canUndo: undoStack.length > 0,
    selectedIndex,
    selectPad: setSelectedIndex,
    updatePad: (index, changes) => {
      editPads((currentPads) =>
        currentPads.map((pad, padIndex) => (padIndex === index ? { ...pad, ...changes } : pad)),
      );
    },
    addPad: (voice) => {
      editPads((currentPads) => [...currentPads, placeNewPad(voice, currentPads, stage)]);
      setSelectedIndex(pads.length);
    },
    removePad: (index) => {
      setSelectedIndex(null);
      editPads((currentPads) => currentPads.filter((_, padIndex) => padIndex !== index));
    },
    applyPreset: (presetId) => {
      setSelectedIndex(null);
      commitSnapshot({ id: presetId, pads: [] });
    },
    undoEdit: () => {
      setSelectedIndex(null);
      setUndoStack(undoStack.slice(0, -1));
      updateJamLayout(undoStack[undoStack.length - 1]);
    },
  };
}
