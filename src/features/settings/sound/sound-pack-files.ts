import { yieldToEventLoop } from '@/lib/event-loop';
import { joinPath } from '@/lib/file-path';
import { ArchiveError } from '@/lib/sound-pack/archive-error';
import { MAX_SOUND_PACK_BYTE_COUNT, unpackSoundPack } from '@/lib/sound-pack/unpack-sound-pack';
import { assertNotAborted, runTaskInSlices, type TaskOptions } from '@/lib/task';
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
  const archiveSize = (await directory.getEntryInfo(ARCHIVE_PATH))?.size ?? 0;
  if (archiveSize > MAX_SOUND_PACK_BYTE_COUNT) {
    throw new ArchiveError(`archiveSize ${archiveSize} exceeds limit ${MAX_SOUND_PACK_BYTE_COUNT}`);
  }
  const files = await runTaskInSlices(unpackSoundPack(await directory.readFile(ARCHIVE_PATH)), options);
  const manifest = { path: MANIFEST_NAME, bytes: new TextEncoder().encode(files.map(({ path }) => path).join('\n')) };
  for (const { path, bytes } of [...files, manifest]) {
    // A write blocks the JavaScript thread on a device.
    await directory.writeFile(joinPath(STAGING_PATH, path), bytes);
    await yieldToEventLoop();
    assertNotAborted(options.signal);
  }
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
