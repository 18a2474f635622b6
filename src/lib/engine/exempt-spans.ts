import { getAcceptedLanes } from './accepted-lanes';
import { type AlignedNote, getDueTimeMs } from './aligned-notes';
import { GOOD_WINDOW_MS } from './grades';
import type { ScheduleContext, ScheduleWindow } from './schedule-sounds';
import type { TargetNote } from './target';
import { convertToAudioTimeMs } from './timeline';
import { LANE_IDS, type LaneId } from '../score/lanes';
import type { TimeSpan } from '../score/score';

export type Roll = AlignedNote & { rollEndMs: number };

/** Part of a roll, a free-play passage or an automatic lane, on the audio clock. Extra hits in `lanes` are not penalised. */
export type ExemptSpan = TimeSpan & { lanes: readonly LaneId[] };

export function isRoll(note: AlignedNote): note is Roll {
  return note.rollEndMs !== undefined && note.rollEndMs > note.timeMs;
}

export function getRollRole(note: AlignedNote, rolls: readonly Roll[]): TargetNote['rollRole'] {
  if (isRoll(note)) return 'start';
  const isStroke = rolls.some(
    (roll) =>
      roll.ornament === 'roll' &&
      roll.rollStrokeMs === undefined &&
      roll.lane === note.lane &&
      roll.timeMs < note.timeMs &&
      getDueTimeMs(note) <= roll.rollEndMs,
  );
  return isStroke ? 'stroke' : null;
}

/** Returns the parts of `rolls`, of `automaticLanes` and of the score's free-play passages that lie in `window`. */
export function getExemptSpans(
  { score, settings }: Pick<ScheduleContext, 'score' | 'settings'>,
  { rolls, automaticLanes }: { rolls: readonly Roll[]; automaticLanes: readonly LaneId[] },
  { segment, fromMs, toMs }: ScheduleWindow,
): ExemptSpan[] {
  const scoreSpans: ExemptSpan[] = [
    ...rolls.map((roll) => ({ startMs: roll.timeMs, endMs: roll.rollEndMs, lanes: getAcceptedLanes(roll, settings) })),
    ...(score.freePlaySpans ?? []).map((span) => ({ ...span, lanes: LANE_IDS })),
    ...(automaticLanes.length > 0 ? [{ startMs: fromMs, endMs: toMs, lanes: automaticLanes }] : []),
  ];
  return scoreSpans
    .filter(({ startMs, endMs }) => startMs < toMs && endMs > fromMs)
    .map(({ startMs, endMs, lanes }) => ({
      lanes,
      startMs: convertToAudioTimeMs(segment, Math.max(startMs, fromMs)),
      endMs: convertToAudioTimeMs(segment, Math.min(endMs, toMs)),
    }));
}

/** The last stroke of a span can be as late as any other hit. */
export function isInsideSpan({ startMs, endMs, lanes }: ExemptSpan, lane: LaneId, timeMs: number): boolean {
  return timeMs >= startMs && timeMs <= endMs + GOOD_WINDOW_MS && lanes.includes(lane);
}
