import { readCurrentFixtures } from './storage-fixtures';

export const BACKUP_PATH = 'Stickwork Backups/Stickwork backup 2027-01-09 19.02.json';

/** Returns the text of a backup that another installation wrote. By default it holds the current fixtures. */
export function buildBackupText(overrides = {}) {
  return JSON.stringify({
    format: 'stickwork-backup',
    version: 1,
    installationId: 'other-installation',
    createdAt: new Date(2027, 0, 9, 19, 2).toISOString(),
    isRestorePoint: false,
    stores: readCurrentFixtures(),
    ...overrides,
  });
}
