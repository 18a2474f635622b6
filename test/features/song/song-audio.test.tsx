import { screen } from '@testing-library/react-native';

import { createFakeAudioBytes } from '../../support/fake-audio-output';
import {
  GAME_URL,
  getSessionStatus,
  getSliderValues,
  renderLoadingSong,
  renderSong,
  SETUP_URL,
  STEM_BYTES,
} from '../../support/game';
import { adjustSlider, advanceTime, pressButton, pressControl } from '../../support/render-app';

const COUNT_IN_CLICK_COUNT = 4;
const SONG_BEAT_COUNT = 8;

describe('field report: imported songs are silent', () => {
  const stems = {
    'song.opus': STEM_BYTES,
    'drums_1.ogg': STEM_BYTES,
    'drums_2.ogg': STEM_BYTES,
    'preview.opus': STEM_BYTES,
  };

  test('the one library row opens Song Setup with Song and Drums sliders', async () => {
    await renderSong('/library?kind=chart', stems);
    await pressButton('Backbeat');
    expect(getSliderValues()).toEqual({ Drums: 100, Song: 100 });
  });

  test('the game plays the whole recording', async () => {
    const { audioOutput } = await renderSong('/library?kind=chart', stems);
    await pressButton('Backbeat');
    await pressButton('Play');
    await advanceTime(2500);
    expect(audioOutput.getSounds('recording')).toMatchObject([{ positionMs: 0, durationMs: 4000 }]);
  });

  test('Drums controls both drum files, and the preview is excluded', async () => {
    const { audioOutput } = await renderSong(SETUP_URL, stems);
    await adjustSlider('Drums', -10);
    await pressButton('Play');
    expect(audioOutput.getLoadedRecording().gains).toEqual({ 'song.opus': 1, 'drums_1.ogg': 0.5, 'drums_2.ogg': 0.5 });
  });

  test('an undecodable file is named and the others play', async () => {
    const { audioOutput } = await renderSong(SETUP_URL, { ...stems, 'drums_2.ogg': 'corrupt' });
    expect(screen.getByText('Can’t play drums_2.ogg. You’ll hear the other tracks.')).toBeOnTheScreen();
    await pressButton('Play');
    await advanceTime(2500);
    expect(audioOutput.getSounds('recording')).toHaveLength(1);
  });
});

test.each([
  { stems: {}, expectedMessage: 'This song has no audio, so it plays with the metronome.' },
  { stems: { 'song.ogg': 'corrupt' }, expectedMessage: 'Can’t play song.ogg, so this song plays with the metronome.' },
  {
    stems: { 'song.ogg': createFakeAudioBytes(21 * 60_000) },
    expectedMessage: 'The audio is over 20 minutes long, so this song plays with the metronome.',
  },
])('the game sounds only clicks and says "$expectedMessage"', async ({ stems, expectedMessage }) => {
  const { audioOutput } = await renderSong(GAME_URL, stems);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  await advanceTime(6500);
  expect(audioOutput.sounds.map(({ type }) => type)).toEqual(
    Array(COUNT_IN_CLICK_COUNT + SONG_BEAT_COUNT).fill('click'),
  );
});

test('the count-in of a song without audio stays visible beside the toast', async () => {
  await renderSong(GAME_URL, {});
  await advanceTime(1000);
  expect(screen.getByLabelText(/^Count-in/)).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/^This song has no audio/);
});

test('Note-by-note, which has no clicks, promises no metronome', async () => {
  await renderSong(SETUP_URL, {});
  await pressControl('switch', 'Note-by-note');
  expect(screen.getByText('This song has no audio.')).toBeOnTheScreen();
});

test('the sheet player, whose metronome can be off, promises none', async () => {
  await renderSong(SETUP_URL, {});
  await pressButton('Practise');
  expect(screen.getByText('This song has no audio.')).toBeOnTheScreen();
});

test('with a recording the metronome only counts in', async () => {
  const { audioOutput } = await renderSong(GAME_URL);
  await advanceTime(6500);
  expect(audioOutput.getSounds('click')).toHaveLength(COUNT_IN_CLICK_COUNT);
});

test('Song Setup shows the loading progress', async () => {
  await renderLoadingSong(SETUP_URL);
  expect(screen.getByRole('progressbar', { name: 'Loading audio' })).toHaveAccessibilityValue({ now: 50 });
});

test('a game that opens during loading starts when loading finishes', async () => {
  const { audioOutput, finishLoading } = await renderLoadingSong(SETUP_URL);
  await pressButton('Play now');
  expect(getSessionStatus()).toBe('ready');
  await finishLoading();
  expect(getSessionStatus()).toBe('countIn');
  expect(audioOutput.loadRecording).toHaveBeenCalledTimes(1);
});

test('a volume that changes during loading applies afterwards', async () => {
  const { audioOutput, finishLoading } = await renderLoadingSong(SETUP_URL);
  await adjustSlider('Song', -10);
  await finishLoading();
  expect(audioOutput.getLoadedRecording().gains).toEqual({ 'song.ogg': 0.5, 'drums.ogg': 1 });
});

test('after Cancel the game starts without the recording', async () => {
  const { audioOutput, finishLoading } = await renderLoadingSong(SETUP_URL);
  await pressButton('Cancel loading audio');
  await pressButton('Play');
  expect(getSessionStatus()).toBe('countIn');
  await finishLoading();
  expect(audioOutput.getLoadedRecording()).toBeNull();
});

test('"Load audio" repeats a cancelled load', async () => {
  const { audioOutput, finishLoading } = await renderLoadingSong(SETUP_URL);
  await pressButton('Cancel loading audio');
  await pressButton('Load audio');
  await finishLoading();
  expect(audioOutput.getLoadedRecording()).toMatchObject({ durationMs: 4000 });
});

test('one visit decodes the song once for the game and the sheet player', async () => {
  const { audioOutput } = await renderSong(SETUP_URL);
  for (const name of ['Play', 'Pause', 'Quit', 'Practise', 'Close player', 'Play now']) await pressButton(name);
  expect(audioOutput.loadRecording).toHaveBeenCalledTimes(1);
  expect(audioOutput.getLoadedRecording()).not.toBeNull();
});

test.each([
  { screenName: 'Song Setup', url: SETUP_URL, buttonNames: ['Back'] },
  { screenName: 'a deep-linked game', url: GAME_URL, buttonNames: ['Pause', 'Quit'] },
])('leaving $screenName releases the buffers', async ({ url, buttonNames }) => {
  const { audioOutput } = await renderSong(url);
  expect(audioOutput.getLoadedRecording()).not.toBeNull();
  for (const name of buttonNames) await pressButton(name);
  expect(audioOutput.getLoadedRecording()).toBeNull();
});

test('leaving during loading aborts the load', async () => {
  const { audioOutput, finishLoading } = await renderLoadingSong(SETUP_URL);
  await pressButton('Back');
  await finishLoading();
  expect(audioOutput.getLoadedRecording()).toBeNull();
});
