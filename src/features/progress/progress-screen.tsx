import type { ReactElement } from 'react';

import { Page } from '@/components/ui/page';
import { useHistoryStore } from '@/stores/progress/progress-stores';
import { useAvailableTakes } from '@/stores/takes/use-available-takes';

import { FeaturedAchievements } from './achievements/featured-achievements';
import { LaneTimingSection } from './charts/lane-timing-section';
import { TrendsSection } from './charts/trends-section';
import { ColumnPair } from './column-pair';
import { FirstDayCard } from './first-day-card';
import { PiecesSection } from './pieces-section';
import { RecentRunsSection } from './recent-runs-section';
import { RudimentTemposSection } from './rudiment-tempos-section';
import { SavedTakesSection } from './saved-takes-section';
import { StreakCard } from './streak-card';
import { SummaryCard } from './summary-card';

export function ProgressScreen(): ReactElement {
  const hasHistory = useHistoryStore((history) => history.recentRuns.length > 0);
  const takes = useAvailableTakes();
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
            <RecentRunsSection takes={takes} />
            <SavedTakesSection takes={takes} />
          </ColumnPair>
          <LaneTimingSection />
          <ColumnPair>
            <PiecesSection />
            <RudimentTemposSection />
          </ColumnPair>
        </>
      )}
      <FeaturedAchievements />
    </Page>
  );
}
