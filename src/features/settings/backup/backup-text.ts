import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatPracticeTime } from '@/features/progress/format-progress';
import { MAX_BACKUP_MEGABYTES } from '@/storage/backup/backup-files';
import type { BackupErrorCode } from '@/storage/backup/backup-format';

import type { ProgressSummary } from './list-backups';

export const BACKUP_ERROR_MESSAGES: Record<BackupErrorCode, string> = {
  unreadable: 'This file couldn’t be read. Copy it to the app folder again.',
  damaged: 'This file is damaged or isn’t a Stickwork backup. Copy it again.',
  newer: 'This backup is from a newer Stickwork. Update the app to restore it.',
  tooLarge: `This backup holds more than Stickwork can restore. The file limit is ${MAX_BACKUP_MEGABYTES} MB.`,
};

/** Formats `createdAt` in local time: "9 Jan 2027, 19:02". */
export function formatBackupTime(createdAt: string): string {
  return format(parseISO(createdAt), 'd MMM yyyy, HH:mm');
}

export function formatProgressSummary({ level, practiceMs }: ProgressSummary): string {
  return `Level ${level} · ${formatPracticeTime(practiceMs)} of practice`;
}
