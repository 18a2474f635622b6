import { BAR_LINE_WIDTHS, OPENING_REPEAT_WIDTH } from './bar-lines';
import { getBarNumberWidth, hasRepeatedPass } from './bar-numbers';
import { getMinFormWidth } from './form-marks';
import { getMinHeadingWidth } from './headings';
import type { Column, MeasuredVoice, PlannedBar, PlayedBar, PrintedBar } from './layout-types';
import { type MeasureContext, measureVoices } from './measure-voices';
import {
  BAR_NUMBER_BASELINE,
  BAR_NUMBER_SIZE,
  MIN_MUSIC_BOTTOM,
  NOTEHEAD_WIDTH,
  PASS_BASELINE,
  PASS_SIZE,
  TUPLET_HEIGHT,
} from './metrics';
import { COUNT_TOP } from './multi-bar-symbols';
import { getTimeSignatureWidth } from './time-signature';

const COLUMN_GAP = 0.42;
const BAR_START_PADDING = 1.2;
const BAR_END_PADDING = 0.85;
const MULTI_BAR_REST_WIDTHS = { minAdvance: 10, idealAdvance: 18 };
/** Per bar that the mark represents. */
const BAR_REPEAT_WIDTHS = { minAdvance: 7, idealAdvance: 13 };

/** Measures one printed bar, whose first playing starts with `playedBar`. */
export function measureBar(planned: PlannedBar, playedBar: PlayedBar, context: MeasureContext): PrintedBar {
  const { content, barCount, playings, opening, closing, isInEnding } = planned;
  const { score, options } = context;
  const { voices, columns } =
    content === 'notes' ? measureVoices(playedBar, context) : { voices: [], columns: [createSymbolColumn(planned)] };
  const meterWidth = opening.hasMeter ? getTimeSignatureWidth(playedBar.bar) : 0;
  const numberWidth = options.hasPageMarks ? getBarNumberWidth(score.bars, planned) : 0;
  const signWidth = opening.opensRepeat ? OPENING_REPEAT_WIDTH : 0;
  const clearance = Math.max(signWidth + BAR_START_PADDING, numberWidth - meterWidth - getNumberOverlap(voices));
  const padding = clearance - (columns[0]?.left ?? 0);
  const markWidth = Math.max(getMinHeadingWidth(opening), getMinFormWidth(planned));
  setMinAdvances(
    columns,
    BAR_END_PADDING + BAR_LINE_WIDTHS[closing.barLine],
    markWidth - meterWidth - padding,
    options.columnGap,
  );

  let minWidth = meterWidth + padding;
  let idealWidth = minWidth;
  for (let index = 0; index < columns.length; index++) {
    const { minAdvance, idealAdvance } = columns[index];
    minWidth += minAdvance;
    idealWidth += minAdvance > idealAdvance ? minAdvance : idealAdvance;
  }
  let top = barCount > 1 ? COUNT_TOP : 0;
  if (options.hasPageMarks) {
    const numberTop = hasRepeatedPass(score.bars, planned)
      ? PASS_BASELINE - PASS_SIZE
      : BAR_NUMBER_BASELINE - BAR_NUMBER_SIZE;
    top = Math.min(top, numberTop);
  }
  let bottom = MIN_MUSIC_BOTTOM;
  for (const voice of voices) {
    if (voice.direction < 0) top = Math.min(top, getTop(voice));
    else bottom = Math.max(bottom, getBottom(voice));
  }
  return {
    content,
    barCount,
    playings,
    opening,
    closing,
    isInEnding,
    voices,
    columns,
    meterWidth,
    padding,
    minWidth,
    idealWidth,
    top,
    bottom,
  };
}

function createSymbolColumn({ content, barCount }: PlannedBar): Column {
  const { minAdvance, idealAdvance } = content === 'multiBarRest' ? MULTI_BAR_REST_WIDTHS : BAR_REPEAT_WIDTHS;
  const factor = content === 'multiBarRest' ? 1 : barCount;
  return {
    position: 0,
    label: '',
    left: 0,
    right: minAdvance * factor,
    minAdvance: 0,
    idealAdvance: idealAdvance * factor,
  };
}

/** The bar number may extend over a first notehead that stays below it, but not as far as a stem. */
function getNumberOverlap(voices: readonly MeasuredVoice[]): number {
  const isClear = voices.every(({ events: [first] }) => {
    return (
      first?.shape.graceTop === Infinity &&
      first.shape.top > BAR_NUMBER_BASELINE &&
      !first.event.tuplet &&
      !first.accent &&
      !first.openMark
    );
  });
  return isClear ? NOTEHEAD_WIDTH / 2 : 0;
}

/** Sets each `minAdvance` so that neighbours do not touch and the columns span at least `minTotal`. */
function setMinAdvances(
  columns: readonly Column[],
  endPadding: number,
  minTotal: number,
  columnGap = COLUMN_GAP,
): void {
  const minShare = minTotal / columns.length;
  for (let index = 0; index < columns.length; index++) {
    const gap = index + 1 < columns.length ? columnGap - columns[index + 1].left : endPadding;
    columns[index].minAdvance = Math.max(columns[index].right + gap, minShare);
  }
}

function getTop({ events, tuplets }: MeasuredVoice): number {
  return Math.min(...events.map(({ edge }) => edge), ...tuplets.map(({ y }) => y - TUPLET_HEIGHT));
}

function getBottom({ events, tuplets }: MeasuredVoice): number {
  return Math.max(...events.map(({ edge }) => edge), ...tuplets.map(({ y }) => y));
}
