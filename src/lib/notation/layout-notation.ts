import { hasFormMark } from './form-marks';
import { hasHeading } from './headings';
import type { MeasuredScore, NotationOptions, PrintedBar, SystemFrame, SystemVisit } from './layout-types';
import { findLineEnds, startsSection } from './line-breaks';
import { CLEF_WIDTH, FORM_ROW_HEIGHT, HEADING_HEIGHT, LABEL_BASELINE } from './metrics';
import { getEntryTimeMs } from './played-bars';
import { findFloorIndex } from '../binary-search';

/** Lines without marks above their beams all get this headroom, so that they are evenly spaced. */
const DEFAULT_MUSIC_TOP = -4.2;
const SYSTEM_TOP_MARGIN = 1.2;
/** Leaves room below the music for miss marks and loop handles. */
const SYSTEM_BOTTOM_MARGIN = 2.3;
/** The last line of a section is justified only from this share of the page width. */
const MIN_JUSTIFIED_FILL = 0.4;
const RAGGED_LINE_STRETCH = 1.25;

/** Breaks the printed bars into justified systems for a page that is `pageWidth` staff spaces wide. */
export function layoutNotation(measured: MeasuredScore, pageWidth: number): SystemFrame[] {
  const { printedBars, options } = measured;
  const systems: SystemFrame[] = [];
  for (const endIndex of findLineEnds(measured, pageWidth - getClefWidth(options))) {
    const { endIndex: startIndex = 0, bottom: top = 0 } = systems.at(-1) ?? {};
    const line = measureLine(printedBars.slice(startIndex, endIndex), options);
    const scale = Math.min(1, pageWidth / line.minWidth);
    const endsSection = endIndex === printedBars.length ? startIndex > 0 : startsSection(printedBars, endIndex);
    const isRagged = endsSection && line.idealWidth < MIN_JUSTIFIED_FILL * pageWidth;
    const staffY = top + SYSTEM_TOP_MARGIN - Math.min(DEFAULT_MUSIC_TOP, line.top) * scale;
    const bottom = staffY + (options.labels ? LABEL_BASELINE + 1 : line.musicBottom + SYSTEM_BOTTOM_MARGIN) * scale;
    const width = isRagged ? line.idealWidth * RAGGED_LINE_STRETCH : pageWidth / scale;
    systems.push({ startIndex, endIndex, top, bottom, staffY, scale, width });
  }
  return systems;
}

/** Returns the lines in the order in which they are played. */
export function getSystemVisits(measured: MeasuredScore, systems: readonly SystemFrame[]): SystemVisit[] {
  const { playedBars, printedIndices } = measured;
  const visits: SystemVisit[] = [];
  for (let startBar = 0; startBar < playedBars.length;) {
    const systemIndex = findFloorIndex(systems, printedIndices[startBar], (system) => system.startIndex);
    const { startIndex, endIndex } = systems[systemIndex];
    let endBar = startBar + 1;
    while (printedIndices[endBar] >= startIndex && printedIndices[endBar] < endIndex) endBar++;
    const startMs = getEntryTimeMs(playedBars, startBar);
    visits.push({ systemIndex, startBar, endBar, startMs, endMs: getEntryTimeMs(playedBars, endBar) });
    startBar = endBar;
  }
  return visits;
}

export function getClefWidth({ hasClef }: NotationOptions): number {
  return hasClef ? CLEF_WIDTH : 0;
}

type LineMetrics = {
  minWidth: number;
  idealWidth: number;
  musicTop: number;
  musicBottom: number;
  /** The top of the row of form marks, or `musicTop` without any. Headings stand on it. */
  formTop: number;
  top: number;
};

/** Measures `bars` set on one line, clef included. */
export function measureLine(bars: readonly PrintedBar[], options: NotationOptions): LineMetrics {
  let minWidth = getClefWidth(options);
  let idealWidth = minWidth;
  let musicTop = 0;
  let musicBottom = 0;
  for (const bar of bars) {
    minWidth += bar.minWidth;
    idealWidth += bar.idealWidth;
    musicTop = Math.min(musicTop, bar.top);
    musicBottom = Math.max(musicBottom, bar.bottom);
  }
  const formTop = musicTop - (bars.some(hasFormMark) ? FORM_ROW_HEIGHT : 0);
  const top = formTop - (bars.some(({ opening }) => hasHeading(opening)) ? HEADING_HEIGHT : 0);
  return { minWidth, idealWidth, musicTop, musicBottom, formTop, top };
}
