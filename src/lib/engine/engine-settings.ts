import type { AlignedNote } from './aligned-notes';
import type { LaneSubstitutions } from '../score/lanes';

/** Options that can change during playback without moving the playhead. */
export type EngineSettings = {
  isMetronomeEnabled: boolean;
  /** Clicks per beat. */
  metronomeSubdivision: number;
  /** Alternates audible and silent metronome bars; null clicks in every bar. */
  silentBars: { audibleCount: number; silentCount: number } | null;
  /** Mutes the written drums outside a demo. They are still judged. */
  isDrumless: boolean;
  /** Sounded instead of the written drums, sorted by `timeMs`. */
  audibleNotes: readonly AlignedNote[] | null;
  /** Plays no drum voice at all; a demo uses one click pitch per lane. */
  useKitSounds: boolean;
  /** Length of the recording loaded in the output, or 0. It replaces the written drums. */
  recordingDurationMs: number;
  /** The player's correction, added to `Score.offsetMs`. */
  recordingOffsetMs: number;
  /** Delays the displayed position, and the miss deadline with it. Each hit is judged with its own `latencyMs`. */
  displayLatencyMs: number;
  acceptsAnyCymbal: boolean;
  laneSubstitutions: LaneSubstitutions;
  /** Notes that pass before the first hit after a start do not count. */
  startsJudgingAtFirstHit: boolean;
  /** Each penalised stray hit also counts as one missed note in the accuracy. */
  countsStraysAsMisses: boolean;
};

export const DEFAULT_ENGINE_SETTINGS: EngineSettings = {
  isMetronomeEnabled: true,
  metronomeSubdivision: 1,
  silentBars: null,
  isDrumless: false,
  audibleNotes: null,
  useKitSounds: false,
  recordingDurationMs: 0,
  recordingOffsetMs: 0,
  displayLatencyMs: 0,
  acceptsAnyCymbal: false,
  laneSubstitutions: {},
  startsJudgingAtFirstHit: false,
  countsStraysAsMisses: false,
};

/** The settings that decide grades and accuracy. */
export const JUDGING_SETTING_KEYS = [
  'acceptsAnyCymbal',
  'laneSubstitutions',
  'startsJudgingAtFirstHit',
  'countsStraysAsMisses',
] as const;

export type RecordingSettings = Pick<EngineSettings, 'recordingDurationMs' | 'recordingOffsetMs'>;
