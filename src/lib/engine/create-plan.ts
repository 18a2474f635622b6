import type { PlayOptions } from './engine-types';
import { getPlayableSpan } from './playable-span';
import type { ScheduleContext } from './schedule-sounds';
import type { PlaybackPosition } from './timeline';
import type { TransportPlan } from './transport';
import { getBarIndexAtMs, getBeatCount } from '../score/bars';

type PlanOptions = PlayOptions &
  Pick<TransportPlan, 'audioStartMs' | 'rate'> & {
    position: PlaybackPosition;
    /** False continues from `position` itself, without a demo or a count-in. */
    hasLeadIn: boolean;
  };

/** Plans playback that counts in to the bar at `position`, or to the start of a loop that begins inside that bar. */
export function createPlan(context: ScheduleContext, options: PlanOptions): TransportPlan {
  const { score, loop } = context;
  const { audioStartMs, rate, position, hasLeadIn, demo, countInBeatCount } = options;
  const { startMs, endMs } = getPlayableSpan(context);
  const plan = { audioStartMs, endMs, passIndex: position.passIndex, rate, loop };
  if (!hasLeadIn) return { ...plan, startMs: Math.min(position.timeMs, endMs) };
  const bar = score.bars[getBarIndexAtMs(score.bars, position.timeMs)];
  return {
    ...plan,
    startMs: Math.max(bar.startMs, startMs),
    demo,
    countInBeatCount: countInBeatCount ?? getBeatCount(bar),
  };
}
