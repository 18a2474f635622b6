import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { CenteredScreen } from '@/components/ui/centered-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack } from '@/components/ui/navigate-back';
import type { TakeSummary } from '@/lib/takes/take';
import { ItemStatusScreen } from '@/player/item-status-screen';
import type { ReviewReturn } from '@/player/results/review-return';
import { useTakeSummary } from '@/stores/takes/takes-store';
import { useTake } from '@/stores/takes/use-take';

import { AccompaniedReview } from './accompanied-review';

export function ReviewScreen(): ReactElement {
  const { id, returnsTo } = useLocalSearchParams<{ id: string; returnsTo?: ReviewReturn }>();
  const summary = useTakeSummary(id);
  return summary ? <StoredTakeReview key={id} summary={summary} returnsTo={returnsTo} /> : <MissingTakeScreen />;
}

function StoredTakeReview({ summary, returnsTo }: { summary: TakeSummary; returnsTo?: ReviewReturn }): ReactElement {
  const take = useTake(summary.id);
  if (take === 'failed') return <MissingTakeScreen />;
  if (take === 'loading') return <ItemStatusScreen state={{ status: 'loading', item: null, progress: 0 }} />;
  return <AccompaniedReview review={{ take, summary, returnsTo }} />;
}

function MissingTakeScreen(): ReactElement {
  return (
    <CenteredScreen>
      <EmptyState
        isError
        icon="alert-circle"
        title="Can’t open this take"
        message="Its file is gone or damaged. Play the piece again, and star the takes you want to keep."
      >
        <Button label="Back" variant="secondary" onPress={navigateBack} />
      </EmptyState>
    </CenteredScreen>
  );
}
