import { z } from 'zod';

import { passageReferenceSchema } from '../passages/passage-reference';
import { LANE_IDS } from '../score/lanes';

export const PLAN_LENGTHS_MINUTES = [5, 10, 20] as const;

export const planLengthSchema = z.literal(PLAN_LENGTHS_MINUTES);

const STEP_REASONS = [
  /** Never played. */
  'new',
  /** The previous run was poor. */
  'retry',
  /** The previous run was fair. */
  'polish',
  /** The previous run was clean, and this one is faster. */
  'faster',
  /** The previous run was clean, and this one is no harder. */
  'review',
  /** The first plan after a break. */
  'comeback',
] as const;

const laneBiasSchema = z.object({ lane: z.enum(LANE_IDS), biasMs: z.int() });

const stepShape = { reason: z.enum(STEP_REASONS), minutes: z.int().min(1) };

const assignmentSchema = z.discriminatedUnion('kind', [
  z.object({ ...stepShape, kind: z.literal('rudiment'), rudimentId: z.int(), bpm: z.int() }),
  /** `laneBias` is the timing fault for which the lesson was selected, and replaces `reason`. */
  z.object({
    ...stepShape,
    kind: z.literal('lesson'),
    lessonId: z.string(),
    tempoLevel: z.int().min(1),
    laneBias: laneBiasSchema.optional(),
  }),
  z.object({ ...stepShape, kind: z.literal('drill'), lineCount: z.int().min(1) }),
  /** A null `passage` represents the hardest one, and a null `partName` for the part that was open last. */
  z.object({
    ...stepShape,
    kind: z.literal('passage'),
    itemId: z.string(),
    storageKey: z.string(),
    partName: z.string().nullable(),
    passage: passageReferenceSchema.nullable(),
  }),
]);

/** `before` and `after` are values of `measureAssignment`, and `accuracy` is that of the latest run. */
const stepResultSchema = z.object({
  runCount: z.int().min(1),
  accuracy: z.number().min(0).max(1),
  before: z.number().min(0),
  after: z.number().min(0),
});

const planStepSchema = z.object({
  assignment: assignmentSchema,
  status: z.enum(['pending', 'done', 'skipped']),
  result: stepResultSchema.nullable(),
});

export const planSchema = z.object({
  dayKey: z.iso.date(),
  steps: z.array(planStepSchema).min(1),
  /** The latest run that was added, so that a repeated commit adds nothing twice. */
  lastRunNumber: z.int().min(0),
});

export type PlanLength = z.infer<typeof planLengthSchema>;
export type StepReason = (typeof STEP_REASONS)[number];
/** How far a lane is behind the other lanes; negative means ahead. */
export type LaneBias = z.infer<typeof laneBiasSchema>;
/** What one step asks the student to play, and why. */
export type Assignment = z.infer<typeof assignmentSchema>;
export type AssignmentOfKind<Kind extends Assignment['kind']> = Extract<Assignment, { kind: Kind }>;
export type PlanStep = z.infer<typeof planStepSchema>;
export type Plan = z.infer<typeof planSchema>;

/** Returns the index of the first pending step after `currentIndex`, or else before it, or -1 when none is pending. */
export function findNextStepIndex({ steps }: Plan, currentIndex = -1): number {
  const pendingIndices = steps.flatMap(({ status }, index) =>
    status === 'pending' && index !== currentIndex ? index : [],
  );
  return pendingIndices.find((index) => index > currentIndex) ?? pendingIndices.at(0) ?? -1;
}

export function sumMinutes(assignments: readonly Assignment[]): number {
  return assignments.reduce((sum, { minutes }) => sum + minutes, 0);
}

export function getRemainingMinutes({ steps }: Plan): number {
  return sumMinutes(steps.filter(({ status }) => status === 'pending').map(({ assignment }) => assignment));
}

export function hasPlayedStep({ steps }: Plan): boolean {
  return steps.some(({ result }) => result !== null);
}
