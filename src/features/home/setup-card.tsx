import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Artwork } from '@/components/ui/artwork';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useActiveKitStore } from '@/input/active-kit-store';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

export function SetupCard(): ReactElement | null {
  const { isWide } = useWindowLayout();
  const isDismissed = useSettingsStore((settings) => settings.setupDismissed);
  const kitName = useActiveKitStore((kit) => kit.kitName);
  if (isDismissed) return null;
  const setupButton = <Button label="Set up my kit" variant="secondary" onPress={() => router.navigate('/kit')} />;
  return (
    <Card gap={SPACING.md} padding={SPACING.md} paddingLeft={SPACING.lg}>
      <XStack alignItems="center" gap={SPACING.md}>
        <Artwork seed="kit" icon="hardware-chip" />
        <YStack flex={1}>
          <Text variant="card">{kitName === null ? 'Have an electronic kit?' : `${kitName} is connected`}</Text>
          <Text variant="caption" isMuted>
            {kitName === null
              ? 'Connect it by USB or Bluetooth, or just play on the touch pads.'
              : 'Check your pads and timing before you play.'}
          </Text>
        </YStack>
        {isWide && setupButton}
        <IconButton
          icon="close"
          label="Dismiss kit setup"
          variant="plain"
          onPress={() => updateSettings({ setupDismissed: true })}
        />
      </XStack>
      {!isWide && setupButton}
    </Card>
  );
}
