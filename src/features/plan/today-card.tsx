import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatCount } from '@/lib/format-text';
import { formatStepDetail, formatStepReason } from '@/lib/plan/describe-step';
import { findNextStepIndex, getRemainingMinutes, hasPlayedStep, type Plan } from '@/lib/plan/plan';
import { PlanProgress } from '@/player/plan/plan-progress';
import { usePlanNavigation } from '@/player/plan/use-plan-navigation';
import { KitControl } from '@/player/tools/kit-control';
import { useTodaysPlan } from '@/stores/plan/use-todays-plan';

import { describeFinishedPlan, getStartLabel } from './describe-plan';
import { FirstLessonCard } from './first-lesson-card';
import { HeroCard, HeroHeading } from './hero-card';
import { StepIcon } from './step-icon';
import { StepLabel } from './step-label';

const STEP_ICON_SIZE = 28;

function openPlanScreen(): void {
  router.navigate('/plan');
}

/** Home's lead card. */
export function TodayCard(): ReactElement {
  const { plan, isFirstLesson } = useTodaysPlan();
  return isFirstLesson ? <FirstLessonCard /> : <PlanCard plan={plan} />;
}

function PlanCard({ plan }: { plan: Plan }): ReactElement {
  const { isWide, isTablet } = useWindowLayout();
  const { getStepTitle, openStep } = usePlanNavigation();
  const nextIndex = findNextStepIndex(plan);
  const next = nextIndex < 0 ? null : plan.steps[nextIndex].assignment;
  const heading = next
    ? {
        caption: `TODAY · ${getRemainingMinutes(plan)} MIN${hasPlayedStep(plan) ? ' LEFT' : ''}`,
        title: getStepTitle(next),
        subtitle: `${formatStepDetail(next)} · ${formatStepReason(next)}`,
      }
    : { caption: 'TODAY', ...describeFinishedPlan(plan) };
  const action = next
    ? { label: getStartLabel(plan), icon: 'play' as const, onPress: () => openStep(plan, nextIndex) }
    : { label: 'See summary', icon: 'trophy' as const, onPress: openPlanScreen };

  return (
    <HeroCard>
      <XStack alignItems="center" gap={isWide ? SPACING.xl : SPACING.lg}>
        <YStack flex={1} flexBasis={0} alignItems="flex-start" gap={isTablet ? SPACING.lg : SPACING.sm}>
          <HeroHeading {...heading} />
          {isTablet && <PlanProgress plan={plan} currentIndex={nextIndex} />}
          {isWide && <Button {...action} />}
        </YStack>
        {isWide ? (
          <YStack flex={1} flexBasis={0}>
            <StepList plan={plan} startIndex={nextIndex + 1} maxCount={isTablet ? 3 : 2} />
          </YStack>
        ) : (
          <IconButton variant="primary" size={56} {...action} />
        )}
      </XStack>
      {!isWide && <StepIconRow plan={plan} />}
      {next && <KitControl actions={[{ ...action, gesture: 'continue' }]} />}
    </HeroCard>
  );
}

function PlanLinkText({ plan }: { plan: Plan }): ReactElement {
  const colors = useColors();
  return (
    <XStack alignItems="center" gap={2}>
      <Text variant="caption" weight="bold">
        {plan.steps.length > 1 ? `All ${formatCount(plan.steps.length, 'step')}` : 'See plan'}
      </Text>
      <Icon name="chevron-forward" size={16} color={colors.labelMuted} />
    </XStack>
  );
}

/** Lists the steps from `startIndex`, or the last ones when too few follow it. */
function StepList({ plan, startIndex, maxCount }: { plan: Plan; startIndex: number; maxCount: number }): ReactElement {
  const firstIndex = Math.max(0, Math.min(startIndex, plan.steps.length - maxCount));
  return (
    <Touchable aria-label="See today’s plan" onPress={openPlanScreen} style={{ gap: SPACING.sm }}>
      {plan.steps.slice(firstIndex, firstIndex + maxCount).map((step, index) => (
        <StepLabel key={index} step={step} isCompact />
      ))}
      <PlanLinkText plan={plan} />
    </Touchable>
  );
}

function StepIconRow({ plan }: { plan: Plan }): ReactElement {
  return (
    <Touchable aria-label="See today’s plan" onPress={openPlanScreen} style={{ marginBottom: -SPACING.sm }}>
      <XStack alignItems="center" gap={SPACING.sm} minHeight={TOUCH_TARGET_SIZE}>
        {/* An icon that does not fit wraps to a second line, which is hidden. */}
        <XStack flex={1} flexWrap="wrap" height={STEP_ICON_SIZE} gap={6} overflow="hidden">
          {plan.steps.map((step, index) => (
            <StepIcon key={index} step={step} size={STEP_ICON_SIZE} />
          ))}
        </XStack>
        <PlanLinkText plan={plan} />
      </XStack>
    </Touchable>
  );
}
