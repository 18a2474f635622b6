export { RudimentScreen as default } from '@/features/rudiments/rudiment-screen';
