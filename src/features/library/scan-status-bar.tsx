import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { formatPercent } from '@/lib/format-text';
import { LIBRARY_MESSAGES } from '@/stores/library/describe-load-error';
import { type ScanStatus, useLibraryStore } from '@/stores/library/library-store';
import { cancelRefresh } from '@/stores/library/refresh-library';

const PROBLEM_MESSAGES: Partial<Record<ScanStatus, string>> = {
  failed: 'The app folder couldn’t be read. Nothing was removed. Tap Refresh to try again.',
  partial: 'Some files couldn’t be read, so they’re unchanged here. Tap Refresh to try again.',
  full: LIBRARY_MESSAGES.itemCount,
};

export function ImportNotice(): ReactElement {
  const colors = useColors();
  return (
    <Notice icon="download" message="Adding to your library…">
      <ActivityIndicator color={colors.primary} />
    </Notice>
  );
}

/** Shows a running import or scan, or the problem that the latest scan met. */
export function ScanStatusBar(): ReactElement | null {
  const isImporting = useLibraryStore((state) => state.isImporting);
  const progress = useLibraryStore((state) => state.scanProgress);
  const status = useLibraryStore((state) => state.scanStatus);
  if (isImporting) return <ImportNotice />;
  if (progress === null) {
    const message = status && PROBLEM_MESSAGES[status];
    return message ? <Notice tone={status === 'failed' ? 'error' : 'warning'} message={message} /> : null;
  }
  return (
    <XStack alignItems="center" gap={SPACING.lg} paddingLeft={SPACING.xs}>
      <YStack flex={1} gap={6}>
        <XStack justifyContent="space-between">
          <Text variant="caption" weight="semibold">
            Reading your files…
          </Text>
          <Text variant="caption" isMuted isNumeric>
            {formatPercent(progress)}
          </Text>
        </XStack>
        <ProgressBar label="Refreshing the library" progress={progress} />
      </YStack>
      <Chip icon="stop" label="Stop" accessibilityLabel="Stop refreshing" onPress={cancelRefresh} />
    </XStack>
  );
}
