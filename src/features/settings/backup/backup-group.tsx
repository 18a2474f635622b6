import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';

import { useBackupStatusStore } from './backup-actions';
import { formatBackupTime } from './backup-text';

export function BackupGroup(): ReactElement {
  const lastBackup = useBackupStatusStore((status) => status.lastBackup);
  return (
    <RowGroup title="Your progress">
      <Row
        title="Backup"
        subtitle={lastBackup ? `Last backed up ${formatBackupTime(lastBackup.createdAt)}` : 'Back up or restore'}
        icon="shield-checkmark"
        onPress={() => router.navigate('/settings/backup')}
      />
    </RowGroup>
  );
}
