import { YStack } from '@tamagui/stacks';
import { type ReactElement, useEffect, useState } from 'react';

import { Artwork } from '@/components/ui/artwork';
import { Button } from '@/components/ui/button';
import { CenteredScreen } from '@/components/ui/centered-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack } from '@/components/ui/navigate-back';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { ItemContentState } from '@/stores/library/use-item-content';

/** Most items open within this time, in which the details would only flash. */
const DETAILS_DELAY_MS = 200;

type ItemStatusScreenProps = { state: Exclude<ItemContentState<unknown>, { status: 'ready' }> };

/** The whole screen while a library item loads, or after it failed to. */
export function ItemStatusScreen({ state }: ItemStatusScreenProps): ReactElement {
  if (state.status === 'failed') {
    return (
      <CenteredScreen>
        <EmptyState isError icon="alert-circle" title="Can’t open this one" message={state.message}>
          <Button label="Back" variant="secondary" onPress={navigateBack} />
          <Button label="Try again" icon="refresh" onPress={state.retry} />
        </EmptyState>
      </CenteredScreen>
    );
  }
  return (
    <CenteredScreen>
      <LoadingDetails title={state.item?.title ?? 'Opening…'} progress={state.progress} />
    </CenteredScreen>
  );
}

function LoadingDetails({ title, progress }: { title: string; progress: number }): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), DETAILS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  if (!isVisible) return null;
  return (
    <YStack alignSelf="center" alignItems="center" width={280} gap={SPACING.lg}>
      <Artwork seed={title} size={96} radius={RADIUS.xl} />
      <Text variant="section" align="center" numberOfLines={2}>
        {title}
      </Text>
      <YStack alignSelf="stretch">
        <ProgressBar label="Opening" progress={progress} />
      </YStack>
      <Button label="Cancel" variant="secondary" onPress={navigateBack} />
    </YStack>
  );
}
