import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { CenteredScreen } from '@/components/ui/centered-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack } from '@/components/ui/navigate-back';
import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/lib/format-text';
import type { Take, TakeSummary } from '@/lib/takes/take';
import { writeLog } from '@/logging/logger';
import { ItemStatusScreen } from '@/player/item-status-screen';
import type { ReviewReturn } from '@/player/results/review-return';
import { loadTake, useTakeSummary } from '@/stores/takes/takes-store';

import { AccompaniedReview } from './accompanied-review';

/** Returns the take `id`, or `loading` or `failed`. */
function useTake(id: string): Take | 'loading' | 'failed' {
  const { fileStore } = useServices();
  const [loaded, setLoaded] = useState<{ id: string; take: Take | 'failed' } | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loadTake(fileStore, id, { signal }).then(
      (take) => setLoaded({ id, take }),
      (error: unknown) => {
        if (signal.aborted) return;
        writeLog('error', 'storage', `Loading take ${id} failed: ${getErrorMessage(error)}`);
        setLoaded({ id, take: 'failed' });
      },
    );
    return () => controller.abort();
  }, [fileStore, id]);
  return loaded?.id === id ? loaded.take : 'loading';
}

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
