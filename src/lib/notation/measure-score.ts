import type { EventShape, MeasuredScore, NotationOptions, PrintedBar } from './layout-types';
import { measureBar } from './measure-bar';
import { planBars } from './plan-bars';
import { buildPlayedBars } from './played-bars';
import type { PrintedPart } from './rhythm-types';
import { analyzeTimingFeel } from './timing-feel';
import type { Score } from '../score/score';
import type { Task } from '../task';

export const PAGE_OPTIONS: NotationOptions = { hasClef: true, hasMeter: true, hasRests: true, hasPageMarks: true };

/** Quantises `part` and measures each printed bar. This is the costly step, and it is independent of the page width. */
export function* measureScore(score: Score, part: PrintedPart, options: NotationOptions): Task<MeasuredScore> {
  const feel = analyzeTimingFeel(part.notes, score.ticksPerQuarter);
  const playedBars = yield* buildPlayedBars(score, part, feel, options);
  const context = { score, options, shapeCache: new Map<number, EventShape>() };
  const printedBars: PrintedBar[] = [];
  const printedIndices = playedBars.map(() => 0);
  for (const planned of yield* planBars({ score, part, playedBars, feel }, options)) {
    for (const barIndex of planned.playings) {
      printedIndices.fill(printedBars.length, barIndex, barIndex + planned.barCount);
    }
    printedBars.push(measureBar(planned, playedBars[planned.playings[0]], context));
    yield 1;
  }
  return { score, playedBars, printedBars, printedIndices, options };
}
