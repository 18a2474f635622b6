import { findNoteValue, HALF, QUARTER, WHOLE } from './durations';
import type { GlyphName } from './glyphs';
import type { Notehead, RhythmBar, RhythmEvent } from './rhythm-types';
import { insertNotehead } from './write-beat';
import type { Bar } from '../score/score';

/** The half-note and whole-note forms of a notehead. A notehead without them is tied instead. */
export const HOLLOW_NOTEHEADS: Partial<Record<GlyphName, { half: GlyphName; whole: GlyphName }>> = {
  noteheadBlack: { half: 'noteheadHalf', whole: 'noteheadWhole' },
  noteheadXBlack: { half: 'noteheadXHalf', whole: 'noteheadXWhole' },
};

export function hasSustainedNote({ noteheads }: { noteheads: readonly Notehead[] }): boolean {
  for (let index = 0; index < noteheads.length; index++) {
    const { note } = noteheads[index];
    if (note.tieEndTick !== undefined || note.rollEndMs !== undefined) return true;
  }
  return false;
}

/**
 * Adds a tied notehead to each rest during a roll, and to each event during a sustained note. Returns the last
 * chord, for the next bar.
 */
export function continueSustainedNotes(bar: Bar, rhythmBar: RhythmBar, previousChord: Notehead[]): Notehead[] {
  const { length, events } = rhythmBar;
  let chord = previousChord;
  let hasTie = false;
  for (let index = 0; index < events.length; index++) {
    const { position, duration, noteheads } = events[index];
    const isRest = noteheads.length === 0;
    for (let headIndex = 0; headIndex < chord.length; headIndex++) {
      const { note, symbol } = chord[headIndex];
      if (note.tieEndTick === undefined && (note.rollEndMs === undefined || !isRest)) continue;
      if (!isSustainedAt(note, bar, (position + duration / 2) / length)) continue;
      if (noteheads.some((other) => other.symbol.instrumentMask === symbol.instrumentMask)) continue;
      insertNotehead(noteheads, { note, symbol, noteIndices: [], isTied: true, extraStrokeCount: 0 });
      hasTie = true;
    }
    chord = noteheads;
  }
  if (hasTie) mergeTiedNotes(rhythmBar);
  return chord;
}

function isSustainedAt(note: Notehead['note'], bar: Bar, barFraction: number): boolean {
  const { tieEndTick, ornament, rollStrokeMs, rollEndMs = -Infinity } = note;
  if (tieEndTick !== undefined) return tieEndTick > bar.startTick + barFraction * (bar.endTick - bar.startTick);
  const timeMs = bar.startMs + barFraction * (bar.endMs - bar.startMs);
  return (ornament === 'buzz' || rollStrokeMs !== undefined) && rollEndMs > timeMs;
}

/** Replaces tied notes by one dotted quarter, half or whole note where that keeps the beats visible. */
function mergeTiedNotes({ length, events }: RhythmBar): void {
  for (let index = 0; index < events.length; index++) {
    const event = events[index];
    if (event.duration < QUARTER || event.tuplet || !event.noteheads.every(canLengthen)) continue;
    let endIndex = index + 1;
    while (endIndex < events.length && isContinuation(event, events[endIndex])) endIndex++;
    for (; endIndex > index + 1; endIndex--) {
      const last = events[endIndex - 1];
      const duration = last.position + last.duration - event.position;
      if (!isReadableDuration(event, duration, length)) continue;
      events.splice(index, endIndex - index, { ...event, duration, value: findNoteValue(duration) });
      break;
    }
  }
}

function canLengthen({ note, symbol }: Notehead): boolean {
  return note.tieEndTick !== undefined && symbol.glyph in HOLLOW_NOTEHEADS;
}

function isContinuation(event: RhythmEvent, { noteheads, tuplet }: RhythmEvent): boolean {
  const hasSameNotes = noteheads.length > 0 && noteheads.length === event.noteheads.length;
  return hasSameNotes && !tuplet && noteheads.every(({ isTied }) => isTied);
}

function isReadableDuration(event: RhythmEvent, duration: number, barLength: number): boolean {
  const hidesMiddleOfBar =
    barLength === WHOLE && event.position > 0 && event.position < HALF && event.position + duration > HALF;
  const splitsDottedBeat = event.value.isDotted && duration % event.duration !== 0;
  return findNoteValue(duration).duration === duration && !hidesMiddleOfBar && !splitsDottedBeat;
}
