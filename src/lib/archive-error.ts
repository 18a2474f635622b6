export const ARCHIVE_LIMITS = { unpackedBytes: 2 * 1024 ** 3, entryCount: 50_000 } as const;

export type ArchiveErrorCode =
  'corrupt' | 'encrypted' | 'unsupportedMethod' | 'unsafePath' | 'tooLarge' | 'tooManyEntries' | 'tooDeep' | 'noMusic';

/**
 * A ZIP archive or sound pack is corrupt, unsafe or over a limit, as opposed to a failure of the transfer or of
 * storage. `message` is technical; the import maps `code` to the user's words.
 */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;

  constructor(code: ArchiveErrorCode, message: string) {
    super(message);
    this.name = 'ArchiveError';
    this.code = code;
  }
}
