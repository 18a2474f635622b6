import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Page } from '@/components/ui/page';
import { SectionGrid } from '@/components/ui/section-grid';
import { SectionTitle } from '@/components/ui/section-title';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { ACHIEVEMENT_CATEGORIES, type AchievementCategory } from '@/lib/progress/achievement-definitions';
import type { EvaluatedAchievement } from '@/lib/progress/evaluate-achievements';

import { AchievementCard } from './achievement-card';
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
  const { isWide } = useWindowLayout();
  const sections = ACHIEVEMENT_CATEGORIES.map((category) => ({
    title: CATEGORY_TITLES[category],
    items: achievements.filter((achievement) => achievement.category === category),
  }));
  return (
    <Page
      title="Achievements"
      subtitle={`${formatEarnedCount(achievements)} earned`}
      hasBackButton
      isScrollable={false}
    >
      <SectionGrid
        sections={sections}
        columnCount={isWide ? 4 : 2}
        renderHeader={({ title, items }) => (
          <SectionTitle title={title}>
            <Badge label={formatEarnedCount(items)} />
          </SectionTitle>
        )}
        renderItem={(achievement: EvaluatedAchievement) => <AchievementCard achievement={achievement} />}
      />
    </Page>
  );
}
