import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openPlayer, renderHome, TIMED_PLAYERS } from './players';
import { advanceTime, pressButton, revealControls } from '../support/render-app';

const DOUBLE_TAP_INTERVAL_MS = 150;

async function openUrl(url: string) {
  act(() => router.navigate(url));
  await advanceTime(0);
}

/** Delivers both taps before React renders, as after a stall of the JavaScript thread. */
async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

test.each([
  ['/', /^Rudiments/],
  ['/rudiments', /Single Stroke Roll/],
  ['/library', 'Backbeat'],
])('a double tap in %s opens one screen', async (url, name) => {
  await renderHome();
  await openUrl(url);
  await doubleTapButton(name);
  act(() => router.back());
  await advanceTime(0);
  expect(screen).toHavePathname(url);
});

test.each(TIMED_PLAYERS)('a double tap closes only the $name player', async (player) => {
  await renderHome();
  await openUrl('/kit');
  await openPlayer(player);
  await revealControls();
  for (const name of player.closeButtons.slice(0, -1)) await pressButton(name);
  await doubleTapButton(player.closeButtons.at(-1));
  expect(screen).toHavePathname('/kit');
});

test('the second tap of a double tap on Back does not close the screen below', async () => {
  await renderHome();
  await openUrl('/lessons');
  await openUrl('/kit');
  await pressButton('Back');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton('Back');
  expect(screen).toHavePathname('/lessons');
});
