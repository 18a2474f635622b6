import { engravePass } from './bar-numbers';
import { QUARTER } from './durations';
import type { BarPlacement, RepeatedPlaying } from './engrave-notes';
import type { Anchor, BarBounds, MeasuredScore, PlayedBar, PrintedBar, SystemFrame } from './layout-types';
import { NOTEHEAD_WIDTH } from './metrics';
import { getEntryTimeMs, getStrikeTimeMs, isSameMusic } from './played-bars';
import { getBeatCount, getMeterTicks } from '../score/bars';

/** The playhead reaches the end of a bar this long before it jumps to another on the same line. */
const JUMP_DURATION_MS = 0.01;

/** Returns the time of the jump that leads to played bar `barIndex`, which clears the grades of the previous pass. */
export function getPassStartMs({ playedBars, printedIndices }: MeasuredScore, barIndex: number): number {
  let passStart = barIndex;
  while (passStart > 0 && printedIndices[passStart - 1] < printedIndices[passStart]) passStart--;
  return getEntryTimeMs(playedBars, passStart);
}

/** Returns the later playings of `bar` that have its printed notes. */
export function getRepeatedPlayings(measured: MeasuredScore, { playings }: PrintedBar): RepeatedPlaying[] {
  const { playedBars } = measured;
  return playings.slice(1).flatMap((barIndex) => {
    if (!isSameMusic(playedBars[playings[0]], playedBars[barIndex])) return [];
    return { startMs: getPassStartMs(measured, barIndex), playedBar: playedBars[barIndex] };
  });
}

/** Returns the bounds of every bar that is played on a line, in playback order. `placements` has its printed bars. */
export function getBarBounds(
  measured: MeasuredScore,
  frame: SystemFrame,
  placements: readonly BarPlacement[],
): BarBounds[] {
  const { playedBars, printedBars, options } = measured;
  const bounds: BarBounds[] = [];
  placements.forEach(({ left, musicLeft, right }, index) => {
    const printedIndex = frame.startIndex + index;
    const { playings, barCount } = printedBars[printedIndex];
    const barWidth = (right - musicLeft) / barCount;
    for (const firstBarIndex of playings) {
      const revealMs = getRevealTimeMs(playedBars[firstBarIndex - 1]);
      const passText =
        options.isChart && options.hasPageMarks ? engravePass(playedBars[firstBarIndex].bar, left) : null;
      for (let offset = 0; offset < barCount; offset++) {
        const barIndex = firstBarIndex + offset;
        const barLeft = musicLeft + offset * barWidth;
        bounds.push({
          barIndex,
          printedIndex,
          startMs: getEntryTimeMs(playedBars, barIndex),
          endMs: getEntryTimeMs(playedBars, barIndex + 1),
          left: offset === 0 ? left : barLeft,
          musicLeft: barLeft,
          right: barLeft + barWidth,
          revealMs,
          remainingCount: barCount - offset,
          passText,
        });
      }
    }
  });
  return options.isChart ? bounds.sort((first, second) => first.barIndex - second.barIndex) : bounds;
}

/** A bar counts as reached one beat before its downbeat. */
function getRevealTimeMs(previous: PlayedBar | undefined): number {
  if (!previous) return 0;
  const { bar, length } = previous;
  const beatLength = getMeterTicks(bar, QUARTER) / getBeatCount(bar);
  return bar.endMs - (bar.endMs - bar.startMs) * Math.min(1, beatLength / length);
}

/** Returns the path of the playhead through `bounds`. */
export function getAnchors(
  { playedBars, printedBars }: MeasuredScore,
  frame: SystemFrame,
  placements: readonly BarPlacement[],
  bounds: readonly BarBounds[],
): Anchor[] {
  const anchors: Anchor[] = [];
  function addAnchor(timeMs: number, x: number, label = ''): void {
    if (anchors.length === 0 || timeMs > anchors[anchors.length - 1].timeMs) anchors.push({ timeMs, x, label });
  }

  bounds.forEach(({ barIndex, printedIndex, startMs, endMs, musicLeft, right, remainingCount }, index) => {
    const printedBar = printedBars[printedIndex];
    const placement = placements[printedIndex - frame.startIndex];
    const playedBar = playedBars[barIndex];
    const printedMusic = playedBars[printedBar.playings[0]];
    if (printedBar.content === 'notes' && (playedBar === printedMusic || isSameMusic(playedBar, printedMusic))) {
      getColumnTimesMs(printedBar, playedBar).forEach((timeMs, columnIndex) => {
        addAnchor(timeMs, placement.columnXs[columnIndex] + NOTEHEAD_WIDTH / 2, printedBar.columns[columnIndex].label);
      });
    } else {
      addAnchor(startMs, Math.max(musicLeft, getFirstX(placement)));
    }
    const next: BarBounds | undefined = bounds[index + 1];
    if (next?.barIndex !== barIndex + 1) {
      // The line is left where the first note of a following bar would be, so a looping strip scrolls evenly.
      addAnchor(endMs, right + (anchors.length > 0 ? anchors[0].x - bounds[0].musicLeft : 0));
    } else if (remainingCount === 1 && next.printedIndex !== printedIndex + 1) {
      addAnchor(endMs - JUMP_DURATION_MS, right - NOTEHEAD_WIDTH);
      addAnchor(endMs, getFirstX(placements[next.printedIndex - frame.startIndex]));
    }
  });
  return anchors;
}

function getFirstX({ columnXs, musicLeft }: BarPlacement): number {
  return (columnXs[0] ?? musicLeft) + NOTEHEAD_WIDTH / 2;
}

/** Returns when each column of `printedBar` sounds in `playedBar`, or its written time when nothing is struck. */
function getColumnTimesMs({ voices, columns }: PrintedBar, { bar, length, voices: playedVoices }: PlayedBar): number[] {
  const strikeTimesMs = columns.map(() => Infinity);
  voices.forEach(({ events }, voiceIndex) => {
    const playedEvents = playedVoices[voiceIndex].events;
    for (let index = 0; index < events.length; index++) {
      const { columnIndex } = events[index];
      strikeTimesMs[columnIndex] = Math.min(strikeTimesMs[columnIndex], getStrikeTimeMs(playedEvents[index]));
    }
  });
  return strikeTimesMs.map((timeMs, index) =>
    timeMs < Infinity ? timeMs : bar.startMs + (columns[index].position / length) * (bar.endMs - bar.startMs),
  );
}
