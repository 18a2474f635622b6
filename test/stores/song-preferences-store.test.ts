import { MAX_SONG_COUNT, updateSongPreferences, useSongPreferencesStore } from '@/stores/song-preferences-store';

test('beyond MAX_SONG_COUNT the least recently changed song is dropped', () => {
  for (let index = 0; index < MAX_SONG_COUNT; index++) updateSongPreferences(`song-${index}`, { difficulty: 'hard' });
  updateSongPreferences('song-0', { recordingOffsetMs: 10 });
  updateSongPreferences('new-song', { difficulty: 'hard' });
  const storageKeys = useSongPreferencesStore.getState().songs.map((song) => song.storageKey);
  expect(storageKeys).toHaveLength(MAX_SONG_COUNT);
  expect(storageKeys).toContain('song-0');
  expect(storageKeys).not.toContain('song-1');
});
