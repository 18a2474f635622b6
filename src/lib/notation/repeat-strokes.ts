import type { BarPlacement } from './engrave-notes';
import type { BarRepeatPlaying, MeasuredScore, PlayedBar, PrintedBar, RepeatedStroke } from './layout-types';
import { getPassStartMs } from './playback-geometry';

/** From each bar line to the nearest stroke, in staff spaces. */
const BAR_PADDING = 1.2;

/** Returns the strokes that the bar-repeat mark `bar` represents in each of its playings. */
export function getBarRepeatPlayings(
  measured: MeasuredScore,
  { playings, barCount }: PrintedBar,
  { musicLeft, right }: BarPlacement,
): BarRepeatPlaying[] {
  const barWidth = (right - musicLeft) / barCount;
  return playings.map((barIndex) => ({
    startMs: getPassStartMs(measured, barIndex),
    strokes: measured.playedBars
      .slice(barIndex, barIndex + barCount)
      .flatMap((playedBar, offset) => placeStrokes(playedBar, musicLeft + offset * barWidth, barWidth)),
  }));
}

/** Spaces the chords of all voices in proportion to their position in the bar. */
function placeStrokes({ voices, length }: PlayedBar, left: number, width: number): RepeatedStroke[] {
  const notesByPosition = new Map<number, number[]>();
  for (const { position, noteheads } of voices.flatMap(({ events }) => events)) {
    const noteIndices = noteheads.flatMap((notehead) => notehead.noteIndices);
    if (noteIndices.length > 0) notesByPosition.set(position, noteIndices.concat(notesByPosition.get(position) ?? []));
  }
  return Array.from(notesByPosition, ([position, noteIndices]) => ({
    x: left + BAR_PADDING + (position / length) * (width - BAR_PADDING),
    noteIndices,
  }));
}
