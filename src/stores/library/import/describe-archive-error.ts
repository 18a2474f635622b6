import { ARCHIVE_LIMITS, type ArchiveError, type ArchiveErrorCode } from '@/lib/archive-error';
import { formatInteger } from '@/lib/format-text';
import { LIBRARY_LIMITS } from '@/lib/library/library-item';

const MANUAL_UNPACK_ADVICE = 'Unpack it with the Files app, then import the folder.';

/** Each follows the archive's name. */
const ARCHIVE_MESSAGES: Record<ArchiveErrorCode, string> = {
  corrupt: 'is damaged or incomplete. Download it again.',
  encrypted: `is locked with a password. ${MANUAL_UNPACK_ADVICE}`,
  unsupportedMethod: `is compressed in a way that Stickwork can’t read. ${MANUAL_UNPACK_ADVICE}`,
  unsafePath: 'tries to put files outside its own folder, so nothing was added.',
  tooLarge: `is over the ${ARCHIVE_LIMITS.unpackedBytes / 1024 ** 3} GB limit once unpacked. ${MANUAL_UNPACK_ADVICE}`,
  tooManyEntries: `is over the limit of ${formatInteger(ARCHIVE_LIMITS.entryCount)} files. Split it into smaller archives.`,
  tooDeep: `is nested more than ${LIBRARY_LIMITS.directoryDepth} folders deep. ${MANUAL_UNPACK_ADVICE}`,
  noMusic: 'has no scores, songs or backing tracks in it.',
};

export function describeArchiveError(archiveName: string, { code }: ArchiveError): string {
  return `“${archiveName}” ${ARCHIVE_MESSAGES[code]}`;
}
