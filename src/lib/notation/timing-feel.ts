import { getMedian } from '../math';
import type { NoteEvent } from '../score/score';

const MAX_SAMPLE_COUNT = 400;
/** Divisions of a quarter note on which sequenced notes lie. */
const EXACT_DIVISIONS = [12, 8, 5, 7];
const MIN_EXACT_SHARE = 0.7;
/** In quarter notes. A note this near to a beat is taken as aimed at it. */
const MAX_BEAT_DISTANCE = 0.12;
const MIN_SWUNG_SHARE = 0.1;

export type Subdivision = 'straight' | 'swungEighths' | 'swungSixteenths';

export type TimingFeel = {
  /** The part is sequenced or written, not played by hand. */
  isExact: boolean;
  /** Where a player puts most notes between the beats. Swung notes are written straight. */
  subdivision: Subdivision;
  /** How far the player is behind the beat on average; negative means ahead. */
  biasTicks: number;
};

export const EXACT_FEEL: TimingFeel = { isExact: true, subdivision: 'straight', biasTicks: 0 };

/** Describes the timing of a whole part from an evenly spaced sample of `notes`. */
export function analyzeTimingFeel(notes: readonly NoteEvent[], ticksPerQuarter: number): TimingFeel {
  const sampleCount = Math.min(notes.length, MAX_SAMPLE_COUNT);
  const positions = Array.from(
    { length: sampleCount },
    (_, index) => notes[Math.floor((index * notes.length) / sampleCount)].tick / ticksPerQuarter,
  );
  const exactPositions = positions.filter((position) =>
    EXACT_DIVISIONS.some((division) => getGridDistance(position, division) * ticksPerQuarter < 0.99),
  );
  if (exactPositions.length >= MIN_EXACT_SHARE * sampleCount) return EXACT_FEEL;
  const bias = getBeatBias(positions);
  const subdivision = findSubdivision(positions.map((position) => position - bias));
  return { isExact: false, subdivision, biasTicks: bias * ticksPerQuarter };
}

function findSubdivision(positions: readonly number[]): Subdivision {
  const twelfths = positions.map((position) => Math.round(position * 12) % 12);
  const countAt = (...targets: number[]): number => twelfths.filter((twelfth) => targets.includes(twelfth)).length;
  const minSwungCount = Math.max(countAt(2, 3, 8, 9), MIN_SWUNG_SHARE * positions.length);
  if (countAt(4, 8) > countAt(3, 6, 9) && countAt(8) > countAt(6)) return 'swungEighths';
  return countAt(4, 10) > minSwungCount ? 'swungSixteenths' : 'straight';
}

function getGridDistance(position: number, division: number): number {
  return Math.abs(position - Math.round(position * division) / division);
}

function getBeatBias(positions: readonly number[]): number {
  const offsets = positions
    .map((position) => position - Math.round(position))
    .filter((offset) => Math.abs(offset) < MAX_BEAT_DISTANCE);
  return offsets.length > 0 ? getMedian(offsets) : 0;
}
