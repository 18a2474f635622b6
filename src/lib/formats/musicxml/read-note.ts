import type { TNode } from 'txml/txml';

import { clamp } from '../../math';
import type { Hand } from '../../score/score';
import { findChild, getChildNumber, getChildText, getElements, getText, parseNumber } from '../xml/xml-elements';

const STEP_NAMES = 'CDEFGAB';
const STEP_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const BEAMED_TYPES = ['eighth', '16th', '32nd', '64th'];
const OPEN_MARKS = ['open', 'open-string', 'half-muted', 'harmonic'];
const ACCENT_MARKS = ['accent', 'strong-accent'];
const MAX_TREMOLO_SLASH_COUNT = 4;

/** The content of a `note` element, before its part gives it a sound. */
export type NoteElement = {
  kind: 'rest' | 'pitched' | 'unpitched';
  /** Written MIDI pitch of a pitched note. */
  pitch: number;
  /** Diatonic steps from C0. */
  position: number | undefined;
  /** In divisions; 0 for a grace note. */
  duration: number;
  voiceId: string;
  staffId: string;
  instrumentId: string;
  notehead: string;
  /** Counts the beams too, as `WrittenBeat.tremoloSlashCount` does. */
  tremoloSlashCount: number;
  hand: Hand | undefined;
  /** Set by an open or closed mark. */
  isOpen: boolean | undefined;
  isChord: boolean;
  isTied: boolean;
  isGhost: boolean;
  isAccented: boolean;
  isStaccato: boolean;
  isBuzz: boolean;
};

/** Returns the hand of a sticking text such as `R` or `l`. */
export function parseSticking(text: string): Hand | undefined {
  const letter = text.toUpperCase();
  return letter === 'R' || letter === 'L' ? letter : undefined;
}

export function readNoteElement(element: TNode): NoteElement {
  const note: NoteElement = {
    kind: 'rest',
    pitch: 0,
    position: undefined,
    duration: 0,
    voiceId: '1',
    staffId: '1',
    instrumentId: '',
    notehead: '',
    tremoloSlashCount: 0,
    hand: undefined,
    isOpen: undefined,
    isChord: false,
    isTied: false,
    isGhost: false,
    isAccented: false,
    isStaccato: false,
    isBuzz: false,
  };
  for (const child of element.children) if (typeof child !== 'string') readNoteChild(note, child);

  if (findChild(element, 'grace')) note.duration = 0;
  if (note.tremoloSlashCount > 0) {
    const beamCount = BEAMED_TYPES.indexOf(getChildText(element, 'type')) + 1;
    note.tremoloSlashCount = Math.min(note.tremoloSlashCount + beamCount, MAX_TREMOLO_SLASH_COUNT);
  }
  // A stemless slash means "keep playing time" and a cue note shows another player's music.
  const isTimeSlash = note.notehead === 'slash' && getChildText(element, 'stem') === 'none';
  if (isTimeSlash || findChild(element, 'cue')) note.kind = 'rest';
  return note;
}

function readNoteChild(note: NoteElement, child: TNode): void {
  switch (child.tagName) {
    case 'duration':
      note.duration = Math.max(0, parseNumber(getText(child)) ?? 0);
      break;
    case 'voice':
      note.voiceId = getText(child);
      break;
    case 'staff':
      note.staffId = getText(child);
      break;
    case 'pitch':
      note.kind = 'pitched';
      readPitch(note, getChildText(child, 'step'), getChildNumber(child, 'octave'));
      note.pitch += Math.round(getChildNumber(child, 'alter') ?? 0);
      break;
    case 'unpitched':
      note.kind = 'unpitched';
      readPitch(note, getChildText(child, 'display-step'), getChildNumber(child, 'display-octave'));
      break;
    case 'chord':
      note.isChord = true;
      break;
    case 'instrument':
      note.instrumentId = child.attributes.id ?? '';
      break;
    case 'tie':
      note.isTied ||= child.attributes.type === 'stop';
      break;
    case 'notehead':
      note.notehead = getText(child);
      note.isGhost = child.attributes.parentheses === 'yes';
      break;
    case 'lyric':
      note.hand ??= parseSticking(getChildText(child, 'text'));
      break;
    case 'notations':
      for (const notation of getElements(child))
        [notation, ...getElements(notation)].forEach((mark) => readMark(note, mark));
      break;
  }
}

function readPitch(note: NoteElement, step: string, octave: number | undefined): void {
  const stepIndex = STEP_NAMES.indexOf(step);
  if (step.length !== 1 || stepIndex < 0 || octave === undefined) return;
  note.position = octave * STEP_NAMES.length + stepIndex;
  note.pitch = (octave + 1) * 12 + STEP_SEMITONES[stepIndex];
}

function readMark(note: NoteElement, mark: TNode): void {
  const { tagName, attributes } = mark;
  if (attributes.smufl === 'buzzRoll' || (tagName === 'tremolo' && attributes.type === 'unmeasured'))
    note.isBuzz = true;
  else if (tagName === 'tremolo')
    note.tremoloSlashCount = clamp(parseNumber(getText(mark)) ?? 3, 1, MAX_TREMOLO_SLASH_COUNT);
  else if (tagName === 'tied') note.isTied ||= attributes.type === 'stop';
  else if (tagName === 'staccato') note.isStaccato = true;
  else if (tagName === 'stopped') note.isOpen = false;
  else if (tagName === 'fingering') note.hand ??= parseSticking(getText(mark));
  else if (OPEN_MARKS.includes(tagName)) note.isOpen = true;
  else if (ACCENT_MARKS.includes(tagName)) note.isAccented = true;
}
