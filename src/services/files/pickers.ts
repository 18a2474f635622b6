import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import type { LibraryRoot } from './library-root';

/** The codes with which iOS and Android reject a dismissed directory picker. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/**
 * Resolves to an empty list when the user cancels. `File.pickFileAsync` reports each failure as a cancellation,
 * and on Android persists a grant per file, which would displace the grant for the library's directory.
 */
export async function openFilePicker(): Promise<File[]> {
  // Guitar Pro and chart files have no registered MIME type to filter by.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri }) => new File(uri));
}

/** Resolves to null when the user cancels. Access to a directory picked earlier ends, unless it is `root`. */
export async function openDirectoryPicker(root: LibraryRoot): Promise<Directory | null> {
  await root.releaseOtherGrants();
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}
