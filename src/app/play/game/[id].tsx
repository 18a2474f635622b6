export { GameScreen as default } from '@/features/game/play/game-screen';
