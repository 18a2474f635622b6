export { BackupScreen as default } from '@/features/settings/backup/backup-screen';
