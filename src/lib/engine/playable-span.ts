import { getRecordingEndMs } from './schedule-recording';
import type { ScheduleContext } from './schedule-sounds';
import { getScoreDurationMs, isValidBarRange } from '../score/bars';
import type { BarRange, Score, TimeSpan } from '../score/score';

/** A shorter loop, possible only with a corrupt tempo, would need unbounded work per update. */
const MIN_LOOP_DURATION_MS = 20;

export function getBarSpan({ bars }: Score, { startBar, endBar }: BarRange): TimeSpan {
  return { startMs: bars[startBar].startMs, endMs: bars[endBar - 1].endMs };
}

export function isPlayableLoop(score: Score, loop: BarRange): boolean {
  if (!isValidBarRange(loop, score.bars.length)) return false;
  const { startMs, endMs } = getBarSpan(score, loop);
  return endMs - startMs >= MIN_LOOP_DURATION_MS;
}

/** Returns the loop, or the whole piece with the tail of its recording. */
export function getPlayableSpan(context: ScheduleContext): TimeSpan {
  const { score, loop } = context;
  if (loop) return getBarSpan(score, loop);
  return { startMs: 0, endMs: Math.max(getScoreDurationMs(score), getRecordingEndMs(context)) };
}
