import { getPickupOffset } from './beat-spans';
import type { MeasuredScore, PrintedBar } from './layout-types';

/** Bars per line, in order of preference. */
const LINE_LENGTHS = [8, 4, 2];
/** A line may be this much tighter than ideal to hold a whole phrase. */
const MAX_FILL = 1.3;

/** Returns the index in `printedBars` after the last bar of each line. */
export function findLineEnds(measured: MeasuredScore, availableWidth: number): number[] {
  const { printedBars } = measured;
  const offsets = getPhraseOffsets(measured);
  const leadInCount = hasLeadInBar(measured) ? 1 : 0;

  /** Returns the end of a line of `lineLength` bars, or of a shorter section; null when it does not fit. */
  function findLineEnd(start: number, lineLength: number): number | null {
    let barCount = start === 0 ? -leadInCount : 0;
    let minWidth = 0;
    let idealWidth = 0;
    for (let end = start + 1; ; end++) {
      const bar = printedBars[end - 1];
      barCount += bar.barCount;
      minWidth += bar.minWidth;
      idealWidth += bar.idealWidth;
      if (minWidth > availableWidth || idealWidth > MAX_FILL * availableWidth) return null;
      if (end === printedBars.length) return end;
      // Sections without drums share a line.
      if (lineLength > 2 && isRest(bar) && isRest(printedBars[end])) continue;
      if (barCount > 0 && startsSection(printedBars, end)) return end;
      if (barCount >= lineLength && offsets[end] % lineLength === 0) return end;
    }
  }

  const lineEnds: number[] = [];
  for (let start = 0; start < printedBars.length;) {
    let end: number | null = null;
    for (const lineLength of LINE_LENGTHS) {
      if (offsets[start] % lineLength === 0) end ??= findLineEnd(start, lineLength);
    }
    start = end ?? start + 1;
    lineEnds.push(start);
  }
  return lineEnds;
}

/** Returns true when the bar at `index`, which is not the first, has a section name or coda sign, or follows a double bar line. */
export function startsSection(printedBars: readonly PrintedBar[], index: number): boolean {
  const { section, signs } = printedBars[index].opening;
  return section !== '' || signs.includes('coda') || printedBars[index - 1].closing.barLine === 'double';
}

function isRest({ content }: PrintedBar): boolean {
  return content === 'multiBarRest';
}

/** Returns true when the first bar is a pickup, or one silent bar before the first section. */
function hasLeadInBar({ playedBars: [first], score }: MeasuredScore): boolean {
  return getPickupOffset(first.bar, first.length) > 0 || (first.isSilent && Boolean(score.bars[1]?.section));
}

/** Returns, for each printed bar, how many bars are played before it in its section. A lead-in bar is not counted. */
function getPhraseOffsets(measured: MeasuredScore): number[] {
  const { printedBars } = measured;
  let sectionStart = hasLeadInBar(measured) ? 1 : 0;
  return printedBars.map(({ playings }, index) => {
    if (index > 0 && startsSection(printedBars, index)) sectionStart = playings[0];
    return Math.max(0, playings[0] - sectionStart);
  });
}
