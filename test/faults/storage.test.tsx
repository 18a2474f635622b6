import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { refreshLibrary } from '@/stores/library/refresh-library';
import { useProfileStore, useRudimentProgressStore } from '@/stores/progress/progress-stores';

import { closePlayer, LESSON, openPlayer, renderHome, RUDIMENT } from './players';
import { bringAppToForeground, sendAppToBackground } from '../support/app-state';
import { createTestServices } from '../support/create-test-services';
import { startKitReplay, stopKitReplay, waitForRunEnd } from '../support/kit';
import { buildGrooveMidi } from '../support/library-files';
import { createMemoryKeyValueStore } from '../support/memory-key-value-store';
import { advanceTime, restartApp } from '../support/render-app';

const WRITE_RETRY_DELAY_MS = 5000;

async function playOnKit(player) {
  const services = await renderHome();
  await startKitReplay(services);
  await openPlayer(player);
  return services;
}

/** Restarts from what is stored now, which discards what the app writes while it unmounts. */
function killApp({ keyValueStore, fileStore }, url = '/') {
  const storedCopy = createMemoryKeyValueStore(Object.fromEntries(keyValueStore.entries));
  stopKitReplay();
  return restartApp({ ...createTestServices(), fileStore, keyValueStore: storedCopy }, url);
}

function createPendingPromise() {
  return new Promise(() => undefined);
}

describe('the stars of a lesson', () => {
  test('are stored after storage that was full recovers', async () => {
    const services = await playOnKit(LESSON);
    const writeValue = jest.spyOn(services.keyValueStore, 'writeValue').mockRejectedValue(new Error('disk is full'));
    await waitForRunEnd();
    writeValue.mockRestore();
    await advanceTime(WRITE_RETRY_DELAY_MS);
    await killApp(services);
    expect(useProfileStore.getState()).toMatchObject({ xp: 30, lessons: { 'hihat-1': { stars: 3 } } });
  });

  test('persist through an app kill after the first write of the save', async () => {
    const services = await playOnKit(LESSON);
    const { writeValue } = services.keyValueStore;
    jest
      .spyOn(services.keyValueStore, 'writeValue')
      .mockImplementationOnce(writeValue)
      .mockImplementation(createPendingPromise);
    await waitForRunEnd();
    await killApp(services);
    expect(useProfileStore.getState()).toMatchObject({ xp: 30, lessons: { 'hihat-1': { stars: 3 } } });
  });
});

describe('a run that backgrounding paused', () => {
  const getSessions = () => useRudimentProgressStore.getState().sessions;

  async function leaveAppMidRun() {
    const services = await playOnKit(RUDIMENT);
    await advanceTime(5000);
    await sendAppToBackground();
    return services;
  }

  test('persists through an app kill', async () => {
    await killApp(await leaveAppMidRun());
    expect(getSessions()).toMatchObject([{ rudimentId: 1, onTimePct: 100 }]);
  });

  test('is stored once when the player returns', async () => {
    const services = await leaveAppMidRun();
    await bringAppToForeground();
    await closePlayer(RUDIMENT);
    await killApp(services);
    expect(getSessions()).toHaveLength(1);
  });

  test('keeps its date when the player returns the next day', async () => {
    await leaveAppMidRun();
    const date = new Date().toISOString();
    jest.setSystemTime(addDays(date, 1));
    await bringAppToForeground();
    await closePlayer(RUDIMENT);
    expect(getSessions()).toMatchObject([{ date }]);
  });
});

test.each([
  ['reads a file', 'libraryDirectory', 'readFile'],
  ['writes the index', 'privateDirectory', 'appendFile'],
])('an app kill while a scan %s keeps the library', async (_, directoryName, methodName) => {
  const services = await renderHome();
  const { fileStore } = services;
  await fileStore.addFiles({ 'new.mid': buildGrooveMidi('New') });
  const blockedMethod = jest.spyOn(fileStore[directoryName], methodName).mockImplementationOnce(createPendingPromise);
  act(() => void refreshLibrary(fileStore));
  await advanceTime(0);
  expect(blockedMethod).toHaveBeenCalled();
  await killApp(services, '/library');
  expect(screen.getByRole('button', { name: 'Backbeat' })).toBeOnTheScreen();
});
