import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { formatImprovement } from '@/lib/plan/describe-step';
import { hasPlayedStep, type Plan } from '@/lib/plan/plan';
import { usePlanNavigation } from '@/player/plan/use-plan-navigation';

import { describeFinishedPlan } from './describe-plan';
import { HeroCard, HeroHeading } from './hero-card';

const ENTRY_STAGGER_MS = 120;

/** What a finished plan improved. */
export function PlanSummary({ plan }: { plan: Plan }): ReactElement {
  const colors = useColors();
  const { getStepTitle } = usePlanNavigation();
  const improvements = plan.steps.flatMap((step) => {
    const text = formatImprovement(step);
    return text === null ? [] : { text, title: getStepTitle(step.assignment) };
  });
  return (
    <HeroCard>
      <HeroHeading caption={improvements.length > 0 ? 'WHAT IMPROVED' : 'SUMMARY'} {...describeFinishedPlan(plan)} />
      {improvements.map(({ text, title }, index) => (
        <Animated.View key={index} entering={FadeInDown.delay(index * ENTRY_STAGGER_MS)}>
          <XStack alignItems="center" gap={SPACING.md} paddingTop={SPACING.xs}>
            <Icon name="trending-up" size={24} color={colors.perfect} />
            <YStack flex={1}>
              <Text variant="card">{text}</Text>
              <Text variant="caption" isMuted numberOfLines={1}>
                {title}
              </Text>
            </YStack>
          </XStack>
        </Animated.View>
      ))}
      {improvements.length === 0 && hasPlayedStep(plan) && (
        <Text>No new bests this time. What was tricky comes back first.</Text>
      )}
    </HeroCard>
  );
}
