import { findLowerBound } from '../binary-search';
import type { AlignedNote } from './aligned-notes';
import type { EngineSettings } from './engine-settings';
import type { ClickKind, PlaybackOutput } from './playback-output';
import { getStrokes } from './strokes';
import { convertToAudioTimeMs, convertToScoreTimeMs, type Segment } from './timeline';
import { getBarIndexAtMs, getFirstPulseIndex, getPulseTimesMs } from '../score/bars';
import { GENERAL_MIDI_KIT, PERCUSSION_PROGRAM } from '../score/general-midi';
import type { Loop } from '../score/loop';
import type { NoteEvent, Score } from '../score/score';
import type { DrumVoice } from '../score/voices';

/** Keeps a note that floating-point error puts just before a bar line inside the bar that it starts. */
export const BOUNDARY_EPSILON_MS = 1e-6;

/** The half-open span `[fromMs, toMs)` of score time within one segment. */
export type ScheduleWindow = { segment: Segment; fromMs: number; toMs: number };

export type ScheduleContext = {
  score: Score;
  notes: readonly AlignedNote[];
  settings: EngineSettings;
  loop: Loop | null;
  output: PlaybackOutput;
};

/** Splits the audio span `[fromAudioMs, toAudioMs)` at segment boundaries. */
export function getScheduleWindows(
  segments: readonly Segment[],
  fromAudioMs: number,
  toAudioMs: number,
): ScheduleWindow[] {
  return segments
    .filter((segment) => segment.audioEndMs > fromAudioMs && segment.audioStartMs < toAudioMs)
    .map((segment) => ({
      segment,
      fromMs: convertToScoreTimeMs(segment, fromAudioMs) - BOUNDARY_EPSILON_MS,
      toMs: convertToScoreTimeMs(segment, toAudioMs) - BOUNDARY_EPSILON_MS,
    }));
}

/** Calls `visit` for each of the time-sorted `events` inside `window`. */
export function visitEvents<Event extends { timeMs: number }>(
  events: readonly Event[],
  { segment, fromMs, toMs }: ScheduleWindow,
  visit: (event: Event, audioTimeMs: number, index: number) => void,
): void {
  const firstIndex = findLowerBound(events, fromMs, (event) => event.timeMs);
  for (let index = firstIndex; index < events.length && events[index].timeMs < toMs; index++) {
    visit(events[index], convertToAudioTimeMs(segment, events[index].timeMs), index);
  }
}

/** Schedules the count-in, the metronome and the backing tracks. */
export function scheduleSounds(context: ScheduleContext, window: ScheduleWindow): void {
  const { segment, fromMs, toMs } = window;
  if (segment.kind === 'countIn') {
    if (fromMs <= segment.scoreStartMs && segment.scoreStartMs < toMs) {
      context.output.scheduleClick(segment.countIn?.beat === 1 ? 'accent' : 'beat', segment.audioStartMs);
    }
    return;
  }
  if (context.settings.isMetronomeEnabled) scheduleMetronome(context, window);
  scheduleBacking(context, window);
}

type NoteSchedule = { timeMs: number; rate: number; useKitSounds: boolean };

export type NoteSound = { timeMs: number } & ({ voice: DrumVoice; velocity: number } | { clickKind: ClickKind });

/** Returns the strokes of `note` at audio time `timeMs`, or its lane's click with `useKitSounds`. */
export function getNoteSounds(note: NoteEvent, { timeMs, rate, useKitSounds }: NoteSchedule): NoteSound[] {
  if (useKitSounds) return [{ timeMs, clickKind: note.lane }];
  return getStrokes(note, rate).map(({ voice, velocity, offsetMs }) => ({
    voice,
    velocity,
    timeMs: timeMs + offsetMs,
  }));
}

export function scheduleNoteSound(output: PlaybackOutput, sound: NoteSound): void {
  if ('clickKind' in sound) output.scheduleClick(sound.clickKind, sound.timeMs);
  else output.scheduleDrum(sound.voice, sound.velocity, sound.timeMs);
}

export function scheduleNote(output: PlaybackOutput, note: NoteEvent, schedule: NoteSchedule): void {
  for (const sound of getNoteSounds(note, schedule)) scheduleNoteSound(output, sound);
}

function scheduleBacking({ score, settings, output }: ScheduleContext, window: ScheduleWindow): void {
  score.backingTracks.forEach(({ notes, program }, trackIndex) => {
    visitEvents(notes, window, ({ pitch, velocity, durationMs }, timeMs) => {
      const isDrumVoice = program === PERCUSSION_PROGRAM && GENERAL_MIDI_KIT[pitch] !== undefined;
      if (isDrumVoice && settings.useKitSounds) return;
      const scaledDurationMs = durationMs / window.segment.rate;
      output.scheduleBackingNote({ trackIndex, program, pitch, velocity, timeMs, durationMs: scaledDurationMs });
    });
  });
}

function scheduleMetronome(context: ScheduleContext, { segment, fromMs, toMs }: ScheduleWindow): void {
  const { score, settings, output } = context;
  const { bars } = score;
  for (let index = getBarIndexAtMs(bars, fromMs); index < bars.length && bars[index].startMs < toMs; index++) {
    if (isSilentBar(context, index, segment.passIndex)) continue;
    const firstPulseIndex = getFirstPulseIndex(score, bars[index], settings.metronomeSubdivision);
    getPulseTimesMs(score, bars[index], settings.metronomeSubdivision).forEach((timeMs, pulseIndex) => {
      if (timeMs < fromMs || timeMs >= toMs) return;
      const kind = getClickKind(firstPulseIndex + pulseIndex, settings.metronomeSubdivision);
      output.scheduleClick(kind, convertToAudioTimeMs(segment, timeMs));
    });
  }
}

function getClickKind(pulseIndex: number, subdivision: number): ClickKind {
  if (pulseIndex === 0) return 'accent';
  return pulseIndex % subdivision === 0 ? 'beat' : 'subdivision';
}

function isSilentBar({ settings, loop }: ScheduleContext, barIndex: number, passIndex: number): boolean {
  if (!settings.silentBars) return false;
  const { audibleCount, silentCount } = settings.silentBars;
  const elapsedBarCount = loop ? passIndex * (loop.endBar - loop.startBar) + barIndex - loop.startBar : barIndex;
  return elapsedBarCount % (audibleCount + silentCount) >= audibleCount;
}
