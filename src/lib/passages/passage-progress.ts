import { z } from 'zod';

import { type PassageReference, passageReferenceSchema } from './passage-reference';
import { clamp, getMean } from '../math';
import { reviewSchema, type ReviewGrade, scheduleReview } from '../plan/review';
import { POOR_PASS_ACCURACY, type TrainerPlan } from '../practice/speed-trainer';
import { isSamePart, type PartReference, partReferenceSchema } from '../progress/part-reference';
import { getFasterTempo, getRunTempo, type RunRecord } from '../progress/run-record';

/** Tempos are in percent of the written tempo. */
export const FULL_TEMPO = 100;
const FIRST_START_TEMPO = 60;
const MIN_START_TEMPO = 40;
const TEMPO_STEP = 5;
/** The trainer starts this far below the tempo of the previous run. */
const WARM_UP_MARGIN = 10;
const MAX_PART_COUNT = 4;

const passageProgressSchema = passageReferenceSchema.extend({
  /** The fastest clean speed-trainer pass. */
  cleanTempo: z.number().positive().nullable(),
  /** Null before the first run. */
  review: reviewSchema.nullable(),
});

export const partPassagesSchema = z.object({
  /** The item's id at its latest run. */
  itemId: z.string(),
  part: partReferenceSchema,
  /** Every passage of the part, the hardest first. */
  passages: z.array(passageProgressSchema),
});

export type PassageProgress = z.infer<typeof passageProgressSchema>;
export type PartPassages = z.infer<typeof partPassagesSchema>;

/** Returns the progress of each passage in `outline`, from the file's `entries`. */
export function listPassageProgress(
  entries: readonly PartPassages[],
  part: PartReference,
  outline: readonly PassageReference[],
): PassageProgress[] {
  const storedPassages = entries.find((entry) => isSamePart(entry.part, part))?.passages;
  return outline.map(({ id, kind, number }) => {
    const { cleanTempo = null, review = null } = storedPassages?.find((passage) => passage.id === id) ?? {};
    return { id, kind, number, cleanTempo, review };
  });
}

function gradePassageRun({ cleanTempo, accuracy }: RunRecord): ReviewGrade {
  if (cleanTempo !== null) return cleanTempo >= FULL_TEMPO ? 'clean' : 'fair';
  return accuracy >= POOR_PASS_ACCURACY ? 'fair' : 'poor';
}

/** Adds a timed passage run to the file's `entries`, which are ordered with the most recently played part first. */
export function addPassageRun(entries: readonly PartPassages[], run: RunRecord): readonly PartPassages[] {
  const { activity } = run;
  if (activity.kind !== 'sheet' || !activity.passage || run.isStepMode) return entries;
  const { itemId, part, passage } = activity;
  const passages = listPassageProgress(entries, part, passage.outline).map((progress) =>
    progress.id === passage.id
      ? {
          ...progress,
          cleanTempo: getFasterTempo(progress.cleanTempo, run.cleanTempo),
          review: scheduleReview(progress.review, run.endedAt, gradePassageRun(run), getRunTempo(run)),
        }
      : progress,
  );
  const otherEntries = entries.filter((entry) => !isSamePart(entry.part, part));
  return [{ itemId, part, passages }, ...otherEntries].slice(0, MAX_PART_COUNT);
}

export function isPassageReady({ cleanTempo }: PassageProgress): boolean {
  return (cleanTempo ?? 0) >= FULL_TEMPO;
}

/** Returns the mean share, 0 to 1, of the written tempo at which a non-empty list of `passages` is clean. */
export function getReadiness(passages: readonly PassageProgress[]): number {
  return getMean(passages.map(({ cleanTempo }) => Math.min(1, (cleanTempo ?? 0) / FULL_TEMPO)));
}

export function getPassageTrainerPlan({ review }: PassageProgress): TrainerPlan {
  const startTempo = review
    ? clamp(TEMPO_STEP * Math.round((review.tempo - WARM_UP_MARGIN) / TEMPO_STEP), MIN_START_TEMPO, FULL_TEMPO)
    : FIRST_START_TEMPO;
  return { startTempo, targetTempo: FULL_TEMPO, tempoStep: TEMPO_STEP };
}
