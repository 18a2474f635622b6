import type { SkCanvas } from '@shopify/react-native-skia';

import { drawRoundedRect } from '@/components/ui/drawing';
import type { Size } from '@/hooks/use-measured-size';
import type { NoteGrades } from '@/lib/engine/grades';
import type { PlaybackPosition } from '@/lib/engine/timeline';
import type { PagePoint } from '@/lib/notation/layout-sheet';
import { findBarAtTime, getPlayheadX, getRevealedWidth } from '@/lib/notation/playhead';
import { isSystemVisible } from '@/lib/notation/sheet-scroll';
import type { BarRange } from '@/lib/score/score';

import { drawRestCounts, drawText } from './draw-notation';
import { drawGradedMusic, drawPlayhead, PLAYHEAD_OVERHANG, PLAYHEAD_WIDTH } from './draw-playback';
import type { NotationStyle } from './notation-style';
import type { RecordedSystem } from './record-system';

// In staff spaces.
const LOOP_OVERHANG = 1.1;
const LOOP_RADIUS = 0.6;

// In points, so that the handles keep their size at any zoom.
const HANDLE_RADIUS = 12;
const HANDLE_LABEL_SIZE = 13;

export type SheetScene = {
  /** The systems in and near the viewport. */
  systems: RecordedSystem[];
  /** The next line to play, which replaces the lines from page y `top` on. */
  preview: { system: RecordedSystem; top: number } | null;
  barCount: number;
  style: NotationStyle;
  size: Size;
  staffSpace: number;
  margin: number;
  loop: BarRange | null;
  loopHandles: PagePoint[];
  isReadOnly: boolean;
  isSightReading: boolean;
};

type SheetFrame = { position: PlaybackPosition; grades: NoteGrades; scrollY: number; pinchScale: number };

function drawLoopRange(
  canvas: SkCanvas,
  { bars, frame, musicTop, musicBottom }: RecordedSystem,
  { loop, loopHandles, style }: SheetScene,
): void {
  'worklet';
  if (!loop) return;
  let left = Infinity;
  let right = -Infinity;
  for (const bar of bars) {
    if (bar.barIndex < loop.startBar || bar.barIndex >= loop.endBar) continue;
    left = Math.min(left, bar.barIndex === loop.startBar ? loopHandles[0].x / frame.scale : bar.left);
    right = Math.max(right, bar.barIndex === loop.endBar - 1 ? loopHandles[1].x / frame.scale : bar.right);
  }
  if (right <= left) return;
  const y = musicTop - PLAYHEAD_OVERHANG;
  const height = musicBottom + LOOP_OVERHANG - y;
  drawRoundedRect(canvas, { x: left, y, width: right - left, height }, LOOP_RADIUS, style.paints.loop);
}

function drawLoopHandles(canvas: SkCanvas, { loopHandles, staffSpace, style }: SheetScene): void {
  'worklet';
  const size = HANDLE_LABEL_SIZE / staffSpace;
  loopHandles.forEach(({ x, y }, index) => {
    canvas.drawCircle(x, y, HANDLE_RADIUS / staffSpace, style.paints.handle);
    const label = { kind: 'label' as const, text: index === 0 ? 'A' : 'B', x, y: y + 0.36 * size, size };
    drawText(canvas, label, style.fonts.text, style.paints.handleLabel);
  });
}

function drawSystem(
  canvas: SkCanvas,
  system: RecordedSystem,
  scene: SheetScene,
  { position, grades }: SheetFrame,
): void {
  'worklet';
  const { frame } = system;
  const { timeMs, passIndex } = position;
  canvas.save();
  canvas.translate(0, frame.staffY);
  canvas.scale(frame.scale, frame.scale);
  drawLoopRange(canvas, system, scene);
  const currentBar = findBarAtTime(system.bars, timeMs, scene.barCount);
  if (currentBar) {
    const x = Math.min(getPlayheadX(system.anchors, timeMs), frame.width - PLAYHEAD_WIDTH / 2);
    drawPlayhead(canvas, x, system.musicTop, system.musicBottom, scene.style);
    if (currentBar.passText) drawText(canvas, currentBar.passText, scene.style.fonts.text, scene.style.paints.handle);
  }
  canvas.drawPicture(system.staffPicture);
  drawRestCounts(canvas, system.restCounts, currentBar, scene.style);
  const right = scene.isSightReading ? getRevealedWidth(system.bars, timeMs) : frame.width;
  drawGradedMusic(canvas, system, { left: 0, right, grades, timeMs, passIndex }, scene.style);
  canvas.restore();
}

function drawPreview(canvas: SkCanvas, scene: SheetScene, sheetFrame: SheetFrame): void {
  'worklet';
  if (!scene.preview) return;
  const { system, top } = scene.preview;
  const { timeMs, scrollTimeMs, passIndex } = sheetFrame.position;
  canvas.save();
  canvas.translate(0, top - system.frame.top);
  // No grade belongs to the next pass yet, so the line is drawn ungraded.
  drawSystem(canvas, system, scene, { ...sheetFrame, position: { timeMs, scrollTimeMs, passIndex: passIndex + 1 } });
  canvas.restore();
}

export function drawSheet(canvas: SkCanvas, scene: SheetScene, sheetFrame: SheetFrame): void {
  'worklet';
  const { size, margin } = scene;
  const { scrollY, pinchScale } = sheetFrame;
  const scale = scene.staffSpace * pinchScale;
  canvas.save();
  // A pinch magnifies about the top centre until its release reflows the page.
  canvas.translate(size.width / 2 + (margin - size.width / 2) * pinchScale, 0);
  canvas.scale(scale, scale);
  canvas.translate(0, -scrollY);
  const previewTop = scene.preview?.top ?? Infinity;
  for (const system of scene.systems) {
    if (system.frame.top >= previewTop) break;
    if (isSystemVisible(system.frame, scrollY, size.height / scale)) drawSystem(canvas, system, scene, sheetFrame);
  }
  drawPreview(canvas, scene, sheetFrame);
  if (!scene.isReadOnly) drawLoopHandles(canvas, scene);
  canvas.restore();
}
