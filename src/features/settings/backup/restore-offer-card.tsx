import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Artwork } from '@/components/ui/artwork';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getTotalPracticeMs } from '@/lib/progress/history';
import { useHistoryStore } from '@/stores/progress/progress-stores';

import { useBackupStatusStore } from './backup-actions';
import { formatBackupTime, formatProgressSummary } from './backup-text';
import type { BackupSummary } from './list-backups';
import { RestoreSheet } from './restore-sheet';
import { useBackupList } from './use-backup-list';

/** On Android, a backup is found only after the app folder is chosen, which can follow a first few runs. */
const MAX_FRESH_PRACTICE_MS = 30 * 60_000;

/** Offers a fresh installation the newest backup that holds more practice than it has. */
export function RestoreOfferCard(): ReactElement | null {
  const practiceMs = useHistoryStore(getTotalPracticeMs);
  const isDismissed = useBackupStatusStore((status) => status.isOfferDismissed);
  return isDismissed || practiceMs > MAX_FRESH_PRACTICE_MS ? null : <RestoreOffer practiceMs={practiceMs} />;
}

function RestoreOffer({ practiceMs }: { practiceMs: number }): ReactElement | null {
  const { isWide } = useWindowLayout();
  const { listState } = useBackupList();
  const [selectedBackup, setSelectedBackup] = useState<BackupSummary | null>(null);
  const backups = listState.status === 'ready' ? listState.backups : [];
  const backup = backups.find((candidate) => !candidate.isRestorePoint && candidate.practiceMs > practiceMs);
  if (!backup) return null;
  const restoreButton = <Button label="Restore my progress" onPress={() => setSelectedBackup(backup)} />;
  return (
    <Card gap={SPACING.md} padding={SPACING.md} paddingLeft={SPACING.lg}>
      <XStack alignItems="center" gap={SPACING.md}>
        <Artwork seed="backup" icon="shield-checkmark" />
        <YStack flex={1}>
          <Text variant="card">We found a backup</Text>
          <Text variant="caption" isMuted>
            {formatProgressSummary(backup)}
            {isWide ? ' · ' : '\n'}
            {formatBackupTime(backup.createdAt)}
          </Text>
        </YStack>
        {isWide && restoreButton}
        <IconButton
          icon="close"
          label="Dismiss backup offer"
          variant="plain"
          onPress={() => useBackupStatusStore.setState({ isOfferDismissed: true })}
        />
      </XStack>
      {!isWide && restoreButton}
      {selectedBackup && <RestoreSheet backup={selectedBackup} onClose={() => setSelectedBackup(null)} />}
    </Card>
  );
}
