import { getRecordingEndMs } from './schedule-recording';
import type { ScheduleContext } from './schedule-sounds';
import { getScoreDurationMs, isValidBarRange } from '../score/bars';
import { getBeatTimeMs, getLoopEnd, getLoopStart, type Loop } from '../score/loop';
import type { Score, TimeSpan } from '../score/score';

/** A shorter loop, possible only with a corrupt tempo, would need unbounded work per update. */
const MIN_LOOP_DURATION_MS = 20;

/** Returns the score time of the bars of `range`, without the beats that it omits. */
export function getBarSpan(score: Score, range: Loop): TimeSpan {
  return { startMs: getBeatTimeMs(score, getLoopStart(range)), endMs: getBeatTimeMs(score, getLoopEnd(range)) };
}

export function isPlayableLoop(score: Score, loop: Loop): boolean {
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

/** Returns `timeMs`, or the start of the loop or the piece when it lies outside. */
export function limitToPlayableSpan(context: ScheduleContext, timeMs: number): number {
  const { startMs, endMs } = getPlayableSpan(context);
  return timeMs >= startMs && timeMs < endMs ? timeMs : startMs;
}
