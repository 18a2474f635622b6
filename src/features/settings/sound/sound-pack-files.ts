import { joinPath } from '@/lib/file-path';
import { type ArchiveSource, unpackSoundPack } from '@/lib/sound-pack/unpack-sound-pack';
import { assertNotAborted, type TaskOptions } from '@/lib/task';
import type { SoundPack } from '@/services/audio/audio-output';
import type { PrivateDirectory } from '@/services/files/file-store';

export const ARCHIVE_PATH = 'sound-pack.download';
const STAGING_PATH = 'sound-pack.staging';
/** Only a rename creates or removes this directory, so an app kill never leaves it incomplete. */
const PACK_PATH = 'sound-pack';
/** Lists the installed paths, one per line. iOS can purge single files from private storage. */
const MANIFEST_NAME = '.manifest';

/** Unpacks the file at `ARCHIVE_PATH` and makes it the installed pack. The caller deletes the temporary files. */
export async function installArchive(directory: PrivateDirectory, options: TaskOptions): Promise<void> {
  const archive: ArchiveSource = {
    size: (await directory.getEntryInfo(ARCHIVE_PATH))?.size ?? 0,
    readRange: (offset, length) => directory.readFileRange(ARCHIVE_PATH, offset, length),
  };
  const paths: string[] = [];
  for await (const { path, bytes } of unpackSoundPack(archive, options)) {
    await directory.writeFile(joinPath(STAGING_PATH, path), bytes);
    paths.push(path);
  }
  await directory.writeFile(joinPath(STAGING_PATH, MANIFEST_NAME), new TextEncoder().encode(paths.join('\n')));
  assertNotAborted(options.signal);
  await directory.moveEntry(STAGING_PATH, PACK_PATH);
}

export async function deleteTemporaryFiles(directory: PrivateDirectory): Promise<void> {
  await Promise.all([directory.deleteEntry(ARCHIVE_PATH), directory.deleteEntry(STAGING_PATH)]);
}

/** Turns the pack, if there is one, into temporary files. The caller deletes those. */
export async function uninstallPack(directory: PrivateDirectory): Promise<void> {
  if (await directory.getEntryInfo(PACK_PATH)) await directory.moveEntry(PACK_PATH, STAGING_PATH);
}

export async function hasCompletePack(directory: PrivateDirectory): Promise<boolean> {
  const manifestPath = joinPath(PACK_PATH, MANIFEST_NAME);
  if (!(await directory.getEntryInfo(manifestPath))) return false;
  const paths = new TextDecoder().decode(await directory.readFile(manifestPath)).split('\n');
  const entries = await Promise.all(paths.map((path) => directory.getEntryInfo(joinPath(PACK_PATH, path))));
  return !entries.includes(null);
}

export function openPack(directory: PrivateDirectory): SoundPack {
  return { readSample: (fileName) => directory.readFile(joinPath(PACK_PATH, fileName)) };
}
