import { getBaseName } from '@/lib/file-path';
import type { ReadableDirectory } from '@/services/files/file-store';
import type { ShareSheet } from '@/services/sharing/share-sheet';

import { getPathOfUri } from '../files/get-path-of-uri';

export type SharedFile = { name: string; text: string };

/** Reads each shared file from `directory`, as a receiving app would, and records it in `sharedFiles`. */
export function createFakeShareSheet(
  directory: ReadableDirectory,
  onShare?: (file: SharedFile) => void,
): ShareSheet & { sharedFiles: SharedFile[] } {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareTextFile(fileUri) {
      const path = getPathOfUri(directory, fileUri);
      const file = { name: getBaseName(path), text: new TextDecoder().decode(await directory.readFile(path)) };
      sharedFiles.push(file);
      onShare?.(file);
    },
  };
}
