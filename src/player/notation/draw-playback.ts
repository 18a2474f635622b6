// The canvas is scaled to staff spaces, with its origin at the left end of the top staff line.
import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import { drawRoundedRect } from '@/components/ui/drawing';
import type { NoteGrades } from '@/lib/engine/grades';
import { findGlyphsInRange, getGlyphNoteIndices, getNoteheadGrade } from '@/lib/notation/playhead';

import { drawGlyph } from './draw-notation';
import type { NotationStyle } from './notation-style';
import type { RecordedSystem } from './record-system';

export const PLAYHEAD_WIDTH = 2.3;
export const PLAYHEAD_OVERHANG = 0.55;
const PLAYHEAD_RADIUS = 0.8;
const MISS_MARK = { offsetX: 0.21, offsetY: 0.6, scale: 0.65 };
const CLIP_HEIGHT = 100;
const CLIP_INTERSECT = ClipOp.Intersect;

/** The x range of a system to draw, and the judgements to show in it. */
type MusicRange = { left: number; right: number; grades: NoteGrades; timeMs: number; passIndex: number };

export function clipToRange(canvas: SkCanvas, left: number, right: number): void {
  'worklet';
  canvas.clipRect({ x: left, y: -CLIP_HEIGHT / 2, width: right - left, height: CLIP_HEIGHT }, CLIP_INTERSECT, false);
}

/** Draws the notes in `range`, each in the colour of its grade. A miss also gets a triangle below the staff. */
export function drawGradedMusic(
  canvas: SkCanvas,
  system: RecordedSystem,
  range: MusicRange,
  style: NotationStyle,
): void {
  'worklet';
  if (range.right <= range.left) return;
  const { fonts, paints } = style;
  const glyphs = findGlyphsInRange(system.gradedGlyphs, range.left, range.right);
  const grades = glyphs.map((glyph) =>
    getNoteheadGrade(range.grades, getGlyphNoteIndices(glyph, range.timeMs), range.passIndex),
  );
  canvas.save();
  clipToRange(canvas, range.left, range.right);
  canvas.drawPicture(system.musicPicture);
  if (grades.every((grade) => grade === null)) {
    canvas.drawPicture(system.ungradedPicture);
  } else {
    glyphs.forEach((glyph, index) => {
      drawGlyph(canvas, glyph, fonts.music, paints[grades[index] ?? glyph.lane ?? 'muted']);
      if (grades[index] !== 'miss' || glyph.name === 'articAccentAbove') return;
      const { offsetX, offsetY, scale } = MISS_MARK;
      const y = system.musicBottom + offsetY;
      drawGlyph(canvas, { name: 'noteheadTriangleUpBlack', x: glyph.x + offsetX, y, scale }, fonts.music, paints.miss);
    });
  }
  canvas.restore();
}

/** Draws the playhead around the music from `top` to `bottom`, centred on `x`. */
export function drawPlayhead(
  canvas: SkCanvas,
  x: number,
  top: number,
  bottom: number,
  { paints }: NotationStyle,
): void {
  'worklet';
  const height = bottom - top + 2 * PLAYHEAD_OVERHANG;
  const rect = { x: x - PLAYHEAD_WIDTH / 2, y: top - PLAYHEAD_OVERHANG, width: PLAYHEAD_WIDTH, height };
  drawRoundedRect(canvas, rect, PLAYHEAD_RADIUS, paints.playhead);
  drawRoundedRect(canvas, rect, PLAYHEAD_RADIUS, paints.playheadOutline);
}
