import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useActiveKitStore } from '@/input/active-kit-store';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

export function SetupCard(): ReactElement | null {
  const colors = useColors();
  const isDismissed = useSettingsStore((settings) => settings.setupDismissed);
  const kitName = useActiveKitStore((kit) => kit.kitName);
  if (isDismissed) return null;
  return (
    <Card flexDirection="row" alignItems="center" padding={0} paddingRight={SPACING.xs}>
      <Touchable aria-label="Set up my kit" onPress={() => router.navigate('/kit')} style={styles.link}>
        <Artwork seed="kit" icon="hardware-chip" size={40} />
        <YStack flex={1}>
          <Text weight="bold">{kitName === null ? 'Have an electronic kit?' : `${kitName} is connected`}</Text>
          <Text variant="caption" weight="semibold" color={colors.primary}>
            Set up my kit
          </Text>
        </YStack>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss kit setup"
        variant="plain"
        onPress={() => updateSettings({ setupDismissed: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md, paddingRight: 0 },
});
