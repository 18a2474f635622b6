import type { AlignedNote } from './aligned-notes';
import type { EngineSettings } from './engine-settings';
import type { HitGrade } from './grades';
import type { StrokeKind } from './hit-source';
import type { InputTime, LaneHit } from './lane-hit';
import { extrapolateScoreTimeMs } from './timeline';
import type { Transport, TransportPlan } from './transport';
import type { LaneId } from '../score/lanes';
import type { Hand } from '../score/score';

const MIN_RECORD_CAPACITY = 4000;
/** Leaves room for grace strokes, roll strokes, pedal strokes and stray hits. */
const RECORDS_PER_NOTE = 4;

/** One stroke, with its latency subtracted. */
export type RecordedHit = Readonly<
  Omit<LaneHit, keyof InputTime> & {
    kind: StrokeKind;
    /** Score time. A hit in the count-in precedes the entry point. */
    timeMs: number;
    passIndex: number;
    audioTimeMs: number;
  }
>;

/** The grade of one note in one loop pass. A regrade replaces the object. */
export type NoteJudgement = Readonly<{
  /** Simultaneous notes of one lane are judged as one. */
  noteIndices: readonly number[];
  passIndex: number;
  bar: number;
  /** The lane in which the note is played, after substitution. */
  lane: LaneId;
  /** The written sticking. */
  hand?: Hand;
  /** When the note was due. */
  audioTimeMs: number;
  grade: HitGrade;
  /** The graded hit. For a Miss, the wrong-hand hit or the stray hit that was meant for the note, if any. */
  hit: RecordedHit | null;
  /** Real time from the note to `hit`, negative when early. Null without one, for the wrong hand and inside a roll. */
  errorMs: number | null;
}>;

/** `afterMs` and `settledMs`, up to which misses were final, are audio times. */
export type TransportEvent =
  | { kind: 'start'; plan: TransportPlan }
  | { kind: 'rateChange'; rate: number; afterMs: number }
  | { kind: 'stop'; settledMs: number };

/** `hitCount` hits were recorded before the event. */
export type RecordedTransportEvent = Readonly<TransportEvent & { hitCount: number }>;

/**
 * What was played in a run. `replayPerformance` reproduces the result from `hits`, `transportEvents` and `settings`.
 * Each list is in the order of occurrence.
 */
export type Performance = {
  /** The part to which `NoteJudgement.noteIndices` refers. */
  notes: readonly AlignedNote[];
  hits: readonly RecordedHit[];
  /** The penalised ones among `hits`. */
  strayHits: readonly RecordedHit[];
  judgements: readonly NoteJudgement[];
  transportEvents: readonly RecordedTransportEvent[];
  settings: EngineSettings;
  /** A replay would differ: the run began during playback, changed its rules or discarded its oldest records. */
  isPartial: boolean;
};

/** Adds the score time and the loop pass that `transport` plays at `audioTimeMs`. */
export function createRecordedHit(
  stroke: Omit<LaneHit, keyof InputTime>,
  kind: StrokeKind,
  audioTimeMs: number,
  transport: Transport,
): RecordedHit {
  const segment = transport.getSegment(audioTimeMs);
  return {
    ...stroke,
    kind,
    timeMs: extrapolateScoreTimeMs(segment, audioTimeMs),
    passIndex: segment.passIndex,
    audioTimeMs,
  };
}

/** Returns how many entries each list of a `Performance` keeps. */
export function getRecordCapacity(noteCount: number): number {
  return Math.max(MIN_RECORD_CAPACITY, RECORDS_PER_NOTE * noteCount);
}
