import { z } from 'zod';

import { REFERENCE_SCHEMAS } from '@/lib/progress/activity';
import type { BarRangeLabel } from '@/lib/score/written-bars';

import { parseActivityV1, parseTempoV1, routeV1Schema } from './activity-v1';
import { defineMigration, defineStore, type ReadOtherState } from '../store-definition';

const { lesson, drill, rudiment, sheet, song, jam } = REFERENCE_SCHEMAS;

const barLabelSchema = z.object({ number: z.int(), pass: z.int() });

const resumeActivitySchema = z.discriminatedUnion('kind', [
  lesson,
  drill,
  rudiment.extend({ bpm: z.int() }),
  /** `bars` is the loop, or the bar at the playhead, in the file's own numbers. */
  sheet.extend({ bars: z.object({ first: barLabelSchema, last: barLabelSchema }), rate: z.number().positive() }),
  song,
  jam.extend({ backingSource: z.enum(['none', 'audio', 'video']) }),
]);

/** An `ActivityReference` with where it was left. */
export type ResumeActivity = z.infer<typeof resumeActivitySchema>;

const activityV1Schema = z.object({ path: routeV1Schema, subtitle: z.string() });

/** Reads "bar 3" or "bars 3–4". */
function parseBarsV1(subtitle: string): BarRangeLabel {
  const [, firstBar = '1', lastBar = firstBar] = /bars? (\d+)(?:–(\d+))?/.exec(subtitle) ?? [];
  return { first: { number: Number(firstBar), pass: 1 }, last: { number: Number(lastBar), pass: 1 } };
}

function migrateActivity(
  { path, subtitle }: z.infer<typeof activityV1Schema>,
  readOtherState: ReadOtherState,
): ResumeActivity {
  const activity = parseActivityV1(path, subtitle, readOtherState);
  switch (activity.kind) {
    case 'rudiment':
      return { ...activity, bpm: parseTempoV1(subtitle) };
    case 'sheet':
      return { ...activity, bars: parseBarsV1(subtitle), rate: parseTempoV1(subtitle) / 100 };
    case 'jam':
      if (subtitle === 'Free play') return { ...activity, backingSource: 'none' };
      return { ...activity, backingSource: subtitle === 'Playing along to a video' ? 'video' : 'audio' };
    default:
      return activity;
  }
}

export const resumeDefinition = defineStore({
  name: 'resume',
  label: 'last activity',
  version: 2,
  schema: z.object({ activity: resumeActivitySchema.nullable() }),
  initialState: { activity: null },
  migrations: [
    defineMigration({
      fromVersion: 1,
      schema: z.object({ activity: activityV1Schema.nullable() }),
      migrateState: ({ activity }, readOtherState) => ({
        activity: activity && migrateActivity(activity, readOtherState),
      }),
    }),
  ],
});
