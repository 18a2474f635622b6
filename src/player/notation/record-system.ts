import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { recordPicture } from '@/components/ui/drawing';
import { engraveSystem } from '@/lib/notation/engrave-system';
import type { EngravedSystem, MeasuredScore, SystemFrame } from '@/lib/notation/layout-types';

import { drawLayer, drawUngradedGlyphs } from './draw-notation';
import type { NotationStyle } from './notation-style';

/** A system whose unchanging parts are pictures, so that a frame replays each with one call. */
export type RecordedSystem = Omit<EngravedSystem, 'staff' | 'music'> & {
  frame: SystemFrame;
  staffPicture: SkPicture;
  musicPicture: SkPicture;
  ungradedPicture: SkPicture;
};

export type DrawNoteheads = (canvas: SkCanvas, system: EngravedSystem, style: NotationStyle) => void;

export function recordSystem(
  measured: MeasuredScore,
  frame: SystemFrame,
  style: NotationStyle,
  drawNoteheads: DrawNoteheads = drawUngradedGlyphs,
): RecordedSystem {
  const system = engraveSystem(measured, frame);
  const { staff, music, ...geometry } = system;
  return {
    ...geometry,
    frame,
    staffPicture: recordPicture((canvas) => drawLayer(canvas, staff, style)),
    musicPicture: recordPicture((canvas) => drawLayer(canvas, music, style)),
    ungradedPicture: recordPicture((canvas) => drawNoteheads(canvas, system, style)),
  };
}

type SystemRecorder = (frames: readonly SystemFrame[]) => RecordedSystem[];

/** Returns a function that records `frames`, reusing the systems of its previous call. */
export function createSystemRecorder(
  measured: MeasuredScore,
  style: NotationStyle,
  drawNoteheads?: DrawNoteheads,
): SystemRecorder {
  let recorded: RecordedSystem[] = [];
  return (frames) => {
    recorded = frames.map(
      (frame) =>
        recorded.find((system) => system.frame === frame) ?? recordSystem(measured, frame, style, drawNoteheads),
    );
    return recorded;
  };
}
