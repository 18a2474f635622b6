import type { ReadableDirectory } from './file-store';

/** Like `listDirectory`, but returns no names when `path` is missing or inaccessible. */
export async function listOptionalDirectory(directory: ReadableDirectory, path: string): Promise<string[]> {
  return (await directory.getEntryInfo(path)) ? directory.listDirectory(path) : [];
}
