import { findLowerBound } from '../../binary-search';
import type { Task } from '../../task';
import { appendEvent } from '../conductor';
import { createTextHandler } from '../midi/meta-events';
import { MidiEventReader } from '../midi/midi-event-reader';
import { ITEMS_PER_STEP, mapTasks, scaleProgress } from '../task-steps';
import {
  BLUE,
  createDrumTracks,
  DOUBLE_KICK,
  FOURTH_PAD,
  HAND_PADS,
  isSustain,
  KICK,
  openChord,
  YELLOW,
  type Chart,
  type Chord,
  type DrumTrack,
  type TickSpan,
} from './chart';
import { applyHihatPhrases, type HihatEdge, parseHihatEdge } from './hihat-phrases';
import { isDynamicsEvent, parseMixEvent } from './text-events';

/** Each difficulty has one octave of notes, starting at its double kick. */
const FIRST_PAD_PITCH = 59;
const LAST_PAD_PITCH = 101;
const OCTAVE_PADS = [DOUBLE_KICK, KICK, ...HAND_PADS];
const ACCENT_VELOCITY = 127;
const GHOST_VELOCITY = 1;

/** The notes that mark a phrase for every difficulty, by pitch. */
const PHRASE_TYPES: Partial<Record<number, PhraseType>> = {
  109: { isFlam: true },
  110: { tomPad: YELLOW },
  111: { tomPad: BLUE },
  112: { tomPad: FOURTH_PAD },
  120: { isFill: true },
  126: { rollPadCount: 1 },
  127: { rollPadCount: 2 },
};
/** A roll applies to Expert, and to an easier difficulty when its velocity is at most that difficulty's entry. */
const MAXIMUM_ROLL_VELOCITIES = [30, 40, 50, 127];

type PhraseType = { isFlam?: boolean; isFill?: boolean; tomPad?: number; rollPadCount?: number };
/** `holdCount` is the number of note-offs that the phrase's pitch still awaits. */
type Phrase = TickSpan & { type: PhraseType; velocity: number; holdCount: number };

export type MidiDrums = Pick<Chart, 'tracks' | 'hasDynamics'>;

/** Reads the four difficulties of one drum track of a notes.mid. */
export function* readDrumTracks(chunk: Uint8Array, ticksPerQuarter: number): Task<MidiDrums> {
  const tracks = createDrumTracks();
  const phrases: Phrase[] = [];
  const lastPhraseByPitch = new Map<number, Phrase>();
  const onTicksByPitch = new Array<number>(LAST_PAD_PITCH + 1).fill(Infinity);
  const hihatEdges: HihatEdge[] = [];
  let hasDynamics = false;

  const addPhraseEdge = (tick: number, pitch: number, velocity: number): void => {
    const type = PHRASE_TYPES[pitch];
    if (!type) return;
    const previous = lastPhraseByPitch.get(pitch);
    const holdCount = previous?.holdCount ?? 0;
    // A phrase of zero length still covers the notes at its own tick.
    if (previous && holdCount > 0) previous.endTick = Math.max(tick, previous.startTick + 1);
    if (velocity > 0) {
      const phrase = { type, startTick: tick, endTick: tick + 1, velocity, holdCount: holdCount + 1 };
      appendEvent(phrases, phrase);
      lastPhraseByPitch.set(pitch, phrase);
    } else if (previous) {
      // Only a note-off at the very start of a phrase can belong to the phrase before it.
      previous.holdCount = tick === previous.startTick ? Math.max(0, holdCount - 1) : 0;
    }
  };
  const addPadEdge = (tick: number, pitch: number, velocity: number): void => {
    const padIndex = (pitch - FIRST_PAD_PITCH) % 12;
    if (padIndex >= OCTAVE_PADS.length) return;
    const pad = OCTAVE_PADS[padIndex];
    const track = tracks[(pitch - FIRST_PAD_PITCH - padIndex) / 12];
    const startTick = onTicksByPitch[pitch];
    onTicksByPitch[pitch] = velocity > 0 ? tick : Infinity;
    if (velocity > 0) addNote(openChord(track.chords, tick), pad, velocity);
    else if (isSustain(tick - startTick, ticksPerQuarter))
      appendEvent(track.sustains, { startTick, endTick: tick, pad });
  };
  const reader = new MidiEventReader(chunk, {
    onNote(tick, pitch, velocity) {
      if (pitch > LAST_PAD_PITCH) addPhraseEdge(tick, pitch, velocity);
      else if (pitch >= FIRST_PAD_PITCH) addPadEdge(tick, pitch, velocity);
    },
    onSysex(tick, payload) {
      const edge = parseHihatEdge(tick, payload);
      if (edge) appendEvent(hihatEdges, edge);
    },
    onMeta: createTextHandler((tick, text) => {
      const mix = parseMixEvent(text);
      if (mix) appendEvent(tracks[mix.trackIndex].discoEvents, { tick, isFlipped: mix.isFlipped });
      hasDynamics ||= isDynamicsEvent(text);
    }),
  });
  yield* scaleProgress(reader.readAllEvents(), 0, 0.9);

  const phraseTask = mapTasks(tracks, (track, index) => applyPhrases(track, phrases, MAXIMUM_ROLL_VELOCITIES[index]));
  yield* scaleProgress(phraseTask, 0.9, 1);
  tracks.forEach((track, index) => applyHihatPhrases(track, index, hihatEdges));
  return { tracks, hasDynamics };
}

function addNote(chord: Chord, pad: number, velocity: number): void {
  chord.pads |= pad;
  if (velocity === ACCENT_VELOCITY) chord.accents |= pad;
  else if (velocity === GHOST_VELOCITY) chord.ghosts |= pad;
}

function* applyPhrases(
  { chords, rolls, fills }: DrumTrack,
  phrases: readonly Phrase[],
  maximumRollVelocity: number,
): Task<void> {
  for (let phraseIndex = 0; phraseIndex < phrases.length; phraseIndex++) {
    if (phraseIndex % ITEMS_PER_STEP === 0) yield phraseIndex / phrases.length;
    const { startTick, endTick, velocity, type } = phrases[phraseIndex];
    const { isFlam = false, tomPad = 0, rollPadCount } = type;
    if (rollPadCount && velocity <= maximumRollVelocity) rolls.push({ startTick, endTick, padCount: rollPadCount });
    if (type.isFill) fills.push({ startTick, endTick });
    const startIndex = findLowerBound(chords, startTick, (chord) => chord.tick);
    for (let index = startIndex; index < chords.length && chords[index].tick < endTick; index++) {
      chords[index].markers |= tomPad;
      chords[index].isFlam ||= isFlam;
    }
  }
}
