import type { JamKit, PadEdit, PadFrame } from './jam-layout';
import {
  convertToPadFrame,
  convertToRelativePad,
  hasStageShape,
  type PlacedPad,
  placePadFrame,
  type StageSize,
} from './pad-geometry';
import { placeNewPad, placePadNear } from './place-new-pad';
import { placeLayout } from './presets';
import type { DrumVoice } from '../score/voices';

function listPadEdits(kit: JamKit, stage: StageSize): PadEdit[] {
  if (kit.padEdits.length > 0) return kit.padEdits;
  return placeLayout(kit, stage).map(({ voice }, baseIndex) => ({ voice, baseIndex }));
}

/**
 * Places the base layout of `kit` with its `padEdits`. A pad that was moved on a stage of another shape
 * takes the nearest free position, so that the other pads stay where they are.
 */
export function placeKit(kit: JamKit, stage: StageSize): PlacedPad[] {
  const basePads = placeLayout(kit, stage);
  if (kit.padEdits.length === 0) return basePads;
  const pads = kit.padEdits.map((edit) =>
    'frame' in edit ? placePadFrame(edit.voice, edit.frame, stage) : { ...basePads[edit.baseIndex], voice: edit.voice },
  );
  const isFixed = kit.padEdits.map((edit) => !('frame' in edit) || hasStageShape(edit.frame, stage));
  const placedPads = pads.filter((_, index) => isFixed[index]);
  return pads.map((pad, index) => {
    if (isFixed[index]) return pad;
    const freePad = placePadNear(pad, placedPads, basePads, stage);
    placedPads.push(freePad);
    return freePad;
  });
}

/** Once the user has positioned most pads on one stage shape, that arrangement replaces the base layout. */
function applyPadEdits(kit: JamKit, padEdits: PadEdit[], stage: StageSize): JamKit {
  const editedKit = { id: kit.id, pads: kit.pads, padEdits };
  const positionedCount = padEdits.filter((edit) => 'frame' in edit && hasStageShape(edit.frame, stage)).length;
  if (positionedCount <= padEdits.length / 2) return editedKit;
  return { id: kit.id, pads: placeKit(editedKit, stage).map((pad) => convertToRelativePad(pad, stage)), padEdits: [] };
}

function createFrameEdit(pad: PlacedPad, stage: StageSize): { voice: DrumVoice; frame: PadFrame } {
  return { voice: pad.voice, frame: convertToPadFrame(pad, stage) };
}

export function moveKitPad(kit: JamKit, padIndex: number, pad: PlacedPad, stage: StageSize): JamKit {
  const padEdits = listPadEdits(kit, stage).map((edit, index) =>
    index === padIndex ? createFrameEdit(pad, stage) : edit,
  );
  return applyPadEdits(kit, padEdits, stage);
}

export function addKitPad(kit: JamKit, voice: DrumVoice, stage: StageSize): JamKit {
  const pad = placeNewPad(voice, placeKit(kit, stage), stage);
  return applyPadEdits(kit, [...listPadEdits(kit, stage), createFrameEdit(pad, stage)], stage);
}

export function setKitPadVoice(kit: JamKit, padIndex: number, voice: DrumVoice, stage: StageSize): JamKit {
  const padEdits = listPadEdits(kit, stage).map((edit, index) => (index === padIndex ? { ...edit, voice } : edit));
  return { ...kit, padEdits };
}

export function removeKitPad(kit: JamKit, padIndex: number, stage: StageSize): JamKit {
  return { ...kit, padEdits: listPadEdits(kit, stage).filter((_, index) => index !== padIndex) };
}
