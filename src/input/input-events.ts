import { createNanoEvents } from 'nanoevents';

import type { LaneHit } from '@/lib/engine/lane-hit';
import type { LaneId } from '@/lib/score/lanes';

export type InputEvents = {
  hit: (hit: LaneHit) => void;
  /** The hi-hat pedal closed. It is sounded, but it is never a hit. */
  pedal: (velocity: number, timestampMs: number) => void;
  choke: (lane: LaneId) => void;
  /** A connected kit was unplugged or lost. */
  kitDisconnect: () => void;
};

/** Touch pads and kits emit here; the focused screen listens. */
export const inputEvents = createNanoEvents<InputEvents>();
