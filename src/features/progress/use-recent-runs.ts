import { useMemo } from 'react';

import type { RecentRun } from '@/lib/progress/recent-runs';
import { type ActivityDescription, useActivityLookup } from '@/stores/progress/describe-activity';
import { useHistoryStore } from '@/stores/progress/progress-stores';

export type ListedRun = RecentRun & ActivityDescription;

/** Returns the recent runs that can be played again. A run of a deleted file returns with the file. */
export function useRecentRuns(): ListedRun[] {
  const recentRuns = useHistoryStore((history) => history.recentRuns);
  const describeActivity = useActivityLookup();
  return useMemo(
    () =>
      recentRuns.flatMap((run) => {
        const description = describeActivity(run.activity);
        return description ? [{ ...run, ...description }] : [];
      }),
    [recentRuns, describeActivity],
  );
}
