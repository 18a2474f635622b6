import type { SkCanvas } from '@shopify/react-native-skia';

import type { NoteGrades } from '@/lib/engine/grades';
import type { PlaybackPosition } from '@/lib/engine/timeline';
import { LABEL_BASELINE, LABEL_SIZE } from '@/lib/notation/metrics';
import { findAnchorIndex, getPlayheadX, getStripScrollX } from '@/lib/notation/playhead';
import type { BarRange } from '@/lib/score/score';

import { drawText } from './draw-notation';
import { clipToRange, drawGradedMusic, drawPlayhead, PLAYHEAD_WIDTH } from './draw-playback';
import type { NotationStyle } from './notation-style';
import type { RecordedSystem } from './record-system';

export type StripScene = {
  system: RecordedSystem;
  style: NotationStyle;
  /** Points per staff space. */
  staffSpace: number;
  /** In staff spaces. */
  viewWidth: number;
  loop: BarRange | null;
};

type StripFrame = { position: PlaybackPosition; grades: NoteGrades };

/** The part of the line from `left` to `right`, moved left by `scrollX`, with the grades of one loop pass. */
type StripPass = { left: number; right: number; scrollX: number; passIndex: number };

function drawPass(
  canvas: SkCanvas,
  { system, style, viewWidth }: StripScene,
  pass: StripPass,
  { position, grades }: StripFrame,
): void {
  'worklet';
  const left = Math.max(pass.left, pass.scrollX + system.bars[0].musicLeft);
  const right = Math.min(pass.right, pass.scrollX + viewWidth);
  if (right <= left) return;
  canvas.save();
  canvas.translate(-pass.scrollX, 0);
  clipToRange(canvas, left, right);
  canvas.drawPicture(system.staffPicture);
  drawGradedMusic(canvas, system, { left, right, grades, timeMs: position.timeMs, passIndex: pass.passIndex }, style);
  canvas.restore();
}

export function drawStrip(canvas: SkCanvas, scene: StripScene, stripFrame: StripFrame): void {
  'worklet';
  const { system, style, staffSpace, viewWidth, loop } = scene;
  const { frame, anchors, bars } = system;
  const { timeMs, passIndex } = stripFrame.position;
  const { musicLeft } = bars[0];
  const isScrolling = frame.width > viewWidth;
  const playheadX = getPlayheadX(anchors, timeMs);
  const viewport = { musicLeft, viewWidth, lineWidth: frame.width, isLooping: loop !== null };
  const scrollX = isScrolling ? getStripScrollX(viewport, playheadX, passIndex) : 0;

  canvas.save();
  canvas.scale(staffSpace, staffSpace);
  canvas.translate(0, frame.staffY);
  const visiblePlayheadX = Math.min(playheadX - scrollX, viewWidth - 0.55 * PLAYHEAD_WIDTH);
  drawPlayhead(canvas, visiblePlayheadX, system.musicTop, frame.bottom - frame.staffY, style);

  canvas.save();
  clipToRange(canvas, 0, musicLeft);
  canvas.drawPicture(system.staffPicture);
  canvas.restore();

  if (isScrolling && loop) {
    // The passes of a loop are laid end to end, so the notes after the loop point come into view in time.
    const left = bars[loop.startBar].musicLeft;
    const { right } = bars[loop.endBar - 1];
    const passCount = Math.ceil(viewWidth / (right - left));
    if (passIndex === 0) drawPass(canvas, scene, { left: 0, right: left, scrollX, passIndex }, stripFrame);
    for (let offset = passIndex === 0 ? 0 : -passCount; offset <= passCount; offset++) {
      const pass = { left, right, scrollX: scrollX - offset * (right - left), passIndex: passIndex + offset };
      drawPass(canvas, scene, pass, stripFrame);
    }
  } else {
    drawPass(canvas, scene, { left: 0, right: frame.width, scrollX, passIndex }, stripFrame);
  }

  const anchor = anchors[findAnchorIndex(anchors, timeMs)];
  const x = anchor.x - scrollX;
  if (anchor.label !== '' && x > musicLeft) {
    const label = { kind: 'label' as const, text: anchor.label, x, y: LABEL_BASELINE, size: LABEL_SIZE };
    drawText(canvas, label, style.fonts.text, style.paints.ink);
  }
  canvas.restore();
}
