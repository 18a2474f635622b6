import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { Task } from '../../task';
import { appendEvent, Conductor } from '../conductor';
import { ParseError } from '../parse-error';
import { scaleProgress } from '../task-steps';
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
import { getNumber, parseSongSection, removeQuotes, type Metadata } from './metadata';
import { DIFFICULTIES } from './song';
import { isCodaEvent, parseMixEvent, parseSectionName } from './text-events';

const DEFAULT_RESOLUTION = 192;
const MAXIMUM_RESOLUTION = 1_000_000;
const MAXIMUM_SONG_SECTION_LENGTH = 65_536;
const DEFAULT_DENOMINATOR_EXPONENT = 2;
const LINE_BREAK = /[\r\n]/g;
/** Captures the tick, a type other than `N` and its one or two numbers, or the text of an `E` event. */
const EVENT_LINE =
  /^[ \t]*(\d{1,15})[ \t]*=[ \t]*(?:(?:N|(S|B|TS))[ \t]+(\d{1,15})(?:[ \t]+(\d{1,15}))?|E[ \t]+(.{0,256}))/gim;
const CLOSING_BRACE = /^[ \t]*\}/gm;
const GLOBAL_SECTION_NAMES = ['synctrack', 'events'];
const DRUM_SECTION_NAMES = DIFFICULTIES.map((difficulty) => `${difficulty}drums`);
/** Pad counts by `S` type. */
const ROLL_PAD_COUNTS: Partial<Record<number, number>> = { 65: 1, 66: 2 };
const FILL_PHRASE_TYPE = 64;
const LAST_PAD_NOTE_TYPE = 5;
const DECODED_BYTES_PER_STEP = 256 * 1024;
const CHARACTERS_PER_STEP = 32 * 1024;

type EventHandlers = {
  /** Receives the line `tick = type first second`. `type` is in upper case. */
  onNumbers: (tick: number, type: string, first: number, second: number | undefined) => void;
  /** Receives the line `tick = E text`. */
  onText: (tick: number, text: string) => void;
};

/** Reads a notes.chart. Sections of other instruments are skipped without being tokenised. */
export function* readTextChart(bytes: Uint8Array): Task<Chart> {
  const text = yield* scaleProgress(decodeChart(bytes), 0, 0);
  const headerPattern = /^[ \t]*\[([^\]\r\n]*)\]/gm;
  const conductor = new Conductor();
  let codaTick = Infinity;
  const globalHandlers: EventHandlers = {
    onNumbers(tick, type, first, second) {
      if (type === 'B') conductor.addTempo(tick, first / 1000);
      else if (type === 'TS') conductor.addMeter(tick, first, second ?? DEFAULT_DENOMINATOR_EXPONENT);
    },
    onText(tick, eventText) {
      conductor.addSection(tick, parseSectionName(eventText));
      if (isCodaEvent(eventText)) codaTick = Math.min(codaTick, tick);
    },
  };
  const tracks = createDrumTracks();
  let metadata: Metadata | undefined;

  for (let header = headerPattern.exec(text); header; header = headerPattern.exec(text)) {
    const name = header[1].trim().toLowerCase();
    const closing = findClosingBrace(text, headerPattern.lastIndex);
    if (!closing) throw new ParseError('truncated', `section at offset ${header.index} has no closing brace`);
    const body = text.slice(headerPattern.lastIndex, closing.index);
    headerPattern.lastIndex = closing.index + closing[0].length;

    const handlers = GLOBAL_SECTION_NAMES.includes(name) ? globalHandlers : createDrumHandlers(name, tracks);
    const progress = closing.index / text.length;
    if (handlers) yield* scaleProgress(readEvents(body, handlers), header.index / text.length, progress);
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

function* decodeChart(bytes: Uint8Array): Task<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += DECODED_BYTES_PER_STEP) {
    text += decoder.decode(bytes.subarray(offset, offset + DECODED_BYTES_PER_STEP), { stream: true });
    yield offset / bytes.length;
  }
  return text;
}

/** Finds the next line that starts with a brace. `indexOf` skips a section much faster than the pattern does. */
function findClosingBrace(text: string, startIndex: number): RegExpExecArray | null {
  let index = text.indexOf('}', startIndex);
  if (index === -1) return null;
  while (text[index - 1] === ' ' || text[index - 1] === '\t') index--;
  CLOSING_BRACE.lastIndex = index;
  return CLOSING_BRACE.exec(text);
}

/** Reads the lines of a section in blocks, which bounds a step whether or not its lines are readable. */
function* readEvents(body: string, handlers: EventHandlers): Task<void> {
  let startIndex = 0;
  while (startIndex < body.length) {
    if (startIndex > 0) yield startIndex / body.length;
    LINE_BREAK.lastIndex = startIndex + CHARACTERS_PER_STEP;
    const endIndex = LINE_BREAK.exec(body)?.index ?? body.length;
    readLines(body.slice(startIndex, endIndex), handlers);
    startIndex = endIndex;
  }
}

/** Passes each readable line of `text` to one of the handlers. */
function readLines(text: string, { onNumbers, onText }: EventHandlers): void {
  EVENT_LINE.lastIndex = 0;
  for (let match = EVENT_LINE.exec(text); match; match = EVENT_LINE.exec(text)) {
    const tick = +match[1];
    const first = match[3];
    const second = match[4];
    if (first === undefined) onText(tick, removeQuotes(match[5].trim()));
    else onNumbers(tick, match[2]?.toUpperCase() ?? 'N', +first, second === undefined ? undefined : +second);
  }
}

/** Returns undefined when `sectionName` is not that of a drum difficulty. */
function createDrumHandlers(sectionName: string, tracks: readonly DrumTrack[]): EventHandlers | undefined {
  const trackIndex = DRUM_SECTION_NAMES.indexOf(sectionName);
  if (trackIndex === -1) return undefined;
  const { chords, sustains, rolls, fills, discoEvents } = tracks[trackIndex];
  return {
    onNumbers(tick, type, first, length = 0) {
      if (type === 'N') {
        addNote(openChord(chords, tick), first);
        const isHeld = length > 0 && first <= LAST_PAD_NOTE_TYPE;
        if (isHeld) appendEvent(sustains, { startTick: tick, endTick: tick + length, pad: KICK << first });
      } else if (type === 'S') {
        const padCount = ROLL_PAD_COUNTS[first];
        // Editors end a roll phrase on its last stroke.
        if (padCount) appendEvent(rolls, { startTick: tick, endTick: tick + length + 1, padCount });
        if (first === FILL_PHRASE_TYPE) appendEvent(fills, { startTick: tick, endTick: tick + length });
      }
    },
    onText(tick, text) {
      const mix = parseMixEvent(text);
      if (mix?.trackIndex === trackIndex) appendEvent(discoEvents, { tick, isFlipped: mix.isFlipped });
    },
  };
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
  return {
    ...track,
    chords: isSortedByTick(chords) ? chords : mergeChords(chords.sort((first, second) => first.tick - second.tick)),
    discoEvents: discoEvents.sort((first, second) => first.tick - second.tick),
    rolls: rolls.sort((first, second) => first.startTick - second.startTick),
  };
}

function isSortedByTick(chords: readonly Chord[]): boolean {
  for (let index = 1; index < chords.length; index++) {
    if (chords[index - 1].tick >= chords[index].tick) return false;
  }
  return true;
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
