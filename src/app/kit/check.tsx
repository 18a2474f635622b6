export { PadCheckScreen as default } from '@/features/kit/check/pad-check-screen';
