import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { buildGrooveScore } from './build-groove-score';
import { convertNoteEvent } from './convert-score';
import { type Groove, grooveSchema, QUARTER_TICKS } from './groove';
import { overdubNotes } from './overdub-notes';
import { writePart } from './write-part';
import { getStrokes } from '../engine/strokes';
import { buildScoreMidi } from '../formats/midi/build-score-midi';
import { parseScore } from '../formats/parse-score';
import { hashText } from '../library/hash';
import { convertMsToTick } from '../score/tempo-map';

/** The groove without its notes, as percent-encoded JSON. MusicXML has no element for grids or a goal tempo. */
const OUTLINE_PATTERN = /<miscellaneous-field name="stickwork-groove">([^<]*)</;
/** The hash of everything before it. */
const CHECKSUM_PATTERN = /<!-- stickwork-checksum (\w+) -->\n$/;
const NON_XML_CHARACTERS = /[^\t\n\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
/** What FAT, APFS or Android's document provider rejects, and unpaired surrogates. */
const UNSAFE_NAME_CHARACTERS = /[\s\p{Cc}\p{Cs}"*/:<>?\\|%#\ufffe\uffff]+/gu;
const RESERVED_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;
/** 50 characters of four UTF-8 bytes leave room for a number and an extension within 255 bytes. */
const MAX_NAME_LENGTH = 50;
const DEFAULT_NAME = 'Groove';

export type GrooveFile = { bytes: Uint8Array; checksum: string };

function escapeXml(text: string): string {
  return text.replace(NON_XML_CHARACTERS, '').replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** Returns a file name for `title`, without an extension, that every file system accepts and no scan skips. */
export function getSafeFileName(title: string): string {
  const characters = [...title.replace(UNSAFE_NAME_CHARACTERS, ' ').replace(/^[ .~$]+/, '')];
  const name = characters
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(/[ .]+$/, '');
  return RESERVED_NAME_PATTERN.test(name) ? `${name} groove` : name || DEFAULT_NAME;
}

export function writeGrooveFile(groove: Groove): GrooveFile {
  const outline = { ...groove, bars: groove.bars.map((bar) => bar.map(({ grid }) => ({ grid, notes: [] }))) };
  const credits = [
    ['title', groove.title],
    ['subtitle', describeAssignment(groove)],
  ].filter(([, text]) => text !== '');
  const body = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">',
    '<score-partwise version="4.0">',
    `<work><work-title>${escapeXml(groove.title)}</work-title></work>`,
    '<identification><encoding><software>Stickwork</software></encoding><miscellaneous>',
    `<miscellaneous-field name="stickwork-groove">${encodeURIComponent(JSON.stringify(outline))}</miscellaneous-field>`,
    '</miscellaneous></identification>',
    ...credits.map(
      ([type, text]) =>
        `<credit page="1"><credit-type>${type}</credit-type><credit-words>${escapeXml(text)}</credit-words></credit>`,
    ),
    ...writePart(groove),
    '</score-partwise>\n',
  ].join('\n');
  const checksum = hashText(body);
  return { bytes: new TextEncoder().encode(`${body}<!-- stickwork-checksum ${checksum} -->\n`), checksum };
}

/** Returns the goal tempo and the note for the student in the user's words, or the empty string. */
export function describeAssignment({ instructions, goalBpm }: Groove): string {
  return [goalBpm === null ? '' : `Goal: ${goalBpm} BPM`, instructions.trim()].filter(Boolean).join(' · ');
}

/** Returns the checksum of a file that is exactly as `writeGrooveFile` wrote it, or else null. */
export function findValidChecksum(bytes: Uint8Array): string | null {
  const text = new TextDecoder().decode(bytes);
  const match = CHECKSUM_PATTERN.exec(text);
  return match && hashText(text.slice(0, match.index)) === match[1] ? match[1] : null;
}

/** Returns the groove of a file without its notes, or null when the file has no valid outline. */
export function readGrooveOutline(bytes: Uint8Array): Groove | null {
  const match = OUTLINE_PATTERN.exec(new TextDecoder().decode(bytes));
  if (!match) return null;
  try {
    return grooveSchema.parse(JSON.parse(decodeURIComponent(match[1])));
  } catch {
    return null;
  }
}

/** Returns null for a file that another program wrote or changed, whose outline may not match its notes. */
export function readGrooveFile(bytes: Uint8Array): { groove: Groove; checksum: string } | null {
  const checksum = findValidChecksum(bytes);
  const outline = readGrooveOutline(bytes);
  if (checksum === null || !outline) return null;
  const { drumParts, ticksPerQuarter } = parseScore(bytes);
  const notes = drumParts[0].notes.map((note) => convertNoteEvent(note, (note.tick * QUARTER_TICKS) / ticksPerQuarter));
  return { groove: overdubNotes(outline, notes), checksum };
}

/** Writes the groove as it sounds: with swing, grace strokes and buzz bounces. */
export function writeGrooveMidi(groove: Groove): Uint8Array {
  const score = buildGrooveScore(groove);
  const [part] = score.drumParts;
  const notes = part.notes.flatMap((note) =>
    getStrokes(note, 1)
      .filter(({ offsetMs }) => note.timeMs + offsetMs >= 0)
      .map(({ velocity, offsetMs }) => ({
        ...note,
        velocity,
        tick: Math.round(convertMsToTick(score, note.timeMs + offsetMs)),
      })),
  );
  return buildScoreMidi({ ...score, drumParts: [{ ...part, notes }] });
}
