import type { EngineSettings } from './engine-settings';
import type { Feedback } from './playback';
import type { PlaybackOutput } from './playback-output';
import type { PassResult, RunResult } from './run-result';
import type { Loop } from '../score/loop';
import type { BarRange, NoteEvent, Score } from '../score/score';

/** The transport settings with which an engine starts. An invalid `loop` or `barIndex` is ignored or limited. */
export type InitialPlayback = Partial<Pick<EngineState, 'rate' | 'loop' | 'barIndex' | 'isStepMode'>>;

export type EngineOptions = {
  score: Score;
  /** The drum part to play and judge, sorted by `timeMs`. */
  notes: readonly NoteEvent[];
  output: PlaybackOutput;
  /** Reads the clock of `LaneHit.timestampMs`. */
  getSystemTimeMs: () => number;
  settings?: Partial<EngineSettings>;
  initialPlayback?: InitialPlayback;
};

export type PlayOptions = {
  /** Defaults to one bar. Step mode has no count-in. */
  countInBeatCount?: number;
  /** Bars that the app plays once, unjudged, before the count-in. */
  demo?: BarRange;
};

/** `ready` has no run in progress; `paused` has one. */
export type EngineStatus = 'ready' | 'demo' | 'countIn' | 'playing' | 'paused' | 'finished';

/** The state that changes at most a few times per beat. */
export type EngineState = {
  status: EngineStatus;
  /** One-based beat while `status` is `countIn`; otherwise 0. */
  countInBeat: number;
  barIndex: number;
  rate: number;
  loop: Loop | null;
  isStepMode: boolean;
  /** The run is whole and a long outro remains, which `finishRun` skips. */
  isOutro: boolean;
};

export type EngineEvents = {
  /** State, timeline or clock offset may have changed. */
  update: () => void;
  /** `replaceNotes` was called. A `reset` precedes it. */
  edit: (piece: Pick<EngineOptions, 'score' | 'notes'>) => void;
  feedback: (feedback: Feedback) => void;
  /** Grades were withdrawn: those after the last hit of a stopped loop, or of a chord that step mode returned to. */
  gradesClear: () => void;
  /** Every note of a loop pass has been judged. */
  pass: (result: PassResult) => void;
  /** Playback reached the end of the piece, or `finishRun` was called. */
  finish: (result: RunResult) => void;
  /** A seek, restart, edit, loop or mode change cleared the statistics. Carries the unfinished run, if any. */
  reset: (abandonedResult: RunResult | null) => void;
};

export function isRunningStatus(status: EngineStatus): boolean {
  return status === 'demo' || status === 'countIn' || status === 'playing';
}
