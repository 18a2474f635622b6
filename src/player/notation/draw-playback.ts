// The canvas is scaled to staff spaces, with its origin at the left end of the top staff line.
import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import { drawRoundedRect } from '@/components/ui/drawing';
import type { NoteGrades } from '@/lib/engine/grades';
import { NOTEHEAD_WIDTH } from '@/lib/notation/metrics';
import {
  findGlyphsInRange,
  getGlyphNoteIndices,
  getNoteheadGrade,
  getRepeatedStrokes,
  getStrokeGrade,
} from '@/lib/notation/playhead';

import { drawGlyph } from './draw-notation';
import type { NotationStyle } from './notation-style';
import type { RecordedSystem } from './record-system';

export const PLAYHEAD_WIDTH = 2.3;
export const PLAYHEAD_OVERHANG = 0.55;
const PLAYHEAD_RADIUS = 0.8;
/** From the bottom of the music to the centre of a miss mark or a stroke's dot. */
const MARK_OFFSET_Y = 0.6;
const MISS_MARK = { width: 0.76, scale: 0.65 };
const STROKE_DOT_RADIUS = 0.32;
const CLIP_HEIGHT = 100;
const CLIP_INTERSECT = ClipOp.Intersect;

/** The x range of a system to draw, and the judgements to show in it. */
type MusicRange = { left: number; right: number; grades: NoteGrades; timeMs: number; passIndex: number };

export function clipToRange(canvas: SkCanvas, left: number, right: number): void {
  'worklet';
  canvas.clipRect({ x: left, y: -CLIP_HEIGHT / 2, width: right - left, height: CLIP_HEIGHT }, CLIP_INTERSECT, false);
}

function drawMissMark(canvas: SkCanvas, centerX: number, y: number, { fonts, paints }: NotationStyle): void {
  'worklet';
  const { width, scale } = MISS_MARK;
  drawGlyph(canvas, { name: 'noteheadTriangleUpBlack', x: centerX - width / 2, y, scale }, fonts.music, paints.miss);
}

/** A bar-repeat mark has no noteheads, so each of its judged strokes is a dot or a miss mark below the staff. */
function drawBarRepeatGrades(canvas: SkCanvas, system: RecordedSystem, range: MusicRange, style: NotationStyle): void {
  'worklet';
  const y = system.musicBottom + MARK_OFFSET_Y;
  for (const playings of system.barRepeats) {
    for (const stroke of getRepeatedStrokes(playings, range.timeMs)) {
      const grade = getStrokeGrade(range.grades, stroke, range.passIndex);
      if (grade === 'miss') drawMissMark(canvas, stroke.x, y, style);
      else if (grade) canvas.drawCircle(stroke.x, y, STROKE_DOT_RADIUS, style.paints[grade]);
    }
  }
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
      drawMissMark(canvas, glyph.x + NOTEHEAD_WIDTH / 2, system.musicBottom + MARK_OFFSET_Y, style);
    });
  }
  drawBarRepeatGrades(canvas, system, range, style);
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
