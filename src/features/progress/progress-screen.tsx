import type { ReactElement } from 'react';

import { Page } from '@/components/ui/page';
import { useHistoryStore } from '@/stores/progress/progress-stores';

import { FeaturedAchievements } from './achievements/featured-achievements';
import { TrendsSection } from './charts/trends-section';
import { ColumnPair } from './column-pair';
import { FirstDayCard } from './first-day-card';
import { RecentRunsSection } from './recent-runs-section';
import { RudimentTemposSection } from './rudiment-tempos-section';
import { StreakCard } from './streak-card';
import { SummaryCard } from './summary-card';

export function ProgressScreen(): ReactElement {
  const hasHistory = useHistoryStore((history) => history.recentRuns.length > 0);
  return (
    <Page title="Progress">
      {!hasHistory && <FirstDayCard />}
      <ColumnPair>
        <SummaryCard />
        <StreakCard />
      </ColumnPair>
      {hasHistory && (
        <>
          <TrendsSection />
          <ColumnPair>
            <RecentRunsSection />
            <RudimentTemposSection />
          </ColumnPair>
        </>
      )}
      <FeaturedAchievements />
    </Page>
  );
}
