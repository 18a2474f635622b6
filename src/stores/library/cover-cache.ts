import { getExtension } from '@/lib/file-path';
import { getErrorMessage } from '@/lib/format-text';
import { hashText } from '@/lib/library/hash';
import type { LibraryItem } from '@/lib/library/library-item';
import { writeLog } from '@/logging/logger';
import type { FileStore } from '@/services/files/file-store';

import { openSongSource } from './item-files';

/** An image view cannot read inside a .sng container, so covers are extracted here when they are first shown. */
export const COVER_CACHE_PATH = 'covers';

/** Returns the URI of the cover inside a .sng item, or null when it has none or it cannot be read. */
export async function extractCover(fileStore: FileStore, item: LibraryItem): Promise<string | null> {
  if (!item.coverPath) return null;
  const { libraryDirectory, privateDirectory } = fileStore;
  const path = `${COVER_CACHE_PATH}/${hashText(item.id + item.revision)}.${getExtension(item.coverPath)}`;
  try {
    if (!(await privateDirectory.getEntryInfo(path))) {
      const source = await openSongSource(libraryDirectory, item);
      await privateDirectory.writeFile(path, await source.readFile(item.coverPath));
    }
    return privateDirectory.getUri(path);
  } catch (error) {
    writeLog('warn', 'library', `Extracting the cover of "${item.path}" failed: ${getErrorMessage(error)}`);
    return null;
  }
}
