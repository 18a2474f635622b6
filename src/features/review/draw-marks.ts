// The canvas is scaled to staff spaces, with its origin at the left end of the top staff line.
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { parseSvgPath } from '@/components/progress/svg-paths';
import { createFillPaint, createStrokePaint, drawRoundedRect } from '@/components/ui/drawing';
import { applyOpacity, type ThemeColors } from '@/constants/colors';
import { GOOD_WINDOW_MS, type HitGrade } from '@/lib/engine/grades';
import { clamp } from '@/lib/math';
import type { EngravedSystem } from '@/lib/notation/layout-types';
import { findNoteMark, type MarkIndex, type PlacedMark, placeMarks } from '@/lib/takes/place-marks';
import type { TakeMark } from '@/lib/takes/take-pass';
import { drawGlyph } from '@/player/notation/draw-notation';
import type { NotationStyle } from '@/player/notation/notation-style';

/** A nearer hit counts as on the note and gets no pointer. */
const MIN_POINTER_ERROR_MS = 15;
/** The pointer's base is this far from the centre of the notehead, plus `POINTER_TRAVEL` at the edge of the Good window. */
const POINTER_OFFSET = 0.6;
const POINTER_TRAVEL = 0.3;
const POINTER_SIZES: Record<HitGrade, number> = { perfect: 0.5, good: 0.75, miss: 0.75 };
const MISS_BOX_RADIUS = 0.85;
const STRAY_RADIUS = 0.5;
const SELECTION_RADIUS = 1.5;

export type MarkScene = { markIndex: MarkIndex; barCount: number; selectedMark: TakeMark | null; colors: ThemeColors };

/** Draws a triangle beside the notehead that points the way of the error: left when early. */
function drawPointer(canvas: SkCanvas, { x, y }: PlacedMark, errorMs: number, size: number, paint: SkPaint): void {
  const direction = Math.sign(errorMs);
  const baseX = x + direction * POINTER_OFFSET + POINTER_TRAVEL * clamp(errorMs / GOOD_WINDOW_MS, -1.5, 1.5);
  const halfHeight = 0.6 * size;
  canvas.drawPath(
    parseSvgPath(`M${baseX} ${y - halfHeight}V${y + halfHeight}L${baseX + direction * size} ${y}Z`),
    paint,
  );
}

function drawStray(canvas: SkCanvas, x: number, y: number, paint: SkPaint): void {
  canvas.drawLine(x - STRAY_RADIUS, y, x + STRAY_RADIUS, y, paint);
  canvas.drawLine(x, y - STRAY_RADIUS, x, y + STRAY_RADIUS, paint);
}

/** Draws the noteheads in the colours of their grades, with a shape for each fault. */
export function drawMarks(
  canvas: SkCanvas,
  system: EngravedSystem,
  { fonts, paints }: NotationStyle,
  scene: MarkScene,
): void {
  const { markIndex, barCount, selectedMark, colors } = scene;
  const boxPaint = createStrokePaint(colors.miss, 0.14);
  const strayPaint = createStrokePaint(colors.miss, 0.28);
  const placedMarks = placeMarks(system, markIndex, barCount);

  for (const { x, y } of placedMarks.filter(({ mark }) => mark === selectedMark)) {
    canvas.drawCircle(x, y, SELECTION_RADIUS, createFillPaint(applyOpacity(colors.primary, 0.25)));
    canvas.drawCircle(x, y, SELECTION_RADIUS, createStrokePaint(colors.primary, 0.16));
  }
  for (const glyph of system.gradedGlyphs) {
    const mark = findNoteMark(markIndex, glyph.noteIndices);
    drawGlyph(canvas, glyph, fonts.music, mark?.kind === 'note' ? paints[mark.judgement.grade] : paints.muted);
  }
  for (const placedMark of placedMarks) {
    const { mark, x, y, wrongHitY } = placedMark;
    if (mark.kind === 'stray') {
      drawStray(canvas, x, y, strayPaint);
      continue;
    }
    const { grade, errorMs } = mark.judgement;
    if (errorMs !== null && Math.abs(errorMs) >= MIN_POINTER_ERROR_MS) {
      drawPointer(canvas, placedMark, errorMs, POINTER_SIZES[grade], paints[grade]);
    }
    if (grade !== 'miss') continue;
    const box = {
      x: x - MISS_BOX_RADIUS,
      y: y - MISS_BOX_RADIUS,
      width: 2 * MISS_BOX_RADIUS,
      height: 2 * MISS_BOX_RADIUS,
    };
    drawRoundedRect(canvas, box, 0.25, boxPaint);
    // Beside the chord, because the wrong drum's line can pass through the box or another notehead.
    if (wrongHitY !== null) drawStray(canvas, x + MISS_BOX_RADIUS + 1.5 * STRAY_RADIUS, wrongHitY, strayPaint);
  }
}
