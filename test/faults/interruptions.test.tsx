import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  FILE_PLAYERS,
  listPendingSounds,
  openPlayer,
  PLAYERS,
  renderHome,
  SCORED_PLAYERS,
  TIMED_PLAYERS,
} from './players';
import { bringAppToForeground, sendAppToBackground } from '../support/app-state';
import { getSessionStatus } from '../support/game';
import { startKitReplay, waitForRunEnd } from '../support/kit';
import { addLibraryFiles } from '../support/library';
import { getActiveSession, waitForPlaySegment } from '../support/play-pads';
import { advanceTime, PHONE_WINDOW, pressButton } from '../support/render-app';

/** Opens `player` and replays its first 1,200 ms on time through the kit. */
async function playOpening(player, options = {}) {
  const services = await renderHome(options);
  await startKitReplay(services);
  await openPlayer(player);
  const { audioStartMs } = await waitForPlaySegment();
  await advanceTime(audioStartMs + 1200 - performance.now());
  return services;
}

test.each(TIMED_PLAYERS)('the $name player keeps playing the same run through a rotation', async (player) => {
  await playOpening(player, { window: PHONE_WINDOW });
  const stats = getActiveSession().store.getState().stats;
  const window = { ...PHONE_WINDOW, width: PHONE_WINDOW.height, height: PHONE_WINDOW.width };
  act(() => Dimensions.set({ window, screen: window }));
  await advanceTime(0);
  expect([getSessionStatus(), getActiveSession().store.getState().stats]).toEqual(['playing', stats]);
});

describe.each(PLAYERS)('the $name player', (player) => {
  test.each([
    ['backgrounding', sendAppToBackground],
    ['an audio interruption', ({ audioOutput }) => act(() => audioOutput.emitInterruption())],
  ])('is silent after %s', async (_, interruptPlayback) => {
    const services = await renderHome();
    await openPlayer(player);
    expect(listPendingSounds(services)).not.toEqual([]);
    await interruptPlayback(services);
    await advanceTime(1000);
    expect(listPendingSounds(services, performance.now() - 1000)).toEqual([]);
  });
});

test.each(SCORED_PLAYERS)('the $name player continues its run without a miss after backgrounding', async (player) => {
  await playOpening(player);
  const { combo } = getActiveSession().store.getState().stats;
  await sendAppToBackground();
  await bringAppToForeground();
  await pressButton(player.resumeButton);
  const { audioStartMs } = await waitForPlaySegment();
  await advanceTime(audioStartMs + 1200 - performance.now());
  expect(getActiveSession().store.getState().stats).toMatchObject({ combo, strayCount: 0, counts: { miss: 0 } });
});

describe.each(FILE_PLAYERS)('when the file of the open $name player is deleted', (player) => {
  test('the run can be completed', async () => {
    const { fileStore } = await playOpening(player);
    await fileStore.libraryDirectory.deleteEntry(player.filePath);
    await waitForRunEnd();
    expect(getActiveSession().getResult()).toMatchObject({ isComplete: true, accuracy: 1 });
  });

  async function deleteOpenFile() {
    const services = await playOpening(player);
    await services.fileStore.libraryDirectory.deleteEntry(player.filePath);
    await addLibraryFiles(services, {});
    return services;
  }

  test('a scan silences the player', async () => {
    const services = await deleteOpenFile();
    expect(listPendingSounds(services)).toEqual([]);
  });

  test('the player has a Back button after a scan', async () => {
    await deleteOpenFile();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});
