import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';
import type { FileStore } from '@/services/files/file-store';

/** Deletes `path` in `privateDirectory`. A failure is only logged, because the next start deletes it again. */
export async function deleteTemporaryEntry({ privateDirectory }: FileStore, path: string): Promise<void> {
  try {
    await privateDirectory.deleteEntry(path);
  } catch (error) {
    writeLog('warn', 'library', `Deleting "${path}" failed: ${getErrorMessage(error)}`);
  }
}
