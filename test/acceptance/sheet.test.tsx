import { screen, within } from '@testing-library/react-native';

import { buildGuitarPro } from '../support/guitar-pro/build-guitar-pro';
import { createRockTab } from '../support/guitar-pro/tab';
import { dragLoop } from '../support/notation-gestures';
import { getActiveSession, tapPads } from '../support/play-pads';
import { advanceTime, pressButton, pressControl, renderApp } from '../support/render-app';
import { buildBackbeatMidi, renderSheetPlayer } from '../support/sheet';

test('acceptance 4: after Refresh a .gp opens in notation and a corrupt .mid has an error badge', async () => {
  const { fileStore } = await renderApp('/library');
  await fileStore.addFiles({
    'tab.gp': buildGuitarPro(createRockTab({ title: 'Rock Tab' })),
    'broken.mid': buildBackbeatMidi().slice(0, 30),
  });
  await pressButton('Refresh');
  expect(within(screen.getByRole('button', { name: 'broken' })).getByText('Can’t open')).toBeOnTheScreen();
  await pressButton('Rock Tab');
  expect(screen.getByLabelText('Sheet music')).toBeOnTheScreen();
});

test('acceptance 5: in step mode only the correct lane advances the playhead, by one note', async () => {
  await renderSheetPlayer();
  await pressControl('switch', 'Step mode');
  const positionsMs = [];
  for (const padName of ['Snare', 'Kick']) {
    tapPads(padName);
    await advanceTime(2000);
    positionsMs.push(getActiveSession().position.get().timeMs);
  }
  expect(positionsMs).toEqual([0, 500]);
});

test('acceptance 6: a loop over bars 3–4 returns from bar 4 to bar 3 repeatedly', async () => {
  await renderSheetPlayer();
  await dragLoop(3, 4);
  await pressButton('Play');
  await advanceTime(1000);
  const barNumbers = [];
  for (let barCount = 0; barCount < 6; barCount++) {
    await advanceTime(2000);
    barNumbers.push(getActiveSession().getState().barIndex + 1);
  }
  expect(barNumbers).toEqual([3, 4, 3, 4, 3, 4]);
});
