import { type Rudiment } from './rudiments';
import { getBarIndexAtTick, getMeterTicks } from '../score/bars';
import { getOtherHand } from '../score/hands';
import { buildPatternScore } from '../score/pattern';
import type { NoteEvent, Score } from '../score/score';
import { convertTickToMs } from '../score/tempo-map';

/** The tempo of every rudiment score. The player's tempo is a rate on top of it. */
export const RUDIMENT_SCORE_BPM = 120;

const VELOCITY = 80;
const ACCENT_VELOCITY = 122;

/** Returns `rudiment` on the snare, repeated until it fills whole bars. */
export function buildRudimentScore(rudiment: Rudiment, isLeftLead: boolean): Score {
  const { name, subdivision, stepCount, sticking, accents, ornaments, stepIndices } = rudiment;
  const cycleQuarters = stepCount / subdivision;
  // Every rudiment is counted in quarter notes, so that the click is the tempo shown.
  const meter = { numerator: cycleQuarters === 3 ? 3 : 4, denominator: 4 };
  const cycleBarCount = cycleQuarters / getMeterTicks(meter, 1);
  const score = buildPatternScore({
    title: name,
    bpm: RUDIMENT_SCORE_BPM,
    meter,
    rows: {},
    barCount: Math.max(1, cycleBarCount),
  });
  const stepTicks = score.ticksPerQuarter / subdivision;

  function createNote(cycleIndex: number, strokeIndex: number): NoteEvent {
    const tick = (cycleIndex * stepCount + stepIndices[strokeIndex]) * stepTicks;
    const ornament = ornaments[strokeIndex];
    return {
      tick,
      ornament,
      lane: 'snare',
      timeMs: convertTickToMs(score, tick),
      bar: getBarIndexAtTick(score.bars, tick),
      hand: isLeftLead ? getOtherHand(sticking[strokeIndex]) : sticking[strokeIndex],
      velocity: accents[strokeIndex] ? ACCENT_VELOCITY : VELOCITY,
      dynamic: accents[strokeIndex] ? 'accent' : undefined,
      rollEndMs: ornament === 'buzz' ? convertTickToMs(score, tick + stepTicks) : undefined,
    };
  }

  const cycles = Array.from({ length: Math.max(1, 1 / cycleBarCount) }, (_, cycleIndex) =>
    sticking.map((_hand, strokeIndex) => createNote(cycleIndex, strokeIndex)),
  );
  return { ...score, drumParts: [{ name: 'Snare', notes: cycles.flat() }] };
}

export function convertRateToBpm(rate: number): number {
  return Math.round(rate * RUDIMENT_SCORE_BPM);
}
