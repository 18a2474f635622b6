import { z } from 'zod';

import type { DrumPart, Score } from '../score/score';

/** Ways of playing a part that change its notes or its lanes. Each combination keeps its own bests. */
const PART_VARIANTS = ['doubleKick', 'wideLanes', 'automaticKick'] as const;

export type PartVariant = (typeof PART_VARIANTS)[number];

export const partReferenceSchema = z.object({
  /** A chart difficulty, or the name of a drum part in sheet music. */
  difficulty: z.string(),
  /** The number of earlier parts in the score that have the same name. */
  duplicateIndex: z.int().min(0),
  variants: z.array(z.enum(PART_VARIANTS)),
});

/** Identifies the notes of a file to which a best belongs. */
export type PartReference = z.infer<typeof partReferenceSchema>;

/** `part` is an element of `score.drumParts`. A chart without double kicks has one best with that option on or off. */
export function getPartReference(score: Score, part: DrumPart, variants: readonly PartVariant[] = []): PartReference {
  const hasDoubleKick = part.notes.some(({ articulation }) => articulation === 'doubleKick');
  return {
    difficulty: part.name,
    duplicateIndex: score.drumParts.filter(({ name }) => name === part.name).indexOf(part),
    variants: hasDoubleKick && !variants.includes('automaticKick') ? ['doubleKick', ...variants] : [...variants],
  };
}

/** The inverse of `getPartReference`. Returns the default part when `score` lacks the referenced one. */
export function findPart({ drumParts }: Score, reference: PartReference | null): DrumPart {
  return (
    drumParts.filter(({ name }) => name === reference?.difficulty).at(reference?.duplicateIndex ?? 0) ?? drumParts[0]
  );
}

export function isSamePart(first: PartReference, second: PartReference): boolean {
  return (
    first.difficulty === second.difficulty &&
    first.duplicateIndex === second.duplicateIndex &&
    PART_VARIANTS.every((variant) => first.variants.includes(variant) === second.variants.includes(variant))
  );
}
