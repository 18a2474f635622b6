/** Raise this in a release that changes what a scan reads from a file, or which files it refuses. */
const READER_VERSION = 3;
const REVISION_PREFIX = `v${READER_VERSION}:`;

/** Matches no file, so the next scan reads the item again. */
export const RETRY_REVISION = REVISION_PREFIX;

/** `fileState` is any text that changes with the file. */
export function createRevision(fileState: string): string {
  return REVISION_PREFIX + fileState;
}

/** Returns true for the revision of an item that another release read. */
export function isOutdatedRevision(revision: string): boolean {
  return !revision.startsWith(REVISION_PREFIX);
}
