import { getVelocities, hasFixedVelocity, type KitNote, listKitNotes } from './dynamics';
import { getConfidenceMargin, MIN_HIT_COUNT } from './timing-analysis';
import type { Performance } from '../engine/performance';
import { getMean } from '../math';
import type { Hand } from '../score/score';

/** A smaller difference between the hands, as a share of the stronger one, counts as even. */
const MAX_EVEN_RATIO = 0.1;

export type HandStrength = { kind: 'even' } | { kind: 'uneven'; softerHand: Hand; differenceRatio: number };

/** Each field is null when the hits support no statement. */
export type StrokeBalance = {
  /** The mean velocity of the accents over that of the taps. */
  accentRatio: number | null;
  handStrength: HandStrength | null;
};

function getAccentRatio(accents: readonly KitNote[], taps: readonly KitNote[]): number | null {
  const [accentVelocities, tapVelocities] = [accents, taps].map(getVelocities);
  if (Math.min(accentVelocities.length, tapVelocities.length) < MIN_HIT_COUNT) return null;
  return getMean(accentVelocities) / getMean(tapVelocities);
}

function compareHandStrength(taps: readonly KitNote[]): HandStrength | null {
  const [left, right] = (['L', 'R'] as const).map((hand) =>
    getVelocities(taps.filter(({ note }) => note.hand === hand)),
  );
  const margin = Math.hypot(getConfidenceMargin(left), getConfidenceMargin(right));
  if (margin === Infinity) return null;
  const difference = getMean(left) - getMean(right);
  const strongerLevel = Math.max(getMean(left), getMean(right));
  const differenceRatio = Math.abs(difference) / strongerLevel;
  if (differenceRatio < MAX_EVEN_RATIO) return margin <= 2 * MAX_EVEN_RATIO * strongerLevel ? { kind: 'even' } : null;
  return Math.abs(difference) >= margin
    ? { kind: 'uneven', softerHand: difference < 0 ? 'L' : 'R', differenceRatio }
    : null;
}

/** Compares accents with taps, and the taps that are written for each hand. */
export function analyzeStrokeBalance(playedPart: Pick<Performance, 'notes' | 'judgements'>): StrokeBalance {
  const kitNotes = listKitNotes(playedPart);
  if (hasFixedVelocity(kitNotes)) return { accentRatio: null, handStrength: null };
  const taps = kitNotes.filter(({ note }) => !note.dynamic);
  const accents = kitNotes.filter(({ note }) => note.dynamic === 'accent');
  return { accentRatio: getAccentRatio(accents, taps), handStrength: compareHandStrength(taps) };
}
