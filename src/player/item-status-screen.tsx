import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Artwork } from '@/components/ui/artwork';
import { Button } from '@/components/ui/button';
import { CenteredScreen } from '@/components/ui/centered-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack } from '@/components/ui/navigate-back';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { ItemContentState } from '@/stores/library/use-item-content';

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
  const title = state.item?.title ?? 'Opening…';
  return (
    <CenteredScreen>
      <YStack alignSelf="center" alignItems="center" width={280} gap={SPACING.lg}>
        <Artwork seed={title} size={96} radius={RADIUS.xl} />
        <Text variant="section" align="center" numberOfLines={2}>
          {title}
        </Text>
        <YStack alignSelf="stretch">
          <ProgressBar label="Opening" progress={state.progress} />
        </YStack>
        <Button label="Cancel" variant="secondary" onPress={navigateBack} />
      </YStack>
    </CenteredScreen>
  );
}
