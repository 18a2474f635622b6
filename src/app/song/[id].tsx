export { SongSetupScreen as default } from '@/features/song/setup/song-setup-screen';
