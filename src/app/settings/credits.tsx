export { CreditsScreen as default } from '@/features/settings/credits/credits-screen';
