import { ArchiveError } from '@/lib/archive-error';
import { getBaseName, getParentPath, joinPath, removeExtension } from '@/lib/file-path';
import { findChartFileName } from '@/lib/formats/song/song-files';
import { isStandardChartName, isZipName } from '@/lib/library/file-types';
import { isSharedDirectory } from '@/lib/library/song-directory';
import { writeLog } from '@/logging/logger';
import { type FileStore, STAGING_PATH } from '@/services/files/file-store';

import { type AddedEntry, addStagedEntries } from './add-staged-entries';
import { describeArchiveError } from './describe-archive-error';
import { type ArchiveFile, extractArchive } from './extract-archive';
import { useLibraryStore } from '../library-store';

const IMPORTED_SONG_NAME = 'Imported song';
const UNNAMED_ARCHIVE_NAME = 'Archive';

export type ImportOutcome = {
  /** Where the imported files and directories are in `libraryDirectory`. */
  paths: string[];
  /** Sentences for the user about what was left out. */
  notes: string[];
};

type StagedArchives = { stagedPaths: string[]; notes: string[] };

/** The files of one song need their exact names, so they get a directory of their own. Returns the staged paths. */
async function groupSongFiles({ privateDirectory }: FileStore, paths: readonly string[]): Promise<readonly string[]> {
  const names = paths.map(getBaseName);
  const chartName = findChartFileName(names);
  if (chartName === undefined || new Set(names).size < names.length) return paths;
  const isStandard = isStandardChartName(chartName);
  if (!isStandard && (names.length === 1 || isSharedDirectory(names, false))) return paths;
  const directoryPath = `${STAGING_PATH}/song/${isStandard ? IMPORTED_SONG_NAME : removeExtension(chartName)}`;
  for (const path of paths) await privateDirectory.moveEntry(path, joinPath(directoryPath, getBaseName(path)));
  return [directoryPath];
}

/** Unpacks each archive into a staged directory of its name, and describes those that it refuses. */
async function stageArchives(
  { privateDirectory }: FileStore,
  archives: readonly ArchiveFile[],
  signal: AbortSignal,
): Promise<StagedArchives> {
  const result: StagedArchives = { stagedPaths: [], notes: [] };
  for (const [index, archive] of archives.entries()) {
    const archiveName = getBaseName(archive.path);
    // A name of only dots would point at the parent directory.
    const directoryName = removeExtension(archiveName).replace(/^\.*$/, UNNAMED_ARCHIVE_NAME);
    const stagedPath = `${STAGING_PATH}/unpacked-${index}/${directoryName}`;
    const onProgress = (progress: number): void => useLibraryStore.setState({ extraction: { archiveName, progress } });
    onProgress(0);
    try {
      await extractArchive(archive, privateDirectory, stagedPath, { signal, onProgress });
      result.stagedPaths.push(stagedPath);
    } catch (error) {
      if (!(error instanceof ArchiveError)) throw error;
      writeLog('warn', 'library', `Extracting "${archiveName}" failed with ${error.code}: ${error.message}`);
      result.notes.push(describeArchiveError(archiveName, error));
    } finally {
      useLibraryStore.setState({ extraction: null });
    }
  }
  return result;
}

function createOutcome(entries: readonly AddedEntry[], archiveNotes: readonly string[] = []): ImportOutcome {
  const duplicates = entries.filter((entry) => entry.isDuplicate);
  const subject =
    duplicates.length === 1 ? `“${getBaseName(duplicates[0].path)}” is` : `${duplicates.length} files are`;
  const duplicateNotes = duplicates.length > 0 ? [`${subject} already in the app folder.`] : [];
  return { paths: entries.map((entry) => entry.path), notes: [...duplicateNotes, ...archiveNotes] };
}

/** Adds staged files, and the contents of the ZIP archives among them. Nothing is added before all are unpacked. */
export async function addStagedFiles(
  fileStore: FileStore,
  stagedPaths: readonly string[],
  signal: AbortSignal,
): Promise<ImportOutcome> {
  const archives = stagedPaths.filter(isZipName).map((path) => ({ directory: fileStore.privateDirectory, path }));
  const unpacked = await stageArchives(fileStore, archives, signal);
  const filePaths = stagedPaths.filter((path) => !isZipName(path));
  const entryPaths = [...(await groupSongFiles(fileStore, filePaths)), ...unpacked.stagedPaths];
  const entries = await addStagedEntries(fileStore, entryPaths, { signal });
  return createOutcome(entries, unpacked.notes);
}

export async function addStagedDirectory(fileStore: FileStore, stagedPath: string): Promise<ImportOutcome> {
  return createOutcome(await addStagedEntries(fileStore, [stagedPath]));
}

/** Unpacks the ZIP archive at `path` in `libraryDirectory` beside it. */
export async function addArchiveContents(
  fileStore: FileStore,
  path: string,
  signal: AbortSignal,
): Promise<ImportOutcome> {
  const unpacked = await stageArchives(fileStore, [{ directory: fileStore.libraryDirectory, path }], signal);
  const options = { directoryPath: getParentPath(path), signal };
  return createOutcome(await addStagedEntries(fileStore, unpacked.stagedPaths, options), unpacked.notes);
}
