import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useActiveKitStore } from '@/input/active-kit-store';

export function InputStatusChip(): ReactElement {
  const colors = useColors();
  const { isWide } = useWindowLayout();
  const kitName = useActiveKitStore((kit) => kit.kitName);
  const openKitSetup = (): void => router.navigate('/kit');
  if (kitName === null) return <Chip label="Touch pads" icon="hand-left-outline" onPress={openKitSetup} />;
  const statusText = `Kit connected: ${kitName}`;
  return (
    <Chip
      caption={isWide ? undefined : 'Kit connected:'}
      label={isWide ? statusText : kitName}
      accessibilityLabel={statusText}
      icon="radio-button-on"
      iconColor={colors.perfect}
      onPress={openKitSetup}
    />
  );
}
