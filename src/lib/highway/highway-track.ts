import { getGraceCount } from '../engine/strokes';
import { getBeatCount, getMeterTicks, getPulseTimesMs } from '../score/bars';
import type { LaneId } from '../score/lanes';
import type { NoteEvent, Score } from '../score/score';

/** Covers the longest usual count-in. */
const LEAD_IN_BEAT_COUNT = 12;

/** Everything that selects a note's sprite. */
export type NoteStyle = Pick<NoteEvent, 'lane' | 'articulation' | 'dynamic'> & { graceCount: number };

/** `revealMs` is the time from which sight-reading shows the note. */
export type TrackNote = { timeMs: number; revealMs: number; lane: LaneId; styleIndex: number };
export type TrackRoll = { timeMs: number; endMs: number; revealMs: number; lane: LaneId };
export type TrackLine = { timeMs: number; isBarLine: boolean };

/** A drum part reduced to the plain, time-sorted data that the UI thread needs. */
export type HighwayTrack = {
  /** Indexed like the drum part, and therefore like its grades. */
  notes: TrackNote[];
  styles: NoteStyle[];
  rolls: TrackRoll[];
  maxRollDurationMs: number;
  lines: TrackLine[];
};

function createLeadInLines({ bars, tempoChanges }: Score): TrackLine[] {
  const beatMs = ((getMeterTicks(bars[0], 1) / getBeatCount(bars[0])) * 60000) / tempoChanges[0].bpm;
  return Array.from({ length: LEAD_IN_BEAT_COUNT }, (_, index) => ({
    timeMs: (index - LEAD_IN_BEAT_COUNT) * beatMs,
    isBarLine: false,
  }));
}

export function buildHighwayTrack(score: Score, notes: readonly NoteEvent[]): HighwayTrack {
  const beatTimesByBar = score.bars.map((bar) => getPulseTimesMs(score, bar));
  const lines = [
    ...createLeadInLines(score),
    ...beatTimesByBar.flatMap((timesMs) => timesMs.map((timeMs, beat) => ({ timeMs, isBarLine: beat === 0 }))),
    { timeMs: score.bars[score.bars.length - 1].endMs, isBarLine: true },
  ];
  const track: HighwayTrack = { notes: [], styles: [], rolls: [], maxRollDurationMs: 0, lines };
  const styleIndices = new Map<string, number>();
  for (const note of notes) {
    const { timeMs, lane, articulation, dynamic, rollEndMs } = note;
    const style = { lane, articulation, dynamic, graceCount: getGraceCount(note) };
    const styleKey = Object.values(style).join();
    const styleIndex = styleIndices.get(styleKey) ?? track.styles.push(style) - 1;
    styleIndices.set(styleKey, styleIndex);
    const revealMs = beatTimesByBar[note.bar - 1]?.at(-1) ?? lines[LEAD_IN_BEAT_COUNT - 1].timeMs;
    track.notes.push({ timeMs, revealMs, lane, styleIndex });
    if (rollEndMs === undefined) continue;
    track.rolls.push({ timeMs, endMs: rollEndMs, revealMs, lane });
    track.maxRollDurationMs = Math.max(track.maxRollDurationMs, rollEndMs - timeMs);
  }
  return track;
}
