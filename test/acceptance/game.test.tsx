import { screen } from '@testing-library/react-native';

import { getSessionStatus, getSliderValues, renderSong, SETUP_URL, STEM_BYTES } from '../support/game';
import { plugKit, unplugKit } from '../support/kit';
import { advanceTime, pressButton } from '../support/render-app';

test('acceptance 9: unplugging the kit mid-song pauses the game with the disconnect message', async () => {
  const services = await renderSong(SETUP_URL);
  await plugKit(services);
  await pressButton('Play');
  await advanceTime(3000);
  expect(getSessionStatus()).toBe('playing');
  await unplugKit(services);
  expect(getSessionStatus()).toBe('paused');
  expect(screen.getByText('Kit disconnected — reconnect or continue with touch pads.')).toBeOnTheScreen();
});

test('acceptance 11: a chart with only song audio has one slider, and "Play now" starts the game', async () => {
  await renderSong(SETUP_URL, { 'song.ogg': STEM_BYTES });
  expect(getSliderValues()).toEqual({ Song: 100 });
  await pressButton('Play now');
  expect(screen.getByLabelText('Note highway')).toBeOnTheScreen();
  expect(getSessionStatus()).toBe('countIn');
});
