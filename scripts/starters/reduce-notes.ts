import { DIFFICULTIES } from '@/lib/formats/song/song';
import type { NoteEvent } from '@/lib/score/score';

/** The order in which rising difficulties add notes. Easy has the first kind alone, so two thumbs can play it. */
const NOTE_KINDS = [
  'handsOnBeat',
  'kickOnBeat',
  'drumOnEighth',
  'hihatOnEighth',
  'kickOffBeat',
  'rideOnEighth',
  'sixteenth',
  'ghost',
] as const;

function getNoteKind({ tick, lane, dynamic }: NoteEvent, ticksPerQuarter: number): (typeof NOTE_KINDS)[number] {
  if (dynamic === 'ghost') return 'ghost';
  if (tick % ticksPerQuarter === 0) return lane === 'kick' ? 'kickOnBeat' : 'handsOnBeat';
  if (lane === 'kick') return 'kickOffBeat';
  if (tick % (ticksPerQuarter / 2) !== 0) return 'sixteenth';
  if (lane === 'hihat') return 'hihatOnEighth';
  return lane === 'ride' ? 'rideOnEighth' : 'drumOnEighth';
}

/** Returns the notes of each of `DIFFICULTIES`, with note counts that rise as evenly as whole kinds allow. */
export function reduceNotes(notes: readonly NoteEvent[], ticksPerQuarter: number): NoteEvent[][] {
  const reductions = NOTE_KINDS.map((_, lastKindIndex) =>
    notes.filter((note) => NOTE_KINDS.indexOf(getNoteKind(note, ticksPerQuarter)) <= lastKindIndex),
  );
  const easyCount = reductions[0].length;
  const stepCount = (notes.length - easyCount) / (DIFFICULTIES.length - 1);
  return DIFFICULTIES.map((_, index) => {
    const getDistance = ({ length }: NoteEvent[]): number => Math.abs(length - easyCount - index * stepCount);
    return reductions.reduce((nearest, other) => (getDistance(other) < getDistance(nearest) ? other : nearest));
  });
}
