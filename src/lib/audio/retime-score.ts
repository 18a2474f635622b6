import { buildRecordingMap, convertToRecordingMs } from './recording-map';
import type { NoteEvent, Score, SyncPoint, TempoChange, TimeSpan } from '../score/score';
import { convertTickToMs, getTempoAtTick } from '../score/tempo-map';

/**
 * Returns `score` in the timing of a recording, which then plays unchanged from `offsetMs` and replaces the backing
 * tracks. Ticks stay as written.
 */
export function retimeScore(score: Score, syncPoints: readonly SyncPoint[], recordingKey: string): Score {
  const map = buildRecordingMap(score, syncPoints);
  const offsetMs = convertToRecordingMs(map, 0);
  const convertTime = (timeMs: number): number => convertToRecordingMs(map, timeMs) - offsetMs;
  const retimeSpan = <Span extends TimeSpan>(span: Span): Span => ({
    ...span,
    startMs: convertTime(span.startMs),
    endMs: convertTime(span.endMs),
  });
  function retimeNote(note: NoteEvent): NoteEvent {
    const retimedNote = { ...note, timeMs: convertTime(note.timeMs) };
    if (note.rollEndMs !== undefined) retimedNote.rollEndMs = convertTime(note.rollEndMs);
    return retimedNote;
  }

  const { ticksPerQuarter } = score;
  const ticks = [...new Set([...score.tempoChanges, ...map].map(({ tick }) => tick))].sort(
    (first, second) => first - second,
  );
  const tempoChanges = ticks.map((tick, index): TempoChange => {
    const endTick = ticks.at(index + 1) ?? tick + ticksPerQuarter;
    const timeMs = convertTime(convertTickToMs(score, tick));
    const durationMs = convertTime(convertTickToMs(score, endTick)) - timeMs;
    const bpm = ((endTick - tick) * 60000) / (ticksPerQuarter * durationMs);
    return { tick, timeMs, bpm, writtenBpm: getTempoAtTick(score, tick).bpm };
  });

  return {
    ...score,
    recordingKey,
    offsetMs,
    tempoChanges,
    bars: score.bars.map(retimeSpan),
    freePlaySpans: score.freePlaySpans?.map(retimeSpan),
    drumParts: score.drumParts.map((part) => ({
      ...part,
      notes: part.notes.map(retimeNote),
      percussionNotes: part.percussionNotes?.map((note) => ({ ...note, timeMs: convertTime(note.timeMs) })),
    })),
    backingTracks: [],
  };
}
