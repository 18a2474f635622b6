import { XStack, YStack } from '@tamagui/stacks';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SPACING } from '@/constants/layout';
import type { TakeSummary } from '@/lib/takes/take';
import { getReviewPath } from '@/stores/takes/takes-store';

import { ExpandableSection } from './expandable-section';
import { RunRow } from './run-row';
import { type ListedRun, useRecentRuns } from './use-recent-runs';

export function RecentRunsSection({ takes }: { takes: readonly TakeSummary[] }): ReactElement {
  const recentRuns = useRecentRuns();
  return (
    <ExpandableSection title="Recent runs" subtitle="Tap one to play it again" items={recentRuns}>
      {(runs) => (
        <RowGroup>
          {runs.length === 0 && <EmptyRunsRow />}
          {runs.map((run) => (
            <RecentRunRow
              key={`${run.path}/${run.endedAt}`}
              run={run}
              take={takes.find(({ endedAt }) => endedAt === run.endedAt)}
            />
          ))}
        </RowGroup>
      )}
    </ExpandableSection>
  );
}

function RecentRunRow({ run, take }: { run: ListedRun; take?: TakeSummary }): ReactElement {
  return (
    <XStack alignItems="center" paddingRight={take ? SPACING.md : 0}>
      <YStack flex={1}>
        <RunRow run={run} title={run.title} hasChevron={!take} onPress={() => router.navigate(run.path as Href)} />
      </YStack>
      {take && (
        <IconButton
          variant="tinted"
          icon="headset"
          label={`Review ${run.title}`}
          onPress={() => router.navigate(getReviewPath(take))}
        />
      )}
    </XStack>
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
