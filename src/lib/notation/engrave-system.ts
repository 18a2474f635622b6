import { QUARTER } from './durations';
import { engraveBar } from './engrave-bar';
import { engraveHeadings } from './headings';
import { getClefWidth, measureLine } from './layout-notation';
import type { EngravedSystem, Layer, MeasuredBar, MeasuredScore, Rule, SystemFrame } from './layout-types';
import {
  BAR_NUMBER_BASELINE,
  BAR_NUMBER_SIZE,
  STAFF_HEIGHT,
  STAFF_LINE_THICKNESS,
  THIN_LINE_THICKNESS,
} from './metrics';
import { engraveTimeSignature } from './time-signature';
import { getBeatCount, getMeterTicks } from '../score/bars';

const CLEF_X = 0.8;
const BAR_NUMBER_OVERHANG = 0.2;
const THICK_LINE_THICKNESS = 0.42;
const DOUBLE_LINE_GAP = 0.3;
const WIDTH_EPSILON = 1e-6;

/** Computes every shape of one system. Views call it only for the systems near the viewport. */
export function engraveSystem(measured: MeasuredScore, frame: SystemFrame): EngravedSystem {
  const { options } = measured;
  const bars = measured.bars.slice(frame.startBar, frame.endBar);
  const staff = createStaff(frame.width, options.hasClef);
  const { musicTop } = measureLine(bars, options);
  const system: EngravedSystem = { staff, music: createLayer(), gradedGlyphs: [], anchors: [], bars: [], musicTop };
  let x = getClefWidth(options);
  const stretch = solveStretch(bars, frame.width - x);
  bars.forEach((bar, index) => {
    const barIndex = frame.startBar + index;
    const left = index === 0 ? 0 : x;
    if (bar.meterWidth > 0) staff.glyphs.push(...engraveTimeSignature(bar.bar, x));
    const musicLeft = x + bar.meterWidth;
    x = musicLeft + bar.padding;
    const columnXs: number[] = [];
    for (const { minAdvance, idealAdvance } of bar.columns) {
      columnXs.push(x);
      x += Math.max(minAdvance, idealAdvance * stretch);
    }
    const bounds = { left, musicLeft, right: x, revealMs: getRevealTimeMs(measured.bars[barIndex - 1]) };
    system.bars.push(bounds);
    engraveBar(system, bar, bounds, columnXs);
    if (options.hasClef || index < bars.length - 1) staff.rules.push(...createClosingLines(measured, barIndex, x));
    if (options.hasPageMarks) {
      const numberX = Math.max(0, left - BAR_NUMBER_OVERHANG);
      const text = String(barIndex + 1);
      staff.texts.push({ kind: 'barNumber', text, x: numberX, y: BAR_NUMBER_BASELINE, size: BAR_NUMBER_SIZE });
    }
  });
  if (options.hasPageMarks) engraveHeadings(system, bars);
  addEndAnchor(system, frame);
  return system;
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
    staff.rules.push(createBarLine(THIN_LINE_THICKNESS, THIN_LINE_THICKNESS));
    staff.glyphs.push({ name: 'unpitchedPercussionClef1', x: CLEF_X, y: STAFF_HEIGHT / 2, scale: 1 });
  }
  return staff;
}

function createBarLine(right: number, width: number): Rule {
  const height = STAFF_HEIGHT + STAFF_LINE_THICKNESS;
  return { kind: 'barLine', x: right - width, y: -STAFF_LINE_THICKNESS / 2, width, height };
}

/** Returns a single bar line, a double one before a section, or the final one. */
function createClosingLines({ bars, options }: MeasuredScore, barIndex: number, right: number): Rule[] {
  const isFinal = barIndex === bars.length - 1;
  const isDouble = options.hasPageMarks && (isFinal || bars[barIndex + 1].bar.section);
  if (!isDouble) return [createBarLine(right, THIN_LINE_THICKNESS)];
  const width = isFinal ? THICK_LINE_THICKNESS : THIN_LINE_THICKNESS;
  return [createBarLine(right - width - DOUBLE_LINE_GAP, THIN_LINE_THICKNESS), createBarLine(right, width)];
}

/** Returns the factor on the ideal advances that makes `bars` fill `width`, with no advance below its minimum. */
function solveStretch(bars: readonly MeasuredBar[], width: number): number {
  let stretch = Infinity;
  for (;;) {
    let fixedWidth = 0;
    let elasticWidth = 0;
    for (const { meterWidth, padding, columns } of bars) {
      fixedWidth += meterWidth + padding;
      for (const { minAdvance, idealAdvance } of columns) {
        if (idealAdvance * stretch > minAdvance) elasticWidth += idealAdvance;
        else fixedWidth += minAdvance;
      }
    }
    if (elasticWidth === 0 || fixedWidth + elasticWidth * stretch <= width + WIDTH_EPSILON) return stretch;
    stretch = (width - fixedWidth) / elasticWidth;
  }
}

/** A bar counts as reached one beat before its downbeat. */
function getRevealTimeMs(previous: MeasuredBar | undefined): number {
  if (!previous) return 0;
  const { bar, length } = previous;
  const beatLength = getMeterTicks(bar, QUARTER) / getBeatCount(bar);
  return bar.endMs - (bar.endMs - bar.startMs) * Math.min(1, beatLength / length);
}

/** The last anchor is where the first note of a following bar would be, so a looping strip scrolls evenly. */
function addEndAnchor({ anchors, bars }: EngravedSystem, { endMs, width }: SystemFrame): void {
  if (anchors.length === 0 || endMs <= anchors[anchors.length - 1].timeMs) return;
  anchors.push({ timeMs: endMs, x: width + anchors[0].x - bars[0].musicLeft, label: '' });
}
