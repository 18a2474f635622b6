import { YStack } from '@tamagui/stacks';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Artwork } from '@/components/ui/artwork';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { formatDuration, formatPercent } from '@/lib/format-text';
import type { ActivityKind } from '@/lib/progress/activity';
import { useTodayKey } from '@/stores/progress/today-store';

import { ExpandableSection } from './expandable-section';
import { formatRelativeDay } from './format-progress';
import { formatRunConditions } from './format-recent-run';
import { type ListedRun, useRecentRuns } from './use-recent-runs';

const ACTIVITY_ICONS: Record<ActivityKind, IconName> = {
  lesson: 'school',
  drill: 'eye',
  rudiment: 'repeat',
  sheet: 'musical-notes',
  song: 'game-controller',
  jam: 'headset',
};

export function RecentRunsSection(): ReactElement {
  const recentRuns = useRecentRuns();
  return (
    <ExpandableSection title="Recent runs" subtitle="Tap one to play it again" items={recentRuns}>
      {(runs) => (
        <RowGroup>
          {runs.length === 0 && <EmptyRunsRow />}
          {runs.map((run) => (
            <RecentRunRow key={`${run.path}/${run.endedAt}`} run={run} />
          ))}
        </RowGroup>
      )}
    </ExpandableSection>
  );
}

function RecentRunRow({ run }: { run: ListedRun }): ReactElement {
  const todayKey = useTodayKey();
  const facts = [formatRelativeDay(run.endedAt, todayKey), formatRunConditions(run), formatDuration(run.durationMs)];
  return (
    <Row
      title={run.title}
      subtitle={facts.join(' · ')}
      leading={
        <YStack paddingVertical={2}>
          <Artwork seed={run.title} icon={ACTIVITY_ICONS[run.activity.kind]} />
        </YStack>
      }
      value={run.accuracy === null ? undefined : formatPercent(run.accuracy)}
      onPress={() => router.navigate(run.path as Href)}
    />
  );
}

function EmptyRunsRow(): ReactElement {
  return (
    <Row
      icon="albums"
      title="Find something to play"
      subtitle="The music you played last isn’t in your library now."
      onPress={() => router.navigate('/library')}
    />
  );
}
