export { KitSoundsScreen as default } from '@/features/kit/sounds/kit-sounds-screen';
