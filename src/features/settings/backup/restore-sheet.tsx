import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { presentToast } from '@/components/ui/toast-store';
import { RADIUS, SPACING } from '@/constants/layout';
import { formatPracticeTime } from '@/features/progress/format-progress';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getErrorMessage } from '@/lib/format-text';
import { getTotalPracticeMs } from '@/lib/progress/history';
import { writeLog } from '@/logging/logger';
import { BackupError } from '@/storage/backup/backup-format';
import { useHistoryStore, useProfileStore } from '@/stores/progress/progress-stores';

import { restoreBackup, writeBackup } from './backup-actions';
import { BACKUP_ERROR_MESSAGES, formatBackupTime } from './backup-text';
import type { BackupSummary, ProgressSummary } from './list-backups';

const WRITE_FAILURE_MESSAGE = 'The backup couldn’t be restored. Free up some storage, then try again.';

type RestoreSheetProps = { backup: BackupSummary; onClose: () => void };

/** Compares `backup` with the present progress and restores it after confirmation. */
export function RestoreSheet({ backup, onClose }: RestoreSheetProps): ReactElement {
  const services = useServices();
  const level = useProfileStore((profile) => profile.level);
  const practiceMs = useHistoryStore(getTotalPracticeMs);
  const [isRestoring, setIsRestoring] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function handleSuccess(): void {
    onClose();
    presentToast('Backup restored. Welcome back!');
    void writeBackup(services.fileStore);
  }

  function handleFailure(error: unknown): void {
    writeLog('error', 'storage', `restoreBackup failed: ${getErrorMessage(error)}`);
    setFailureMessage(error instanceof BackupError ? BACKUP_ERROR_MESSAGES[error.code] : WRITE_FAILURE_MESSAGE);
    setIsRestoring(false);
  }

  function handleRestore(): void {
    setIsRestoring(true);
    setFailureMessage(null);
    restoreBackup(services, backup.path).then(handleSuccess, handleFailure);
  }

  function handleClose(): void {
    if (!isRestoring) onClose();
  }

  const footer = (
    <>
      <Button label="Cancel" variant="secondary" isDisabled={isRestoring} onPress={onClose} style={{ flex: 1 }} />
      <Button label="Restore" isLoading={isRestoring} onPress={handleRestore} style={{ flex: 1 }} />
    </>
  );
  return (
    <Sheet isOpen title="Restore this backup?" onClose={handleClose} footer={footer}>
      {failureMessage && <Notice tone="error" message={`${failureMessage} Your progress is unchanged.`} />}
      <XStack gap={SPACING.md}>
        <SummaryPanel title="On this device now" summary={{ level, practiceMs }} />
        <SummaryPanel title={formatBackupTime(backup.createdAt)} summary={backup} isHighlighted />
      </XStack>
      <Text variant="caption" isMuted>
        This replaces your progress, settings, kits and layouts. What you have now is saved as a backup first, so you
        can go back.
      </Text>
    </Sheet>
  );
}

type SummaryPanelProps = { title: string; summary: ProgressSummary; isHighlighted?: boolean };

function SummaryPanel({ title, summary, isHighlighted }: SummaryPanelProps): ReactElement {
  const colors = useColors();
  const { isWide } = useWindowLayout();
  return (
    <YStack
      flex={1}
      flexBasis={0}
      gap={SPACING.sm}
      padding={SPACING.lg}
      borderRadius={RADIUS.lg}
      backgroundColor={isHighlighted ? colors.primaryTint : colors.surfaceRaised}
    >
      <Text variant="caption" weight="semibold" color={isHighlighted ? colors.primary : colors.labelMuted}>
        {title}
      </Text>
      <XStack flexDirection={isWide ? 'row' : 'column'} gap={isWide ? SPACING.xl : SPACING.sm}>
        <Stat label="Level" value={String(summary.level)} isCompact />
        <Stat label="Practice" value={formatPracticeTime(summary.practiceMs)} isCompact />
      </XStack>
    </YStack>
  );
}
