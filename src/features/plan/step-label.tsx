import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { formatStepDetail, formatStepStatus } from '@/lib/plan/describe-step';
import type { PlanStep } from '@/lib/plan/plan';
import { usePlanNavigation } from '@/player/plan/use-plan-navigation';

import { StepIcon } from './step-icon';

/** A step's icon, title and reason or result. A compact label has one line for each text. */
export function StepLabel({ step, isCompact }: { step: PlanStep; isCompact?: boolean }): ReactElement {
  const { getStepTitle } = usePlanNavigation();
  const lineCount = isCompact ? 1 : 2;
  return (
    <XStack alignItems="center" gap={SPACING.md}>
      <StepIcon step={step} size={isCompact ? 34 : 44} />
      <YStack flex={1}>
        <Text weight="semibold" isMuted={step.status === 'skipped'} numberOfLines={lineCount}>
          {getStepTitle(step.assignment)}
        </Text>
        <Text variant="caption" isMuted numberOfLines={lineCount}>
          {`${formatStepDetail(step.assignment)} · ${formatStepStatus(step)}`}
        </Text>
      </YStack>
    </XStack>
  );
}
