export { LibrariesScreen as default } from '@/features/settings/credits/libraries-screen';
