import { INPUT_LIMITS } from '@/lib/formats/parse-error';
import { PERCUSSION_PROGRAM } from '@/lib/score/general-midi';
import { LANE_IDS } from '@/lib/score/lanes';
import type { BackingNote, Bar, NoteEvent, Score, TempoChange } from '@/lib/score/score';

/** Describes the first broken invariant of `score`, or returns undefined when it is valid. */
export function findScoreViolation(score: Score): string | undefined {
  const { bars, drumParts, backingTracks, tempoChanges, ticksPerQuarter, offsetMs } = score;
  if (!isPositive(ticksPerQuarter)) return `ticksPerQuarter is ${ticksPerQuarter}`;
  if (!Number.isFinite(offsetMs)) return `offsetMs is ${offsetMs}`;
  if (!isIntegerInRange(bars.length, 1, INPUT_LIMITS.barCount)) return `barCount is ${bars.length}`;
  if (tempoChanges.length === 0) return 'tempoChanges is empty';
  if (drumParts.length === 0) return 'drumParts is empty';
  if (drumParts.some((part) => part.notes.length === 0)) return 'a drum part has no notes';
  if (backingTracks.some((track) => !isIntegerInRange(track.program, 0, PERCUSSION_PROGRAM)))
    return 'a program is out of range';

  const isValidNote = (note: NoteEvent, previous?: NoteEvent): boolean =>
    isValidOnset(note, previous) &&
    Number.isFinite(note.tick) &&
    Number.isFinite(note.rollEndMs ?? 0) &&
    LANE_IDS.includes(note.lane) &&
    isIntegerInRange(note.bar, 0, bars.length - 1);
  return [
    describeInvalidItem('tempoChanges', tempoChanges, isValidTempoChange),
    describeInvalidItem('bars', bars, isValidBar),
    ...drumParts.map(({ notes }, index) => describeInvalidItem(`drumParts[${index}].notes`, notes, isValidNote)),
    ...backingTracks.map(({ notes }, index) =>
      describeInvalidItem(`backingTracks[${index}].notes`, notes, isValidBackingNote),
    ),
  ].find((violation) => violation !== undefined);
}

function describeInvalidItem<Item>(
  listName: string,
  items: readonly Item[],
  isValid: (item: Item, previous?: Item) => boolean,
): string | undefined {
  const invalidIndex = items.findIndex((item, index) => !isValid(item, items[index - 1]));
  return invalidIndex < 0
    ? undefined
    : `${listName}[${invalidIndex}] is invalid: ${JSON.stringify(items[invalidIndex])}`;
}

function isValidTempoChange({ tick, timeMs, bpm }: TempoChange, previous?: TempoChange): boolean {
  return isPositive(bpm) && Number.isFinite(timeMs) && (previous ? tick > previous.tick : tick === 0);
}

function isValidBar(bar: Bar, previous?: Bar): boolean {
  const isContiguous = bar.startTick === (previous?.endTick ?? 0);
  const hasDuration = Number.isFinite(bar.endMs) && bar.endMs >= bar.startMs;
  return isContiguous && hasDuration && [bar.numerator, bar.denominator, bar.endTick - bar.startTick].every(isPositive);
}

function isValidBackingNote(note: BackingNote, previous?: BackingNote): boolean {
  const hasDuration = Number.isFinite(note.durationMs) && note.durationMs >= 0;
  return isValidOnset(note, previous) && hasDuration && isIntegerInRange(note.pitch, 0, 127);
}

function isValidOnset({ timeMs, velocity }: NoteEvent | BackingNote, previous?: { timeMs: number }): boolean {
  return Number.isFinite(timeMs) && timeMs >= (previous?.timeMs ?? 0) && isIntegerInRange(velocity, 1, 127);
}

function isPositive(value: number): boolean {
  return Number.isFinite(value) && value > 0;
}

function isIntegerInRange(value: number, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}
