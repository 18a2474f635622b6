import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { applyOpacity } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useIsKitConnected } from '@/input/active-kit-store';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

/** Shown while `useKitSounds` mutes the drums and there is no kit to sound them. It is one touch target high. */
export function SilentPadsNotice(): ReactElement | null {
  const colors = useColors();
  const isKitConnected = useIsKitConnected();
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  if (isKitConnected || !hasOwnKitSounds) return null;
  return (
    <XStack
      alignItems="center"
      gap={SPACING.sm}
      paddingLeft={SPACING.lg}
      borderRadius={RADIUS.xxl}
      backgroundColor={applyOpacity(colors.good, 0.13)}
    >
      <Icon name="volume-mute" color={colors.good} />
      <Text role="alert" variant="caption" style={{ flex: 1 }}>
        The pads are silent because “Use own kit sounds” is on.
      </Text>
      <Chip
        label="Turn off"
        accessibilityLabel="Turn off own kit sounds"
        onPress={() => updateSettings({ useKitSounds: false })}
      />
    </XStack>
  );
}
