import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';
import { getBaseName } from '@/lib/file-path';

import { useBackupStatusStore } from './backup-actions';
import { BACKUP_ERROR_MESSAGES, formatBackupTime, formatProgressSummary } from './backup-text';
import { importBackupFiles } from './import-backup-files';
import type { BackupSummary } from './list-backups';
import { RestoreSheet } from './restore-sheet';
import type { BackupListState } from './use-backup-list';

type RestoreGroupProps = { listState: BackupListState; reloadList: () => void };

export function RestoreGroup({ listState, reloadList }: RestoreGroupProps): ReactElement {
  const colors = useColors();
  const { fileStore } = useServices();
  const installationId = useBackupStatusStore((status) => status.installationId);
  const [selectedBackup, setSelectedBackup] = useState<BackupSummary | null>(null);
  const [isImporting, setIsImporting] = useState(false);
  const { backups = [], unusableBackups = [] } = listState.status === 'ready' ? listState : {};
  const isEmpty = listState.status === 'ready' && backups.length + unusableBackups.length === 0;
  const spinner = <ActivityIndicator color={colors.primary} />;

  function describeOrigin(backup: BackupSummary): string {
    if (backup.isRestorePoint) return 'Saved before a restore';
    return backup.installationId === installationId ? 'From this device' : 'From another device or install';
  }

  async function handleImport(): Promise<void> {
    if (isImporting) return;
    setIsImporting(true);
    await importBackupFiles(fileStore);
    setIsImporting(false);
    reloadList();
  }

  return (
    <>
      <RowGroup title="Restore" footer="Restoring saves what you have now first, so you can go back.">
        {listState.status === 'loading' && <Row title="Looking for backups…" icon="search" trailing={spinner} />}
        {listState.status === 'failed' && (
          <Row title="Try again" subtitle="The app folder couldn’t be read." icon="refresh" onPress={reloadList} />
        )}
        {isEmpty && (
          <Row title="No backups found" subtitle="Have one from another device? Add it below." icon="search" />
        )}
        {backups.map((backup) => (
          <Row
            key={backup.path}
            title={formatBackupTime(backup.createdAt)}
            subtitle={`${formatProgressSummary(backup)}\n${describeOrigin(backup)}`}
            icon={backup.isRestorePoint ? 'arrow-undo' : 'document-text'}
            onPress={() => setSelectedBackup(backup)}
          />
        ))}
        {unusableBackups.map(({ path, errorCode }) => (
          <Row
            key={path}
            title={getBaseName(path)}
            subtitle={BACKUP_ERROR_MESSAGES[errorCode]}
            leading={<Icon name="alert-circle" size={32} color={colors.miss} />}
          />
        ))}
        <Row title="Add a backup file" icon="add" trailing={isImporting && spinner} onPress={handleImport} />
      </RowGroup>
      {selectedBackup && <RestoreSheet backup={selectedBackup} onClose={() => setSelectedBackup(null)} />}
    </>
  );
}
