import { getDueTimeMs } from './aligned-notes';
import type { PlaybackOutput } from './playback-output';
import { hasRecording } from './schedule-recording';
import {
  getNoteSounds,
  type NoteSound,
  type ScheduleContext,
  scheduleNoteSound,
  type ScheduleWindow,
  visitEvents,
} from './schedule-sounds';
import { convertToAudioTimeMs } from './timeline';

/** Longer than the lead of any stroke over its note at the slowest rate. */
const RETENTION_MS = 1000;

/** `windowTimeMs` is the audio time that puts the sound's note in a schedule window. */
type SentSound = NoteSound & { windowTimeMs: number };

/**
 * Schedules the written drums. The strokes of a flam or a roll can lie on both sides of a cancellation,
 * so it tracks each stroke to sound it exactly once.
 */
export class DrumScheduler {
  private readonly sentSounds = new Map<string, SentSound>();

  scheduleWindow({ notes, settings, output }: ScheduleContext, window: ScheduleWindow): void {
    const { segment } = window;
    const { kind, rate, passIndex } = segment;
    const { useKitSounds } = settings;
    if (kind === 'countIn' || (kind === 'play' && useKitSounds)) return;
    const isMuted = kind === 'play' && (settings.isDrumless || hasRecording(settings));
    visitEvents(settings.audibleNotes ?? notes, window, (note, windowTimeMs, noteIndex) => {
      if (isMuted && !note.isAutomatic) return;
      const timeMs = convertToAudioTimeMs(segment, getDueTimeMs(note));
      getNoteSounds(note, { timeMs, rate, useKitSounds }).forEach((sound, soundIndex) => {
        // The time tells apart the notes that have one index before and after a change of `audibleNotes`.
        const key = `${kind} ${passIndex} ${noteIndex} ${note.timeMs} ${soundIndex}`;
        if (this.sentSounds.has(key)) return;
        this.sentSounds.set(key, { ...sound, windowTimeMs });
        scheduleNoteSound(output, sound);
      });
    });
  }

  /** Call after `output.cancelScheduledSounds(fromTimeMs)`. Restores the strokes that no later window contains. */
  handleCancellation(output: PlaybackOutput, fromTimeMs: number): void {
    for (const [key, sound] of this.sentSounds) {
      if (sound.timeMs < fromTimeMs) continue;
      if (sound.windowTimeMs < fromTimeMs) scheduleNoteSound(output, sound);
      else this.sentSounds.delete(key);
    }
  }

  discardPastSounds(nowMs: number): void {
    for (const [key, { timeMs }] of this.sentSounds) {
      if (timeMs < nowMs - RETENTION_MS) this.sentSounds.delete(key);
    }
  }
}
