import { findNextStepIndex } from '@/lib/plan/plan';

import { usePlanNavigation } from './use-plan-navigation';
import { usePlanStep } from './use-plan-step';
import type { ResultAction } from '../results/results-sheet';

type ResultActions = { primaryAction: ResultAction; secondaryAction?: ResultAction };

/** Returns the player's own `actions` until its plan step is done, and then the plan's next step with its retry. */
export function usePlanActions(actions: ResultActions): ResultActions {
  const openStep = usePlanStep();
  const { leaveStep } = usePlanNavigation();
  if (openStep?.step.status !== 'done') return actions;
  const { plan, index } = openStep;
  const isLast = findNextStepIndex(plan, index) < 0;
  return {
    primaryAction: {
      label: isLast ? 'Finish plan' : 'Next step',
      gesture: 'continue',
      icon: isLast ? 'checkmark' : 'arrow-forward',
      onPress: () => leaveStep(plan, index),
    },
    secondaryAction: [actions.primaryAction, actions.secondaryAction].find((action) => action?.gesture === 'retry'),
  };
}
