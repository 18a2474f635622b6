import { type Directory, File, Paths } from 'expo-file-system';

import { getBaseName, getParentPath, joinPath } from '@/lib/file-path';

import { ensureDirectory, getFileUri } from './device-directories';
import { type PrivateDirectory, STAGING_PATH } from './file-store';
import type { LibraryRoot } from './library-root';
import { findEntry } from './uri-access';

/**
 * Copies `sources` to `STAGING_PATH` and returns their paths. The copy reveals the display name that an Android
 * content URI hides, and can be renamed and moved without touching the user's original.
 */
export async function stageEntries(
  sources: readonly (File | Directory)[],
  privateDirectory: PrivateDirectory,
): Promise<string[]> {
  await privateDirectory.deleteEntry(STAGING_PATH);
  const stagedPaths: string[] = [];
  for (const [index, source] of sources.entries()) {
    const containerPath = `${STAGING_PATH}/${index}`;
    const container = ensureDirectory(privateDirectory.getUri, containerPath);
    await source.copy(container);
    stagedPaths.push(joinPath(containerPath, container.list()[0].name));
  }
  return stagedPaths;
}

/** iOS delivers an attachment or an AirDrop file as a copy in Documents/Inbox, which the app has to delete. */
function isInboxCopy({ uri }: File): boolean {
  // The URI can start with /private/var where the app's own paths use the symbolic link /var.
  return uri.includes(getFileUri(Paths.document, 'Inbox/').replace('file://', ''));
}

export async function stageOpenedFiles(uris: readonly string[], privateDirectory: PrivateDirectory): Promise<string[]> {
  const files = uris.map((uri) => new File(uri));
  const stagedPaths = await stageEntries(files, privateDirectory);
  for (const file of files) if (isInboxCopy(file)) file.delete();
  return stagedPaths;
}

/** Moves the entry at `stagedUri` to `path` under `root`. A failure leaves nothing at `path`. */
export async function moveStagedEntry(stagedUri: string, root: LibraryRoot, path: string): Promise<void> {
  const entry = findEntry(stagedUri);
  if (!entry) throw new Error(`stagedUri "${stagedUri}" does not exist`);
  if (findEntry(root.getUri(path))) throw new Error(`path "${path}" already exists`);
  // A content URI can only be created through its parent, so the entry takes its name first.
  if (getBaseName(path) !== entry.name) entry.rename(getBaseName(path));
  try {
    await entry.move(ensureDirectory(root.getUri, getParentPath(path)));
  } catch (error) {
    // Android moves to another volume by copying.
    findEntry(root.getUri(path))?.delete();
    throw error;
  }
}
