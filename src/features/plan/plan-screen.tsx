import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { navigateBack } from '@/components/ui/navigate-back';
import { Page } from '@/components/ui/page';
import { RowGroup } from '@/components/ui/row-group';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FORM_MAX_WIDTH, SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatCount } from '@/lib/format-text';
import {
  findNextStepIndex,
  getRemainingMinutes,
  hasPlayedStep,
  type Plan,
  PLAN_LENGTHS_MINUTES,
} from '@/lib/plan/plan';
import { getLessonAccess } from '@/lib/progress/profile';
import { usePlanNavigation } from '@/player/plan/use-plan-navigation';
import { KitControl } from '@/player/tools/kit-control';
import { resetPlan, skipPlanStep, useDailyPlanStore } from '@/stores/plan/plan-stores';
import { useTodaysPlan } from '@/stores/plan/use-todays-plan';
import { useProfileStore } from '@/stores/progress/progress-stores';

import { getStartLabel } from './describe-plan';
import { PlanSummary } from './plan-summary';
import { StepLabel } from './step-label';

const LENGTH_OPTIONS = PLAN_LENGTHS_MINUTES.map((value) => ({ value, label: `${value} min` }));

/** Today's steps, and the summary once none is pending. */
export function PlanScreen(): ReactElement {
  const { plan } = useTodaysPlan();
  const isFinished = findNextStepIndex(plan) < 0;
  const minutesText = `${getRemainingMinutes(plan)} min${hasPlayedStep(plan) ? ' left' : ''}`;
  return (
    <Page
      title="Today"
      subtitle={isFinished ? undefined : `${formatCount(plan.steps.length, 'step')} · about ${minutesText}`}
      hasBackButton
      maxWidth={FORM_MAX_WIDTH}
    >
      {isFinished ? <FinishedControls plan={plan} /> : <StartControls plan={plan} />}
      <RowGroup footer="What goes badly comes back sooner, and what’s clean comes back later.">
        {plan.steps.map((_, index) => (
          <StepRow key={index} plan={plan} index={index} />
        ))}
      </RowGroup>
    </Page>
  );
}

function StartControls({ plan }: { plan: Plan }): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  const { openStep } = usePlanNavigation();
  const lengthMinutes = useDailyPlanStore((state) => state.lengthMinutes);
  const action = { label: getStartLabel(plan), onPress: () => openStep(plan, findNextStepIndex(plan)) };
  const isRow = isWide || isShort;
  const cellFlex = isRow ? 1 : undefined;
  return (
    <YStack gap={SPACING.md}>
      <YStack flexDirection={isRow ? 'row' : 'column'} gap={SPACING.md}>
        {/* Another length is another plan, which would discard the results. */}
        {!hasPlayedStep(plan) && (
          <YStack flex={cellFlex} justifyContent="center">
            <SegmentedControl label="Plan length" options={LENGTH_OPTIONS} value={lengthMinutes} onChange={resetPlan} />
          </YStack>
        )}
        <YStack flex={cellFlex}>
          <Button {...action} icon="play" />
        </YStack>
      </YStack>
      <KitControl actions={[{ ...action, gesture: 'continue' }]} />
    </YStack>
  );
}

function FinishedControls({ plan }: { plan: Plan }): ReactElement {
  const lengthMinutes = useDailyPlanStore((state) => state.lengthMinutes);
  return (
    <YStack gap={SPACING.md}>
      <YStack>
        <PlanSummary plan={plan} />
      </YStack>
      <XStack gap={SPACING.md}>
        <Button
          label="New plan"
          icon="add"
          variant="secondary"
          onPress={() => resetPlan(lengthMinutes)}
          style={styles.cell}
        />
        <Button label="Done" icon="checkmark" onPress={navigateBack} style={styles.cell} />
      </XStack>
    </YStack>
  );
}

function StepRow({ plan, index }: { plan: Plan; index: number }): ReactElement {
  const step = plan.steps[index];
  const { assignment, status } = step;
  const { isWide } = useWindowLayout();
  const { getStepTitle, openStep } = usePlanNavigation();
  const isLocked = useProfileStore(
    (profile) => assignment.kind === 'lesson' && getLessonAccess(profile, assignment.lessonId) !== 'unlocked',
  );
  return (
    <XStack alignItems="center" gap={SPACING.sm} paddingLeft={SPACING.lg} paddingRight={SPACING.sm}>
      <Touchable disabled={isLocked} onPress={() => openStep(plan, index)} style={styles.stepButton}>
        <StepLabel step={step} />
      </Touchable>
      {status === 'pending' && (
        <>
          {isWide && <Text variant="caption" isMuted isNumeric>{`${assignment.minutes} min`}</Text>}
          <IconButton
            icon="play-skip-forward-outline"
            variant="plain"
            label={`Skip ${getStepTitle(assignment)}`}
            onPress={() => skipPlanStep(plan, index)}
          />
        </>
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 }, stepButton: { flex: 1, paddingVertical: SPACING.md } });
