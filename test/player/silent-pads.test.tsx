import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '@/stores/settings-store';

import { plugKit } from '../support/kit';
import { tapPads } from '../support/play-pads';
import { pressButton, renderApp } from '../support/render-app';

const NOTICE_TEXT = /The pads are silent/;

async function renderWithOwnKitSounds(url = '/play/lesson/hihat-1') {
  const services = await renderApp(url);
  act(() => updateSettings({ useKitSounds: true }));
  return services;
}

test.each(['/play/lesson/hihat-1', '/play/rudiment/1', '/play/jam'])('%s says why its pads are silent', async (url) => {
  await renderWithOwnKitSounds(url);
  expect(screen.getByText(NOTICE_TEXT)).toBeOnTheScreen();
});

test('the notice turns the pads back on', async () => {
  const { audioOutput } = await renderWithOwnKitSounds();
  await pressButton('Turn off own kit sounds');
  tapPads('Hi-hat');
  expect(audioOutput.playDrum).toHaveBeenCalledTimes(1);
});

test('the notice is hidden while a kit is connected', async () => {
  await plugKit(await renderWithOwnKitSounds());
  expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
});
