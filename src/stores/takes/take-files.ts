import { joinPath } from '@/lib/file-path';
import type { TakeSummary } from '@/lib/takes/take';
import type { FileStore, ReadableDirectory } from '@/services/files/file-store';
import { listOptionalDirectory } from '@/services/files/list-optional-directory';

const PRIVATE_PATH = 'takes';
/** iOS can purge the private directory, so a starred take is kept in the app folder. */
const STARRED_PATH = 'Stickwork Takes';

type TakeLocation = Pick<TakeSummary, 'id' | 'isStarred'>;

export function getTakePath({ id, isStarred }: TakeLocation): string {
  return joinPath(isStarred ? STARRED_PATH : PRIVATE_PATH, `${id}.json`);
}

async function listPaths(directory: ReadableDirectory, path: string): Promise<string[]> {
  const names = await listOptionalDirectory(directory, path);
  return names.map((name) => joinPath(path, name));
}

export function listPrivateTakePaths({ privateDirectory }: FileStore): Promise<string[]> {
  return listPaths(privateDirectory, PRIVATE_PATH);
}

/** An app folder that is not chosen or not accessible holds no takes. */
export async function listTakePaths(fileStore: FileStore): Promise<string[]> {
  const starredPaths = await listPaths(fileStore.libraryDirectory, STARRED_PATH).catch(() => []);
  return [...(await listPrivateTakePaths(fileStore)), ...starredPaths];
}

export function readTakeFile(fileStore: FileStore, take: TakeLocation): Promise<Uint8Array> {
  return (take.isStarred ? fileStore.libraryDirectory : fileStore.privateDirectory).readFile(getTakePath(take));
}

export function writeTakeFile(fileStore: FileStore, take: TakeLocation, bytes: Uint8Array): Promise<void> {
  const path = getTakePath(take);
  return take.isStarred
    ? fileStore.libraryDirectory.replaceFile(path, bytes)
    : fileStore.privateDirectory.writeFile(path, bytes);
}

export function deleteTakeFile(fileStore: FileStore, take: TakeLocation): Promise<void> {
  const path = getTakePath(take);
  return take.isStarred ? fileStore.libraryDirectory.deleteFile(path) : fileStore.privateDirectory.deleteEntry(path);
}
