import type { RecordingSpan } from '../audio/recording-span';
import type { LaneId } from '../score/lanes';
import type { BackingNote } from '../score/score';
import type { DrumVoice } from '../score/voices';

/** A metronome click. A `LaneId` selects that lane's pitch, for demos without drum voices. */
export type ClickKind = 'accent' | 'beat' | 'subdivision' | LaneId;

/** `timeMs` and `durationMs` are on the audio clock. */
export type ScheduledBackingNote = BackingNote & { trackIndex: number; program: number };

/** The audio operations that the engine needs. Every time is in milliseconds on the audio clock. */
export type PlaybackOutput = {
  getCurrentTimeMs(): number;
  scheduleDrum(voice: DrumVoice, velocity: number, timeMs: number): void;
  scheduleClick(kind: ClickKind, timeMs: number): void;
  scheduleBackingNote(note: ScheduledBackingNote): void;
  scheduleRecording(span: RecordingSpan): void;
  /** Cancels scheduled sounds that start at or after `fromTimeMs`, and ends the recording at that time. */
  cancelScheduledSounds(fromTimeMs: number): void;
  /** Cancels every scheduled sound and fades out those that have started. */
  stopScheduledSounds(): void;
};
