import { YStack } from '@tamagui/stacks';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Artwork } from '@/components/ui/artwork';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { formatDuration, formatPercent } from '@/lib/format-text';
import type { ActivityKind, RecentRun } from '@/lib/progress/history';
import { useHistoryStore } from '@/stores/progress/progress-stores';
import { useTodayKey } from '@/stores/progress/today-store';

import { ExpandableSection } from './expandable-section';
import { formatRelativeDay } from './format-progress';

const ACTIVITY_STYLES: Record<ActivityKind, { label: string; icon: IconName }> = {
  lesson: { label: 'Lesson', icon: 'school' },
  rudiment: { label: 'Rudiment', icon: 'repeat' },
  sheet: { label: 'Sheet music', icon: 'musical-notes' },
  song: { label: 'Song', icon: 'game-controller' },
  jam: { label: 'Jam', icon: 'headset' },
};

export function RecentRunsSection(): ReactElement {
  const recentRuns = useHistoryStore((history) => history.recentRuns);
  return (
    <ExpandableSection title="Recent runs" subtitle="Tap one to play it again" items={recentRuns}>
      {(runs) => (
        <RowGroup>
          {runs.map((run) => (
            <RecentRunRow key={run.path} run={run} />
          ))}
        </RowGroup>
      )}
    </ExpandableSection>
  );
}

function RecentRunRow({ run }: { run: RecentRun }): ReactElement {
  const todayKey = useTodayKey();
  const { label, icon } = ACTIVITY_STYLES[run.kind];
  return (
    <Row
      title={run.title}
      subtitle={[formatRelativeDay(run.endedAt, todayKey), run.detail ?? label, formatDuration(run.durationMs)].join(
        ' · ',
      )}
      leading={
        <YStack paddingVertical={2}>
          <Artwork seed={run.title} icon={icon} />
        </YStack>
      }
      value={run.accuracy === null ? undefined : formatPercent(run.accuracy)}
      onPress={() => router.navigate(run.path as Href)}
    />
  );
}
