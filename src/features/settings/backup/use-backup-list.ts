import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';
import { isLocationReadable, useLibraryStore } from '@/stores/library/library-store';

import { useBackupStatusStore } from './backup-actions';
import { type BackupList, listBackups } from './list-backups';

export type BackupListState =
  { status: 'loading' } | { status: 'failed' } | ({ status: 'ready'; isLastBackupMissing: boolean } & BackupList);

/** Lists the backups, and again after a backup, a library scan or a return from the file manager. */
export function useBackupList(): { listState: BackupListState; reloadList: () => void } {
  const { fileStore } = useServices();
  const location = useLibraryStore((state) => state.location);
  const lastBackup = useBackupStatusStore((status) => status.lastBackup);
  const [listState, setListState] = useState<BackupListState>({ status: 'loading' });
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    if (!isLocationReadable(location)) return undefined;
    let isCurrent = true;
    listBackups(fileStore.libraryDirectory).then(
      (list) => {
        const isLastBackupMissing = !list.backups.some(({ createdAt }) => createdAt === lastBackup?.createdAt);
        if (isCurrent)
          setListState({ status: 'ready', isLastBackupMissing: lastBackup !== null && isLastBackupMissing, ...list });
      },
      (error: unknown) => {
        writeLog('error', 'storage', `listBackups failed: ${getErrorMessage(error)}`);
        if (isCurrent) setListState({ status: 'failed' });
      },
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setLoadCount(loadCount + 1);
    });
    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [fileStore, location, lastBackup, loadCount]);

  return { listState, reloadList: () => setLoadCount((count) => count + 1) };
}
