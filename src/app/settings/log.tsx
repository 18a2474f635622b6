export { LogScreen as default } from '@/features/diagnostics/log-screen';
