import { useMemo, useState } from 'react';

import type { JamKit, PresetId } from '@/lib/jam/jam-layout';
import { addKitPad, moveKitPad, placeKit, removeKitPad, setKitPadVoice } from '@/lib/jam/pad-edits';
import { applyHandedness, type PlacedPad, type StageSize } from '@/lib/jam/pad-geometry';
import type { DrumVoice } from '@/lib/score/voices';
import { usePlayerOptionsStore } from '@/stores/player-options-store';

import { updateJamLayout, useJamLayoutStore } from '../jam-stores';

export type KitEditor = {
  stage: StageSize;
  pads: readonly PlacedPad[];
  presetId: PresetId;
  isEdited: boolean;
  canUndo: boolean;
  selectedIndex: number | null;
  selectPad: (index: number) => void;
  /** Stores the position and size of `pad`. */
  movePad: (index: number, pad: PlacedPad) => void;
  setPadVoice: (index: number, voice: DrumVoice) => void;
  addPad: (voice: DrumVoice) => void;
  removePad: (index: number) => void;
  applyPreset: (presetId: PresetId) => void;
  undoEdit: () => void;
};

/** Places the stored layout on `stage` and edits it. Each edit is saved at once. Null until `stage` is measured. */
export function useKitEditor(stage: StageSize | null): KitEditor | null {
  const { id, pads: basePads, padEdits } = useJamLayoutStore();
  const isLeftHanded = usePlayerOptionsStore((options) => options.isLeftHanded);
  const [undoStack, setUndoStack] = useState<JamKit[]>([]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const pads = useMemo(
    () =>
      stage &&
      placeKit({ id, pads: basePads, padEdits }, stage).map((pad) => applyHandedness(pad, stage, isLeftHanded)),
    [id, basePads, padEdits, stage, isLeftHanded],
  );
  if (!stage || !pads) return null;

  // Two fingers can end their drags before the next render, so the current kit comes from the store.
  const editKit = (edit: (kit: JamKit) => JamKit): void => {
    const layout = useJamLayoutStore.getState();
    const kit = { id: layout.id, pads: layout.pads, padEdits: layout.padEdits };
    setUndoStack((stack) => [...stack, kit]);
    updateJamLayout(edit(kit));
  };

  return {
    stage,
    pads,
    presetId: id,
    isEdited: basePads.length > 0 || padEdits.length > 0,
    canUndo: undoStack.length > 0,
    selectedIndex,
    selectPad: setSelectedIndex,
    movePad: (index, pad) => editKit((kit) => moveKitPad(kit, index, applyHandedness(pad, stage, isLeftHanded), stage)),
    setPadVoice: (index, voice) => editKit((kit) => setKitPadVoice(kit, index, voice, stage)),
    addPad: (voice) => {
      editKit((kit) => addKitPad(kit, voice, stage));
      setSelectedIndex(pads.length);
    },
    removePad: (index) => {
      setSelectedIndex(null);
      editKit((kit) => removeKitPad(kit, index, stage));
    },
    applyPreset: (presetId) => {
      setSelectedIndex(null);
      editKit(() => ({ id: presetId, pads: [], padEdits: [] }));
    },
    undoEdit: () => {
      setSelectedIndex(null);
      setUndoStack(undoStack.slice(0, -1));
      updateJamLayout(undoStack[undoStack.length - 1]);
    },
  };
}
