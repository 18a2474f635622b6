/** The archive is corrupt, unsafe or over a limit, as opposed to a failure of the transfer or of storage. */
export class ArchiveError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'ArchiveError';
  }
}
