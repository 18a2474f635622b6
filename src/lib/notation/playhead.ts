import type { Anchor, BarBounds, BarRepeatPlaying, GradedGlyph, RepeatedStroke } from './layout-types';
import { findFloorIndex, findLowerBound } from '../binary-search';
import { getNoteGrade, type HitGrade, type NoteGrades } from '../engine/grades';
import { clamp } from '../math';

/** Share of a scrolling strip that is behind the playhead. */
const STRIP_PLAYHEAD_SHARE = 0.22;

/** Glyphs are ordered by column, and their x varies by less than this within one. */
const COLUMN_SPREAD = 5;

/** Returns the last anchor that the playhead has reached, or the first one. */
export function findAnchorIndex(anchors: readonly Anchor[], timeMs: number): number {
  'worklet';
  return findFloorIndex(anchors, timeMs, (anchor) => anchor.timeMs);
}

export function getPlayheadX(anchors: readonly Anchor[], timeMs: number): number {
  'worklet';
  const index = findAnchorIndex(anchors, timeMs);
  const anchor = anchors[index];
  if (index === anchors.length - 1) return anchor.x;
  const next = anchors[index + 1];
  return anchor.x + (next.x - anchor.x) * clamp((timeMs - anchor.timeMs) / (next.timeMs - anchor.timeMs), 0, 1);
}

/** Returns the bar of a system that the playhead is in, or null. It stays in the last of `barCount` bars. */
export function findBarAtTime(bars: readonly BarBounds[], timeMs: number, barCount: number): BarBounds | null {
  'worklet';
  const bar = bars[findFloorIndex(bars, timeMs, ({ startMs }) => startMs)];
  return timeMs >= bar.startMs && (timeMs < bar.endMs || bar.barIndex === barCount - 1) ? bar : null;
}

/** Returns the x up to which sight-reading shows the music of a system at `timeMs`. */
export function getRevealedWidth(bars: readonly BarBounds[], timeMs: number): number {
  'worklet';
  let width = 0;
  for (let index = 0; index < bars.length && bars[index].revealMs <= timeMs; index++) {
    width = Math.max(width, bars[index].right);
  }
  return width;
}

/** Returns the glyphs that can be visible between `left` and `right`. */
export function findGlyphsInRange(glyphs: readonly GradedGlyph[], left: number, right: number): GradedGlyph[] {
  'worklet';
  return glyphs.slice(
    findLowerBound(glyphs, left - COLUMN_SPREAD, (glyph) => glyph.x),
    findLowerBound(glyphs, right + COLUMN_SPREAD, (glyph) => glyph.x),
  );
}

/** Returns the notes that `glyph` represents at `timeMs`, which in a chart depend on the pass. */
export function getGlyphNoteIndices({ noteIndices, repeats }: GradedGlyph, timeMs: number): number[] {
  'worklet';
  if (!repeats || timeMs < repeats[0].startMs) return noteIndices;
  return repeats[findFloorIndex(repeats, timeMs, ({ startMs }) => startMs)].noteIndices;
}

/** Returns the best grade among the notes of one notehead, or null while none is judged. */
export function getNoteheadGrade(
  grades: NoteGrades,
  noteIndices: readonly number[],
  passIndex: number,
): HitGrade | null {
  'worklet';
  let best: HitGrade | null = null;
  for (let index = 0; index < noteIndices.length; index++) {
    const grade = getNoteGrade(grades, noteIndices[index], passIndex);
    if (grade === 'perfect') return grade;
    if (grade === 'good' || best === null) best = grade;
  }
  return best;
}

/** Returns the strokes that a bar-repeat mark represents at `timeMs`. */
export function getRepeatedStrokes(playings: readonly BarRepeatPlaying[], timeMs: number): RepeatedStroke[] {
  'worklet';
  return playings[findFloorIndex(playings, timeMs, ({ startMs }) => startMs)].strokes;
}

/** Returns the worst grade among the notes of `stroke`, or null while none is judged. */
export function getStrokeGrade(
  grades: NoteGrades,
  { noteIndices }: RepeatedStroke,
  passIndex: number,
): HitGrade | null {
  'worklet';
  let worst: HitGrade | null = null;
  for (let index = 0; index < noteIndices.length; index++) {
    const grade = getNoteGrade(grades, noteIndices[index], passIndex);
    if (grade === 'miss') return grade;
    if (grade === 'good' || worst === null) worst = grade;
  }
  return worst;
}

type StripViewport = {
  /** The clef and time signature stay in place up to this x, and the music scrolls behind them. */
  musicLeft: number;
  viewWidth: number;
  lineWidth: number;
  isLooping: boolean;
};

/** Returns how far a strip is scrolled. A loop has no end, and no start after its first pass. */
export function getStripScrollX(viewport: StripViewport, playheadX: number, passIndex: number): number {
  'worklet';
  const { musicLeft, viewWidth, lineWidth, isLooping } = viewport;
  const scrollX = playheadX - musicLeft - STRIP_PLAYHEAD_SHARE * (viewWidth - musicLeft);
  if (!isLooping) return clamp(scrollX, 0, lineWidth - viewWidth);
  return passIndex === 0 ? Math.max(0, scrollX) : scrollX;
}
