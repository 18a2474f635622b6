import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getExtension, joinPath } from '@/lib/file-path';
import { getErrorMessage } from '@/lib/format-text';
import { isSystemName } from '@/lib/library/file-types';
import { getAvailableName } from '@/lib/library/get-available-name';
import { createTimeSlicer } from '@/lib/task';
import type { LibraryDirectory } from '@/services/files/file-store';
import { listOptionalDirectory } from '@/services/files/list-optional-directory';

import { type Backup, BackupError, parseBackup, serializeBackup } from './backup-format';

export const BACKUP_DIRECTORY = 'Stickwork Backups';
export const MAX_BACKUP_MEGABYTES = 128;

const FILE_NAME_PREFIX = 'Stickwork backup';
/** Covers the header of a backup. */
const HEADER_BYTE_COUNT = 256;

/** Returns a path in `BACKUP_DIRECTORY` that no file has, based on `fileName`. */
export async function getAvailableBackupPath(directory: LibraryDirectory, fileName: string): Promise<string> {
  const takenNames = await listOptionalDirectory(directory, BACKUP_DIRECTORY);
  return joinPath(BACKUP_DIRECTORY, getAvailableName(fileName, 'file', takenNames));
}

/** Lists the JSON files in `BACKUP_DIRECTORY`, and the backups that the user copied to the top level. */
export async function listBackupPaths(directory: LibraryDirectory): Promise<string[]> {
  const topLevelNames = await directory.listDirectory('');
  const names = await listOptionalDirectory(directory, BACKUP_DIRECTORY);
  return [
    ...names.filter((name) => !isSystemName(name)).map((name) => joinPath(BACKUP_DIRECTORY, name)),
    ...topLevelNames.filter((name) => name.toLowerCase().startsWith(FILE_NAME_PREFIX.toLowerCase())),
  ].filter((path) => getExtension(path) === 'json');
}

/** Rejects with a `BackupError`. */
export async function readBackupFile(directory: LibraryDirectory, path: string): Promise<Backup> {
  try {
    const size = (await directory.getEntryInfo(path))?.size ?? 0;
    if (size > MAX_BACKUP_MEGABYTES * 1e6) {
      throw new BackupError('tooLarge', `size ${size} exceeds ${MAX_BACKUP_MEGABYTES} MB`);
    }
    return parseBackup(await directory.readFile(path));
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('unreadable', getErrorMessage(error));
  }
}

/** Writes `backup` to a new file and returns its path. */
export async function createBackupFile(directory: LibraryDirectory, backup: Backup): Promise<string> {
  const timestamp = format(parseISO(backup.createdAt), 'yyyy-MM-dd HH.mm');
  const fileName = `${FILE_NAME_PREFIX} ${timestamp}${backup.isRestorePoint ? ' before restore' : ''}.json`;
  const path = await getAvailableBackupPath(directory, fileName);
  const yieldWhenDue = createTimeSlicer();
  await directory.createFileFromChunks(path, async (appendChunk) => {
    for (const text of serializeBackup(backup)) {
      await appendChunk(new TextEncoder().encode(text));
      await yieldWhenDue();
    }
  });
  return path;
}

/** Deletes the file at `path` if the installation `installationId` wrote it. The user can have replaced it. */
export async function deleteOwnBackupFile(
  directory: LibraryDirectory,
  path: string,
  installationId: string,
): Promise<void> {
  if (!(await directory.getEntryInfo(path))) return;
  const header = legacyHookDecode(await directory.readFileRange(path, 0, HEADER_BYTE_COUNT), 'utf-8');
  if (header.includes(`"${installationId}"`)) await directory.deleteFile(path);
}
