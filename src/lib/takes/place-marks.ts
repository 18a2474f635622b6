// Lengths are in staff spaces, from the left end of a system's top staff line.
import type { TakeMark } from './take-pass';
import type { RecordedHit } from '../engine/performance';
import type { EngravedSystem } from '../notation/layout-types';
import { NOTEHEAD_WIDTH } from '../notation/metrics';
import { getNoteSymbol } from '../notation/note-symbols';
import { findBarAtTime, getPlayheadX } from '../notation/playhead';

type Point = { x: number; y: number };
type SystemGeometry = Pick<EngravedSystem, 'gradedGlyphs' | 'anchors' | 'bars'>;

/** `x` and `y` are the centre of the notehead or the stray hit. `wrongHitY` is the line of the wrong drum. */
export type PlacedMark = Point & { mark: TakeMark; wrongHitY: number | null };

export type MarkIndex = {
  marksByNoteIndex: ReadonlyMap<number, TakeMark>;
  strayMarks: Extract<TakeMark, { kind: 'stray' }>[];
};

export function indexMarks(marks: readonly TakeMark[]): MarkIndex {
  const noteEntries = marks.flatMap((mark) =>
    mark.kind === 'note' ? mark.judgement.noteIndices.map((noteIndex) => [noteIndex, mark] as const) : [],
  );
  return { marksByNoteIndex: new Map(noteEntries), strayMarks: marks.filter((mark) => mark.kind === 'stray') };
}

export function findNoteMark({ marksByNoteIndex }: MarkIndex, noteIndices: readonly number[]): TakeMark | undefined {
  return noteIndices.map((noteIndex) => marksByNoteIndex.get(noteIndex)).find((mark) => mark !== undefined);
}

function getHitY({ lane }: RecordedHit): number {
  return getNoteSymbol({ lane }).y;
}

/** Returns the marks that fall on `system`, in a score of `barCount` bars. */
export function placeMarks(system: SystemGeometry, markIndex: MarkIndex, barCount: number): PlacedMark[] {
  const noteMarks = system.gradedGlyphs.flatMap(({ name, x, y, noteIndices }): PlacedMark[] => {
    const mark = findNoteMark(markIndex, noteIndices);
    if (mark?.kind !== 'note' || !name.startsWith('notehead')) return [];
    return [{ mark, x: x + NOTEHEAD_WIDTH / 2, y, wrongHitY: mark.wrongHit && getHitY(mark.wrongHit) }];
  });
  const strayMarks = markIndex.strayMarks
    .filter(({ hit }) => findBarAtTime(system.bars, hit.timeMs, barCount))
    .map((mark) => ({ mark, x: getPlayheadX(system.anchors, mark.hit.timeMs), y: getHitY(mark.hit), wrongHitY: null }));
  return [...noteMarks, ...strayMarks];
}

/** Returns the mark nearest to `point`, or null when none is within `maxDistance`. */
export function findNearestMark(
  placedMarks: readonly PlacedMark[],
  point: Point,
  maxDistance: number,
): TakeMark | null {
  let nearestMark = null;
  let nearestDistance = maxDistance;
  for (const { mark, x, y, wrongHitY } of placedMarks) {
    const distance = Math.hypot(x - point.x, Math.min(Math.abs(y - point.y), Math.abs((wrongHitY ?? y) - point.y)));
    if (distance > nearestDistance) continue;
    nearestMark = mark;
    nearestDistance = distance;
  }
  return nearestMark;
}
