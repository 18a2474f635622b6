import { getExtension, joinPath } from '@/lib/file-path';
import { findChartFileName, findStemFileNames } from '@/lib/formats/song/song-files';
import { type FileType, getFileType, isStandardChartName } from '@/lib/library/file-types';
import { hashText } from '@/lib/library/hash';
import { LIBRARY_LIMITS } from '@/lib/library/library-item';
import type { EntryInfo, ReadableDirectory } from '@/services/files/file-store';

import { LIBRARY_MESSAGES } from '../describe-load-error';
import { listVisibleNames, requireEntryInfo } from '../item-files';

/** A file or song directory that becomes one library item. `parseError` is set when it must not be read. */
export type Candidate = FileType & { path: string; isDirectory: boolean; revision: string; parseError?: string };

type Finding =
  | { type: 'candidate'; candidate: Candidate }
  | { type: 'unreadable'; path: string; error: unknown }
  /** Lets the caller yield to the event loop between entries that produce no item. */
  | { type: 'skipped' };

/** `progress` runs from 0 to 1. The entries of a directory share its part of that range equally. */
type WalkEvent = Finding & { progress: number };

type Listing = { path: string; names: string[]; depth: number; startProgress: number; endProgress: number };

function getFileRevision({ size, modifiedAtMs }: EntryInfo): string {
  return `${size}:${modifiedAtMs}`;
}

/** Returns the chart that makes a directory one song. Several freely named charts are separate songs. */
function findSongChartName({ names, depth }: Listing): string | undefined {
  const chartName = findChartFileName(names);
  if (chartName === undefined || isStandardChartName(chartName)) return chartName;
  const chartCount = names.filter((name) => getExtension(name) === 'chart').length;
  return depth > 0 && chartCount === 1 ? chartName : undefined;
}

/** Returns the files of a song that can be told by name alone, which saves a native query for each. */
function findSongFileNames({ names, depth }: Listing): string[] {
  const audioNames =
    depth === 0
      ? Object.values(findStemFileNames(names, new Map())).flat()
      : names.filter((name) => getFileType(name)?.kind === 'backing');
  return [...names.filter(isStandardChartName), ...audioNames];
}

async function inspectSong(directory: ReadableDirectory, listing: Listing, chartName: string): Promise<Finding> {
  // The root holds the whole library, so a song there is identified by its chart file.
  const isDirectory = listing.depth > 0;
  const path = isDirectory ? listing.path : chartName;
  try {
    const revisions: string[] = [];
    for (const name of listing.names) {
      const isParsed = name === chartName || getExtension(name) === 'ini';
      revisions.push(name);
      if (isParsed) revisions.push(getFileRevision(await requireEntryInfo(directory, joinPath(listing.path, name))));
    }
    const format = getExtension(chartName) === 'mid' ? 'mid' : 'chart';
    const revision = hashText(revisions.join('/'));
    return { type: 'candidate', candidate: { kind: 'chart', format, path, isDirectory, revision } };
  } catch (error) {
    return { type: 'unreadable', path, error };
  }
}

function createTooDeepCandidate(path: string): Candidate {
  const parseError = LIBRARY_MESSAGES.directoryDepth;
  return { kind: 'chart', format: 'unknown', path, isDirectory: true, revision: 'directoryDepth', parseError };
}

async function* walkListing(directory: ReadableDirectory, listing: Listing): AsyncGenerator<WalkEvent> {
  const { names, depth, startProgress, endProgress } = listing;
  const chartName = findSongChartName(listing);
  if (chartName) yield { ...(await inspectSong(directory, listing, chartName)), progress: startProgress };

  const songFileNames = chartName ? findSongFileNames(listing) : [];
  const progressPerEntry = (endProgress - startProgress) / names.length;
  for (const [index, name] of names.entries()) {
    const fileType = getFileType(name);
    if (!fileType || songFileNames.includes(name)) continue;
    const path = joinPath(listing.path, name);
    const progress = startProgress + index * progressPerEntry;
    try {
      const info = await requireEntryInfo(directory, path);
      if (!info.isDirectory) {
        const isSelfContained = fileType.format === 'gp' || fileType.format === 'sng';
        const belongsToSong = chartName !== undefined && depth > 0 && !isSelfContained;
        const candidate = { ...fileType, path, isDirectory: false, revision: getFileRevision(info) };
        yield belongsToSong ? { type: 'skipped', progress } : { type: 'candidate', candidate, progress };
      } else if (depth === LIBRARY_LIMITS.directoryDepth) {
        yield { type: 'candidate', candidate: createTooDeepCandidate(path), progress };
      } else {
        yield { type: 'skipped', progress };
        yield* walkListing(directory, {
          path,
          names: await listVisibleNames(directory, path),
          depth: depth + 1,
          startProgress: progress,
          endProgress: progress + progressPerEntry,
        });
      }
    } catch (error) {
      yield { type: 'unreadable', path, error, progress };
    }
  }
}

/** Visits every entry depth-first without reading a file. Throws only when the root cannot be listed. */
export async function* walkLibrary(directory: ReadableDirectory): AsyncGenerator<WalkEvent> {
  const names = await listVisibleNames(directory, '');
  yield* walkListing(directory, { path: '', names, depth: 0, startProgress: 0, endProgress: 1 });
}
