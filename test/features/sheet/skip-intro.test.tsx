import { screen } from '@testing-library/react-native';

import { buildPatternMidi } from '../../support/build-pattern-midi';
import { getActiveSession, playAllNotes } from '../../support/play-pads';
import { pressButton } from '../../support/render-app';
import { renderSheetPlayer } from '../../support/sheet';

function renderIntro(restBarCount: number) {
  return renderSheetPlayer(buildPatternMidi({ bpm: 120, rows: { kick: `${'-|'.repeat(restBarCount)}xxxx` } }));
}

test('skipping the intro seeks to the bar before the first note', async () => {
  await renderIntro(8);
  await pressButton('Skip to the drums at bar 9');
  expect(getActiveSession().getState().barIndex).toBe(7);
});

test('a run that skips the intro can set a best', async () => {
  await renderIntro(8);
  await pressButton('Skip to the drums at bar 9');
  await pressButton('Play');
  await playAllNotes();
  expect(screen.getByText('New best')).toBeOnTheScreen();
});

test('an intro of three bars offers no skip', async () => {
  await renderIntro(3);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Skip to the drums/ })).toBeNull();
});
