import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/create-test-services';
import { createMemoryKeyValueStore } from '../../support/memory-key-value-store';
import { advanceTime, pressButton, renderApp, restartApp } from '../../support/render-app';
import { DOWNLOAD_DURATION_MS, renderAppAndDownloadPack } from '../../support/sound-pack';

test('a stalled download keeps its progress bar and says that it is slow', async () => {
  await renderAppAndDownloadPack('stall');
  await advanceTime(5000);
  expect(screen.getByRole('progressbar', { name: 'Downloading' })).toHaveAccessibilityValue({ now: 40 });
  expect(screen.getByText(/taking a while/)).toBeOnTheScreen();
});

test('Cancel offers the download again', async () => {
  await renderAppAndDownloadPack('stall');
  await pressButton('Cancel download');
  await advanceTime(200);
  expect(screen.getByRole('button', { name: 'Download sound pack' })).toBeOnTheScreen();
});

test('a double tap on Download does not cancel the download', async () => {
  await renderApp('/settings');
  await pressButton('Download sound pack');
  await advanceTime(150);
  await pressButton('Cancel download');
  await advanceTime(DOWNLOAD_DURATION_MS);
  expect(screen.getByText('Installed')).toBeOnTheScreen();
});

test('the reason for a failure is the same after a restart', async () => {
  await restartApp(await renderAppAndDownloadPack('corrupt'), '/settings');
  expect(screen.getByRole('alert', { name: /was damaged/ })).toBeOnTheScreen();
});

test.each([
  ['drop', /didn’t finish/],
  ['corrupt', /was damaged/],
])('the %s fault is explained', async (fault, message) => {
  await renderAppAndDownloadPack(fault);
  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
});

test('Retry after a refusal installs the pack', async () => {
  const services = await renderAppAndDownloadPack('refuse');
  services.downloadSource.setFault('none');
  await pressButton('Retry');
  await advanceTime(DOWNLOAD_DURATION_MS);
  expect(screen.getByText('Installed')).toBeOnTheScreen();
});

test('an installed pack replaces the voices after a restart', async () => {
  const services = await renderAppAndDownloadPack();
  services.audioOutput.setSoundPack.mockClear();
  await restartApp(services, '/settings');
  expect(services.audioOutput.setSoundPack).toHaveBeenLastCalledWith({ readSample: expect.any(Function) });
});

test('an app kill during the download is explained at the next start', async () => {
  const services = await renderAppAndDownloadPack('stall');
  const keyValueStore = createMemoryKeyValueStore(Object.fromEntries(services.keyValueStore.entries));
  await restartApp({ ...createTestServices(), keyValueStore }, '/settings');
  expect(screen.getByText('The app closed before the download finished.')).toBeOnTheScreen();
});

test('declining the confirmation keeps the pack', async () => {
  await renderAppAndDownloadPack();
  await pressButton('Delete sound pack');
  await pressButton('Keep it');
  expect(screen.getByText('Installed')).toBeOnTheScreen();
});

test('confirming deletes the pack', async () => {
  await renderAppAndDownloadPack();
  await pressButton('Delete sound pack');
  await pressButton('Delete');
  expect(screen.getByRole('button', { name: 'Download sound pack' })).toBeOnTheScreen();
});

test('a failed deletion is reported and keeps the pack', async () => {
  const services = await renderAppAndDownloadPack();
  services.fileStore.privateDirectory.failPath('sound-pack');
  await pressButton('Delete sound pack');
  await pressButton('Delete');
  expect(screen.getByText(/couldn’t be deleted/)).toBeOnTheScreen();
  expect(screen.getByText('Installed')).toBeOnTheScreen();
});
