export const PARSE_ERROR_CODES = [
  'empty',
  'unsupported',
  'truncated',
  'corrupt',
  'passwordProtected',
  /** An XML document of another kind. */
  'notMusic',
  'museScoreProject',
  'noDrums',
  'overLimit',
] as const;

export type ParseErrorCode = (typeof PARSE_ERROR_CODES)[number];

const MEGABYTE = 1024 * 1024;

export const INPUT_LIMITS = {
  scoreFileBytes: 100 * MEGABYTE,
  inflatedScoreBytes: 64 * MEGABYTE,
  midiBytes: 16 * MEGABYTE,
  chartBytes: 16 * MEGABYTE,
  /** One element of a list in a Guitar Pro or MusicXML document, such as a track header or a measure. */
  xmlRecordBytes: MEGABYTE,
  trackCount: 512,
  barCount: 10_000,
  beatCount: 40_000,
  /** Of all tracks together. It also bounds every other list that a file can grow. */
  noteCount: 500_000,
  /** Of one drum part. */
  drumNoteCount: 50_000,
  notesPerBar: 1000,
  notesPerSecond: 2000,
} as const;

export type InputLimit = keyof typeof INPUT_LIMITS;

/** `message` is technical. Screens map `code` and `limit` to the user's words. */
export class ParseError extends Error {
  readonly code: ParseErrorCode;
  /** Set when `code` is `overLimit`. */
  readonly limit?: InputLimit;

  constructor(code: ParseErrorCode, message: string, limit?: InputLimit) {
    super(message);
    this.name = 'ParseError';
    this.code = code;
    this.limit = limit;
  }
}

/** Throws an `overLimit` ParseError when `value` exceeds `INPUT_LIMITS[limit]`. */
export function assertWithinLimit(limit: InputLimit, value: number): void {
  if (value > INPUT_LIMITS[limit]) {
    throw new ParseError('overLimit', `${limit} ${value} exceeds limit ${INPUT_LIMITS[limit]}`, limit);
  }
}

/** Returns a function that adds `count` to a total and throws when that total exceeds the `noteCount` limit. */
export function createItemCounter(): (count: number) => void {
  let totalCount = 0;
  return (count) => assertWithinLimit('noteCount', (totalCount += count));
}
