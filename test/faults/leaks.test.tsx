import { inputEvents } from '@/input/input-events';
import { kitEvents } from '@/input/kit/kit-events';

import { closePlayer, LESSON, listPendingSounds, openPlayer, PLAYERS, renderHome } from './players';
import { appStateListeners } from '../support/app-state';
import { hitKit, plugKit } from '../support/kit';
import { getActiveSession } from '../support/play-pads';
import { advanceTime } from '../support/render-app';

/** The counts are exact, so a few cycles reveal a leak. Set `PLAYER_CYCLE_COUNT=100` for a soak test. */
const CYCLE_COUNT = Number(process.env.PLAYER_CYCLE_COUNT ?? 3);
/** Exceeds the screen transition and the delay of every debounced save. */
const IDLE_DURATION_MS = 1000;

function countResources(services) {
  return {
    timerCount: jest.getTimerCount(),
    inputListenerCount: Object.values(inputEvents.events).flat().length,
    kitListenerCount: Object.values(kitEvents.events).flat().length,
    appStateListenerCount: appStateListeners.size,
    hasRecording: services.audioOutput.getLoadedRecording() !== null,
    hasSession: getActiveSession() !== null,
  };
}

test.each(PLAYERS)(
  'opening and closing the $name player leaves no listener, timer, buffer or sound',
  async (player) => {
    const services = await renderHome();
    await plugKit(services);
    await advanceTime(10 * IDLE_DURATION_MS);
    const expectedResources = countResources(services);
    for (let cycleIndex = 0; cycleIndex < CYCLE_COUNT; cycleIndex++) {
      await openPlayer(player);
      await hitKit(services, 'snare');
      await closePlayer(player);
      expect(listPendingSounds(services)).toEqual([]);
      await advanceTime(IDLE_DURATION_MS);
    }
    expect(countResources(services)).toEqual(expectedResources);
  },
);

test('closing a player stops a ringing cymbal', async () => {
  const services = await renderHome();
  await plugKit(services);
  await openPlayer(LESSON);
  await hitKit(services, 'crash');
  await closePlayer(LESSON);
  expect(services.audioOutput.stopLiveDrums).toHaveBeenCalled();
});
