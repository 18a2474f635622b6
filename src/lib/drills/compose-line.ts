import type { DrillLevel, Figure } from './drill-levels';
import type { FigurePicker } from './figure-picker';
import type { LaneId } from '../score/lanes';

export const BEATS_PER_BAR = 4;
const BARS_PER_PHRASE = 4;
const LAST_BAR_INDEX = 2 * BARS_PER_PHRASE - 1;
const GROOVE_BEAT_COUNT = 2;
/** Bounds the search for a bar that differs from the one before it. */
const MAX_ATTEMPT_COUNT = 20;

/** A figure in a line. A rhythm figure has the `lane` that plays it; a groove figure has none. */
export type PlacedFigure = { figure: Figure; beatCount: number; lane?: LaneId };

type Bar = PlacedFigure[];

function startsWithNote(figure: Figure): boolean {
  return figure[0] !== '-';
}

/** Returns the lane of each of `beatCount` beats. Two lanes alternate freely; more descend, as a fill does. */
function pickLanes({ lanes }: DrillLevel, picker: FigurePicker, beatCount: number): LaneId[] {
  const indices = Array.from({ length: beatCount }, () => picker.pickIndex(lanes.length));
  return (lanes.length > 2 ? indices.sort() : indices).map((index) => lanes[index]);
}

/** Starts on a note, and follows each figure that starts with a rest by one that does not. */
function composeRhythm(level: DrillLevel, picker: FigurePicker, beatCount: number): Bar {
  const figures: Figure[] = [];
  while (figures.length < beatCount) {
    const canRest = figures.length > 0 && startsWithNote(figures[figures.length - 1]);
    figures.push(picker.pickFigure(canRest ? level.rhythms : level.rhythms.filter(startsWithNote)));
  }
  return pickLanes(level, picker, beatCount).map((lane, index) => ({ figure: figures[index], beatCount: 1, lane }));
}

/** A phrase ends on a quarter note. */
function composeRhythmBar(level: DrillLevel, picker: FigurePicker, barIndex: number): Bar {
  const bar = composeRhythm(level, picker, BEATS_PER_BAR);
  const endsPhrase = barIndex % BARS_PER_PHRASE === BARS_PER_PHRASE - 1;
  return bar.map((placed, beat) => (endsPhrase && beat === BEATS_PER_BAR - 1 ? { ...placed, figure: 'x' } : placed));
}

/** A bar starts on the kick. With `rhythms`, a phrase ends in a fill: half a bar, or a whole one at the line's end. */
function composeGrooveBar(level: DrillLevel, grooves: Figure[], picker: FigurePicker, barIndex: number): Bar {
  const hasFill = level.rhythms.length > 0 && barIndex % BARS_PER_PHRASE === BARS_PER_PHRASE - 1;
  if (hasFill && barIndex === LAST_BAR_INDEX) return composeRhythm(level, picker, BEATS_PER_BAR);
  const pickGroove = (figures: Figure[]): PlacedFigure => ({
    figure: picker.pickFigure(figures),
    beatCount: GROOVE_BEAT_COUNT,
  });
  const opening = pickGroove(grooves.filter(startsWithNote));
  return [
    opening,
    ...(hasFill ? composeRhythm(level, picker, BEATS_PER_BAR - GROOVE_BEAT_COUNT) : [pickGroove(grooves)]),
  ];
}

/** A phone shows only the pads that a line uses, so one bar on every lane keeps their positions from line to line. */
function spreadOverLanes(bar: Bar, lanes: readonly LaneId[]): Bar {
  if (lanes.length !== BEATS_PER_BAR) return bar;
  return bar.map((placed, beat) => ({ ...placed, lane: lanes[beat] }));
}

function formatBar(bar: Bar | undefined): string | undefined {
  return bar?.map(({ figure, lane }) => `${figure}${lane}`).join();
}

/**
 * Returns two phrases of four bars. The third bar of a phrase restates its first, so the line has a motif, and no bar
 * equals the one before it, so each must be read.
 */
export function composeLine(level: DrillLevel, picker: FigurePicker): Bar[] {
  const bars: Bar[] = [];
  for (let barIndex = 0; barIndex <= LAST_BAR_INDEX; barIndex++) {
    const composeBar = (): Bar => {
      const { grooves, lanes } = level;
      const bar = grooves
        ? composeGrooveBar(level, grooves, picker, barIndex)
        : composeRhythmBar(level, picker, barIndex);
      return barIndex === LAST_BAR_INDEX ? spreadOverLanes(bar, lanes) : bar;
    };
    let bar = barIndex % BARS_PER_PHRASE === 2 ? bars[barIndex - 2] : composeBar();
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && formatBar(bar) === formatBar(bars.at(-1)); attempt++) {
      bar = composeBar();
    }
    bars.push(bar);
  }
  return bars;
}
