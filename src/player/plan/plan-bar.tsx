import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatStepReason } from '@/lib/plan/describe-step';
import type { PlanStep } from '@/lib/plan/plan';

import { LeaveStepChip } from './leave-step-chip';
import { PlanProgress } from './plan-progress';
import { type OpenPlanStep, usePlanStep } from './use-plan-step';
import { useStepTimeout } from './use-step-timeout';

type PlanBarProps = { isHidden?: boolean };

/** Returns when the step ends, or null for one that ends with its music. */
function formatGoal({ assignment, status, result }: PlanStep): string | null {
  if (status === 'done') return 'Done';
  if (assignment.kind === 'drill') return `Line ${(result?.runCount ?? 0) + 1} of ${assignment.lineCount}`;
  return assignment.kind === 'lesson' ? null : `${assignment.minutes} min`;
}

/** Shows the step of today's plan that the player was opened for, and ends its loop on time. */
export function PlanBar({ isHidden }: PlanBarProps): ReactElement | null {
  const openStep = usePlanStep();
  return openStep && <OpenPlanBar {...openStep} isHidden={isHidden} />;
}

function OpenPlanBar({ plan, index, step, isHidden }: OpenPlanStep & PlanBarProps): ReactElement | null {
  const { isShort } = useWindowLayout();
  useStepTimeout(step);
  // A phone in landscape needs its height for the music, so there `PlayerHeader` shows `LeaveStepChip`.
  if (isHidden || isShort) return null;
  const text = [`Step ${index + 1} of ${plan.steps.length}`, formatGoal(step), formatStepReason(step.assignment)];
  return (
    <XStack alignItems="center" gap={SPACING.md}>
      <YStack flex={1} gap={6}>
        <Text variant="caption" isMuted numberOfLines={1}>
          {text.filter(Boolean).join(' · ')}
        </Text>
        <PlanProgress plan={plan} currentIndex={index} />
      </YStack>
      <LeaveStepChip />
    </XStack>
  );
}
