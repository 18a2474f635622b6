import { z } from 'zod';

import { getActivityKey } from '@/lib/progress/activity';
import { historySchema, INITIAL_HISTORY } from '@/lib/progress/history';
import { type RecentRun, recentRunSchema } from '@/lib/progress/recent-runs';

import { parseActivityV1, parseTempoV1, routeV1Schema } from './activity-v1';
import { defineMigration, defineStore, type ReadOtherState } from '../store-definition';

const recentRunV1Schema = recentRunSchema
  .pick({ accuracy: true, durationMs: true, endedAt: true })
  .extend({ path: routeV1Schema, detail: z.string().nullable() });

function migrateRecentRun(run: z.infer<typeof recentRunV1Schema>, readOtherState: ReadOtherState): RecentRun {
  const { path, detail, ...measures } = run;
  const text = detail ?? '';
  const activity = parseActivityV1(path, text, readOtherState);
  const isStepMode = text === 'Step mode' || text === 'Note-by-note';
  // The game had no tempo control, so a timed song without an accuracy was abandoned.
  const isPartial = activity.kind === 'song' && !isStepMode && run.accuracy === null;
  return { activity, isPartial, isStepMode, tempo: parseTempoV1(text), ...measures };
}

/** Version 1 listed a renamed file once under each of its paths. */
function removeRepeatedActivities(runs: readonly RecentRun[]): RecentRun[] {
  const keys = runs.map(({ activity }) => getActivityKey(activity));
  return runs.filter((_, index) => keys.indexOf(keys[index]) === index);
}

export const practiceHistoryDefinition = defineStore({
  name: 'practice-history',
  label: 'practice history',
  version: 2,
  schema: historySchema,
  initialState: INITIAL_HISTORY,
  migrations: [
    defineMigration({
      fromVersion: 1,
      schema: historySchema
        .omit({ lastRunNumber: true, timingWeeks: true })
        .extend({ recentRuns: z.array(recentRunV1Schema) }),
      migrateState: (history, readOtherState) => ({
        ...history,
        recentRuns: removeRepeatedActivities(history.recentRuns.map((run) => migrateRecentRun(run, readOtherState))),
        timingWeeks: {},
        lastRunNumber: 0,
      }),
    }),
  ],
});
