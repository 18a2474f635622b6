import type { Subscribable } from '../subscribable';
import type { InputTime, LaneHit } from './lane-hit';
import type { LaneId } from '../score/lanes';

export type HitEvents = {
  hit: (hit: LaneHit) => void;
  /** A stroke under the trigger filter's minimum velocity. It can match a written soft note, and has no other effect. */
  softHit: (hit: LaneHit) => void;
  /** The hi-hat pedal closed. It is sounded, but it is never a hit. */
  pedal: (stroke: InputTime & { velocity: number }) => void;
  choke: (lane: LaneId) => void;
  /** A connected kit was unplugged or lost. */
  kitDisconnect: () => void;
};

/** Everything that a player plays: the live kits and touch pads, or a replay. */
export type HitSource = Subscribable<HitEvents>;

/** Returns the hit to judge instead of `hit`. */
export type HitInterceptor = (hit: LaneHit) => LaneHit;

export const STROKE_KINDS = ['hit', 'softHit', 'pedal'] as const;

/** The `HitSource` event that delivered a stroke. */
export type StrokeKind = (typeof STROKE_KINDS)[number];

/** Calls `onStroke` for every stroke that a run records. Returns the function that unsubscribes. */
export function subscribeToStrokes(
  hitSource: HitSource,
  onStroke: (hit: LaneHit, kind: StrokeKind) => void,
): () => void {
  const subscriptions = [
    hitSource.on('hit', (hit) => onStroke(hit, 'hit')),
    hitSource.on('softHit', (hit) => onStroke(hit, 'softHit')),
    hitSource.on('pedal', (stroke) =>
      onStroke({ ...stroke, lane: 'hihat', voice: 'hihatPedal', source: 'kit' }, 'pedal'),
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
