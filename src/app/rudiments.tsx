export { RudimentListScreen as default } from '@/features/rudiments/rudiment-list-screen';
