import { hasHeading } from './headings';
import type { MeasuredBar, MeasuredScore, NotationOptions, SystemFrame } from './layout-types';
import { CLEF_WIDTH, HEADING_HEIGHT, LABEL_BASELINE } from './metrics';
import type { RhythmEvent } from './rhythm-types';

/** Lines without marks above their beams all get this headroom, so that they are evenly spaced. */
const DEFAULT_MUSIC_TOP = -4.2;
const SYSTEM_TOP_MARGIN = 1.2;
/** Leaves room below the staff for the hi-hat foot, miss marks and loop handles. */
const SYSTEM_BOTTOM = 7;
const PHRASE_BAR_COUNT = 4;
// Shares of the page width from which a line ends at a phrase or section, and from which the last line is justified.
const MIN_PHRASE_FILL = 0.6;
const MIN_SECTION_FILL = 0.4;
const MIN_JUSTIFIED_FILL = 0.6;
const LAST_LINE_STRETCH = 1.25;
/** A line may be this much tighter than ideal to take one more bar. */
const MAX_FILL = 1.06;

/** Breaks the bars into justified systems for a page that is `pageWidth` staff spaces wide. */
export function layoutNotation(measured: MeasuredScore, pageWidth: number): SystemFrame[] {
  const { bars, options } = measured;
  const systems: SystemFrame[] = [];
  let top = 0;
  for (let startBar = 0; startBar < bars.length;) {
    const endBar = findLineEnd(bars, startBar, pageWidth - getClefWidth(options));
    const lineBars = bars.slice(startBar, endBar);
    const { minWidth, idealWidth, musicTop } = measureLine(lineBars, options);
    const scale = Math.min(1, pageWidth / minWidth);
    const isRagged = endBar === bars.length && startBar > 0 && idealWidth < MIN_JUSTIFIED_FILL * pageWidth;
    const headingHeight = options.hasPageMarks && lineBars.some(hasHeading) ? HEADING_HEIGHT : 0;
    const staffY = top + SYSTEM_TOP_MARGIN - Math.min(DEFAULT_MUSIC_TOP, musicTop - headingHeight) * scale;
    const bottom = staffY + (options.labels ? LABEL_BASELINE + 1 : SYSTEM_BOTTOM) * scale;
    const width = isRagged ? idealWidth * LAST_LINE_STRETCH : pageWidth / scale;
    const startMs = getEntryTimeMs(bars[startBar]);
    const endMs = endBar < bars.length ? getEntryTimeMs(bars[endBar]) : bars[endBar - 1].bar.endMs;
    systems.push({ startBar, endBar, startMs, endMs, top, bottom, staffY, scale, width });
    top = bottom;
    startBar = endBar;
  }
  return systems;
}

export function getClefWidth({ hasClef }: NotationOptions): number {
  return hasClef ? CLEF_WIDTH : 0;
}

type LineMetrics = { minWidth: number; idealWidth: number; musicTop: number };

/** Measures `bars` set on one line, clef included. */
export function measureLine(bars: readonly MeasuredBar[], options: NotationOptions): LineMetrics {
  const line = { minWidth: getClefWidth(options), idealWidth: getClefWidth(options), musicTop: 0 };
  for (const { minWidth, idealWidth, top } of bars) {
    line.minWidth += minWidth;
    line.idealWidth += idealWidth;
    line.musicTop = Math.min(line.musicTop, top);
  }
  return line;
}

/** Returns when `event` sounds, with swing and human timing, or its written time when nothing is struck. */
export function getEventTimeMs({ bar, length }: MeasuredBar, { noteheads, position }: RhythmEvent): number {
  let timeMs = Infinity;
  for (let index = 0; index < noteheads.length; index++) {
    const { note, noteIndices } = noteheads[index];
    if (noteIndices.length > 0 && note.timeMs < timeMs) timeMs = note.timeMs;
  }
  return timeMs < Infinity ? timeMs : bar.startMs + (position / length) * (bar.endMs - bar.startMs);
}

/** Returns when the playhead enters a bar, which is before its start when the downbeat is played early. */
function getEntryTimeMs(measuredBar: MeasuredBar): number {
  const { bar, columns } = measuredBar;
  return columns.length > 0 ? Math.min(bar.startMs, getEventTimeMs(measuredBar, columns[0].event)) : bar.startMs;
}

function findLineEnd(bars: readonly MeasuredBar[], startBar: number, availableWidth: number): number {
  let { minWidth, idealWidth } = bars[startBar];
  let endBar = startBar + 1;
  for (; endBar < bars.length; endBar++) {
    const fill = idealWidth / availableWidth;
    if (bars[endBar].bar.section && fill >= MIN_SECTION_FILL) break;
    if ((endBar - startBar) % PHRASE_BAR_COUNT === 0 && fill >= MIN_PHRASE_FILL) break;
    minWidth += bars[endBar].minWidth;
    idealWidth += bars[endBar].idealWidth;
    if (minWidth > availableWidth || idealWidth > MAX_FILL * availableWidth) break;
  }
  return endBar;
}
