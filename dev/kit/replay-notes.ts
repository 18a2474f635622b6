import { alignNotesToBars, getDueTimeMs } from '@/lib/engine/aligned-notes';
import { findChordIndex, groupChords } from '@/lib/engine/chords';
import { getScheduleWindows, visitEvents } from '@/lib/engine/schedule-sounds';
import { getStrokes, type Stroke } from '@/lib/engine/strokes';
import { convertToAudioTimeMs, type Segment } from '@/lib/engine/timeline';
import type { LaneId } from '@/lib/score/lanes';
import type { PracticeSession } from '@/player/session/practice-session';

import type { FakeMidiInput } from './fake-midi-input';

/** Longer than the lead of any grace stroke. */
const GRACE_MARGIN_MS = 100;

export type ReplayOptions = {
  /** Added to each timestamp before the app subtracts its calibrated latency. */
  offsetMs?: number;
  /** Applies `offsetMs` to this lane only. */
  offsetLane?: LaneId;
  /** Each note deviates by a reproducible amount of at most this size. */
  jitterMs?: number;
};

/** Returns a value from -1 to 1. Steps of the golden ratio spread successive notes evenly. */
function getJitterFactor(noteKey: number): number {
  return 2 * ((noteKey * 0.618033988749895 + 0.5) % 1) - 1;
}

/**
 * Plays the notes of `session` on the fake kit whenever it runs. Returns the function that stops it.
 * The session's own updates drive it, so however late a timer is, a stroke is sent before its note can expire.
 */
export function replayNotes(
  midiInput: FakeMidiInput,
  session: PracticeSession,
  { offsetMs = 0, offsetLane, jitterMs = 0 }: ReplayOptions = {},
): () => void {
  const notes = alignNotesToBars(session.score, session.notes);
  const chords = groupChords(notes);
  const marginMs = Math.abs(offsetMs) + Math.abs(jitterMs) + GRACE_MARGIN_MS;
  const queuedNoteKeys = new Set<number>();
  let queue: (Stroke & { audioTimeMs: number })[] = [];
  let previousUpdateMs = getAudioTimeMs();
  /** Notes that were due before the replay started are not played. */
  let earliestStrokeMs = previousUpdateMs;

  function getAudioTimeMs(): number {
    return performance.now() + session.getClockOffsetMs();
  }

  function getNoteKey({ passIndex }: Segment, noteIndex: number): number {
    return passIndex * notes.length + noteIndex;
  }

  /** Waits until the note's first stroke is due, because a tempo change can move the note before then. */
  function queueNoteIfDue(noteKey: number, strokes: Stroke[], noteTimeMs: number, nowMs: number): void {
    const firstStrokeMs = noteTimeMs + strokes[0].offsetMs;
    if (firstStrokeMs < earliestStrokeMs || firstStrokeMs > nowMs || queuedNoteKeys.has(noteKey)) return;
    queuedNoteKeys.add(noteKey);
    queue.push(...strokes.map((stroke) => ({ ...stroke, audioTimeMs: noteTimeMs + stroke.offsetMs })));
  }

  function queueTimedNotes(segments: readonly Segment[], nowMs: number): void {
    for (const window of getScheduleWindows(segments, previousUpdateMs - marginMs, nowMs + marginMs)) {
      const { segment } = window;
      if (segment.kind !== 'play') continue;
      visitEvents(notes, window, (note, _, noteIndex) => {
        const timeMs = convertToAudioTimeMs(segment, getDueTimeMs(note));
        const noteKey = getNoteKey(segment, noteIndex);
        const laneOffsetMs = offsetLane === undefined || offsetLane === note.lane ? offsetMs : 0;
        const noteTimeMs = timeMs + laneOffsetMs + jitterMs * getJitterFactor(noteKey);
        queueNoteIfDue(noteKey, getStrokes(note, segment.rate), noteTimeMs, nowMs);
      });
    }
  }

  function queueAwaitedChord(segment: Segment, nowMs: number): void {
    if (nowMs < segment.audioEndMs) return;
    for (const noteIndex of chords.at(findChordIndex(chords, segment.scoreEndMs))?.noteIndices ?? []) {
      const mainStrokes = getStrokes(notes[noteIndex], segment.rate).filter((stroke) => stroke.offsetMs === 0);
      queueNoteIfDue(getNoteKey(segment, noteIndex), mainStrokes, nowMs, nowMs);
    }
  }

  function sendDueStrokes(nowMs: number): void {
    const dueStrokes = queue.filter((stroke) => stroke.audioTimeMs <= nowMs);
    queue = queue.filter((stroke) => stroke.audioTimeMs > nowMs);
    dueStrokes.sort((first, second) => first.audioTimeMs - second.audioTimeMs);
    for (const { voice, velocity, audioTimeMs } of dueStrokes) {
      midiInput.playVoice(voice, {
        velocity: Math.ceil(velocity),
        timestampMs: audioTimeMs - session.getClockOffsetMs(),
      });
    }
  }

  return session.events.on('update', () => {
    const { segments } = session.getTimeline();
    const nowMs = getAudioTimeMs();
    if (segments.length === 0) {
      queue = [];
      queuedNoteKeys.clear();
      earliestStrokeMs = -Infinity;
    } else if (session.getState().isStepMode) {
      queueAwaitedChord(segments[0], nowMs);
    } else {
      queueTimedNotes(segments, nowMs);
    }
    previousUpdateMs = nowMs;
    sendDueStrokes(nowMs);
  });
}
