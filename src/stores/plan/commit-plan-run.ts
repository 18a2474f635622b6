import { addPassageRun } from '@/lib/passages/passage-progress';
import { addPlanRun } from '@/lib/plan/advance-plan';
import { addReviewRun } from '@/lib/plan/practice-reviews';
import type { OverallProgress } from '@/lib/progress/progress-state';
import { isPracticeRun, type RunRecord } from '@/lib/progress/run-record';

import { getFilePassages, passageProgressStore, savePlan, useDailyPlanStore, useReviewsStore } from './plan-stores';

/** The part of `recordRun` that updates the reviews, the passages and the stored plan. */
export function commitPlanRun(run: RunRecord, previous: OverallProgress, current: OverallProgress): void {
  if (!isPracticeRun(run)) return;
  const { activity } = run;
  useReviewsStore.setState(addReviewRun(useReviewsStore.getState(), run));

  const previousPassages = activity.kind === 'sheet' ? getFilePassages(activity.storageKey) : [];
  const filePassages = addPassageRun(previousPassages, run);
  if (activity.kind === 'sheet' && filePassages !== previousPassages) {
    passageProgressStore.setValue(activity.storageKey, filePassages);
  }

  const { plan } = useDailyPlanStore.getState();
  if (!plan) return;
  const nextPlan = addPlanRun(plan, run, { ...previous, filePassages: previousPassages }, { ...current, filePassages });
  if (nextPlan !== plan) savePlan(nextPlan);
}
