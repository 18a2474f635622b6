/** Rhythm units per quarter note. Every supported tuplet of every note value is a whole number of units. */
export const QUARTER = 5040;
export const WHOLE = QUARTER * 4;
export const HALF = QUARTER * 2;
export const EIGHTH = QUARTER / 2;
export const SIXTEENTH = QUARTER / 4;
export const THIRTY_SECOND = QUARTER / 8;
export const SIXTY_FOURTH = QUARTER / 16;

/** Seven undotted values from whole to sixty-fourth, each with or without a dot. */
export const NOTE_VALUE_COUNT = 14;

export type NoteValue = {
  /** Unique, and below `NOTE_VALUE_COUNT`. */
  index: number;
  /** Written duration in rhythm units, including the dot. */
  duration: number;
  undottedDuration: number;
  /** Number of flags or beams. */
  flagCount: number;
  isDotted: boolean;
};

function createNoteValue(undottedDuration: number, isDotted: boolean): NoteValue {
  const flagCount = Math.max(0, Math.round(Math.log2(QUARTER / undottedDuration)));
  const index = 2 * Math.log2(WHOLE / undottedDuration) + Number(isDotted);
  return { index, duration: undottedDuration * (isDotted ? 1.5 : 1), undottedDuration, flagCount, isDotted };
}

const SHORTEST_VALUE = createNoteValue(SIXTY_FOURTH, false);

/** Longest first. */
const NOTE_VALUES = [WHOLE, HALF, QUARTER, EIGHTH, SIXTEENTH, THIRTY_SECOND].flatMap((duration) => [
  createNoteValue(duration, true),
  createNoteValue(duration, false),
]);

/** The longest value that fits each count of sixty-fourths. */
const VALUES_BY_LENGTH = Array.from(
  { length: NOTE_VALUES[0].duration / SIXTY_FOURTH + 1 },
  (_, count) => NOTE_VALUES.find(({ duration }) => duration <= count * SIXTY_FOURTH) ?? SHORTEST_VALUE,
);

/** Returns the longest value of at most `maxDuration`, or a sixty-fourth when none fits. */
export function findNoteValue(maxDuration: number): NoteValue {
  return VALUES_BY_LENGTH[Math.floor(maxDuration / SIXTY_FOURTH)] ?? NOTE_VALUES[0];
}

/** Returns the number of plain notes that `tupletCount` tuplet notes replace: 2 for 3; 4 for 5, 6 and 7. */
export function getNormalCount(tupletCount: number): number {
  return 2 ** Math.floor(Math.log2(tupletCount));
}
