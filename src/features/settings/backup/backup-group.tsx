import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { isLocationReadable, useLibraryStore } from '@/stores/library/library-store';

import { useBackupStatusStore } from './backup-actions';
import { formatBackupTime } from './backup-text';

export function BackupGroup(): ReactElement {
  const lastBackup = useBackupStatusStore((status) => status.lastBackup);
  const hasDirectory = useLibraryStore(({ location }) => isLocationReadable(location));
  const statusText = lastBackup ? `Last backed up ${formatBackupTime(lastBackup.createdAt)}` : 'Back up or restore';
  return (
    <RowGroup title="Your progress">
      <Row
        title="Backup"
        subtitle={hasDirectory ? statusText : 'Off until you choose the app folder'}
        icon="shield-checkmark"
        onPress={() => router.navigate('/settings/backup')}
      />
    </RowGroup>
  );
}
