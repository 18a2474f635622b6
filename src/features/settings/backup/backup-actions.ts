import { getErrorMessage } from '@/lib/format-text';
import { hashText } from '@/lib/library/hash';
import { getTotalPracticeMs } from '@/lib/progress/history';
import { createPromiseQueue } from '@/lib/promise-queue';
import { writeLog } from '@/logging/logger';
import type { FileStore } from '@/services/files/file-store';
import type { Services } from '@/services/services';
import { createBackupFile, deleteOwnBackupFile, readBackupFile } from '@/storage/backup/backup-files';
import { type Backup, BACKUP_DEFINITIONS } from '@/storage/backup/backup-format';
import { backupStatusDefinition } from '@/storage/definitions/backup-status';
import { exportState, getPersistentStore, replaceStates } from '@/storage/persistent-store';
import type { StoreDefinition } from '@/storage/store-definition';
import { useLibraryStore } from '@/stores/library/library-store';
import { updateStorageKeys } from '@/stores/library/storage-keys-store';
import { useHistoryStore } from '@/stores/progress/progress-stores';

export const useBackupStatusStore = getPersistentStore(backupStatusDefinition);

const enqueueOperation = createPromiseQueue();

function ensureInstallationId(): string {
  const installationId = useBackupStatusStore.getState().installationId ?? hashText(`${Date.now()}:${Math.random()}`);
  useBackupStatusStore.setState({ installationId });
  return installationId;
}

function captureBackup({ isRestorePoint }: { isRestorePoint: boolean }): Backup {
  const states = new Map(BACKUP_DEFINITIONS.map((definition) => [definition, exportState(definition)]));
  return { installationId: ensureInstallationId(), createdAt: new Date().toISOString(), isRestorePoint, states };
}

function preserveLocalFields(definition: StoreDefinition, state: object): object {
  if (!definition.localFields) return state;
  const localEntries = Object.entries(exportState(definition)).filter(([name]) =>
    definition.localFields?.includes(name),
  );
  return { ...state, ...Object.fromEntries(localEntries) };
}

function logBackupError(error: unknown): void {
  writeLog('error', 'storage', `writeBackup failed: ${getErrorMessage(error)}`);
}

/** Writes a backup, and only then deletes this installation's previous one. Resolves to false when it fails. */
export function writeBackup({ libraryDirectory }: FileStore): Promise<boolean> {
  return enqueueOperation(async () => {
    const backup = captureBackup({ isRestorePoint: false });
    const lastBackup = { createdAt: backup.createdAt, practiceMs: getTotalPracticeMs(useHistoryStore.getState()) };
    const previousPath = useBackupStatusStore.getState().filePath;
    try {
      const filePath = await createBackupFile(libraryDirectory, backup);
      if (previousPath !== null && previousPath !== filePath) {
        await deleteOwnBackupFile(libraryDirectory, previousPath, backup.installationId).catch(logBackupError);
      }
      useBackupStatusStore.setState({ filePath, lastBackup });
      return true;
    } catch (error) {
      logBackupError(error);
      return false;
    }
  });
}

/** Saves the present state as a restore point, then applies the backup at `path`. A rejection has applied nothing. */
export function restoreBackup({ fileStore, keyValueStore }: Services, path: string): Promise<void> {
  return enqueueOperation(async () => {
    const backup = await readBackupFile(fileStore.libraryDirectory, path);
    await createBackupFile(fileStore.libraryDirectory, captureBackup({ isRestorePoint: true }));
    const states = new Map(
      [...backup.states].map(([definition, state]) => [definition, preserveLocalFields(definition, state)]),
    );
    // The earlier backup describes the replaced state, so the next one must keep it.
    const status = { ...useBackupStatusStore.getState(), filePath: null, lastBackup: null, isOfferDismissed: true };
    await replaceStates(keyValueStore, states.set(backupStatusDefinition, status));
    const { items, isIndexLoaded, scanProgress } = useLibraryStore.getState();
    if (isIndexLoaded && scanProgress === null) updateStorageKeys(items);
  });
}
