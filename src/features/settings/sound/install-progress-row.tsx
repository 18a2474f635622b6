import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { formatInteger, formatPercent } from '@/lib/format-text';

import type { InstallProgress } from './sound-pack-store';

const STALL_TIMEOUT_MS = 5000;

function describeProgress(progress: InstallProgress): { label: string; ratio: number; amountText: string } {
  if (progress.phase === 'unpack') {
    return { label: 'Installing', ratio: progress.ratio, amountText: formatPercent(progress.ratio) };
  }
  const { receivedByteCount, totalByteCount } = progress;
  // The length of a gzip-encoded response counts fewer bytes than arrive.
  if (totalByteCount === null || receivedByteCount > totalByteCount) {
    return { label: 'Downloading', ratio: 0, amountText: `${formatInteger(receivedByteCount / 1024)} KB` };
  }
  const ratio = receivedByteCount / totalByteCount;
  return { label: 'Downloading', ratio, amountText: formatPercent(ratio) };
}

type InstallProgressRowProps = { progress: InstallProgress; onCancel: () => void };

export function InstallProgressRow({ progress, onCancel }: InstallProgressRowProps): ReactElement {
  const [stalledProgress, setStalledProgress] = useState<InstallProgress | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setStalledProgress(progress), STALL_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [progress]);
  const { label, ratio, amountText } = describeProgress(progress);
  return (
    <>
      <XStack alignItems="center" gap={SPACING.lg}>
        <YStack flex={1} gap={SPACING.sm}>
          <XStack justifyContent="space-between">
            <Text variant="caption" weight="semibold">
              {label}
            </Text>
            <Text variant="caption" isMuted isNumeric>
              {amountText}
            </Text>
          </XStack>
          <ProgressBar label={label} progress={ratio} />
        </YStack>
        <Button label="Cancel" accessibilityLabel="Cancel download" variant="secondary" onPress={onCancel} />
      </XStack>
      {stalledProgress === progress && (
        <Notice icon="hourglass" message="This is taking a while. You can keep waiting or cancel." />
      )}
    </>
  );
}
