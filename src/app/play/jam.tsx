export { JamScreen as default } from '@/features/jam/jam-screen';
