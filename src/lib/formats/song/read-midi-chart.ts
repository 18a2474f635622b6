import { findLowerBound } from '../../binary-search';
import type { Task } from '../../task';
import { appendEvent, Conductor } from '../conductor';
import { addTimingEvent, decodeMetaText } from '../midi/meta-events';
import { META_TYPES } from '../midi/midi-codes';
import { MidiEventReader, type MidiEventHandlers } from '../midi/midi-event-reader';
import { readMidiFile } from '../midi/midi-file';
import { ParseError } from '../parse-error';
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
import { isCodaEvent, isDynamicsEvent, parseMixEvent, parseSectionName } from './text-events';

const DRUM_TRACK_NAMES = ['PART DRUMS', 'PART DRUM'];
const EVENTS_TRACK_NAME = 'EVENTS';
/** A track states its name within this many events, so the rest of another instrument is never read. */
const NAME_EVENT_COUNT = 32;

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

/** Reads a notes.mid: timing from the first track, sections from `EVENTS` and notes from `PART DRUMS`. */
export function* readMidiChart(bytes: Uint8Array): Task<Chart> {
  const { tracks: chunks, ticksPerQuarter, fixedBpm } = readMidiFile(bytes);
  const chunkNames = yield* scaleProgress(mapTasks(chunks, readTrackNames), 0, 0.05);
  const findChunk = (name: string): Uint8Array | undefined =>
    chunks.find((_, index) => chunkNames[index].includes(name));
  const drumChunk = DRUM_TRACK_NAMES.map(findChunk).find((chunk) => chunk !== undefined);
  if (!drumChunk) throw new ParseError('noDrums', `none of ${chunks.length} tracks is named PART DRUMS`);

  const conductor = new Conductor();
  const timingReader = new MidiEventReader(chunks[0], {
    onMeta: (tick, type, payload) => addTimingEvent(conductor, tick, type, payload),
  });
  yield* scaleProgress(timingReader.readAllEvents(), 0.05, 0.1);
  const eventsChunk = findChunk(EVENTS_TRACK_NAME);
  let codaTick = Infinity;
  if (eventsChunk) {
    const onMeta = createTextHandler((tick, text) => {
      conductor.addSection(tick, parseSectionName(text));
      if (isCodaEvent(text)) codaTick = Math.min(codaTick, tick);
    });
    yield* scaleProgress(new MidiEventReader(eventsChunk, { onMeta }).readAllEvents(), 0.1, 0.15);
  }
  const drums = yield* scaleProgress(readDrumTracks(drumChunk, ticksPerQuarter), 0.15, 1);
  return { format: 'mid', metadata: new Map(), ticksPerQuarter, fixedBpm, conductor, codaTick, ...drums };
}

/** Some editors write a name of their own beside the name of the part. */
function* readTrackNames(chunk: Uint8Array): Task<string[]> {
  const names: string[] = [];
  const reader = new MidiEventReader(chunk, {
    onMeta(_tick, type, payload) {
      if (type === META_TYPES.trackName) names.push(decodeMetaText(payload).toUpperCase());
    },
  });
  for (let eventCount = 0; eventCount < NAME_EVENT_COUNT; eventCount++) reader.readEvent();
  yield 1;
  return names;
}

function createTextHandler(onText: (tick: number, text: string) => void): MidiEventHandlers['onMeta'] {
  return (tick, type, payload) => {
    if (type >= META_TYPES.text && type <= META_TYPES.lastText) onText(tick, decodeMetaText(payload));
  };
}

function* readDrumTracks(chunk: Uint8Array, ticksPerQuarter: number): Task<Pick<Chart, 'tracks' | 'hasDynamics'>> {
  const tracks = createDrumTracks();
  const phrases: Phrase[] = [];
  const lastPhraseByPitch = new Map<number, Phrase>();
  const onTicksByPitch = new Array<number>(LAST_PAD_PITCH + 1).fill(Infinity);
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
    const pad: number | undefined = OCTAVE_PADS[(pitch - FIRST_PAD_PITCH) % 12];
    if (!pad) return;
    const track = tracks[Math.floor((pitch - FIRST_PAD_PITCH) / 12)];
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
    onMeta: createTextHandler((tick, text) => {
      const mix = parseMixEvent(text);
      if (mix) appendEvent(tracks[mix.trackIndex].discoEvents, { tick, isFlipped: mix.isFlipped });
      hasDynamics ||= isDynamicsEvent(text);
    }),
  });
  yield* scaleProgress(reader.readAllEvents(), 0, 0.9);

  const phraseTask = mapTasks(tracks, (track, index) => applyPhrases(track, phrases, MAXIMUM_ROLL_VELOCITIES[index]));
  yield* scaleProgress(phraseTask, 0.9, 1);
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
