import { type Features, getFeatures, isCymbal, type Stroke } from './bar-pattern';

const MIN_FILL_WEIGHT = 3;
/** Two tom strokes make a fill; two snare strokes are still part of a groove. */
const TOM_STROKE_WEIGHT = 1.5;
/** A stroke that returns this often in every bar, or in every second bar, is part of the groove. */
const MIN_REPEAT_COUNT = 3;
const GROOVE_PERIODS = [1, 2];

function isHandDrumStroke({ note }: Stroke): boolean {
  return note.lane !== 'kick' && !isCymbal(note.lane) && note.dynamic !== 'ghost';
}

function getStrokeKey({ position, note }: Stroke): string {
  return `${position}/${note.lane}`;
}

function getFillWeight(strokes: readonly Stroke[]): number {
  return strokes.reduce((sum, { note }) => {
    if (note.ornament === 'roll' && note.rollStrokeMs !== undefined) return sum + MIN_FILL_WEIGHT;
    return sum + (note.lane === 'snare' ? 1 : TOM_STROKE_WEIGHT);
  }, 0);
}

/** Returns the snare and tom strokes of the beats in which the hands have left the cymbals. */
function listFillStrokes(strokes: readonly Stroke[]): Stroke[] {
  const beatPositions = new Set(strokes.map(({ beatPosition }) => beatPosition));
  return [...beatPositions].flatMap((beatPosition) => {
    const beatStrokes = strokes.filter((stroke) => stroke.beatPosition === beatPosition);
    const drumStrokes = beatStrokes.filter(isHandDrumStroke);
    const cymbalCount = beatStrokes.filter(({ note }) => isCymbal(note.lane)).length;
    return getFillWeight(drumStrokes) > Math.max(1, cymbalCount) ? drumStrokes : [];
  });
}

function isRepeatedStroke(keysByBar: readonly ReadonlySet<string>[], barIndex: number, key: string): boolean {
  const countRepeats = (step: number): number => {
    let count = 0;
    while (count < MIN_REPEAT_COUNT && keysByBar[barIndex + (count + 1) * step]?.has(key)) count++;
    return count;
  };
  return GROOVE_PERIODS.some((period) => 1 + countRepeats(period) + countRepeats(-period) >= MIN_REPEAT_COUNT);
}

/** Returns a function that gives the features of a bar's fill, or null when the bar has none. */
export function createFillFinder(strokesByBar: readonly (readonly Stroke[])[]): (barIndex: number) => Features | null {
  const keysByBar = strokesByBar.map((strokes) => new Set(strokes.filter(isHandDrumStroke).map(getStrokeKey)));
  return (barIndex) => {
    const fillStrokes = listFillStrokes(strokesByBar[barIndex]);
    const newStrokes = fillStrokes.filter((stroke) => !isRepeatedStroke(keysByBar, barIndex, getStrokeKey(stroke)));
    const newWeight = getFillWeight(newStrokes);
    // A fill can start on the backbeat, which every bar has, but most of it is new.
    const isFill = getFillWeight(fillStrokes) >= MIN_FILL_WEIGHT && newWeight > getFillWeight(fillStrokes) / 2;
    return isFill ? getFeatures(fillStrokes) : null;
  };
}
