import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Page } from '@/components/ui/page';
import { SectionTitle } from '@/components/ui/section-title';
import { SPACING } from '@/constants/layout';
import { ACHIEVEMENT_CATEGORIES, type AchievementCategory } from '@/lib/progress/achievement-definitions';

import { AchievementGrid } from './achievement-grid';
import { useAchievements } from './use-achievements';
import { formatEarnedCount } from '../format-progress';

const CATEGORY_TITLES: Record<AchievementCategory, string> = {
  lessons: 'Lessons',
  rudiments: 'Rudiments',
  sheet: 'Sheet Music',
  songs: 'Rhythm Game',
  daily: 'Daily practice',
};

export function AchievementsScreen(): ReactElement {
  const achievements = useAchievements();
  return (
    <Page title="Achievements" subtitle={`${formatEarnedCount(achievements)} earned`} hasBackButton>
      {ACHIEVEMENT_CATEGORIES.map((category) => {
        const categoryAchievements = achievements.filter((achievement) => achievement.category === category);
        return (
          <YStack key={category} gap={SPACING.md}>
            <SectionTitle title={CATEGORY_TITLES[category]}>
              <Badge label={formatEarnedCount(categoryAchievements)} />
            </SectionTitle>
            <AchievementGrid achievements={categoryAchievements} />
          </YStack>
        );
      })}
    </Page>
  );
}
