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
import { cancelImport } from '@/stores/library/import-entries';
import { type ScanStatus, useLibraryStore } from '@/stores/library/library-store';
import { cancelRefresh } from '@/stores/library/refresh-library';

const PROBLEM_MESSAGES: Partial<Record<ScanStatus, string>> = {
  failed: 'The app folder couldn’t be read. Nothing was removed. Tap Refresh to try again.',
  partial: 'Some files couldn’t be read, so they’re unchanged here. Tap Refresh to try again.',
  full: LIBRARY_MESSAGES.itemCount,
};

type TaskProgressProps = { text: string; label: string; progress: number; children: ReactElement };

/** `label` names the progress bar, and `children` is the control that stops the task. */
function TaskProgress({ text, label, progress, children }: TaskProgressProps): ReactElement {
  return (
    <XStack alignItems="center" gap={SPACING.lg} paddingLeft={SPACING.xs}>
      <YStack flex={1} gap={6}>
        <XStack gap={SPACING.sm}>
          <Text variant="caption" weight="semibold" numberOfLines={1} style={{ flex: 1 }}>
            {text}
          </Text>
          <Text variant="caption" isMuted isNumeric>
            {formatPercent(progress)}
          </Text>
        </XStack>
        <ProgressBar label={label} progress={progress} />
      </YStack>
      {children}
    </XStack>
  );
}

export function ImportNotice(): ReactElement {
  const colors = useColors();
  const archiveName = useLibraryStore((state) => state.extraction?.archiveName);
  // Whole percentages, so that most time slices cause no render.
  const percentage = useLibraryStore((state) => Math.floor(100 * (state.extraction?.progress ?? 0)));
  if (archiveName !== undefined) {
    return (
      <TaskProgress text={`Unpacking “${archiveName}”…`} label="Unpacking" progress={percentage / 100}>
        <Chip icon="close" label="Cancel" accessibilityLabel="Cancel unpacking" onPress={cancelImport} />
      </TaskProgress>
    );
  }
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
    <TaskProgress text="Reading your files…" label="Refreshing the library" progress={progress}>
      <Chip icon="stop" label="Stop" accessibilityLabel="Stop refreshing" onPress={cancelRefresh} />
    </TaskProgress>
  );
}
