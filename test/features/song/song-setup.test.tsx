import { act, screen, within } from '@testing-library/react-native';

import { updatePlayerOptions } from '@/stores/player-options-store';
import { updateSettings } from '@/stores/settings-store';

import { buildSongFiles, getSliderValues, renderSong, SETUP_URL } from '../../support/game';
import { addLibraryFiles } from '../../support/library';
import { getActiveSession, playAllNotes } from '../../support/play-pads';
import {
  adjustSlider,
  advanceTime,
  pressButton,
  pressControl,
  restartApp,
  SCREEN_TRANSITION_MS,
} from '../../support/render-app';

async function setEasyBestScore() {
  const services = await renderSong('/library?kind=chart');
  await pressButton('Backbeat');
  await pressButton('Play');
  await playAllNotes();
  await pressButton('Done');
  return services;
}

function getDifficultyTile(name) {
  return within(screen.getByRole('radio', { name }));
}

test('it shows the duration of the song', async () => {
  await renderSong(SETUP_URL);
  expect(screen.getByText('0:04')).toBeOnTheScreen();
});

test('it offers only the difficulties that the chart has', async () => {
  await renderSong(SETUP_URL);
  expect(screen.getAllByRole('radio')).toEqual(['Easy', 'Expert'].map((name) => screen.getByRole('radio', { name })));
});

test('the mix, difficulty and audio offset persist after a restart', async () => {
  const services = await renderSong(SETUP_URL);
  await adjustSlider('Drums', -4);
  await pressControl('radio', 'Expert');
  await pressButton('Options');
  await adjustSlider('Audio offset', 3);
  await restartApp(services, SETUP_URL);
  await advanceTime(0);
  expect(getSliderValues()).toEqual({ Drums: 80, Song: 100 });
  expect(screen.getByRole('radio', { name: 'Expert' })).toBeChecked();
  await pressButton('Options');
  expect(screen.getByText('+15 ms')).toBeOnTheScreen();
});

test('the audio offset shifts the recording in the game', async () => {
  const { audioOutput } = await renderSong(SETUP_URL);
  await pressButton('Options');
  await adjustSlider('Audio offset', 3);
  await pressButton('Close');
  await pressButton('Play');
  await advanceTime(2500);
  expect(audioOutput.getSounds('recording')[0].positionMs).toBe(15);
});

test('with own kit sounds the drums slider starts at 0, whatever it was without them', async () => {
  const { audioOutput } = await renderSong(SETUP_URL);
  await adjustSlider('Drums', -4);
  await act(async () => updateSettings({ useKitSounds: true }));
  expect(getSliderValues()).toEqual({ Drums: 0, Song: 100 });
  expect(audioOutput.getLoadedRecording().gains).toEqual({ 'song.ogg': 1, 'drums.ogg': 0 });
});

test.each([
  { playsDoubleKick: false, expectedNoteCount: 12 },
  { playsDoubleKick: true, expectedNoteCount: 13 },
])(
  'Expert has $expectedNoteCount notes when playsDoubleKick is $playsDoubleKick',
  async ({ playsDoubleKick, expectedNoteCount }) => {
    await renderSong(SETUP_URL);
    act(() => updatePlayerOptions({ playsDoubleKick }));
    await pressControl('radio', 'Expert');
    await pressButton('Play');
    expect(getActiveSession().notes).toHaveLength(expectedNoteCount);
  },
);

test('a best score belongs to the difficulty that was played', async () => {
  await setEasyBestScore();
  expect(getDifficultyTile('Easy').getByText('400')).toBeOnTheScreen();
  expect(getDifficultyTile('Expert').getByText('No score')).toBeOnTheScreen();
});

test('a deleted song that returns has its scores', async () => {
  const services = await setEasyBestScore();
  await advanceTime(SCREEN_TRANSITION_MS);
  await pressButton('Back');
  await services.fileStore.libraryDirectory.deleteEntry('Song');
  await pressButton('Refresh');
  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
  await addLibraryFiles(services, buildSongFiles());
  // The resume bar also shows the title, so the row is found by its artist.
  await pressButton(/The Paradiddles/);
  expect(getDifficultyTile('Easy').getByText('400')).toBeOnTheScreen();
});
