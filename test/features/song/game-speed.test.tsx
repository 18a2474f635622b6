import { screen } from '@testing-library/react-native';

import { parseSpeedParameter } from '@/features/song/game-speed';

import { GAME_URL, renderSong, SETUP_URL } from '../../support/game';
import { playKitGesture, plugKit } from '../../support/kit';
import { getActiveSession, playAllNotes } from '../../support/play-pads';
import { advanceTime, pressButton } from '../../support/render-app';

async function playSlowedRun() {
  const { audioOutput } = await renderSong(SETUP_URL);
  await pressButton('Decrease speed');
  await pressButton('Play');
  await playAllNotes();
  await advanceTime(2000);
  return audioOutput;
}

test('a speed from Song Setup slows the recording', async () => {
  const audioOutput = await playSlowedRun();
  expect(audioOutput.getSounds('recording')).toMatchObject([{ rate: expect.closeTo(0.95) }]);
});

test('a slowed run sets no best', async () => {
  await playSlowedRun();
  expect(screen.getByText(/No best at 95\s% speed/)).toBeOnTheScreen();
  expect(screen.queryByText('New best')).toBeNull();
});

test('a speed from the pause menu applies on Resume', async () => {
  const { audioOutput } = await renderSong(GAME_URL);
  await pressButton('Pause');
  await pressButton('Increase speed');
  await pressButton('Resume');
  await advanceTime(2500);
  expect(audioOutput.getSounds('recording')).toMatchObject([{ rate: expect.closeTo(1.05) }]);
});

test.each([
  ['slower', 0.9],
  ['faster', 1.1],
])('the kit gesture %s sets the rate to %d', async (gesture, expectedRate) => {
  const services = await renderSong(GAME_URL);
  await plugKit(services);
  await playKitGesture(services, gesture);
  expect(getActiveSession().getState().rate).toBe(expectedRate);
});

test.each([
  [undefined, 1],
  ['fast', 1],
  ['70', 0.7],
  ['1', 0.25],
  ['900', 2],
])('the speed parameter %s gives rate %d', (speed, expectedRate) => {
  expect(parseSpeedParameter(speed)).toBe(expectedRate);
});
