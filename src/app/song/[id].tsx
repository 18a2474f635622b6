export { SongSetupScreen as default } from '@/features/game/setup/song-setup-screen';
