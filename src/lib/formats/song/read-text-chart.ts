import type { Task } from '../../task';
import { appendEvent, Conductor } from '../conductor';
import { ParseError } from '../parse-error';
import { ITEMS_PER_STEP, scaleProgress } from '../task-steps';
import {
  createDrumTracks,
  DOUBLE_KICK,
  KICK,
  openChord,
  RED,
  YELLOW,
  type Chart,
  type Chord,
  type DrumTrack,
} from './chart';
import { decodeText, getNumber, parseSongSection, removeQuotes, type Metadata } from './metadata';
import { DIFFICULTIES } from './song';
import { isCodaEvent, parseMixEvent, parseSectionName } from './text-events';

const DEFAULT_RESOLUTION = 192;
const MAXIMUM_RESOLUTION = 1_000_000;
const MAXIMUM_SONG_SECTION_LENGTH = 65_536;
const DEFAULT_DENOMINATOR_EXPONENT = 2;
const DRUM_SECTION_NAMES = DIFFICULTIES.map((difficulty) => `${difficulty}drums`);
/** Pad counts by `S` type. */
const ROLL_PAD_COUNTS: Partial<Record<number, number>> = { 65: 1, 66: 2 };
const FILL_PHRASE_TYPE = 64;
const LAST_PAD_NOTE_TYPE = 5;

/** The line `tick = type first second`, or `tick = E text`. */
type ChartEvent = { tick: number; type: string; first: number; second: number | undefined; text: string };

/** Reads a notes.chart. Sections of other instruments are skipped without being tokenised. */
export function* readTextChart(bytes: Uint8Array): Task<Chart> {
  const text = decodeText(bytes);
  const headerPattern = /^[ \t]*\[([^\]\r\n]*)\]/gm;
  const closingPattern = /^[ \t]*\}/gm;
  const conductor = new Conductor();
  let codaTick = Infinity;
  const addGlobalEvent = (event: ChartEvent): void => {
    addConductorEvent(conductor, event);
    if (isCodaEvent(event.text)) codaTick = Math.min(codaTick, event.tick);
  };
  const tracks = createDrumTracks();
  let metadata: Metadata | undefined;

  for (let header = headerPattern.exec(text); header; header = headerPattern.exec(text)) {
    const name = header[1].trim().toLowerCase();
    closingPattern.lastIndex = headerPattern.lastIndex;
    const closing = closingPattern.exec(text);
    if (!closing) throw new ParseError('truncated', `section at offset ${header.index} has no closing brace`);
    const body = text.slice(headerPattern.lastIndex, closing.index);
    headerPattern.lastIndex = closingPattern.lastIndex;

    const addEvent = getEventHandler(name, addGlobalEvent, tracks);
    const progress = closing.index / text.length;
    if (addEvent) yield* scaleProgress(readEvents(body, addEvent), header.index / text.length, progress);
    else if (name === 'song') metadata = parseSongSection(body.slice(0, MAXIMUM_SONG_SECTION_LENGTH));
    yield progress;
  }

  if (!metadata) throw new ParseError('corrupt', 'chart has no [Song] section');
  const ticksPerQuarter = metadata.has('resolution') ? getNumber(metadata, 'resolution') : DEFAULT_RESOLUTION;
  if (ticksPerQuarter < 1 || ticksPerQuarter > MAXIMUM_RESOLUTION) {
    throw new ParseError('corrupt', `Resolution ${ticksPerQuarter} is outside 1 to ${MAXIMUM_RESOLUTION}`);
  }
  return {
    format: 'chart',
    metadata,
    ticksPerQuarter,
    conductor,
    codaTick,
    hasDynamics: true,
    tracks: tracks.map(sortTrack),
  };
}

function getEventHandler(
  sectionName: string,
  addGlobalEvent: (event: ChartEvent) => void,
  tracks: readonly DrumTrack[],
): ((event: ChartEvent) => void) | undefined {
  if (sectionName === 'synctrack' || sectionName === 'events') return addGlobalEvent;
  const trackIndex = DRUM_SECTION_NAMES.indexOf(sectionName);
  return trackIndex < 0 ? undefined : (event) => addDrumEvent(tracks[trackIndex], trackIndex, event);
}

/** Passes each readable line of a section to `addEvent`. */
function* readEvents(body: string, addEvent: (event: ChartEvent) => void): Task<void> {
  const eventPattern =
    /^[ \t]*(\d{1,15})[ \t]*=[ \t]*(?:(N|S|B|TS)[ \t]+(\d{1,15})(?:[ \t]+(\d{1,15}))?|E[ \t]+(.{0,256}))/gim;
  let eventCount = 0;
  for (let match = eventPattern.exec(body); match; match = eventPattern.exec(body)) {
    if (++eventCount % ITEMS_PER_STEP === 0) yield match.index / body.length;
    const tick = Number(match[1]);
    if (match[2]) {
      const second = match[4] ? Number(match[4]) : undefined;
      addEvent({ tick, type: match[2].toUpperCase(), first: Number(match[3]), second, text: '' });
    } else {
      addEvent({ tick, type: 'E', first: 0, second: undefined, text: removeQuotes(match[5].trim()) });
    }
  }
}

function addConductorEvent(conductor: Conductor, { tick, type, first, second, text }: ChartEvent): void {
  if (type === 'B') conductor.addTempo(tick, first / 1000);
  else if (type === 'TS') conductor.addMeter(tick, first, second ?? DEFAULT_DENOMINATOR_EXPONENT);
  else if (type === 'E') conductor.addSection(tick, parseSectionName(text));
}

function addDrumEvent(track: DrumTrack, trackIndex: number, { tick, type, first, second = 0, text }: ChartEvent): void {
  if (type === 'N') {
    addNote(openChord(track.chords, tick), first);
    const isHeld = second > 0 && first <= LAST_PAD_NOTE_TYPE;
    if (isHeld) appendEvent(track.sustains, { startTick: tick, endTick: tick + second, pad: KICK << first });
  } else if (type === 'S') {
    const padCount = ROLL_PAD_COUNTS[first];
    // Editors end a roll phrase on its last stroke.
    if (padCount) appendEvent(track.rolls, { startTick: tick, endTick: tick + second + 1, padCount });
    if (first === FILL_PHRASE_TYPE) appendEvent(track.fills, { startTick: tick, endTick: tick + second });
  } else if (type === 'E') {
    const mix = parseMixEvent(text);
    if (mix?.trackIndex === trackIndex) appendEvent(track.discoEvents, { tick, isFlipped: mix.isFlipped });
  }
}

/** Each range of `N` types covers consecutive pads. */
function addNote(chord: Chord, noteType: number): void {
  if (noteType <= LAST_PAD_NOTE_TYPE) chord.pads |= KICK << noteType;
  else if (noteType >= 66 && noteType <= 68) chord.markers |= YELLOW << (noteType - 66);
  else if (noteType === 32) chord.pads |= DOUBLE_KICK;
  else if (noteType >= 34 && noteType <= 38) chord.accents |= RED << (noteType - 34);
  else if (noteType >= 40 && noteType <= 44) chord.ghosts |= RED << (noteType - 40);
}

/** Charts that were edited as text can list their events in any order. */
function sortTrack(track: DrumTrack): DrumTrack {
  const { chords, discoEvents, rolls } = track;
  const isSorted = chords.every((chord, index) => index === 0 || chords[index - 1].tick < chord.tick);
  return {
    ...track,
    chords: isSorted ? chords : mergeChords(chords.sort((first, second) => first.tick - second.tick)),
    discoEvents: discoEvents.sort((first, second) => first.tick - second.tick),
    rolls: rolls.sort((first, second) => first.startTick - second.startTick),
  };
}

function mergeChords(sortedChords: readonly Chord[]): Chord[] {
  const chords: Chord[] = [];
  for (const { tick, pads, markers, accents, ghosts } of sortedChords) {
    const chord = openChord(chords, tick);
    chord.pads |= pads;
    chord.markers |= markers;
    chord.accents |= accents;
    chord.ghosts |= ghosts;
  }
  return chords;
}
