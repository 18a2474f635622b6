import { EIGHTH } from './durations';
import { buildEventShape } from './event-shape';
import { estimateTextWidth } from './glyphs';
import { getMinHeadingWidth } from './headings';
import type { Column, EventShape, MeasuredBar, MeasuredScore, NotationOptions, TempoMark } from './layout-types';
import { mergeRests } from './merge-rests';
import {
  BAR_NUMBER_BASELINE,
  BAR_NUMBER_SIZE,
  LABEL_BASELINE,
  LABEL_SIZE,
  NOTEHEAD_WIDTH,
  TUPLET_HEIGHT,
} from './metrics';
import { getNoteLabel } from './note-labels';
import { quantizeNotes } from './quantize';
import type { RhythmBar } from './rhythm-types';
import { layoutStems, layoutTuplets } from './stems';
import { getTempoMarks } from './tempo-marks';
import { getTimeSignatureWidth } from './time-signature';
import { analyzeTimingFeel } from './timing-feel';
import type { Bar, NoteEvent, Score } from '../score/score';
import type { Task } from '../task';

export const PAGE_OPTIONS: NotationOptions = { hasClef: true, hasMeter: true, hasRests: true, hasPageMarks: true };

const EIGHTH_ADVANCE = 2.75;
/** Doubling a duration widens it by a factor of 2 to this power. */
const SPACING_EXPONENT = 0.55;
const COLUMN_GAP = 0.42;
const BAR_START_PADDING = 1.2;
const BAR_END_PADDING = 1;
const DOUBLE_BAR_END_PADDING = 1.7;

/** Quantises `notes` and measures each bar. This is the costly step, and it is independent of the page width. */
export function* measureScore(
  score: Score,
  notes: readonly NoteEvent[],
  options: NotationOptions,
): Task<MeasuredScore> {
  const feel = analyzeTimingFeel(notes, score.ticksPerQuarter);
  const rhythmBars = yield* quantizeNotes(score, notes, feel);
  const tempoMarks = options.hasPageMarks ? getTempoMarks(score, feel) : [];
  const bars: MeasuredBar[] = [];
  for (let index = 0; index < rhythmBars.length; index++) {
    bars.push(measureBar(score, index, rhythmBars[index], tempoMarks[index] ?? null, options));
    yield 1;
  }
  return { bars, options };
}

function measureBar(
  score: Score,
  barIndex: number,
  rhythm: RhythmBar,
  tempoMark: TempoMark | null,
  options: NotationOptions,
): MeasuredBar {
  const bar = score.bars[barIndex];
  const columns = buildColumns(bar, rhythm, score.ticksPerQuarter, options);
  const beamGroups = layoutStems(columns);
  const tuplets = layoutTuplets(columns, beamGroups);
  const previousBar: Bar | undefined = score.bars[barIndex - 1];
  const isNewMeter = bar.numerator !== previousBar?.numerator || bar.denominator !== previousBar.denominator;
  const meterWidth = options.hasMeter && isNewMeter ? getTimeSignatureWidth(bar) : 0;
  const padding = getStartPadding(columns[0]?.shape, options.hasPageMarks ? String(barIndex + 1) : '');
  const endsSection = barIndex === score.bars.length - 1 || Boolean(score.bars[barIndex + 1].section);
  const endPadding = options.hasPageMarks && endsSection ? DOUBLE_BAR_END_PADDING : BAR_END_PADDING;
  const headingWidth = options.hasPageMarks ? getMinHeadingWidth(bar, tempoMark) : 0;
  setMinAdvances(columns, endPadding, headingWidth - meterWidth - padding);

  let minWidth = meterWidth + padding;
  let idealWidth = minWidth;
  let top = options.hasPageMarks ? BAR_NUMBER_BASELINE - BAR_NUMBER_SIZE : 0;
  for (const column of columns) {
    minWidth += column.minAdvance;
    idealWidth += Math.max(column.minAdvance, column.idealAdvance);
    top = Math.min(top, column.top);
  }
  for (const { y } of tuplets) top = Math.min(top, y - TUPLET_HEIGHT);
  const { length } = rhythm;
  return { bar, length, columns, beamGroups, tuplets, tempoMark, meterWidth, padding, minWidth, idealWidth, top };
}

function buildColumns(bar: Bar, rhythm: RhythmBar, ticksPerQuarter: number, options: NotationOptions): Column[] {
  const { labels, hasRests } = options;
  // Counting needs a symbol on every beat.
  const events = labels === 'counts' ? rhythm.events : mergeRests(rhythm, bar);
  const quarterMs = ((bar.endMs - bar.startMs) * ticksPerQuarter) / (bar.endTick - bar.startTick);
  const context = { quarterMs, hasSticking: labels === 'sticking' };
  const visibleEvents = hasRests ? events : events.filter(({ noteheads }) => noteheads.length > 0);
  return visibleEvents.map((event) => {
    const shape = buildEventShape(event, context);
    const label = labels ? getNoteLabel(labels, event, bar, rhythm.length) : '';
    if (label) {
      shape.texts.push({ kind: 'label', text: label, x: NOTEHEAD_WIDTH / 2, y: LABEL_BASELINE, size: LABEL_SIZE });
      const labelWidth = estimateTextWidth(label, LABEL_SIZE);
      shape.left = Math.min(shape.left, (NOTEHEAD_WIDTH - labelWidth) / 2);
      shape.right = Math.max(shape.right, (NOTEHEAD_WIDTH + labelWidth) / 2);
    }
    const idealAdvance = EIGHTH_ADVANCE * (event.duration / EIGHTH) ** SPACING_EXPONENT;
    return { event, shape, label, stemTop: 0, top: shape.top, minAdvance: 0, idealAdvance };
  });
}

/** The bar number may extend over the first notehead, but not as far as a stem. */
function getStartPadding(firstShape: EventShape | undefined, barNumber: string): number {
  const overlap = firstShape?.graceTop === Infinity ? NOTEHEAD_WIDTH / 2 : 0;
  return Math.max(BAR_START_PADDING, estimateTextWidth(barNumber, BAR_NUMBER_SIZE) - overlap) - (firstShape?.left ?? 0);
}

/** Sets each `minAdvance` so that neighbours do not touch and the columns span at least `minTotal`. */
function setMinAdvances(columns: readonly Column[], endPadding: number, minTotal: number): void {
  for (let index = 0; index < columns.length; index++) {
    const gap = index + 1 < columns.length ? COLUMN_GAP - columns[index + 1].shape.left : endPadding;
    columns[index].minAdvance = Math.max(columns[index].shape.right + gap, minTotal / columns.length);
  }
}
