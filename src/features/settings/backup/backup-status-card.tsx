import { type ComponentProps, type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { presentToast } from '@/components/ui/toast-store';
import { useServices } from '@/hooks/use-services';

import { useBackupStatusStore, writeBackup } from './backup-actions';
import { formatBackupTime } from './backup-text';

const SCHEDULE_MESSAGE = 'Your progress, settings, kits and layouts are backed up after each day you practise.';

type BackupStatusCardProps = {
  /** The file of the last backup is no longer among the usable backups. */
  isFileMissing: boolean;
};

export function BackupStatusCard({ isFileMissing }: BackupStatusCardProps): ReactElement {
  const { fileStore } = useServices();
  const lastBackup = useBackupStatusStore((status) => status.lastBackup);
  const [writeStatus, setWriteStatus] = useState<'idle' | 'writing' | 'failed'>('idle');

  async function handleBackup(): Promise<void> {
    setWriteStatus('writing');
    const isWritten = await writeBackup(fileStore);
    setWriteStatus(isWritten ? 'idle' : 'failed');
    if (isWritten) presentToast('Backup saved in the app folder.');
  }

  function getContent(): ComponentProps<typeof EmptyState> {
    if (writeStatus === 'failed') {
      const message = 'Check your free storage and the app folder, then try again. Your earlier backups are unchanged.';
      return { icon: 'alert-circle', title: 'Couldn’t back up', message, isError: true };
    }
    if (!lastBackup) return { icon: 'shield-outline', title: 'Not backed up yet', message: SCHEDULE_MESSAGE };
    if (isFileMissing) {
      const message = `The backup of ${formatBackupTime(lastBackup.createdAt)} was moved, changed or deleted.`;
      return { icon: 'shield-outline', title: 'Time for a new backup', message };
    }
    const message = `Last backup: ${formatBackupTime(lastBackup.createdAt)}.\n${SCHEDULE_MESSAGE}`;
    return { icon: 'shield-checkmark', title: 'Backed up', message };
  }

  return (
    <Card>
      <EmptyState {...getContent()}>
        <Button label="Back up now" icon="save" isLoading={writeStatus === 'writing'} onPress={handleBackup} />
      </EmptyState>
    </Card>
  );
}
