import { useLocalSearchParams } from 'expo-router';

import type { Plan, PlanStep } from '@/lib/plan/plan';
import { useDailyPlanStore } from '@/stores/plan/plan-stores';

export type OpenPlanStep = { plan: Plan; index: number; step: PlanStep };

/** Returns the step for which the current player was opened, or null outside the plan. */
export function usePlanStep(): OpenPlanStep | null {
  const index = Number(useLocalSearchParams<{ planStep?: string }>().planStep || NaN);
  const plan = useDailyPlanStore((state) => (state.plan?.steps[index] ? state.plan : null));
  return plan && { plan, index, step: plan.steps[index] };
}
