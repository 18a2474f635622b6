import { getBarMarks, hasMarkBetween } from './bar-marks';
import { QUARTER } from './durations';
import type { NotationOptions, PlannedBar, PlayedBar } from './layout-types';
import { BARS_PER_STEP } from './noteheads';
import { isSameMusic } from './played-bars';
import type { PrintedPart } from './rhythm-types';
import type { TimingFeel } from './timing-feel';
import { getMeterTicks } from '../score/bars';
import type { Bar, Score } from '../score/score';
import type { Task } from '../task';

/** Bravura has marks that repeat these numbers of bars. */
const BAR_REPEAT_LENGTHS = [1, 2, 4];
/** A source without marks of its own has its notes printed again after this many bars. */
const PHRASE_BAR_COUNT = 4;

type PlanInput = { score: Score; part: PrintedPart; playedBars: readonly PlayedBar[]; feel: TimingFeel };

/** Decides which bars are printed, in which order and with which marks. */
export function* planBars({ score, part, playedBars, feel }: PlanInput, options: NotationOptions): Task<PlannedBar[]> {
  const playingsByBar = options.isChart ? groupPlayings(score.bars) : score.bars.map((_, index) => [index]);
  const firstPlayings = playingsByBar.map((playings) => score.bars[playings[0]]);
  const bars = getBarMarks(score, firstPlayings, feel, options).map(
    ({ opening, closing, isInEnding }, index): PlannedBar => {
      return { content: 'notes', barCount: 1, playings: playingsByBar[index], opening, closing, isInEnding };
    },
  );
  const getMusic = (index: number): PlayedBar => playedBars[bars[index].playings[0]];

  /** Returns how many bars from `start` satisfy `isMember` and can be printed as one, up to `maxCount`. */
  function countRun(start: number, maxCount: number, isMember: (index: number) => boolean): number {
    let end = start;
    while (end < bars.length && end - start < maxCount && isMember(end)) {
      if (end > start && !canJoin(bars[end - 1], bars[end])) break;
      end++;
    }
    return end - start;
  }

  let sectionStart = 0;

  /** Returns the number of bars that a bar-repeat mark at `index` represents, or 0. */
  function getRepeatLength(index: number): number {
    const { written } = getMusic(index).bar;
    const startsPhrase = (index - sectionStart) % PHRASE_BAR_COUNT === 0;
    const length = written ? (part.barRepeatDistances?.[written.index] ?? 0) : Number(!startsPhrase);
    if (!BAR_REPEAT_LENGTHS.includes(length) || length > index) return 0;
    const isRepeated = (member: number): boolean => isSameMusic(getMusic(member), getMusic(member - length));
    return countRun(index, length, isRepeated) === length && !getMusic(index).isSilent ? length : 0;
  }

  const hasMultiBarRests = options.hasPageMarks && !options.labels;
  const isRest = (index: number): boolean => isFullBarRest(getMusic(index));
  const planned: PlannedBar[] = [];
  for (let index = 0; index < bars.length;) {
    if (bars[index].opening.section) sectionStart = index;
    const restLength = hasMultiBarRests ? countRun(index, Infinity, isRest) : 0;
    const repeatLength = options.isChart ? getRepeatLength(index) : 0;
    const barCount = Math.max(1, restLength, repeatLength);
    const { closing } = bars[index + barCount - 1];
    if (restLength > 1) planned.push({ ...bars[index], content: 'multiBarRest', barCount, closing });
    else if (repeatLength > 0) planned.push({ ...bars[index], content: 'barRepeat', barCount, closing });
    else planned.push(bars[index]);
    index += barCount;
    if (planned.length % BARS_PER_STEP === 0) yield 1;
  }
  return planned;
}

/** Returns the indices of the playings of each written bar, in printed order. */
function groupPlayings(bars: readonly Bar[]): number[][] {
  const playingsByIndex: (number[] | undefined)[] = [];
  bars.forEach(({ written }, index) => (playingsByIndex[written?.index ?? index] ??= []).push(index));
  return playingsByIndex.filter((playings) => playings !== undefined);
}

function isFullBarRest({ bar, length, isSilent }: PlayedBar): boolean {
  return isSilent && length === getMeterTicks(bar, QUARTER);
}

/** Two bars can share a symbol when nothing is printed between them and `next` follows `previous` in every pass. */
function canJoin(previous: PlannedBar, next: PlannedBar): boolean {
  const isAlwaysNext =
    previous.playings.length === next.playings.length &&
    previous.playings.every((barIndex, index) => next.playings[index] === barIndex + 1);
  return isAlwaysNext && !hasMarkBetween(previous, next);
}
