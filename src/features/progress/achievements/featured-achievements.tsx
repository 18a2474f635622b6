import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { SectionTitle } from '@/components/ui/section-title';
import { SPACING } from '@/constants/layout';
import { selectFeaturedAchievements } from '@/lib/progress/evaluate-achievements';

import { AchievementGrid } from './achievement-grid';
import { useAchievements } from './use-achievements';
import { formatEarnedCount } from '../format-progress';

const FEATURED_COUNT = 4;

export function FeaturedAchievements(): ReactElement {
  const achievements = useAchievements();
  return (
    <YStack gap={SPACING.md}>
      <SectionTitle title="Achievements" subtitle={`${formatEarnedCount(achievements)} earned`}>
        <Chip
          label="See all"
          accessibilityLabel="See all achievements"
          trailingIcon="chevron-forward"
          onPress={() => router.navigate('/achievements')}
        />
      </SectionTitle>
      <AchievementGrid achievements={selectFeaturedAchievements(achievements, FEATURED_COUNT)} />
    </YStack>
  );
}
