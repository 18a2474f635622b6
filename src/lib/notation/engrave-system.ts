import { addBarLine, addClosingBarLine, addOpeningRepeat, BAR_LINE_WIDTHS } from './bar-lines';
import { engraveBarNumber, engravePass } from './bar-numbers';
import { type BarPlacement, engraveNotes, engraveOutgoingTies } from './engrave-notes';
import { engraveFormMarks, hasFormMark } from './form-marks';
import { engraveHeading, hasHeading } from './headings';
import { getClefWidth, measureLine } from './layout-notation';
import type { EngravedSystem, Layer, MeasuredScore, PrintedBar, SystemFrame } from './layout-types';
import { NOTEHEAD_WIDTH, STAFF_HEIGHT, STAFF_LINE_THICKNESS } from './metrics';
import { engraveBarRepeat, engraveMultiBarRest } from './multi-bar-symbols';
import { getAnchors, getBarBounds, getRepeatedPlayings } from './playback-geometry';
import { getBarRepeatPlayings } from './repeat-strokes';
import { engraveTimeSignature } from './time-signature';

const CLEF_X = 0.8;
/** Between the clef or time signature and a repeat sign. */
const REPEAT_SIGN_GAP = 0.5;
const REST_END_PADDING = 1.2;
const WIDTH_EPSILON = 1e-6;

/** Computes every shape of one system. Views call it only for the systems near the viewport. */
export function engraveSystem(measured: MeasuredScore, frame: SystemFrame): EngravedSystem {
  const { options } = measured;
  const printedBars = measured.printedBars.slice(frame.startIndex, frame.endIndex);
  const { musicTop, musicBottom, formTop } = measureLine(printedBars, options);
  const placements = placeBars(printedBars, getClefWidth(options), frame.width);
  const bars = getBarBounds(measured, frame, placements);
  const anchors = getAnchors(measured, frame, placements, bars);
  const staff = createStaff(frame.width, options.hasClef);
  const system = {
    staff,
    music: createLayer(),
    gradedGlyphs: [],
    restCounts: [],
    barRepeats: [],
    anchors,
    bars,
    musicTop,
    musicBottom,
  };
  printedBars.forEach((bar, index) => {
    const placement = placements[index];
    engraveContent(system, measured, frame.startIndex + index, placement);
    engraveOpening(staff, measured, bar, placement, printedBars[index - 1]);
    const next: PrintedBar | undefined = printedBars[index + 1];
    const isReplaced = next !== undefined && opensWithRepeat(next) && bar.closing.barLine !== 'repeat';
    if ((next || options.hasClef || bar.closing.barLine === 'repeat') && !isReplaced) {
      addClosingBarLine(staff, bar.closing.barLine, placement.right);
    }
    if (hasFormMark(bar)) engraveFormMarks(staff, bar, placement.left, placement.right, musicTop);
    if (hasHeading(bar.opening)) {
      const nextIndex = printedBars.findIndex(({ opening }, other) => other > index && hasHeading(opening));
      engraveHeading(staff, bar.opening, placement.left, placements[nextIndex]?.left ?? frame.width, formTop);
    }
  });
  const { playings, barCount } = printedBars[printedBars.length - 1];
  const nextBar = measured.playedBars.at(playings[0] + barCount);
  if (nextBar) engraveOutgoingTies(system.music, placements[placements.length - 1], nextBar);
  return system;
}

function engraveContent(
  system: EngravedSystem,
  measured: MeasuredScore,
  printedIndex: number,
  placement: BarPlacement,
): void {
  const bar = measured.printedBars[printedIndex];
  const { barCount } = bar;
  if (bar.content === 'notes') {
    engraveNotes(system, bar, placement, getRepeatedPlayings(measured, bar));
  } else if (bar.content === 'barRepeat') {
    engraveBarRepeat(system.music, barCount, placement.musicLeft, placement.right);
    system.barRepeats.push(getBarRepeatPlayings(measured, bar, placement));
  } else {
    const right = placement.right - BAR_LINE_WIDTHS[bar.closing.barLine] - REST_END_PADDING;
    engraveMultiBarRest(system, { printedIndex, barCount }, placement.columnXs[0], right);
  }
}

/** Adds the time signature, repeat sign and number of `bar`. `previous` is the bar before it on the same line. */
function engraveOpening(
  staff: Layer,
  { score, options }: MeasuredScore,
  bar: PrintedBar,
  { left, musicLeft }: BarPlacement,
  previous: PrintedBar | undefined,
): void {
  const barIndex = bar.playings[0];
  const scoreBar = score.bars[barIndex];
  if (bar.opening.hasMeter) staff.glyphs.push(...engraveTimeSignature(scoreBar, musicLeft - bar.meterWidth));
  if (previous && opensWithRepeat(bar)) addOpeningRepeat(staff, left, previous.closing.barLine === 'repeat');
  else if (bar.opening.opensRepeat) addOpeningRepeat(staff, musicLeft + REPEAT_SIGN_GAP, false);
  if (!options.hasPageMarks) return;
  staff.texts.push(engraveBarNumber(score.bars, barIndex, left));
  const pass = engravePass(scoreBar, left);
  if (pass) staff.texts.push(pass);
}

/** Returns true when a repeat sign takes the place of the left bar line. */
function opensWithRepeat({ opening }: PrintedBar): boolean {
  return opening.opensRepeat && !opening.hasMeter;
}

function createLayer(): Layer {
  return { glyphs: [], rules: [], texts: [], ties: [] };
}

function createStaff(width: number, hasClef: boolean): Layer {
  const staff = createLayer();
  for (let line = 0; line <= STAFF_HEIGHT; line++) {
    const y = line - STAFF_LINE_THICKNESS / 2;
    staff.rules.push({ kind: 'staffLine', x: 0, y, width, height: STAFF_LINE_THICKNESS });
  }
  if (hasClef) {
    addBarLine(staff, 0);
    staff.glyphs.push({ name: 'unpitchedPercussionClef1', x: CLEF_X, y: STAFF_HEIGHT / 2, scale: 1 });
  }
  return staff;
}

/** Spreads `bars` from `startX` to `endX`. */
export function placeBars(bars: readonly PrintedBar[], startX: number, endX: number): BarPlacement[] {
  const stretch = solveStretch(bars, endX - startX);
  let x = startX;
  let tieStartX = startX - 1;
  return bars.map(({ meterWidth, padding, columns }, barIndex) => {
    const left = barIndex === 0 ? 0 : x;
    const musicLeft = x + meterWidth;
    x = musicLeft + padding;
    const columnXs: number[] = [];
    for (let index = 0; index < columns.length; index++) {
      columnXs.push(x);
      x += Math.max(columns[index].minAdvance, columns[index].idealAdvance * stretch);
    }
    const placement = { left, musicLeft, right: x, columnXs, tieStartX };
    tieStartX = (columnXs.at(-1) ?? x) + NOTEHEAD_WIDTH;
    return placement;
  });
}

/** Returns the factor on the ideal advances that makes `bars` fill `width`, with no advance below its minimum. */
function solveStretch(bars: readonly PrintedBar[], width: number): number {
  let stretch = Infinity;
  for (;;) {
    let fixedWidth = 0;
    let elasticWidth = 0;
    for (const { meterWidth, padding, columns } of bars) {
      fixedWidth += meterWidth + padding;
      for (let index = 0; index < columns.length; index++) {
        const { minAdvance, idealAdvance } = columns[index];
        if (idealAdvance * stretch > minAdvance) elasticWidth += idealAdvance;
        else fixedWidth += minAdvance;
      }
    }
    if (elasticWidth === 0 || fixedWidth + elasticWidth * stretch <= width + WIDTH_EPSILON) return stretch;
    stretch = (width - fixedWidth) / elasticWidth;
  }
}
