import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { navigateBack } from '@/components/ui/navigate-back';
import { Text } from '@/components/ui/text';
import { ScreenToast } from '@/components/ui/toast';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { LeaveStepChip } from './plan/leave-step-chip';

type PlayerHeaderProps = {
  title: string;
  subtitle?: string;
  /** For a player that renders `ScreenToast` elsewhere. */
  omitsToast?: boolean;
  /** Controls after the title. */
  children?: ReactNode;
};

export function PlayerHeader({ title, subtitle, omitsToast, children }: PlayerHeaderProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <>
      <XStack alignItems="center" gap={SPACING.sm}>
        <IconButton icon="chevron-down" label="Close player" onPress={navigateBack} />
        <YStack flex={1} marginLeft={SPACING.xs}>
          <Text role="heading" variant="card" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" isMuted numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </YStack>
        {isShort && <LeaveStepChip />}
        {children}
      </XStack>
      {!omitsToast && <ScreenToast />}
    </>
  );
}
