import { getTotalPracticeMs, type History } from '@/lib/progress/history';
import type { Profile } from '@/lib/progress/profile';
import { writeLog } from '@/logging/logger';
import type { LibraryDirectory } from '@/services/files/file-store';
import { listBackupPaths, readBackupFile } from '@/storage/backup/backup-files';
import { BackupError, type BackupErrorCode, type BackupHeader } from '@/storage/backup/backup-format';
import { practiceHistoryDefinition } from '@/storage/definitions/practice-history';
import { profileDefinition } from '@/storage/definitions/profile';

export type ProgressSummary = { level: number; practiceMs: number };
export type BackupSummary = BackupHeader & ProgressSummary & { path: string };
export type UnusableBackup = { path: string; errorCode: BackupErrorCode };

/** `backups` is sorted newest first. */
export type BackupList = { backups: BackupSummary[]; unusableBackups: UnusableBackup[] };

/** Reads and validates every backup in `directory`. Rejects when it cannot be listed. */
export async function listBackups(directory: LibraryDirectory): Promise<BackupList> {
  const list: BackupList = { backups: [], unusableBackups: [] };
  for (const path of await listBackupPaths(directory)) {
    try {
      const { states, ...header } = await readBackupFile(directory, path);
      const { level } = states.get(profileDefinition) as Profile;
      const practiceMs = getTotalPracticeMs(states.get(practiceHistoryDefinition) as History);
      list.backups.push({ ...header, path, level, practiceMs });
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      writeLog('warn', 'storage', `Reading "${path}" failed with ${error.code}: ${error.message}`);
      list.unusableBackups.push({ path, errorCode: error.code });
    }
  }
  list.backups.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return list;
}
