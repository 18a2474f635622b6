export { DrumKeyScreen as default } from '@/features/lessons/drum-key-screen';
