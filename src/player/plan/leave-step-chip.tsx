import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { usePlanNavigation } from './use-plan-navigation';
import { usePlanStep } from './use-plan-step';

/** Moves on from the plan step that the player was opened for. It renders nothing outside the plan. */
export function LeaveStepChip(): ReactElement | null {
  const { isShort } = useWindowLayout();
  const openStep = usePlanStep();
  const { leaveStep } = usePlanNavigation();
  if (!openStep) return null;
  const { plan, index, step } = openStep;
  const isDone = step.status === 'done';
  return (
    <Chip
      label={isDone ? 'Next' : 'Skip'}
      caption={isShort ? `${index + 1} of ${plan.steps.length}` : undefined}
      accessibilityLabel={isDone ? 'Go to the next step' : 'Skip this step'}
      trailingIcon={isShort ? undefined : 'play-skip-forward'}
      onPress={() => leaveStep(plan, index)}
    />
  );
}
