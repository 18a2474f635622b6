import { cleanText } from './clean-text';
import { findRepeatRoles } from './find-repeats';
import {
  type Automation,
  type Conventions,
  getHighestEndingNumber,
  type MasterBar,
  sortAutomations,
  TICKS_PER_QUARTER,
  type WrittenScore,
} from './written-score';
import { findLowerBound } from '../../binary-search';
import { clamp } from '../../math';
import { getMeterTicks } from '../../score/bars';
import type { Bar, Swing, TempoMap, WrittenBar } from '../../score/score';
import { buildTempoMap, convertTickToMs, type TempoEvent } from '../../score/tempo-map';
import type { Task } from '../../task';

const MIN_BPM = 1;
const MAX_BPM = 2000;

/** One playing of a written bar. */
export type PlayedBar = {
  writtenIndex: number;
  startTick: number;
  endTick: number;
  swing: Swing | undefined;
  conventions: Conventions;
};

/** `playedBars` and `bars` have the same indices. */
export type Timeline = { tempoMap: TempoMap; playedBars: PlayedBar[]; bars: Bar[] };

/** Lays the written bars out in `barOrder` and gives them ticks and times. */
export function* buildTimeline(score: WrittenScore, barOrder: readonly number[]): Task<Timeline> {
  const pickupTicks = score.hasPickupBar ? getFirstBarContentTicks(score) : 0;
  let endTick = 0;
  const playedBars = barOrder.map((writtenIndex): PlayedBar => {
    const masterBar = score.masterBars[writtenIndex];
    const barTicks = masterBar.durationTicks ?? getMeterTicks(masterBar, TICKS_PER_QUARTER);
    const startTick = endTick;
    endTick += writtenIndex === 0 && pickupTicks > 0 ? Math.min(pickupTicks, barTicks) : barTicks;
    return { writtenIndex, startTick, endTick, swing: masterBar.swing, conventions: score.conventions };
  });
  yield 1 / 3;

  const tempos = sortAutomations(score.tempos.filter(({ value }) => value > 0));
  const tempoEvents = playedBars.flatMap((playedBar, index) => {
    const isReturn = index > 0 && playedBar.writtenIndex <= playedBars[index - 1].writtenIndex;
    return getTempoEvents(tempos, playedBar, isReturn && score.conventions === 'standard');
  });
  const tempoMap = buildTempoMap(tempoEvents, TICKS_PER_QUARTER);
  yield 2 / 3;

  return { tempoMap, playedBars, bars: buildScoreBars(score, playedBars, tempoMap) };
}

function getFirstBarContentTicks({ tracks }: WrittenScore): number {
  return tracks
    .flatMap((track) => track.staves.flatMap((staff) => staff[0]))
    .map((voice) => Math.round(voice.reduce((sum, beat) => sum + beat.durationTicks, 0)))
    .reduce((longest, ticks) => Math.max(longest, ticks), 0);
}

/** `restoresTempo` also applies the last tempo that is written before the bar. */
function getTempoEvents(
  tempos: Automation[],
  { writtenIndex, startTick, endTick }: PlayedBar,
  restoresTempo: boolean,
): TempoEvent[] {
  const findTempoIndex = (barPosition: number): number =>
    findLowerBound(tempos, barPosition, (tempo) => tempo.barPosition);
  const startIndex = Math.max(0, findTempoIndex(writtenIndex) - (restoresTempo ? 1 : 0));
  return tempos.slice(startIndex, findTempoIndex(writtenIndex + 1)).map(({ barPosition, value }) => ({
    tick: startTick + Math.round(Math.max(0, barPosition - writtenIndex) * (endTick - startTick)),
    bpm: clamp(value, MIN_BPM, MAX_BPM),
  }));
}

function buildScoreBars({ masterBars }: WrittenScore, playedBars: PlayedBar[], tempoMap: TempoMap): Bar[] {
  const writtenBars = buildWrittenBars(masterBars);
  const passCounts = new Uint16Array(masterBars.length);
  let sectionStartIndex = -1;
  return playedBars.map(({ writtenIndex, startTick, endTick }) => {
    const { numerator, denominator, section } = masterBars[writtenIndex];
    const startMs = convertTickToMs(tempoMap, startTick);
    const bar: Bar = {
      numerator,
      denominator,
      startTick,
      endTick,
      startMs,
      endMs: convertTickToMs(tempoMap, endTick),
      written: writtenBars[writtenIndex],
      pass: ++passCounts[writtenIndex],
    };
    const sectionName = cleanText(section);
    // A repeat inside a section does not start that section again.
    if (sectionName && writtenIndex !== sectionStartIndex) {
      bar.section = sectionName;
      sectionStartIndex = writtenIndex;
    }
    return bar;
  });
}

function buildWrittenBars(masterBars: readonly MasterBar[]): WrittenBar[] {
  const roles = findRepeatRoles(masterBars);
  return masterBars.map(({ number, isRepeatStart, endingMask, directions, endsWithDoubleBar, swing }, index) => ({
    index,
    number: number ?? index + 1,
    isRepeatStart,
    passCount: roles[index].closedRepeat?.passCount ?? 0,
    endings: getEndingNumbers(roles[index].ending?.mask ?? endingMask),
    directions,
    endsWithDoubleBar,
    swing,
  }));
}

function getEndingNumbers(endingMask: number): number[] {
  const numbers = Array.from({ length: getHighestEndingNumber(endingMask) }, (_, index) => index + 1);
  return numbers.filter((number) => endingMask & (1 << (number - 1)));
}
