import type { PartPassages } from '@/lib/passages/passage-progress';
import { skipStep } from '@/lib/plan/advance-plan';
import type { Plan, PlanLength } from '@/lib/plan/plan';
import { dailyPlanDefinition } from '@/storage/definitions/daily-plan';
import { passageProgressDefinition } from '@/storage/definitions/passage-progress';
import { practiceReviewsDefinition } from '@/storage/definitions/practice-reviews';
import { useKeyedValue } from '@/storage/keyed-store';
import { getKeyedStore, getPersistentStore } from '@/storage/persistent-store';

import { useProfileStore } from '../progress/progress-stores';

const NO_PASSAGES: readonly PartPassages[] = [];

export const useDailyPlanStore = getPersistentStore(dailyPlanDefinition);

export const useReviewsStore = getPersistentStore(practiceReviewsDefinition);

export const passageProgressStore = getKeyedStore(passageProgressDefinition);

export function getFilePassages(storageKey: string): readonly PartPassages[] {
  return passageProgressStore.getValue(storageKey) ?? NO_PASSAGES;
}

export function useFilePassages(storageKey: string): readonly PartPassages[] {
  return useKeyedValue(passageProgressStore, storageKey) ?? NO_PASSAGES;
}

export function savePlan(plan: Plan): void {
  useDailyPlanStore.setState({ plan });
}

/** Skips the step at `index` if it is pending, and returns the stored plan. */
export function skipPlanStep(plan: Plan, index: number): Plan {
  const nextPlan = skipStep(plan, index, useProfileStore.getState());
  savePlan(nextPlan);
  return nextPlan;
}

/** Discards the stored plan, so that a new one of `lengthMinutes` is built. */
export function resetPlan(lengthMinutes: PlanLength): void {
  useDailyPlanStore.setState({ lengthMinutes, plan: null });
}
