import type { Timeline } from './build-timeline';
import { getVelocity } from './get-velocity';
import { type BeatVisitor, getStrokeCount, visitBeats } from './visit-beats';
import { type Automation, DEFAULT_VOLUME, type WrittenNote, type WrittenTrack } from './written-score';
import { findLowerBound } from '../../binary-search';
import { clamp } from '../../math';
import type { BackingNote, BackingTrack, TempoMap } from '../../score/score';
import { sortByTime } from '../../score/sort-by-time';
import { createTickConverter } from '../../score/tempo-map';
import type { Task } from '../../task';

const MAX_MIDI_VALUE = 127;
const GRACE_NOTE_MS = 50;
const DEAD_NOTE_MS = 40;
const DEAD_NOTE_GAIN = 0.6;
const PALM_MUTE_MS = 140;
const PALM_MUTE_GAIN = 0.85;
const MAX_LET_RING_MS = 4000;
/** A tie can bridge beats of other strings, but not the bars that a repeat or jump puts before it. */
const MAX_TIE_GAP_MS = 2000;
/** GPIF rounds automation positions to six digits. */
const BAR_POSITION_TOLERANCE = 1e-4;

type RingingNote = { source: WrittenNote; output: BackingNote };

/** Returns one backing track for each program that a pitched track plays with, in order of first use. */
export function* buildBackingTracks(track: WrittenTrack, timeline: Timeline, drumVolume: number): Task<BackingTrack[]> {
  // Drums ignore their fader, so a low `drumVolume` raises the backing to keep the file's balance.
  const unityVolume = clamp(drumVolume, DEFAULT_VOLUME / 2, DEFAULT_VOLUME);
  const notesByProgram = new Map<number, BackingNote[]>();
  yield* visitBeats(track, timeline.playedBars, () =>
    createBackingVisitor(track, timeline.tempoMap, unityVolume, notesByProgram),
  );
  yield 1;
  return [...notesByProgram]
    .filter(([, notes]) => notes.length > 0)
    .map(([program, notes], index) => ({
      name: index === 0 ? track.name : `${track.name} (sound ${index + 1})`,
      program: clamp(Math.round(program), 0, MAX_MIDI_VALUE),
      notes: sortByTime(notes),
    }));
}

function createBackingVisitor(
  track: WrittenTrack,
  tempoMap: TempoMap,
  unityVolume: number,
  notesByProgram: Map<number, BackingNote[]>,
): BeatVisitor {
  const convertTickToMs = createTickConverter(tempoMap);
  const lastOutputByKey = new Array<BackingNote | undefined>(MAX_MIDI_VALUE + 1);
  let ringingNotes: RingingNote[] = [];

  return ({ beat, graceNotes, barPosition, startTick, endTick }) => {
    if (ringingNotes.length > 0) ringingNotes = ringingNotes.filter((note) => isStillRinging(note, beat.notes));
    if (beat.notes.length === 0 && graceNotes.length === 0) return;
    const startMs = convertTickToMs(startTick);
    const endMs = convertTickToMs(endTick);
    for (let index = 0; index < ringingNotes.length; index++) {
      const { output } = ringingNotes[index];
      extendNote(output, Math.min(endMs, output.timeMs + MAX_LET_RING_MS));
    }

    const gain = Math.min(1, getAutomatedValue(track.volumes, barPosition)) / unityVolume;
    if (gain <= 0) return;
    const outputs = getProgramNotes(notesByProgram, getAutomatedValue(track.programs, barPosition));
    if (graceNotes.length > 0) {
      for (const output of createGraceNotes(graceNotes, startMs, gain)) {
        outputs.push(output);
        lastOutputByKey[output.pitch] = output;
      }
    }

    const strokeCount = getStrokeCount(beat);
    const strokeMs = (endMs - startMs) / strokeCount;
    for (let index = 0; index < beat.notes.length; index++) {
      const note = beat.notes[index];
      if (!hasMidiPitch(note)) continue;
      if (note.isTied && strokeCount === 1) {
        const origin = lastOutputByKey[note.key];
        if (origin && startMs - (origin.timeMs + origin.durationMs) <= MAX_TIE_GAP_MS) extendNote(origin, endMs);
        continue;
      }
      for (let strokeIndex = 0; strokeIndex < strokeCount; strokeIndex++) {
        const output = createNote(note, startMs + strokeIndex * strokeMs, strokeMs, gain);
        outputs.push(output);
        lastOutputByKey[note.key] = output;
        if (note.isLetRing && !note.isDead && strokeCount === 1) ringingNotes.push({ source: note, output });
      }
    }
  };
}

function getProgramNotes(notesByProgram: Map<number, BackingNote[]>, program: number): BackingNote[] {
  let notes = notesByProgram.get(program);
  if (!notes) {
    notes = [];
    notesByProgram.set(program, notes);
  }
  return notes;
}

function getAutomatedValue(automations: Automation[], barPosition: number): number {
  if (automations.length === 1) return automations[0].value;
  const nextIndex = findLowerBound(automations, barPosition + BAR_POSITION_TOLERANCE, (item) => item.barPosition);
  const current = automations[nextIndex - 1];
  if (!current.isRamp || nextIndex === automations.length) return current.value;
  const next = automations[nextIndex];
  const fraction = Math.max(0, barPosition - current.barPosition) / (next.barPosition - current.barPosition);
  return current.value + fraction * (next.value - current.value);
}

function hasMidiPitch({ key }: WrittenNote): boolean {
  return Number.isInteger(key) && key >= 0 && key <= MAX_MIDI_VALUE;
}

/** Applies the note's muting to its written length `lengthMs` and to `gain`. */
function createNote(note: WrittenNote, timeMs: number, lengthMs: number, gain: number): BackingNote {
  let durationMs = note.isStaccato ? lengthMs / 2 : lengthMs;
  let mutingGain = 1;
  if (note.isDead || note.isPalmMuted) {
    durationMs = Math.min(durationMs, note.isDead ? DEAD_NOTE_MS : PALM_MUTE_MS);
    mutingGain = note.isDead ? DEAD_NOTE_GAIN : PALM_MUTE_GAIN;
  }
  return { timeMs, durationMs, pitch: note.key, velocity: getVelocity(note, gain * mutingGain) };
}

/** The grace notes share the interval before the main note, which keeps its written time. */
function createGraceNotes(graceNotes: readonly WrittenNote[], mainTimeMs: number, gain: number): BackingNote[] {
  return graceNotes
    .filter((note) => hasMidiPitch(note) && !note.isTied)
    .map((note, index, { length }) => {
      const timeMs = Math.max(0, mainTimeMs - GRACE_NOTE_MS * (1 - index / length));
      return createNote(note, timeMs, GRACE_NOTE_MS, gain);
    });
}

/** A let-ring note ends at a rest, at the next note on its string or of its pitch, or after `MAX_LET_RING_MS`. */
function isStillRinging({ source, output }: RingingNote, nextNotes: WrittenNote[]): boolean {
  const isRestruck = nextNotes.some(
    ({ key, stringIndex, isTied }) =>
      !isTied && (key === source.key || (stringIndex !== undefined && stringIndex === source.stringIndex)),
  );
  return nextNotes.length > 0 && !isRestruck && Math.round(output.durationMs) < MAX_LET_RING_MS;
}

function extendNote(note: BackingNote, endMs: number): void {
  note.durationMs = Math.max(note.durationMs, endMs - note.timeMs);
}
