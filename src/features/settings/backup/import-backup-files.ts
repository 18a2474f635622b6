import { presentToast } from '@/components/ui/toast-store';
import { getBaseName, getExtension } from '@/lib/file-path';
import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';
import type { FileStore } from '@/services/files/file-store';
import { getAvailableBackupPath } from '@/storage/backup/backup-files';

/** Copies the files that the user picks to the backup directory. It reports in a toast and never rejects. */
export async function importBackupFiles(fileStore: FileStore): Promise<void> {
  try {
    for (const stagedPath of await fileStore.pickFiles()) {
      if (getExtension(stagedPath) === 'json') {
        const path = await getAvailableBackupPath(fileStore.libraryDirectory, getBaseName(stagedPath));
        await fileStore.moveToLibrary(stagedPath, path);
      } else {
        presentToast('That isn’t a backup. Look for a file named “Stickwork backup … .json”.');
      }
    }
  } catch (error) {
    writeLog('error', 'storage', `importBackupFiles failed: ${getErrorMessage(error)}`);
    presentToast('That file couldn’t be copied. Check your free storage, then try again.');
  }
}
