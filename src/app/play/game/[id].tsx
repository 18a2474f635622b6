export { GameScreen as default } from '@/features/song/play/game-screen';
