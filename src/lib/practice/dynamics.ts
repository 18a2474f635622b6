import { MIN_HIT_COUNT } from './timing-analysis';
import type { NoteJudgement, Performance } from '../engine/performance';
import { getMedian } from '../math';
import { LANE_IDS } from '../score/lanes';
import type { Dynamic, NoteEvent } from '../score/score';
import { type DrumVoice, getDrumVoice } from '../score/voices';

/** Fewer hits do not establish the player's level on a drum. */
const MIN_REFERENCE_HIT_COUNT = 4;
/** The least distance of an accent or a ghost note from the player's level, as a share of that level. */
const MIN_CONTRAST_RATIOS: Record<Dynamic, number> = { accent: 0.1, ghost: 0.25 };
/** The same, on a drum whose part has only accents and ghost notes, where each is the reference for the other. */
const MIN_OPPOSITE_CONTRAST_RATIOS: Record<Dynamic, number> = { accent: 0.45, ghost: 0.3 };
const MIN_CONTRAST_VELOCITY = 8;
/** Two standard deviations in median absolute deviations, so that uneven playing is not taken for dynamics. */
const MIN_CONTRAST_DEVIATIONS = 3;

export const TECHNIQUES = ['accent', 'ghost', 'openHihat', 'sideStick', 'bell'] as const;

export type Technique = (typeof TECHNIQUES)[number];

export type TechniqueCount = {
  /** The written notes, including those that were missed. */
  expectedCount: number;
  playedCount: number;
  /** False when the hits support no statement: too few, from fixed-velocity pads or from touch pads. */
  isMeasured: boolean;
};

export type DynamicsAnalysis = Record<Technique, TechniqueCount>;

/** A written note and the kit stroke that played it. `hit` is null for a Miss and for touch input. */
export type KitNote = Pick<NoteJudgement, 'lane' | 'hit'> & { note: NoteEvent };

type PlayedPart = Pick<Performance, 'notes' | 'judgements'>;

/** Omits rolls and buzzes, whose strokes have no single velocity. */
export function listKitNotes({ notes, judgements }: PlayedPart): KitNote[] {
  return judgements.flatMap(({ noteIndices, lane, grade, hit }) => {
    const note = notes[noteIndices[0]];
    if (note.ornament === 'roll' || note.ornament === 'buzz' || hit?.source === 'touch') return [];
    return { note, lane, hit: grade === 'miss' ? null : hit };
  });
}

export function getVelocities(kitNotes: readonly KitNote[]): number[] {
  return kitNotes.flatMap(({ hit }) => hit?.velocity ?? []);
}

/** Returns true when the pad sent one velocity for every stroke. */
export function hasFixedVelocity(kitNotes: readonly KitNote[]): boolean {
  return new Set(getVelocities(kitNotes)).size <= 1;
}

function selectDynamic(kitNotes: readonly KitNote[], dynamic: Dynamic | undefined): KitNote[] {
  return kitNotes.filter(({ note }) => note.dynamic === dynamic);
}

/** Returns how many of one drum's notes of `dynamic` were played as such, or null without a reference level. */
function countLaneDynamic(laneNotes: readonly KitNote[], dynamic: Dynamic): number | null {
  const plainVelocities = getVelocities(
    selectDynamic(laneNotes, undefined).filter(({ note }) => note.articulation !== 'sideStick'),
  );
  const hasPlainLevel = plainVelocities.length >= MIN_REFERENCE_HIT_COUNT;
  const referenceVelocities = hasPlainLevel
    ? plainVelocities
    : getVelocities(selectDynamic(laneNotes, dynamic === 'accent' ? 'ghost' : 'accent'));
  if (referenceVelocities.length < MIN_REFERENCE_HIT_COUNT || hasFixedVelocity(laneNotes)) return null;

  const level = getMedian(referenceVelocities);
  const deviation = getMedian(referenceVelocities.map((velocity) => Math.abs(velocity - level)));
  const ratio = (hasPlainLevel ? MIN_CONTRAST_RATIOS : MIN_OPPOSITE_CONTRAST_RATIOS)[dynamic];
  const minContrast = Math.max(MIN_CONTRAST_VELOCITY, ratio * level, MIN_CONTRAST_DEVIATIONS * deviation);
  const sign = dynamic === 'accent' ? 1 : -1;
  return getVelocities(selectDynamic(laneNotes, dynamic)).filter((velocity) => sign * (velocity - level) >= minContrast)
    .length;
}

/** A drum without a reference level is left out, unless no drum has one. */
function countDynamic(kitNotes: readonly KitNote[], dynamic: Dynamic): TechniqueCount {
  const count = { expectedCount: 0, playedCount: 0, isMeasured: true };
  for (const lane of LANE_IDS) {
    const laneNotes = kitNotes.filter((kitNote) => kitNote.lane === lane);
    const playedCount = countLaneDynamic(laneNotes, dynamic);
    if (playedCount === null) continue;
    count.expectedCount += selectDynamic(laneNotes, dynamic).length;
    count.playedCount += playedCount;
  }
  if (count.expectedCount > 0) return count;
  return { expectedCount: selectDynamic(kitNotes, dynamic).length, playedCount: 0, isMeasured: false };
}

/** A note that moved to another pad cannot be played in its written zone, so it is left out. */
function countVoice(kitNotes: readonly KitNote[], voice: DrumVoice): TechniqueCount {
  const expectedNotes = kitNotes.filter(
    ({ note, lane }) => lane === note.lane && getDrumVoice(lane, note.articulation) === voice,
  );
  const playedCount = expectedNotes.filter(({ hit }) => hit?.voice === voice).length;
  return { expectedCount: expectedNotes.length, playedCount, isMeasured: expectedNotes.length > 0 };
}

/** Compares the written accents, ghost notes and zones with what was played. It never affects a grade. */
export function analyzeDynamics(playedPart: PlayedPart): DynamicsAnalysis {
  const kitNotes = listKitNotes(playedPart);
  const hasEnoughHits = getVelocities(kitNotes).length >= MIN_HIT_COUNT;
  const limitCount = (count: TechniqueCount): TechniqueCount => ({
    ...count,
    isMeasured: count.isMeasured && hasEnoughHits,
  });
  return {
    accent: limitCount(countDynamic(kitNotes, 'accent')),
    ghost: limitCount(countDynamic(kitNotes, 'ghost')),
    openHihat: limitCount(countVoice(kitNotes, 'hihatOpen')),
    sideStick: limitCount(countVoice(kitNotes, 'sideStick')),
    bell: limitCount(countVoice(kitNotes, 'rideBell')),
  };
}
