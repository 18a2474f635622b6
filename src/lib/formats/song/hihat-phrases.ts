import { findLowerBound } from '../../binary-search';
import { hasSignature } from '../signature';
import type { DrumTrack, HihatArticulation } from './chart';

/** Phase Shift's phrase message: this prefix, then the difficulty, the phrase type and 1 for a start or 0 for an end. */
const PHRASE_PREFIX = 'PS\0\0';
const ALL_DIFFICULTIES = 0xff;
/** Type 8 is a half-open hi-hat. */
const ARTICULATIONS_BY_TYPE: Partial<Record<number, HihatArticulation>> = { 5: 'open', 6: 'pedal', 8: 'open' };

export type HihatEdge = { tick: number; trackIndex: number; articulation: HihatArticulation; isStart: boolean };

/** Returns the start or end of a hi-hat phrase, or undefined for any other SysEx message. */
export function parseHihatEdge(tick: number, payload: Uint8Array): HihatEdge | undefined {
  if (!hasSignature(payload, PHRASE_PREFIX)) return undefined;
  const [trackIndex, type, value] = payload.subarray(PHRASE_PREFIX.length);
  const articulation = ARTICULATIONS_BY_TYPE[type];
  return articulation && { tick, trackIndex, articulation, isStart: value === 1 };
}

/** Marks the chords of the difficulty at `trackIndex` inside the phrases of `edges`, which are sorted by tick. */
export function applyHihatPhrases({ chords }: DrumTrack, trackIndex: number, edges: readonly HihatEdge[]): void {
  const startTicks: Partial<Record<HihatArticulation, number>> = {};
  for (const { tick, articulation, isStart, ...edge } of edges) {
    if (edge.trackIndex !== trackIndex && edge.trackIndex !== ALL_DIFFICULTIES) continue;
    const startTick = startTicks[articulation];
    startTicks[articulation] = isStart ? tick : undefined;
    if (startTick === undefined) continue;
    // A phrase of zero length still covers the notes at its own tick.
    const endTick = Math.max(tick, startTick + 1);
    let index = findLowerBound(chords, startTick, (chord) => chord.tick);
    while (index < chords.length && chords[index].tick < endTick) chords[index++].hihatArticulation = articulation;
  }
}
