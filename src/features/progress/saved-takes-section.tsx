import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import type { TakeSummary } from '@/lib/takes/take';
import { useActivityLookup } from '@/stores/progress/describe-activity';
import { getReviewPath } from '@/stores/takes/takes-store';

import { ExpandableSection } from './expandable-section';
import { RunRow } from './run-row';

/** A starred take outlives its file in the library; a best take is listed only with it. */
export function SavedTakesSection({ takes }: { takes: readonly TakeSummary[] }): ReactElement {
  const describeActivity = useActivityLookup();
  const savedTakes = [
    ...takes.filter(({ isStarred }) => isStarred),
    ...takes.filter(({ isStarred, isBest, activity }) => !isStarred && isBest && describeActivity(activity)),
  ];
  return (
    <ExpandableSection title="Saved takes" subtitle="Your starred takes and your bests" items={savedTakes}>
      {(visibleTakes) => (
        <RowGroup>
          {visibleTakes.length === 0 && (
            <Row icon="star" title="Keep a take you like" subtitle="After a run, open Review and tap the star." />
          )}
          {visibleTakes.map((take) => (
            <RunRow
              key={take.id}
              run={take}
              title={`${take.isStarred ? 'Starred' : 'Best'}: ${describeActivity(take.activity)?.title ?? 'a piece you removed'}`}
              icon={take.isStarred ? 'star' : 'trophy'}
              onPress={() => router.navigate(getReviewPath(take))}
            />
          ))}
        </RowGroup>
      )}
    </ExpandableSection>
  );
}
