import { z } from 'zod';

import { drillLevelSchema, figureMissRatesSchema } from './drill-progress';
import { type PartReference, partReferenceSchema } from './part-reference';
import { DIFFICULTIES } from '../formats/song/song';
import { passageRunSchema } from '../passages/passage-reference';

const fileReferenceSchema = z.object({
  /** The item's id when it was played. */
  itemId: z.string(),
  /** Follows the file across renames. Null where format version 1 kept no key for `itemId`. */
  storageKey: z.string().nullable(),
});

export type FileReference = z.infer<typeof fileReferenceSchema>;

export const REFERENCE_SCHEMAS = {
  lesson: z.object({ kind: z.literal('lesson'), lessonId: z.string() }),
  drill: z.object({ kind: z.literal('drill'), level: drillLevelSchema }),
  rudiment: z.object({ kind: z.literal('rudiment'), rudimentId: z.int() }),
  sheet: fileReferenceSchema.extend({ kind: z.literal('sheet') }),
  /** `difficulty` is null for a note-by-note run from format version 1. */
  song: fileReferenceSchema.extend({ kind: z.literal('song'), difficulty: z.enum(DIFFICULTIES).nullable() }),
  jam: z.object({ kind: z.literal('jam') }),
};

const { lesson, drill, rudiment, sheet, song, jam } = REFERENCE_SCHEMAS;

export const activityReferenceSchema = z.discriminatedUnion('kind', [lesson, drill, rudiment, sheet, song, jam]);

/** Identifies what was played, with enough to name and reopen it. */
export type ActivityReference = z.infer<typeof activityReferenceSchema>;
export type ActivityKind = ActivityReference['kind'];

export const ACTIVITY_KINDS = Object.keys(REFERENCE_SCHEMAS) as ActivityKind[];

const playedPartShape = { storageKey: z.string(), part: partReferenceSchema };

export const activitySchema = z.discriminatedUnion('kind', [
  lesson,
  /** Only the first reading of a line adapts the level and the figures. */
  drill.extend({ isFirstReading: z.boolean(), figureMissRates: figureMissRatesSchema }),
  /** `scoreBpm` is the tempo at playback rate 1. */
  rudiment.extend({ scoreBpm: z.number().positive() }),
  /** A chart's bests belong to the game, so the sheet player sets none when `isChart`. */
  sheet.extend({
    ...playedPartShape,
    isChart: z.boolean(),
    isSightReading: z.boolean(),
    /** The app played some of the drums. */
    hasAutomaticLanes: z.boolean().optional(),
    passage: passageRunSchema.optional(),
  }),
  song.extend(playedPartShape),
  jam,
]);

/** An `ActivityReference` with the conditions of one run. */
export type Activity = z.infer<typeof activitySchema>;
export type ActivityOfKind<Kind extends ActivityKind> = Extract<Activity, { kind: Kind }>;
export type FileActivity = Extract<Activity, FileReference>;

export function getActivityReference(activity: Activity): ActivityReference {
  // Parsing strips the fields that the reference does not declare.
  return activityReferenceSchema.parse(activity);
}

/** Returns a string that is equal for two references to one lesson, rudiment or file in one player. */
export function getActivityKey(reference: ActivityReference): string {
  switch (reference.kind) {
    case 'lesson':
      return `lesson/${reference.lessonId}`;
    case 'rudiment':
      return `rudiment/${reference.rudimentId}`;
    case 'sheet':
    case 'song':
      return `${reference.kind}/${reference.storageKey ?? reference.itemId}`;
    case 'drill':
    case 'jam':
      return reference.kind;
  }
}

/** Like `getActivityKey`, but differs for each part of a file and each way of playing it. */
export function getPieceKey({ activity, part }: { activity: ActivityReference; part: PartReference | null }): string {
  const partFields = part ? [part.difficulty, part.duplicateIndex, ...[...part.variants].sort()] : [];
  return [getActivityKey(activity), ...partFields].join('/');
}
