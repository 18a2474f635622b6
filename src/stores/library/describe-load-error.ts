import { formatInteger } from '@/lib/format-text';
import { INPUT_LIMITS, type InputLimit, ParseError, type ParseErrorCode } from '@/lib/formats/parse-error';
import { LIBRARY_LIMITS } from '@/lib/library/library-item';

export class MissingFileError extends Error {
  constructor(path: string) {
    super(`path "${path}" is missing or inaccessible`);
    this.name = 'MissingFileError';
  }
}

export const LIBRARY_MESSAGES = {
  missing: 'This file is no longer in the app folder. Put it back and your scores will still be here.',
  unreadable: 'This file couldn’t be read. Check that it has finished copying, then try again.',
  unknownType:
    'Stickwork can’t open this kind of file. It reads Guitar Pro, MusicXML and MIDI files, song folders and .sng songs, and MP3, WAV, Ogg and Opus audio.',
  archive: 'This is a compressed archive. Unpack it with the Files app, then tap Refresh.',
  zipArchive: 'This is a ZIP archive. Unpack it to play what’s inside.',
  directoryDepth: `This folder is nested more than ${LIBRARY_LIMITS.directoryDepth} folders deep. Move it nearer the top of the app folder.`,
  itemCount: `The library is full at ${formatInteger(LIBRARY_LIMITS.itemCount)} items, so some files are left out. Remove some, then tap Refresh.`,
} as const;

const PARSE_MESSAGES: Record<ParseErrorCode, string> = {
  empty: 'This file is empty. Copy it again.',
  unsupported: 'This file is damaged, or in a version that Stickwork can’t read. Download or export it again.',
  truncated: 'This file is incomplete. Copy it again.',
  corrupt: 'This file is damaged. Download or export it again.',
  passwordProtected: 'This file is locked with a password. Save an unlocked copy in Guitar Pro.',
  notMusic: 'This file holds no music. Download or export it again.',
  museScoreProject: 'This is a MuseScore project. Open it in MuseScore and export it as MusicXML.',
  noDrums: 'This music has no drum part.',
  overLimit: 'This file is too large to open.',
};

function formatMegabytes(byteCount: number): string {
  return `${byteCount / (1024 * 1024)} MB`;
}

const LIMIT_MESSAGES: Record<InputLimit, string> = {
  scoreFileBytes: `This file is over the ${formatMegabytes(INPUT_LIMITS.scoreFileBytes)} limit for Guitar Pro and MusicXML files.`,
  inflatedScoreBytes: `The score in this file is over the ${formatMegabytes(INPUT_LIMITS.inflatedScoreBytes)} limit.`,
  midiBytes: `This file is over the ${formatMegabytes(INPUT_LIMITS.midiBytes)} limit for MIDI files.`,
  chartBytes: `This chart is over the ${formatMegabytes(INPUT_LIMITS.chartBytes)} limit.`,
  xmlRecordBytes: `One bar or track header in this file is over the ${formatMegabytes(INPUT_LIMITS.xmlRecordBytes)} limit.`,
  trackCount: `This piece is over the limit of ${formatInteger(INPUT_LIMITS.trackCount)} tracks.`,
  barCount: `This piece is over the limit of ${formatInteger(INPUT_LIMITS.barCount)} bars, counting repeats.`,
  beatCount: `This piece is over the limit of ${formatInteger(INPUT_LIMITS.beatCount)} beats, counting repeats.`,
  noteCount: `This piece is over the limit of ${formatInteger(INPUT_LIMITS.noteCount)} notes.`,
  drumNoteCount: `The drum part is over the limit of ${formatInteger(INPUT_LIMITS.drumNoteCount)} notes.`,
  notesPerBar: `A bar of this piece is over the limit of ${formatInteger(INPUT_LIMITS.notesPerBar)} drum notes.`,
  notesPerSecond: `This piece is over the limit of ${formatInteger(INPUT_LIMITS.notesPerSecond)} notes a second.`,
};

/** Returns the user's words for an error from reading or parsing a library item. */
export function describeLoadError(error: unknown): string {
  if (error instanceof ParseError) return error.limit ? LIMIT_MESSAGES[error.limit] : PARSE_MESSAGES[error.code];
  return error instanceof MissingFileError ? LIBRARY_MESSAGES.missing : LIBRARY_MESSAGES.unreadable;
}
